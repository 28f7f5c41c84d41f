import { shiftIn } from '../src/logging/copy';
import { NO_ANSWERS } from '../src/model/answers';
import { addDays, datesIn, weekOf, WEEKDAYS, type DateRange, type IsoDate } from '../src/model/calendar';
import type { Comparison } from '../src/model/comparison';
import { changeTerms } from '../src/model/dated';
import type { Differential, DifferentialTerms } from '../src/model/differential';
import { newJob } from '../src/model/job';
import { addUp, groupBy } from '../src/model/lists';
import { exact, sum, toDecimal } from '../src/model/money';
import { newOtherPay } from '../src/model/other-pay';
import { periodsIn } from '../src/model/pay-period';
import { instantOf, wallTimeAt } from '../src/model/punch';
import { NO_RECORDS, type Records } from '../src/model/records';
import { newRole } from '../src/model/role';
import { DEFAULT_SETTINGS } from '../src/model/settings';
import type { Shift } from '../src/model/shift';
import { offsetAt, punchAt, type Zone } from '../src/model/zone';
import { hourlyOf, type PayLine } from '../src/pay/line';
import { price } from '../src/pay/price';
import { termsOfRuleSet } from '../src/pay/rule-sets';
import { datedWithin, rowOf, totalsOf } from '../src/pay/totals';

/** A fortnight of a nursing assistant's rota: N is a night, D a day, and C a day at the desk. */
const ROTA = 'NNN.N..D.C.DD.';
const NOTES = ['Stayed for handover', 'Covered for Dana', 'Short-staffed on 3 West'];

export function differential(name: string, terms: Partial<DifferentialTerms> & { value: string }): Differential {
  const allDay = { days: [...WEEKDAYS], dates: [], windowStart: null, windowEnd: null };
  const dated = { from: null, kind: 'flatPerHour' as const, ...allDay, manualOnly: false, specialDay: false, ...terms };
  return { id: name.toLowerCase(), jobId: 'job', name, terms: [dated], archivedAt: null };
}

const rateOf = (line: PayLine) => ('minutes' in line ? toDecimal(hourlyOf(line), 4) : null);

/** A period's comparison, with a stub that pays these lines. */
export function comparisonPaying(paidLines: PayLine[], period: DateRange, earnedLines: PayLine[]): Comparison {
  const alike = groupBy(datedWithin(paidLines, period), (line) => `${rowOf(line)} ${rateOf(line) ?? ''}`);
  const lines = [...alike.values()].map((same) => {
    const [row, rate] = [rowOf(same[0]), rateOf(same[0])];
    const hours = rate && (addUp(same, (line) => ('minutes' in line ? line.minutes : 0)) / 60).toFixed(2);
    return {
      kind: row === 'other' ? 'leave' : row,
      label: '',
      hours,
      rate,
      amount: toDecimal(totalsOf(same).gross, 2),
    } as const;
  });
  const gross = toDecimal(sum(lines.map(({ amount }) => exact(amount))), 2);
  return {
    id: `stub-${period.from}`,
    jobId: 'job',
    periodStart: period.from,
    periodEnd: period.to,
    stubs: [{ regularHours: null, overtimeHours: null, doubleHours: null, gross, lines }],
    backPayFor: null,
    answers: NO_ANSWERS,
    followUp: 'open',
    note: '',
    estimate: toDecimal(totalsOf(datedWithin(earnedLines, period)).gross, 2),
    savedAt: `${period.to}T23:00:00.000Z`,
  };
}

/** Three months at a care home, up to yesterday. The last stub leaves the differentials out of the overtime rate. */
export function sampleRecords(today: IsoDate, zone: Zone): Records {
  const range = { from: addDays(weekOf(today).from, -13 * 7), to: addDays(today, -1) };
  const createdAt = `${range.from}T12:00:00.000Z`;
  const blank = newJob({ id: 'job', currency: 'USD', createdAt });
  const schedule = { ...blank.terms[0].schedule, type: 'biweekly' as const };
  const terms = changeTerms(
    blank.terms,
    { ...termsOfRuleSet('us-federal'), schedule, workweekStart: { date: range.from, time: '00:00' } },
    null,
  );
  const job = { ...blank, rulesChosen: true, terms };
  const aide = newRole(
    { id: 'aide', jobId: job.id, name: 'Nurse aide', createdAt },
    { rate: '22.50', tipCredit: null },
  );
  const clerk = newRole(
    { id: 'clerk', jobId: job.id, name: 'Unit clerk', createdAt },
    { rate: '20.00', tipCredit: null },
    [aide],
  );
  const differentials = [
    differential('Night', { value: '4.00', windowStart: '19:00', windowEnd: '07:00' }),
    differential('Weekend', { kind: 'percent', value: '10', days: [6, 7] }),
  ];

  const shifts = datesIn(range).flatMap((date, index): Shift[] => {
    const turn = ROTA[index % ROTA.length];
    if (turn === '.') return [];
    const wall = wallTimeAt(date, turn === 'N' ? '19:00' : '07:00');
    const after = (minutes: number) => punchAt(wall - offsetAt(wall, zone) + minutes, zone);
    const late = index % 9 === 4 ? 10 + (index % 25) : 0;
    const times = {
      start: after(0),
      end: after((turn === 'N' ? 750 : 510) + late),
      zone,
      breaks: [{ start: after(300), end: after(330) }],
    };
    const stamper = { newId: () => `shift-${date}`, now: new Date(instantOf(times.end) * 60_000).toISOString() };
    const note = late > 0 ? (NOTES[late % NOTES.length] ?? '') : '';
    return [{ ...shiftIn(turn === 'C' ? clerk : aide, times, stamper), origin: late > 0 ? 'clocked' : 'typed', note }];
  });
  const leave = { kind: 'leave', hours: '8', roleId: aide.id, rate: '22.50' } as const;
  const otherPay = [newOtherPay({ id: 'leave', jobId: job.id, date: addDays(range.from, 64), createdAt, ...leave })];

  const log = { job, differentials, shifts, otherPay };
  const onBaseRate = { ...log, job: { ...job, terms: changeTerms(terms, { base: 'shiftRate' }, null) } };
  const paidPeriods = periodsIn(job, { ...range, to: today }).slice(0, -1);
  return {
    ...NO_RECORDS,
    settings: [{ ...DEFAULT_SETTINGS, disclaimerSeen: true }],
    jobs: [job],
    roles: [aide, clerk],
    differentials,
    shifts,
    otherPay,
    goals: [{ id: 'goal', jobId: job.id, periodType: 'biweekly', amount: '2200' }],
    comparisons: paidPeriods.map((period) =>
      comparisonPaying(price(period === paidPeriods.at(-1) ? onBaseRate : log), period, price(log)),
    ),
  };
}
