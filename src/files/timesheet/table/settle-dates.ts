import { dayOf, partsOf, weekdayOf, type Day, type IsoDate } from '../../../model/calendar';
import { dayIn, hasYear, partsIn, readDate, type WrittenDate } from '../cells/date';
import { isFault, type Asked } from '../entry';
import type { Choices, DateOrder } from '../reading';
import type { Line } from './read-line';
import type { FaultyLine } from './read-lines';

export type DayReader = (date: WrittenDate) => Day | undefined;

const A_LEAP_YEAR = 2024;
const YEARS_OFFERED = 5;
/** A roster reaches about this far ahead. */
const DAYS_AHEAD = 90;

function datesOf(line: Line | FaultyLine): WrittenDate[] {
  const dates = isFault(line)
    ? [line.date]
    : [line.date, ...line.punches.slice(1).map(({ date }) => date), line.endDate];
  return dates.filter((date) => date !== undefined);
}

/** Each row's dates that depend on the order, once for all the rows that share them. */
function openDatesOf(lines: readonly (Line | FaultyLine)[]): WrittenDate[][] {
  const rows = new Map<string, WrittenDate[]>();
  for (const line of lines) {
    const dates = datesOf(line).filter(({ order }) => !order);
    if (dates.length > 0) rows.set(dates.map(({ text }) => text).join(), dates);
  }
  return [...rows.values()];
}

/** Whether one row's dates all exist, fall on their weekdays and lie within a day of each other. */
function fit(dates: readonly WrittenDate[], order: DateOrder): boolean {
  const days = dates.map((date) => {
    const day = dayIn(date, order, A_LEAP_YEAR) ?? NaN;
    return date.weekday && hasYear(date) && weekdayOf(day) !== date.weekday ? NaN : day;
  });
  return Math.max(...days) - Math.min(...days) <= 1;
}

/** `26/04/06, 26/04/10` could be two dates years apart, but more likely starts with the year. */
function mayStartWithYear(dates: readonly WrittenDate[], today: IsoDate): boolean {
  const years = (order: DateOrder) => new Set(dates.map((date) => partsIn(date, order).year)).size;
  const latest = dayOf(today) + 366;
  return (
    dates.every((date) => (dayIn(date, 'yearFirst') ?? Infinity) <= latest) && years('yearFirst') < years('dayFirst')
  );
}

/** The dates in a title, and any pattern such as dd/mm/yyyy in a header, as a date that fits only that order. */
function datesIn(headings: string): WrittenDate[] {
  const filled = headings
    .replace(/\bdd?[/.-]mm?\b[/.ya-]*/gi, '31/01/2024')
    .replace(/\bmm?[/.-]dd?\b[/.ya-]*/gi, '01/31/2024');
  return (filled.match(/\b\d\d?[/.-]\d\d?[/.-]\d{2,4}\b/g) ?? []).flatMap((text) => readDate(text) ?? []);
}

/** Once for the file: a row settles it by fitting one order only, so long as no row fits only the other. */
export function settleOrder(
  lines: readonly (Line | FaultyLine)[],
  headings: string,
  { dateOrder }: Choices,
  today: IsoDate,
): { order: DateOrder | null } | Asked {
  const rows = openDatesOf(lines);
  if (rows.length === 0) return { order: null };
  if (dateOrder) return { order: dateOrder };

  const all = rows.flat();
  const options: DateOrder[] = ['monthFirst', 'dayFirst'];
  const backedBy = (evidence: WrittenDate[][]) =>
    options.filter((order) =>
      evidence.some((dates) => options.every((other) => fit(dates, other) === (other === order))),
    );
  const byRows = backedBy(rows);
  const [backed, rival] = byRows.length > 0 ? byRows : backedBy(datesIn(headings).map((date) => [date]));
  const twoWays = all.find((date) => dayIn(date, 'monthFirst', A_LEAP_YEAR) !== dayIn(date, 'dayFirst', A_LEAP_YEAR));
  const text = (twoWays ?? all[0])?.text ?? '';

  if (mayStartWithYear(all, today))
    return { question: { code: 'dateOrder', options: [...options, 'yearFirst'], text } };
  if (!twoWays) return { order: null };
  return backed && !rival ? { order: backed } : { question: { code: 'dateOrder', options, text } };
}

/** How many new years lie between the first date and each of the others, as December gives way to January. */
function yearsOnFrom(dates: readonly WrittenDate[], order: DateOrder): Map<WrittenDate, number> {
  const yearsOn = new Map<WrittenDate, number>();
  let [years, lastMonth] = [0, NaN];
  for (const date of dates) {
    const { month } = partsIn(date, order);
    if (Math.abs(month - lastMonth) >= 9) years += Math.sign(lastMonth - month);
    lastMonth = month;
    yearsOn.set(date, years);
  }
  return yearsOn;
}

/** A missing year is the one that the headings or the other dates name, or else the one that the weekdays fit. */
export function settleYear(
  lines: readonly (Line | FaultyLine)[],
  order: DateOrder,
  headings: string,
  { year }: Choices,
  today: IsoDate,
): { readDay: DayReader } | Asked {
  const all = lines.flatMap(datesOf);
  const bare = all.filter((date) => !hasYear(date) && dayIn(date, order, A_LEAP_YEAR) !== undefined);
  const yearsOn = yearsOnFrom(bare, order);
  const readerFrom =
    (first: number): DayReader =>
    (date) =>
      dayIn(date, order, first + (yearsOn.get(date) ?? 0));
  const thisYear = partsOf(today).year;
  const [first] = bare;
  if (!first || year !== undefined) return { readDay: readerFrom(year ?? thisYear) };

  const fitsWeekdays = (candidate: number) =>
    bare.every((date) => !date.weekday || weekdayOf(readerFrom(candidate)(date) ?? NaN) === date.weekday);
  const options = Array.from({ length: YEARS_OFFERED + 2 }, (_, back) => thisYear + 1 - back)
    .filter((candidate) => (readerFrom(candidate)(first) ?? Infinity) <= dayOf(today) + DAYS_AHEAD)
    .slice(0, YEARS_OFFERED);
  const named = new Set([
    ...(headings.match(/\b20\d\d\b/g) ?? []).map(Number),
    ...all.filter(hasYear).map((date) => partsIn(date, order).year),
  ]);
  const isOneYear = [...yearsOn.values()].every((years) => years === 0);
  const namedYear =
    isOneYear && named.size === 1 ? [...named].filter((candidate) => candidate <= Math.max(...options)) : [];
  const byWeekday = bare.some(({ weekday }) => weekday) ? options : [];
  const settled = [...namedYear, ...byWeekday].find(fitsWeekdays);
  return settled ? { readDay: readerFrom(settled) } : { question: { code: 'year', options, text: first.text } };
}
