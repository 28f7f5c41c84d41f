import { dateOf, dayOf, isWithin, type DateRange, type Day } from '../model/calendar';
import type { Log } from '../model/log';
import { raisesOvertime } from '../model/other-pay';
import { instantOf } from '../model/punch';
import { compareShifts, type Shift } from '../model/shift';
import { earnedOver } from './bonus';
import { rulesOf } from './rules';
import { workweekOn } from './workweek';

/** A shift can reach a workday from this many dates away, with rounding and a workday that starts late. */
const MARGIN_DAYS = 2;

/** No rolling 24 hours or run of shifts outlasts a rest this long, however the punches are rounded. */
const REST_MINUTES = 24 * 60 + 15;

/** The day on which the unrested string of shifts that reaches `day` began. */
function lastRestBefore(day: Day, shifts: readonly Shift[]): Day {
  let began = day;
  let workedUntil = -Infinity;
  for (const shift of shifts.filter(({ start }) => dayOf(start) <= day).sort(compareShifts)) {
    if (instantOf(shift.start) - workedUntil >= REST_MINUTES) began = dayOf(shift.start);
    workedUntil = Math.max(workedUntil, instantOf(shift.end));
  }
  return workedUntil + REST_MINUTES < (day - 1) * 24 * 60 ? day : began;
}

/**
 * The dates whose shifts and other pay decide a range's pay, as far as the records in hand can tell. A bonus reaches
 * back over the weeks it was earned in, and a rolling day to the last rest, so ask again until the answer is loaded.
 */
export function datesNeeded({ job, shifts, otherPay }: Omit<Log, 'differentials'>, range: DateRange): DateRange {
  const history = rulesOf(job);
  const earliest = otherPay
    .filter((pay) => raisesOvertime(pay.kind) && isWithin(pay.date, range))
    .reduce((day, pay) => Math.min(day, earnedOver(pay).first), dayOf(range.from) - 1);
  let { first } = workweekOn(history, earliest);
  if (history.some(({ set }) => set.rollingDay ?? set.consecutiveHours)) {
    // Reaching back twice as far each time keeps a long string of shifts to a few loads.
    first -= 2 * (first - lastRestBefore(first, shifts)) + MARGIN_DAYS;
  }
  const { last } = workweekOn(history, dayOf(range.to) + MARGIN_DAYS);
  return { from: dateOf(first - MARGIN_DAYS), to: dateOf(last + MARGIN_DAYS) };
}
