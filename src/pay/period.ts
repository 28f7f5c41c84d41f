import { dateOf, datesIn, dayOf, type DateRange, type IsoDate } from '../model/calendar';
import { termsOn } from '../model/dated';
import type { Id } from '../model/fields';
import type { Job } from '../model/job';
import { groupBy } from '../model/lists';
import { asShown, exact, sum, type Currency, type Decimal, type Money } from '../model/money';
import { piecesOf, wholeWeeks } from '../model/range';
import { isHoursLine, isShiftLine, type PayLine } from './line';
import { rulesOf } from './rules';
import { datedWithin, totalsOf } from './totals';
import { workweekOn, type DaySpan } from './workweek';

export const datesOf = ({ first, last }: DaySpan): DateRange => ({ from: dateOf(first), to: dateOf(last) });

export const workweekOf = (job: Job, date: IsoDate): DateRange => datesOf(workweekOn(rulesOf(job), dayOf(date)));

export interface WeekOfDays {
  week: DateRange;
  days: { date: IsoDate; lines: PayLine[] }[];
}

/** The whole Monday-to-Sunday weeks that a period touches, day by day. */
export function weeksOf(lines: readonly PayLine[], period: DateRange): WeekOfDays[] {
  const byDay = groupBy(lines, (line) => line.day);
  return piecesOf(wholeWeeks(period), 7).map((week) => ({
    week,
    days: datesIn(week).map((date) => ({ date, lines: byDay.get(dayOf(date)) ?? [] })),
  }));
}

/** Lines by the role that earned them. Other pay and a whole workweek's lines are under `null`. */
export const byRole = (lines: readonly PayLine[]): Map<Id | null, PayLine[]> =>
  groupBy(lines, (line) => (isShiftLine(line) ? line.shift.roleId : null));

/** What a "Rounding" row must hold for these amounts, each rounded, to add up to their rounded total. */
export const roundingOf = (amounts: readonly Money[], currency: Currency): Money =>
  asShown(sum(amounts), currency).sub(sum(amounts.map((amount) => asShown(amount, currency))));

/** Under a regular rate, the day until which more work can change what this period's overtime is worth. */
export function provisionalUntil(job: Job, period: DateRange, today: IsoDate): IsoDate | undefined {
  const { to } = workweekOf(job, period.to);
  return termsOn(job.terms, period.to).base === 'regularRate' && today <= to ? to : undefined;
}

/** The regular minutes still to be had in the workweek of a date, or nothing when there is no weekly limit. */
export function minutesBeforeOvertime(job: Job, lines: readonly PayLine[], date: IsoDate): number | undefined {
  const { weeklyLimit } = termsOn(rulesOf(job), date);
  const week = datedWithin(lines, workweekOf(job, date));
  const counted = totalsOf(week).minutes.regular + (week.find(isHoursLine)?.week.leaveMinutes ?? 0);
  return weeklyLimit === Infinity ? undefined : Math.max(0, weeklyLimit - counted);
}

/** Rounds down, so 100% means that the goal is reached. */
export const goalPercent = (gross: Money, goal: Decimal, currency: Currency): number =>
  asShown(gross, currency).mul(100).div(exact(goal)).floor().valueOf();
