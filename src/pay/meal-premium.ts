import type { Day } from '../model/calendar';
import { exact } from '../model/money';
import { wallTimeOf } from '../model/punch';
import type { MealPremiumLine, Workweek } from './line';
import { workdayOf } from './rules';
import type { Slice } from './slice';

/** One hour at the regular rate for each workday with a meal break not provided (California Labor Code 226.7). */
export function mealPremiums(withoutMeal: readonly Slice[], weekOn: (day: Day) => Workweek): MealPremiumLine[] {
  const byDay = new Map<Day, MealPremiumLine>();
  for (const { shift, rules } of withoutMeal) {
    const day = workdayOf(wallTimeOf(shift.start), rules);
    if (!rules.set.mealPremium || byDay.has(day)) continue;
    const week = weekOn(day);
    const rate = week.minutes > 0 ? week.regularRate : exact(shift.rate);
    byDay.set(day, { kind: 'mealPremium', day, shift, minutes: 60, rate, week });
  }
  return [...byDay.values()];
}
