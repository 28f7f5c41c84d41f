import Fraction from 'fraction.js';
import { dayOf } from '../model/calendar';
import { otherPayAmount, type OtherPay } from '../model/other-pay';
import {
  isHoursLine,
  isPastLimit,
  multiplierOf,
  usesRegularRate,
  type BonusLine,
  type MealPremiumLine,
  type Workweek,
} from './line';
import type { DaySpan } from './workweek';

export function earnedOver({ earnedFrom, date }: OtherPay): DaySpan {
  const last = dayOf(date);
  return { first: Math.min(dayOf(earnedFrom ?? date), last), last };
}

/**
 * What a bonus adds to the overtime of the workweeks it was earned over, which share it equally (29 CFR 778.209). The
 * lines are dated with the bonus, so an earlier paystub never turns short after the fact.
 */
export function bonusLines(
  pay: OtherPay,
  weeks: Workweek[],
  meals: ReadonlyMap<Workweek, MealPremiumLine[]>,
): BonusLine[] {
  const share = otherPayAmount(pay).div(weeks.length);
  return weeks.flatMap((week) => {
    const hours = week.lines.filter(isHoursLine);
    // A flat sum pays for regular hours only, so overtime has had none of it (Alvarado v. Dart Container).
    const isFlat = pay.kind === 'promisedBonus' && hours.some((line) => line.rules.set.flatBonusOverRegularHours);
    const spreadMinutes = isFlat ? week.regularMinutes : week.minutes;
    if (spreadMinutes === 0) return [];

    const lines: BonusLine[] = [];
    const add = (raises: BonusLine['raises'], factor: Fraction, minutes: number) => {
      const same = lines.find((line) => line.raises === raises && line.factor.equals(factor));
      if (same) same.minutes += minutes;
      else
        lines.push({ kind: 'bonus', day: dayOf(pay.date), pay, week, raises, minutes, share, spreadMinutes, factor });
    };
    for (const line of hours.filter(isPastLimit).filter(usesRegularRate)) {
      add(line.kind, multiplierOf(line).sub(isFlat ? 0 : 1), line.minutes);
    }
    for (const meal of meals.get(week) ?? []) add('mealPremium', new Fraction(1), meal.minutes);
    return lines;
  });
}
