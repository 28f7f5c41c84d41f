import { dayOf, modulo, type Day } from '../model/calendar';
import type { History } from '../model/dated';
import type { Rules } from './rules';

export interface DaySpan {
  first: Day;
  last: Day;
}

const countAlike = (a: Rules, b: Rules): boolean =>
  a.workweekDays === b.workweekDays && modulo(a.workweekAnchor - b.workweekAnchor, a.workweekDays) === 0;

/** The employer's workweek (or 14 days) that holds a workday. A dated change of workweek cuts one short. */
export function workweekOn(history: History<Rules>, day: Day): DaySpan {
  let inForce: Rules = history[0];
  let earliest = day - 14;
  let latest = day + 14;
  for (const rules of history) {
    if (rules.from === null || countAlike(rules, inForce)) continue;
    const from = dayOf(rules.from);
    if (from > day) {
      latest = from - 1;
      break;
    }
    inForce = rules;
    earliest = from;
  }
  const first = day - modulo(day - inForce.workweekAnchor, inForce.workweekDays);
  return { first: Math.max(first, earliest), last: Math.min(first + inForce.workweekDays - 1, latest) };
}

/** Every workweek from the one that holds `first` to the one that holds `last`. */
export function workweeksOver(history: History<Rules>, { first, last }: DaySpan): DaySpan[] {
  const weeks = [];
  for (let week = workweekOn(history, first); week.first <= last; week = workweekOn(history, week.last + 1)) {
    weeks.push(week);
  }
  return weeks;
}
