import { isWithin, weekOf, type DateRange, type IsoDate } from '../../model/calendar';
import { addUp, compareText, groupBy } from '../../model/lists';
import type { OtherPay } from '../../model/other-pay';
import { punchDate } from '../../model/punch';
import type { Entries, Setup } from '../../model/setup';
import { compareShifts } from '../../model/shift';
import { isWorked, priceJob, type PricedShift } from '../../pay/job-pay';
import { datedWithin } from '../../pay/totals';

export type EntryItem = { key: string; date: IsoDate } & (
  { type: 'shift'; priced: PricedShift } | { type: 'pay'; pay: OtherPay }
);

export interface WeekItem {
  type: 'week';
  key: string;
  week: DateRange;
  minutes: number;
}

/** An entry knows its place in its week's card. */
export type ListItem = WeekItem | (EntryItem & { first: boolean; last: boolean });

const newestFirst = (a: EntryItem, b: EntryItem): number =>
  a.type === 'shift' && b.type === 'shift' && a.date === b.date
    ? compareShifts(b.priced.shift, a.priced.shift)
    : compareText(b.date, a.date) || compareText(a.type, b.type);

/** Every job's entries in a range, newest first. A shift is picked by its calendar date, or by the workday that pays it. */
export function entryItems(setup: Setup, entries: Entries, range: DateRange, by: 'date' | 'workday'): EntryItem[] {
  const priced = setup.jobs.flatMap((job) => priceJob(job, setup, entries).shifts);
  const shifts =
    by === 'workday'
      ? datedWithin(priced, range)
      : priced.filter(({ shift }) => isWithin(punchDate(shift.start), range));
  const otherPay = entries.otherPay.filter(({ date }) => isWithin(date, range));
  return [
    ...shifts.map((each): EntryItem => ({
      type: 'shift',
      key: each.shift.id,
      date: punchDate(each.shift.start),
      priced: each,
    })),
    ...otherPay.map((pay): EntryItem => ({ type: 'pay', key: pay.id, date: pay.date, pay })),
  ].sort(newestFirst);
}

export const shiftsAmong = (items: readonly EntryItem[]): PricedShift[] =>
  items.flatMap((item) => (item.type === 'shift' ? item.priced : []));

/** Puts a heading before each Monday-to-Sunday week. */
export const inWeeks = (items: readonly EntryItem[]): ListItem[] =>
  [...groupBy(items, ({ date }) => weekOf(date).from)].flatMap(([monday, own]): ListItem[] => [
    {
      type: 'week',
      key: monday,
      week: weekOf(monday),
      minutes: addUp(shiftsAmong(own).filter(isWorked), ({ time }) => time.netMinutes),
    },
    ...own.map((item, index) => ({ ...item, first: index === 0, last: index === own.length - 1 })),
  ]);
