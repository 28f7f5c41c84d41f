import type { Day } from '../model/calendar';
import { termsOn, type History } from '../model/dated';
import { exact } from '../model/money';
import { wallTimeOf } from '../model/punch';
import { compareShifts, type Shift } from '../model/shift';
import type { MealPremiumLine, Workweek } from './line';
import { workdayOf, type Rules } from './rules';

/** One hour at the regular rate for each workday with a meal break not provided (California Labor Code 226.7). */
export function mealPremiums(
  shifts: readonly Shift[],
  history: History<Rules>,
  weekOn: (day: Day) => Workweek,
): MealPremiumLine[] {
  const byDay = new Map<Day, MealPremiumLine>();
  for (const shift of shifts.filter(({ mealDenied }) => mealDenied).sort(compareShifts)) {
    const rules = termsOn(history, shift.start);
    const day = workdayOf(wallTimeOf(shift.start), rules);
    if (!rules.set.mealPremium || byDay.has(day)) continue;
    const week = weekOn(day);
    const rate = week.minutes > 0 ? week.regularRate : exact(shift.rate);
    byDay.set(day, { kind: 'mealPremium', day, shift, minutes: 60, rate, week });
  }
  return [...byDay.values()];
}
