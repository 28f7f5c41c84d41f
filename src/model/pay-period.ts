import { addDays, dateFrom, dayOf, modulo, partsOf, type DateRange, type IsoDate } from './calendar';
import { isSame, termsOn, type History } from './dated';

export const PERIOD_TYPES = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;
export type PeriodType = (typeof PERIOD_TYPES)[number];

export const LONGEST_PERIOD_DAYS = 31;

export interface PaySchedule {
  type: PeriodType;
  /** The first day of any weekly or biweekly period, past or future. */
  anchor: IsoDate;
  /** The two days of the month on which semimonthly periods start. Monthly periods start on the first of them. */
  startDays: number[];
}

interface Scheduled {
  terms: History<{ schedule: PaySchedule }>;
}

function periodOfDays(length: number, anchor: IsoDate, date: IsoDate): DateRange {
  const from = addDays(date, -modulo(dayOf(date) - dayOf(anchor), length));
  return { from, to: addDays(from, length - 1) };
}

/** In a month too short for a start day, the period starts on its last day. */
function periodOfMonth(startDays: number[], date: IsoDate): DateRange {
  const { year, month } = partsOf(date);
  const starts = [month - 1, month, month + 1].flatMap((nearby) => {
    const lastDay = partsOf(dateFrom(year, nearby + 1, 0)).day;
    return startDays.map((day) => dateFrom(year, nearby, Math.min(day, lastDay)));
  });
  const from = starts.filter((start) => start <= date).reduce((a, b) => (a > b ? a : b));
  const next = starts.filter((start) => start > date).reduce((a, b) => (a < b ? a : b));
  return { from, to: addDays(next, -1) };
}

export function scheduledPeriod({ type, anchor, startDays }: PaySchedule, date: IsoDate): DateRange {
  switch (type) {
    case 'weekly':
      return periodOfDays(7, anchor, date);
    case 'biweekly':
      return periodOfDays(14, anchor, date);
    case 'semimonthly':
      return periodOfMonth(startDays, date);
    case 'monthly':
      return periodOfMonth(startDays.slice(0, 1), date);
  }
}

/** The job's pay period that holds a date. A change of schedule cuts a period short, so periods never overlap. */
export function periodOn({ terms }: Scheduled, date: IsoDate): DateRange {
  let { from, to } = scheduledPeriod(termsOn(terms, date).schedule, date);
  for (const { from: changed, schedule } of terms) {
    if (changed === null || changed <= from || changed > to) continue;
    // Another anchor for the same weeks, say, is no change.
    const before = termsOn(terms, addDays(changed, -1)).schedule;
    if (isSame(scheduledPeriod(before, changed), scheduledPeriod(schedule, changed))) continue;
    if (changed <= date) from = changed;
    else to = addDays(changed, -1);
  }
  return { from, to };
}

export const periodBefore = (job: Scheduled, period: DateRange): DateRange => periodOn(job, addDays(period.from, -1));

export const periodAfter = (job: Scheduled, period: DateRange): DateRange => periodOn(job, addDays(period.to, 1));

/** Every period that holds a day of the range, oldest first. */
export function periodsIn(job: Scheduled, range: DateRange): DateRange[] {
  const periods = [];
  for (let period = periodOn(job, range.from); period.from <= range.to; period = periodAfter(job, period)) {
    periods.push(period);
  }
  return periods;
}
