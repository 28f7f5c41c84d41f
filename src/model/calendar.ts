/** A calendar date, `2027-01-04`. Dates compare correctly as text. */
export type IsoDate = string;

/** A calendar date as days since 1970-01-01, for arithmetic. */
export type Day = number;

/** 1 is Monday and 7 is Sunday. */
export type Weekday = number;

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const MINUTES_PER_DAY = 1440;
export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

/** Every date that a record may carry. A date outside it is a typing slip. */
export const ALL_DATES: DateRange = { from: '1900-01-01', to: '2199-12-31' };

const MS_PER_DAY = 86_400_000;
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const LEAP_DAYS_BEFORE_1970 = 477;

/** The remainder that is never negative. */
export const modulo = (value: number, divisor: number): number => ((value % divisor) + divisor) % divisor;

export const twoDigitsAt = (text: string, index: number): number =>
  (text.charCodeAt(index) - 48) * 10 + text.charCodeAt(index + 1) - 48;

/** Reads the date that a date or a punch starts with. The engine does so for every shift, and `Date` is too slow. */
export function dayOf(date: IsoDate): Day {
  const year = twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2);
  const month = twoDigitsAt(date, 5);
  const lastFebruary = month > 2 ? year : year - 1;
  const leapDays = Math.floor(lastFebruary / 4) - Math.floor(lastFebruary / 100) + Math.floor(lastFebruary / 400);
  const dayOfYear = (DAYS_BEFORE_MONTH[month - 1] ?? NaN) + twoDigitsAt(date, 8) - 1;
  return (year - 1970) * 365 + leapDays - LEAP_DAYS_BEFORE_1970 + dayOfYear;
}

export function dateOf(day: Day): IsoDate {
  // Every punch passes through here, and `toISOString` is several times slower.
  const date = new Date(day * MS_PER_DAY);
  const digits = String(date.getUTCFullYear() * 10_000 + (date.getUTCMonth() + 1) * 100 + date.getUTCDate());
  return `${digits.slice(0, -4).padStart(4, '0')}-${digits.slice(-4, -2)}-${digits.slice(-2)}`;
}

/** A month or day past its range rolls over, so month 13 is next January and day 0 ends the month before. */
export const dateFrom = (year: number, month: number, day: number): IsoDate =>
  dateOf(Date.UTC(year, month - 1, day) / MS_PER_DAY);

export const partsOf = (date: IsoDate): { year: number; month: number; day: number } => ({
  year: Number(date.slice(0, 4)),
  month: twoDigitsAt(date, 5),
  day: twoDigitsAt(date, 8),
});

export const isWithin = (date: IsoDate, range: DateRange): boolean => range.from <= date && date <= range.to;

export const isDate = (text: string): boolean =>
  /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) && isWithin(text, ALL_DATES) && dateOf(dayOf(text)) === text;

export const addDays = (date: IsoDate, days: number): IsoDate => dateOf(dayOf(date) + days);

export const weekdayOf = (day: Day): Weekday => modulo(day + 3, 7) + 1;

/** The Monday-to-Sunday week that holds the date, whatever the phone's locale says. */
export function weekOf(date: IsoDate): DateRange {
  const from = addDays(date, 1 - weekdayOf(dayOf(date)));
  return { from, to: addDays(from, 6) };
}

export function monthOf(date: IsoDate): DateRange {
  const { year, month } = partsOf(date);
  return { from: dateFrom(year, month, 1), to: dateFrom(year, month + 1, 0) };
}

export const lengthOf = (range: DateRange): number => dayOf(range.to) - dayOf(range.from) + 1;

export const datesIn = (range: DateRange): IsoDate[] =>
  Array.from({ length: lengthOf(range) }, (_, index) => addDays(range.from, index));
