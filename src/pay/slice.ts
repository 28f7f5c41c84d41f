import { MINUTES_PER_DAY, type Day } from '../model/calendar';
import { termsOn, type History } from '../model/dated';
import { exact, type Money } from '../model/money';
import type { Instant, WallTime } from '../model/punch';
import { compareShifts, type Shift } from '../model/shift';
import { paidTimeOf, type PaidTime } from './paid-time';
import { workdayOf, type Rules } from './rules';

/** Minutes counted so far toward a limit: all that were worked, and those that no daily limit had made overtime. */
export interface Count {
  worked: number;
  straight: number;
}

/** Paid time that no break, clock change or edge of a day runs through. */
export interface Slice {
  shift: Shift;
  rules: Rules;
  rate: Money;
  day: Day;
  start: WallTime;
  minutes: number;
  /** Shared by the slices that one daily limit counts together: a shift's, a workday's or a rolling 24 hours'. */
  daily: Count;
  /** Shared by the slices of shifts that touch. */
  run: Count;
}

const newCount = (): Count => ({ worked: 0, straight: 0 });

/** The workday of a shift's typed start. */
export const startDayOf = (time: PaidTime, rules: Rules): Day => workdayOf(time.typedStart + time.startOffset, rules);

/** Cuts shifts into slices, in the order in which they are priced. */
export function sliceShifts(shifts: readonly Shift[], history: History<Rules>, take: (slice: Slice) => void): void {
  const workdays = new Map<Day, Count>();
  let run = newCount();
  let runEnd: Instant = -Infinity;
  let rolling = newCount();
  let rollingEnd: Instant = -Infinity;

  for (const shift of [...shifts].sort(compareShifts)) {
    const rules = termsOn(history, shift.start);
    const { overnight, dailyPer, roundingMinutes } = rules.terms;
    const time = paidTimeOf(shift, roundingMinutes);
    const rate = exact(shift.rate);
    const own = newCount();
    if (time.start > runEnd) run = newCount();
    runEnd = Math.max(runEnd, time.end);

    for (const { start, end, offset } of time.stretches) {
      for (let from = start, to = end; from < end; from = to, to = end) {
        const day = overnight === 'whole' ? startDayOf(time, rules) : workdayOf(from + offset, rules);
        if (overnight === 'split') to = Math.min(to, (day + 1) * MINUTES_PER_DAY + rules.workdayStart - offset);

        let daily = own;
        if (dailyPer === 'day' && rules.set.rollingDay) {
          if (from >= rollingEnd) [rolling, rollingEnd] = [newCount(), from + MINUTES_PER_DAY];
          to = Math.min(to, rollingEnd);
          daily = rolling;
        } else if (dailyPer === 'day') {
          daily = workdays.get(day) ?? newCount();
          workdays.set(day, daily);
        }
        take({ shift, rules, rate, day, start: from + offset, minutes: to - from, daily, run });
      }
    }
  }
}
