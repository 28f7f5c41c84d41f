import { isShiftLine } from '../pay/line';
import type { CaseFile } from './case-file';
import { LONG_SHOT, type Suspect, type TimeSuspect } from './causes/suspect';
import { OUTCOME_OF, type Finding, type Reason } from './finding';
import { clockNoise, type Noise } from './noise';
import { payrollOf, type Payroll } from './payroll';

export interface Step {
  suspect: Suspect;
  before: Payroll;
  after: Payroll;
}

/** The estimate, repriced with one suspect after another. */
export interface Trial {
  payroll: Payroll;
  steps: Step[];
  noise: Noise;
}

export const isMistake = ({ cause }: Reason): boolean => OUTCOME_OF[cause] === 'worthAsking';

export const mistakesIn = ({ steps }: Trial): Step[] => steps.filter(({ suspect }) => isMistake(suspect.reason));

export const isLongShot = ({ steps }: Trial): boolean =>
  steps.some(({ suspect }) => (suspect.rarity ?? 0) >= LONG_SHOT);

export const untried = (payroll: Payroll): Trial => ({ payroll, steps: [], noise: clockNoise(payroll.shifts.length) });

/** No trial comes of a mistake that would cost nothing. */
export function tryOut({ payroll: before, steps, noise }: Trial, suspect: Suspect & Partial<TimeSuspect>): Trial[] {
  const after = payrollOf(suspect.alter?.(before.log) ?? before.log, before.period, suspect.run ?? before.run);
  if (isMistake(suspect.reason) && after.gross.gte(before.gross)) return [];
  if (suspect.shows?.(before, after) === false) return [];
  return [{ payroll: after, steps: [...steps, { suspect, before, after }], noise: suspect.noise ?? noise }];
}

/** A finding speaks of the shifts and lines as logged, whatever earlier steps did to them. */
export function findingOf({ suspect, before, after }: Step, { estimate, round }: CaseFile): Finding {
  const ids = new Set(suspect.shifts.map(({ id }) => id));
  const logged = new Map(estimate.log.shifts.map((shift) => [shift.id, shift]));
  return {
    ...suspect.reason,
    amount: round(before.gross).sub(round(after.gross)),
    minutes: before.netMinutes - after.netMinutes,
    shifts: [...ids].flatMap((id) => logged.get(id) ?? []),
    lines: estimate.lines.filter(suspect.concerns ?? ((line) => isShiftLine(line) && ids.has(line.shift.id))),
  };
}
