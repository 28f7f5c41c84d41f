import { array, boolean, object, string, type InferType } from 'yup';
import { lengthOf, WEEKDAYS, type DateRange } from '../../src/model/calendar';
import { differentialSchema, type Differential } from '../../src/model/differential';
import * as field from '../../src/model/fields';
import { jobSchema, newJob, RULE_SET_IDS, type Job } from '../../src/model/job';
import type { Log } from '../../src/model/log';
import { newOtherPay, otherPaySchema } from '../../src/model/other-pay';
import { paystubSchema, type Paystub } from '../../src/model/paystub';
import { newShift, shiftSchema } from '../../src/model/shift';
import { termsOfRuleSet } from '../../src/pay/rule-sets';

const JOB = { id: 'job', currency: 'USD', createdAt: '2026-01-01T00:00:00.000Z' };
const OWNED = { jobId: JOB.id, createdAt: JOB.createdAt };

/** The records' own schemas check the rest, and drop the keys that they do not know. */
const AS_RECORD = { stripUnknown: true };

const names = array(string().required()).default([]);

const caseSchema = object({
  job: object({
    timeZone: string().required(),
    rules: field.oneOf(RULE_SET_IDS).optional(),
    workweekStart: string(),
  }).required(),
  differentials: array(object({ name: string().required(), manualOnly: boolean() }).required()).default([]),
  shifts: array(
    object({
      start: field.punch,
      end: field.punch,
      rate: field.rate,
      role: string().default(''),
      differentialsOn: names,
      differentialsOff: names,
    }).required(),
  ).required(),
  otherPay: array(otherPaySchema.pick(['kind', 'date']).required()).default([]),
  period: object({ from: field.date, to: field.date })
    .required()
    .test('order', 'period ends before it starts', ({ from, to }) => !(to < from)),
  stub: object({ lines: array(object().required()).default([]) })
    .optional()
    .default(undefined),
});

type Case = InferType<typeof caseSchema>;

function jobOf({ job: { rules, workweekStart, ...given }, period }: Case): Job {
  const job = newJob(JOB);
  const days = lengthOf(period);
  const type = days <= 7 ? 'weekly' : days === 14 ? 'biweekly' : days <= 16 ? 'semimonthly' : 'monthly';
  const [date, time = '00:00'] = workweekStart?.split('T') ?? [];
  const terms = {
    ...job.terms[0],
    ...termsOfRuleSet(rules ?? 'basic'),
    ...given,
    workweekStart: date ? { date, time } : null,
    schedule: { ...job.terms[0].schedule, type, anchor: period.from },
  };
  return jobSchema.validateSync({ ...job, terms: [terms], rulesChosen: rules !== undefined }, AS_RECORD);
}

function differentialOf({ name, ...given }: Case['differentials'][number], index: number): Differential {
  const defaults = {
    days: WEEKDAYS,
    dates: [],
    windowStart: null,
    windowEnd: null,
    manualOnly: false,
    specialDay: false,
  };
  const terms = [{ ...defaults, ...given, from: null }];
  return differentialSchema.validateSync({ ...OWNED, id: `d${index}`, name, terms, archivedAt: null }, AS_RECORD);
}

function stubOf({ lines, ...given }: NonNullable<Case['stub']>): Paystub {
  const stub = { regularHours: null, overtimeHours: null, doubleHours: null, ...given };
  const blank = { label: '', hours: null, rate: null, amount: null };
  return paystubSchema.validateSync({ ...stub, lines: lines.map((line) => ({ ...blank, ...line })) }, AS_RECORD);
}

/** Turns a worked case into the app's own records, or throws with what is wrong with it. */
export function readCase(input: unknown): { log: Log; period: DateRange; stub?: Paystub } {
  const given = caseSchema.validateSync(input);
  const differentials = given.differentials.map(differentialOf);
  const roles = [...new Set(given.shifts.map(({ role }) => role))];

  function idOf(name: string): string {
    const differential = differentials.find((candidate) => candidate.name === name);
    if (!differential) throw new Error(`no differential is named "${name}"`);
    return differential.id;
  }

  const shifts = given.shifts.map((shift, index) =>
    newShift({
      ...shift,
      ...OWNED,
      id: `s${String(index).padStart(6, '0')}`,
      roleId: `r${roles.indexOf(shift.role)}`,
      zone: given.job.timeZone,
      differentialsOn: shift.differentialsOn.map(idOf),
      differentialsOff: shift.differentialsOff.map(idOf),
    }),
  );
  const otherPay = given.otherPay.map((pay, index) => newOtherPay({ ...pay, ...OWNED, id: `p${index}` }));
  const log = {
    job: jobOf(given),
    differentials,
    shifts: shifts.map((shift) => shiftSchema.validateSync(shift, AS_RECORD)),
    otherPay: otherPay.map((pay) => otherPaySchema.validateSync(pay, AS_RECORD)),
  };
  return { log, period: { from: given.period.from, to: given.period.to }, stub: given.stub && stubOf(given.stub) };
}
