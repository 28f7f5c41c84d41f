import { groupBy } from '../model/lists';
import { punchTime } from '../model/punch';
import type { Role } from '../model/role';
import { roleOf } from '../model/setup';
import { compareShifts, isPlanned, isTimed, type Shift, type Span } from '../model/shift';

/** A shift to copy, with its role. */
export interface Pattern {
  shift: Shift;
  role: Role;
}

const clockTimes = ({ start, end }: Span) => [punchTime(start), punchTime(end)];

const patternKey = (shift: Shift): string =>
  JSON.stringify([
    shift.roleId,
    clockTimes(shift),
    shift.breaks.map((pause) => (isTimed(pause) ? clockTimes(pause) : pause.minutes)),
    [...shift.differentialsOn].sort(),
    [...shift.differentialsOff].sort(),
  ]);

/** A copy of a plan or of a guess would pass for a record. */
export const hasKnownTimes = (shift: Shift): boolean => !isPlanned(shift) && shift.origin !== 'estimated';

/** Leaves out shifts whose role is not among these. */
export const patternsOf = (shifts: readonly Shift[], roles: readonly Role[]): Pattern[] =>
  shifts.flatMap((shift) => {
    const role = roleOf({ roles }, shift);
    return role ? { shift, role } : [];
  });

/** The different patterns among some recent shifts: the commonest first, then the latest. */
export function usualPatterns(recent: readonly Shift[], roles: readonly Role[]): Pattern[] {
  const known = recent.filter(hasKnownTimes);
  const groups = [...groupBy(known.sort(compareShifts).reverse(), patternKey).values()];
  const ranked = groups.sort((a, b) => b.length - a.length || compareShifts(b[0], a[0]));
  return patternsOf(
    ranked.map(([latest]) => latest),
    roles,
  );
}
