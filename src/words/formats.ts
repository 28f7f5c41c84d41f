import Fraction from 'fraction.js';
import { addDays, dayOf, MINUTES_PER_DAY, type DateRange, type IsoDate, type Weekday } from '../model/calendar';
import { decimalsOf, exact, toDecimal, type Currency, type Decimal, type Money } from '../model/money';
import { clockTimeOf, minutesOf, type ClockTime } from '../model/punch';
import type { DateOrder } from './read-date';
import type { DecimalMark } from './read-number';

export type Formats = ReturnType<typeof formatsFor>;

const MINUS = '−';
const NO_BREAK_SPACE = '\u00A0';
const A_SUNDAY = '2023-12-31';

/** Making an `Intl` formatter is slow on a phone, and so is each use of one. */
function remembering<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

function numberFormats(tag: string) {
  const digits = (places: number) => ({ minimumFractionDigits: places, maximumFractionDigits: places });
  const plain = remembering((places: number) => new Intl.NumberFormat(tag, digits(places)));
  const inCurrency = remembering(
    (currency: Currency) =>
      new Intl.NumberFormat(tag, { style: 'currency', currency, ...digits(decimalsOf(currency)) }),
  );
  const decimalMark: DecimalMark = plain(1).format(1.5).includes(',') ? ',' : '.';

  /** Rounding is exact and is done here. `Intl` only places the marks. */
  function written(value: Fraction, places: number, format = plain(places), plus = ''): string {
    const rounded = Number(toDecimal(value, places));
    return (rounded < 0 ? MINUS : rounded > 0 ? plus : '') + format.format(Math.abs(rounded));
  }

  function withUpTo(value: Fraction, fewest: number, most: number): string {
    const zeros = /0*$/.exec(toDecimal(value, most))?.[0].length ?? 0;
    return written(value, Math.max(fewest, most - zeros));
  }

  /** A stored number as the user would type it. */
  const typedNumber = (value: Decimal | number | null) => String(value ?? '').replace('.', decimalMark);
  const inHours = (minutes: number) => new Fraction(Math.round(minutes * 100), 6000);

  return {
    decimalMark,
    withUpTo,
    count: (count: number) => plain(0).format(count),
    fixed: (value: Fraction, places: number) => written(value, places),
    signed: (value: Fraction, places: number) => written(value, places, undefined, '+'),
    /** `$1,045.00` */
    money: (amount: Money, currency: Currency) => written(amount, decimalsOf(currency), inCurrency(currency)),
    /** `1,045.00`, for a column of amounts. */
    amount: (amount: Money, currency: Currency) => written(amount, decimalsOf(currency)),
    /** `+95.00` */
    difference: (amount: Money, currency: Currency) => written(amount, decimalsOf(currency), undefined, '+'),
    /** `20.00` or `5.755` */
    rate: (rate: Money | Decimal) => withUpTo(typeof rate === 'string' ? exact(rate) : rate, 2, 4),
    /** `7.50 h` */
    hours: (minutes: number) => `${written(inHours(minutes), 2)} h`,
    /** `7.3333 h`, which a calculator can take to the cent. */
    exactHours: (minutes: number) => `${withUpTo(inHours(minutes), 2, 4)} h`,
    /** `7.5` */
    shortHours: (minutes: number, places = 1) => withUpTo(inHours(minutes), 0, places),
    typedNumber,
    /** `37.5`, or `7:20` where no decimal is exact. */
    typedHours(hours: number | null) {
      const minutes = Math.round((hours ?? 0) * 60);
      return minutes % 3 === 0 ? typedNumber(hours) : `${Math.floor(minutes / 60)}${clockTimeOf(minutes).slice(2)}`;
    },
  };
}

function dateFormats(tag: string) {
  function ofDate(options: Intl.DateTimeFormatOptions, locale = tag) {
    let formatter: Intl.DateTimeFormat | undefined;
    const ofDay = remembering((day: number) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
      return formatter.format(day * MINUTES_PER_DAY * 60_000);
    });
    // A punch will do for the date.
    return (date: IsoDate) => ofDay(dayOf(date));
  }

  const monthDay = ofDate({ month: 'short', day: 'numeric' });
  const date = ofDate({ year: 'numeric', month: 'short', day: 'numeric' });
  // Dates are copied from paystubs, which in the US put the month first whatever the worker's language.
  const typedDate = ofDate({ year: 'numeric', month: 'numeric', day: 'numeric' }, tag.endsWith('-US') ? 'en-US' : tag);
  const names = {
    long: ofDate({ weekday: 'long' }),
    short: ofDate({ weekday: 'short' }),
    narrow: ofDate({ weekday: 'narrow' }),
  };
  const sample = typedDate('2033-11-22');
  const dateOrder: DateOrder = sample.indexOf('22') < sample.indexOf('11') ? 'dayFirst' : 'monthFirst';

  return {
    dateOrder,
    typedDate,
    /** `Jan 4, 2027` */
    date,
    /** `Mon, Jan 4` */
    day: ofDate({ weekday: 'short', month: 'short', day: 'numeric' }),
    /** `Mon, Jan 4, 2027` */
    dayAndYear: ofDate({ weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' }),
    /** `Monday, January 4, 2027` */
    longDate: ofDate({ weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' }),
    /** `January 2027` */
    month: ofDate({ year: 'numeric', month: 'long' }),
    weekday: (weekday: Weekday, width: keyof typeof names = 'short') => names[width](addDays(A_SUNDAY, weekday)),
    /** `Jan 4 – Jan 10, 2027` */
    range: ({ from, to }: DateRange) =>
      from === to ? date(to) : `${(from.slice(0, 4) === to.slice(0, 4) ? monthDay : date)(from)} – ${date(to)}`,
  };
}

/** Only the region's spelling of AM and PM comes from `Intl`, so that a time can always be typed back. */
function twelveHourClock(tag: string) {
  const halfOfDay = remembering((half: 'AM' | 'PM') => {
    const clock = new Intl.DateTimeFormat(tag, { hour: 'numeric', hour12: true, timeZone: 'UTC' });
    const sample = clock.format(Date.UTC(2027, 0, 4, half === 'AM' ? 9 : 21));
    return /[ap]\.?\s?m\.?/i.exec(sample)?.[0].replace(/\s/, NO_BREAK_SPACE) ?? half;
  });
  return (time: ClockTime): string => {
    const hour = Math.floor(minutesOf(time) / 60);
    return `${hour % 12 || 12}${time.slice(2)}${NO_BREAK_SPACE}${halfOfDay(hour < 12 ? 'AM' : 'PM')}`;
  };
}

/** `7 h 30 min` */
function duration(exactMinutes: number): string {
  const minutes = Math.round(Math.abs(exactMinutes));
  const hours = Math.floor(minutes / 60);
  return [
    hours > 0 && `${hours}${NO_BREAK_SPACE}h`,
    (minutes % 60 > 0 || hours === 0) && `${minutes % 60}${NO_BREAK_SPACE}min`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** How a region writes numbers, amounts, dates and times. */
export const formatsFor = (tag: string, uses24HourClock: boolean) => ({
  ...numberFormats(tag),
  ...dateFormats(tag),
  /** `17:30`, `5:30 PM` or `5:30 p. m.` */
  time: uses24HourClock ? (time: ClockTime) => time : twelveHourClock(tag),
  duration,
});
