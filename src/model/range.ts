import { addDays, lengthOf, weekOf, type DateRange, type IsoDate } from './calendar';

export const oneDay = (date: IsoDate): DateRange => ({ from: date, to: date });

export const covers = (outer: DateRange, inner: DateRange): boolean => outer.from <= inner.from && inner.to <= outer.to;

export const touches = (a: DateRange, b: DateRange): boolean => a.from <= b.to && b.from <= a.to;

export const spanning = (a: DateRange, b: DateRange): DateRange => ({
  from: a.from < b.from ? a.from : b.from,
  to: a.to > b.to ? a.to : b.to,
});

/** The days that both hold, or nothing if there are none. */
export const sharedBy = (a: DateRange, b: DateRange): DateRange | undefined =>
  touches(a, b) ? { from: a.from > b.from ? a.from : b.from, to: a.to < b.to ? a.to : b.to } : undefined;

/** From the earliest of some dates to the latest, or nothing if there are none. */
export const rangeOver = (dates: readonly IsoDate[]): DateRange | undefined =>
  dates.length > 0 ? dates.map(oneDay).reduce(spanning) : undefined;

export const widened = ({ from, to }: DateRange, days: number): DateRange => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

/** Out to a Monday and a Sunday. */
export const wholeWeeks = ({ from, to }: DateRange): DateRange => ({ from: weekOf(from).from, to: weekOf(to).to });

/** Cuts a range into pieces of this many days. The last may be shorter. */
export const piecesOf = (range: DateRange, days: number): DateRange[] =>
  Array.from({ length: Math.ceil(lengthOf(range) / days) }, (_, index) => {
    const to = addDays(range.from, (index + 1) * days - 1);
    return { from: addDays(range.from, index * days), to: to < range.to ? to : range.to };
  });

export const periodOf = (record: { periodStart: IsoDate; periodEnd: IsoDate }): DateRange => ({
  from: record.periodStart,
  to: record.periodEnd,
});
