import { sampleRecords } from '../../dev/sample-records';
import { addDays, type IsoDate } from '../../src/model/calendar';
import type { Draft } from '../../src/model/draft';
import { newJob } from '../../src/model/job';
import { NO_RECORDS, type Records } from '../../src/model/records';
import { newRole } from '../../src/model/role';
import { newShift, type Shift } from '../../src/model/shift';

export const MADE_AT = '2027-01-01T12:00:00.000Z';
export const JOB = newJob({ id: 'job', currency: 'USD', createdAt: MADE_AT });
export const ROLE = newRole(
  { id: 'aide', jobId: JOB.id, name: 'Aide', createdAt: MADE_AT },
  { rate: '20', tipCredit: null },
);

/** Eight hours at $20. */
export const shiftOn = (date: IsoDate, given: Partial<Shift> = {}): Shift =>
  newShift({
    id: `shift-${date}`,
    jobId: JOB.id,
    roleId: ROLE.id,
    start: `${date}T09:00+00:00`,
    end: `${date}T17:00+00:00`,
    zone: 'UTC',
    rate: '20',
    createdAt: MADE_AT,
    ...given,
  });

/** One shift a day, oldest first, up to 31 January 2027. */
export const dailyShifts = (count: number, given?: Partial<Shift>): Shift[] =>
  Array.from({ length: count }, (_, index) => shiftOn(addDays('2027-01-31', index + 1 - count), given));

export const recordsWith = (given: Partial<Records>): Records => ({
  ...NO_RECORDS,
  jobs: [JOB],
  roles: [ROLE],
  ...given,
});

export const draftNoting = (note: string): Draft => ({
  id: 'new',
  text: {
    date: '2027-01-08',
    endDate: '',
    start: '9',
    startOccurrence: null,
    end: '5:3',
    endOccurrence: null,
    roleId: ROLE.id,
    rate: null,
    breaks: [],
    differentialsOn: [],
    differentialsOff: [],
    mealDenied: false,
    note,
  },
});

/** The sample's three months, and a record for each collection that the sample leaves empty. */
export function everyKindOfRecord(): Records {
  const zone = 'America/New_York';
  const sample = sampleRecords('2027-01-08', zone);
  const imported = shiftOn('2026-09-01', { origin: 'imported', importId: 'import', note: 'Señora "Ñ" 🌙\nnext line' });
  const entries = [{ start: '2027-01-04T07:00-05:00', end: '2027-01-04T15:15-05:00', zone, breaks: [{ minutes: 30 }] }];
  const period = { periodStart: '2026-12-28', periodEnd: '2027-01-10' };
  const importedDates = { from: '2026-09-01', to: '2026-09-01' };
  return {
    ...sample,
    shifts: [imported, ...sample.shifts],
    timecards: [{ id: 'timecard', jobId: JOB.id, ...period, entries, savedAt: MADE_AT }],
    imports: [
      { id: 'import', fileName: 'hours.csv', ...importedDates, shiftCount: 1, roleIds: [], createdAt: MADE_AT },
    ],
    clocks: [{ id: 'clock', roleId: ROLE.id, zone, start: '2027-01-08T07:00-05:00', breaks: [], onBreakSince: null }],
    drafts: [draftNoting('Half typed')],
  };
}
