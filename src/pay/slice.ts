import { MINUTES_PER_DAY, type Day } from '../model/calendar';
import { termsOn, type History } from '../model/dated';
import { exact, type Money } from '../model/money';
import type { Instant, WallTime } from '../model/punch';
import { compareShifts, type Shift } from '../model/shift';
import type { Workweek } from './line';
import { paidTimeOf, without, type Stretch } from './paid-time';
import { workdayOf, type Rules } from './rules';

/** The paid time that one shift has in one workday. */
export interface Slice {
  shift: Shift;
  rules: Rules;
  rate: Money;
  day: Day;
  week: Workweek;
  stretches: Stretch[];
}

/** The first paid instant outside a workday, if there is one. */
function firstOutside(day: Day, stretches: Stretch[], rules: Rules): Instant | undefined {
  const opens = day * MINUTES_PER_DAY + rules.workdayStart;
  const closes = opens + MINUTES_PER_DAY;
  for (const { start, end, offset } of stretches) {
    // Clocks that go back can return to the workday before.
    if (start + offset < opens) return start;
    if (end + offset > closes) return Math.max(start, closes - offset);
  }
  return undefined;
}

/**
 * Cuts shifts into slices, in the order in which they are priced, and hands over one run at a time: the slices of
 * shifts that touch or overlap. A shift with no paid time has no slice.
 */
export function sliceShifts(
  shifts: readonly Shift[],
  history: History<Rules>,
  weekOn: (day: Day) => Workweek,
  take: (run: Slice[]) => void,
): void {
  function slicesOf(shift: Shift, rules: Rules, typedStart: WallTime, paid: Stretch[]): Slice[] {
    if (!paid[0]) return [];
    const isSplit = rules.terms.overnight === 'split';
    const day = workdayOf(isSplit ? paid[0].start + paid[0].offset : typedStart, rules);
    const edge = isSplit ? firstOutside(day, paid, rules) : undefined;
    const stretches = edge === undefined ? paid : without(paid, edge, Infinity);
    const slice = { shift, rules, rate: exact(shift.rate), day, week: weekOn(day), stretches };
    if (edge === undefined) return [slice];
    return [slice, ...slicesOf(shift, rules, typedStart, without(paid, -Infinity, edge))];
  }

  let run: Slice[] = [];
  let runEnd: Instant = -Infinity;
  for (const shift of [...shifts].sort(compareShifts)) {
    const rules = termsOn(history, shift.start);
    const time = paidTimeOf(shift, rules.terms.roundingMinutes);
    const slices = slicesOf(shift, rules, time.typedStart + time.startOffset, time.stretches);
    if (time.start > runEnd) {
      take(run);
      run = slices;
    } else {
      run.push(...slices);
    }
    runEnd = Math.max(runEnd, time.end);
  }
  take(run);
}
