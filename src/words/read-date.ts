import { dayOf, isDate, partsOf, type IsoDate } from '../model/calendar';

export type DateOrder = 'monthFirst' | 'dayFirst';

const isoDate = (year: string | number, month: string, day: string): string =>
  `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

/** Reads `2027-01-04`, or `1/4/2027`, `1.4.27` and `1/4` in the region's order. No year means the nearest such date. */
export function readDate(typed: string, order: DateOrder, today: IsoDate): IsoDate | undefined {
  const found = /^(\d{1,2}|\d{4})[-/. ]{1,2}(\d\d?)(?:[-/. ]{1,2}(\d{1,2}|\d{4}))?\.?$/.exec(typed.trim());
  if (!found) return undefined;
  const [, first = '', second = '', third] = found;
  if (first.length === 4) return [isoDate(first, second, third ?? '')].find(isDate);

  const [month, day] = order === 'monthFirst' ? [first, second] : [second, first];
  const { year } = partsOf(today);
  const years = third === undefined ? [year, year - 1, year + 1] : [third.length === 2 ? `20${third}` : third];
  const distance = (date: IsoDate) => Math.abs(dayOf(date) - dayOf(today));
  return years
    .map((each) => isoDate(each, month, day))
    .filter(isDate)
    .sort((a, b) => distance(a) - distance(b))[0];
}
