import { addDays, dateOf } from '../../model/calendar';
import { changeTerms, mapTerms } from '../../model/dated';
import type { JobTerms } from '../../model/job';
import type { Log } from '../../model/log';
import { instantOf, type Punch } from '../../model/punch';
import type { Shift } from '../../model/shift';
import { punchAt } from '../../model/zone';
import type { PayLine } from '../../pay/line';
import type { DaySpan } from '../../pay/workweek';
import type { Balances } from '../balance';
import type { Reason } from '../finding';
import type { AuditInput } from '../input';
import type { Noise } from '../noise';
import type { Payroll, Run } from '../payroll';
import type { Reading } from '../reading';

/** One thing that payroll may have done, as a change to what the engine is given. */
export interface Suspect {
  reason: Reason;
  shifts: Shift[];
  /** Picks the estimate's lines that are in question, when they are not simply those of `shifts`. */
  concerns?: (line: PayLine) => boolean;
  alter?: (log: Log) => Log;
  run?: Run;
  /** Whether the change did what the cause says, and did not just move a regular rate. */
  shows?: (before: Payroll, after: Payroll) => boolean;
  /** How unlikely this form of its cause is, as the negative logarithm of a probability. */
  rarity?: number;
  /** An unusual form of its cause, which yields to the usual form of any cause that fits as exactly. */
  isUnusual?: boolean;
}

/** A suspect that changes the hours worked. */
export interface TimeSuspect extends Suspect {
  /** About how many it takes away, so that one that cannot fit is never priced. */
  minutes: number;
  noise?: Noise;
}

/** The rarity of a suspect that could be made to fit almost any stub. It must fit exactly, and yields to plainer ones. */
export const LONG_SHOT = 6;

export interface Evidence {
  input: AuditInput;
  reading: Reading;
}

export type TimeCause = (payroll: Payroll, evidence: Evidence) => TimeSuspect[];

/** A cause that leaves the hours worked alone. It is tried once they fit. */
export type PayCause = (payroll: Payroll, evidence: Evidence, balances: Balances) => Suspect[];

/** Changes the job's terms for all time, or for some days. */
export function withTerms(log: Log, change: Partial<JobTerms>, days?: DaySpan): Log {
  const { job } = log;
  if (!days) return { ...log, job: { ...job, terms: changeTerms<JobTerms>(job.terms, change, null) } };
  const first = dateOf(days.first);
  const after = addDays(dateOf(days.last), 1);
  const marked = changeTerms<JobTerms>(changeTerms<JobTerms>(job.terms, {}, first), {}, after);
  const terms = mapTerms(marked, (entry) =>
    entry.from !== null && first <= entry.from && entry.from < after ? { ...entry, ...change } : entry,
  );
  return { ...log, job: { ...job, terms } };
}

export const withShifts = (log: Log, change: (shift: Shift) => Shift | Shift[]): Log => ({
  ...log,
  shifts: log.shifts.flatMap(change),
});

export const movedPunch = (shift: Shift, side: 'start' | 'end', minutes: number): Punch =>
  minutes === 0 ? shift[side] : punchAt(instantOf(shift[side]) + minutes, shift.zone);

export const endedEarlier = (shift: Shift, minutes: number): Shift => ({
  ...shift,
  end: movedPunch(shift, 'end', -minutes),
});
