import { dayOf, MINUTES_PER_DAY, modulo, weekdayOf, type Day } from '../model/calendar';
import type { Dated, History } from '../model/dated';
import type { Job, JobTerms } from '../model/job';
import { minutesOf, type WallTime } from '../model/punch';
import { RULE_SETS, type RuleSet } from './rule-sets';

/** A job's terms and their rule set, in the engine's units. Limits are minutes, and one that is off is infinite. */
export interface Rules {
  terms: JobTerms;
  set: RuleSet;
  weeklyLimit: number;
  dailyLimit: number;
  doubleLimit: number;
  consecutiveLimit: number;
  seventhDayDoubleLimit: number;
  /** Minutes after midnight at which the workday starts. */
  workdayStart: number;
  workweekDays: number;
  /** The first day of any one workweek. */
  workweekAnchor: Day;
}

const limitOf = (hours?: number | null): number => Math.round((hours ?? Infinity) * 60);

function rulesFrom(terms: Dated<JobTerms>): Dated<Rules> {
  const set = RULE_SETS[terms.ruleSet];
  const periodStart = dayOf(terms.schedule.anchor);
  const defaultAnchor = periodStart - modulo(weekdayOf(periodStart) - (set.firstWeekday ?? 1), 7);
  return {
    from: terms.from,
    terms,
    set,
    weeklyLimit: limitOf(terms.weeklyOtHours),
    dailyLimit: limitOf(terms.dailyOtHours),
    doubleLimit: limitOf(terms.dailyDoubleHours),
    consecutiveLimit: limitOf(set.consecutiveHours),
    seventhDayDoubleLimit: Math.min(limitOf(set.seventhDayDoubleHours), limitOf(terms.dailyDoubleHours)),
    workdayStart: terms.workweekStart ? minutesOf(terms.workweekStart.time) : 0,
    workweekDays: set.workweekDays ?? 7,
    workweekAnchor: terms.workweekStart ? dayOf(terms.workweekStart.date) : defaultAnchor,
  };
}

export const rulesOf = ({ terms: [first, ...later] }: Job): History<Rules> => [
  rulesFrom(first),
  ...later.map(rulesFrom),
];

/** A workday is named by the date on which it starts. */
export const workdayOf = (wall: WallTime, rules: Rules): Day =>
  Math.floor((wall - rules.workdayStart) / MINUTES_PER_DAY);
