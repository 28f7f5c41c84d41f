import { dayOf, type Day } from '../model/calendar';
import { termsOn, type History } from '../model/dated';
import { nearestMinutes } from '../model/hours';
import { groupBy } from '../model/lists';
import type { Log } from '../model/log';
import { ZERO } from '../model/money';
import { raisesOvertime, type OtherPay } from '../model/other-pay';
import { bonusLines, earnedOver } from './bonus';
import { addHoursLines, type RollingDay } from './classify';
import { differentialPricer } from './differentials';
import type { PayLine, Workweek } from './line';
import { mealPremiums } from './meal-premium';
import { holidayCreditOf, regularRateOf } from './regular-rate';
import { rulesOf, type Rules } from './rules';
import { sliceShifts, type Slice } from './slice';
import { workweekOn, workweeksOver, type DaySpan } from './workweek';

/** Minutes of leave that count toward a weekly limit, by the first day of their workweek. */
function countedLeave(otherPay: readonly OtherPay[], history: History<Rules>): Map<Day, number> {
  const minutes = new Map<Day, number>();
  for (const { kind, sick, hours, date } of otherPay) {
    if (kind !== 'leave' || sick || hours === null || !termsOn(history, date).set.leaveCounts) continue;
    const { first } = workweekOn(history, dayOf(date));
    minutes.set(first, (minutes.get(first) ?? 0) + nearestMinutes(hours));
  }
  return minutes;
}

const newWorkweek = ({ first, last }: DaySpan, leaveMinutes: number): Workweek => ({
  first,
  last,
  lines: [],
  days: [],
  minutes: 0,
  regularMinutes: 0,
  leaveMinutes,
  regularRate: ZERO,
});

/**
 * The one pay engine: slices a job's shifts, sorts the slices into bands, and adds what whole workweeks earn. It prices
 * all that it is given, so give it whole weeks (`datesNeeded`) and cut a period out of the lines (`datedWithin`).
 */
export function price({ job, shifts, differentials, otherPay }: Log): PayLine[] {
  const history = rulesOf(job);
  const leave = countedLeave(otherPay, history);
  const weeks = new Map<Day, Workweek>();
  let latest: Workweek | undefined;

  function weekOn(day: Day): Workweek {
    if (latest && latest.first <= day && day <= latest.last) return latest;
    const span = workweekOn(history, day);
    latest = weeks.get(span.first) ?? newWorkweek(span, leave.get(span.first) ?? 0);
    weeks.set(span.first, latest);
    return latest;
  }

  const rollingDays: RollingDay[] = [];
  const pricers = differentials.map(differentialPricer);
  const withoutMeal: Slice[] = [];
  sliceShifts(shifts, history, weekOn, (run) => {
    addHoursLines(run, rollingDays);
    for (const slice of run) {
      for (const addDifferential of pricers) addDifferential(slice);
      if (slice.shift.mealDenied) withoutMeal.push(slice);
    }
  });

  const lines: PayLine[] = [];
  for (const week of weeks.values()) {
    week.regularRate = regularRateOf(week);
    for (const line of week.lines) lines.push(line);
    const credit = holidayCreditOf(week);
    if (credit) lines.push(credit);
  }

  const meals = mealPremiums(withoutMeal, weekOn);
  for (const meal of meals) lines.push(meal);
  const mealsByWeek = groupBy(meals, ({ week }) => week);
  for (const pay of otherPay) {
    lines.push({ kind: 'otherPay', day: dayOf(pay.date), pay });
    if (!raisesOvertime(pay.kind)) continue;
    const earnedIn = workweeksOver(history, earnedOver(pay)).map(({ first }) => weekOn(first));
    lines.push(...bonusLines(pay, earnedIn, mealsByWeek));
  }
  return lines;
}
