import { dayOf, type Day } from '../model/calendar';
import { termsOn, type History } from '../model/dated';
import { nearestMinutes } from '../model/hours';
import type { Log } from '../model/log';
import { ZERO } from '../model/money';
import { raisesOvertime, type OtherPay } from '../model/other-pay';
import { bonusLines, earnedOver } from './bonus';
import { Classifier } from './classify';
import { DifferentialPricer } from './differentials';
import type { PayLine } from './line';
import { mealPremiums } from './meal-premium';
import { holidayCreditOf, regularRateOf } from './regular-rate';
import { rulesOf, type Rules } from './rules';
import { sliceShifts } from './slice';
import { workweekOn, workweeksOver } from './workweek';

/** Minutes of leave that count toward a weekly limit, by the first day of their workweek. */
export function countedLeave(otherPay: readonly OtherPay[], history: History<Rules>): Map<Day, number> {
  const minutes = new Map<Day, number>();
  for (const { kind, sick, hours, date } of otherPay) {
    if (kind !== 'leave' || sick || hours === null || !termsOn(history, date).set.leaveCounts) continue;
    const { first } = workweekOn(history, dayOf(date));
    minutes.set(first, (minutes.get(first) ?? 0) + nearestMinutes(hours));
  }
  return minutes;
}

/**
 * The one pay engine: slices a job's shifts, sorts the slices into bands, and adds what whole workweeks earn. It prices
 * all that it is given, so give it whole weeks (`datesNeeded`) and cut a period out of the lines (`datedWithin`).
 */
export function price({ job, shifts, differentials, otherPay }: Log): PayLine[] {
  const history = rulesOf(job);
  const leave = countedLeave(otherPay, history);
  const classifiers = new Map<Day, Classifier>();
  let latest: Classifier | undefined;

  function classifierOn(day: Day): Classifier {
    if (latest && latest.week.first <= day && day <= latest.week.last) return latest;
    const { first, last } = workweekOn(history, day);
    latest =
      classifiers.get(first) ??
      new Classifier({ first, last, lines: [], minutes: 0, leaveMinutes: leave.get(first) ?? 0, regularRate: ZERO });
    classifiers.set(first, latest);
    return latest;
  }
  const weekOn = (day: Day) => classifierOn(day).week;

  const pricers = differentials.map((differential) => new DifferentialPricer(differential));
  sliceShifts(shifts, history, (slice) => {
    const classifier = classifierOn(slice.day);
    classifier.add(slice);
    for (const pricer of pricers) pricer.add(slice, classifier.week);
  });

  const lines: PayLine[] = [];
  for (const { week } of classifiers.values()) {
    week.regularRate = regularRateOf(week);
    for (const line of week.lines) lines.push(line);
    const credit = holidayCreditOf(week);
    if (credit) lines.push(credit);
  }

  const meals = mealPremiums(shifts, history, weekOn);
  for (const meal of meals) lines.push(meal);
  for (const pay of otherPay) {
    lines.push({ kind: 'otherPay', day: dayOf(pay.date), pay });
    if (!raisesOvertime(pay.kind)) continue;
    const weeks = workweeksOver(history, earnedOver(pay)).map(({ first }) => weekOn(first));
    lines.push(...bonusLines(pay, weeks, meals));
  }
  return lines;
}
