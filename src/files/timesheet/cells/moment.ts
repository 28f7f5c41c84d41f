import { dateOf, dayOf, MINUTES_PER_DAY } from '../../../model/calendar';
import { minutesOf, wallDateOf } from '../../../model/punch';
import type { Zone } from '../../../model/zone';
import { readClockTime } from '../../../words/read-time';
import { isWeekday, readDate, type WrittenDate } from './date';
import { fold, LONGEST_VALUE } from './text';

export interface WrittenTime {
  /** Since midnight. `24:00` is a whole day. */
  minutes: number;
  /** What it shows of its clock. Only `padded` (05:30) and `bare` (5:30) could be either half of the day. */
  clock: 'amPm' | 'twentyFourHour' | 'padded' | 'bare';
  /** Minutes ahead of UTC, where the cell gives an offset or a zone. */
  offset?: number;
  /** People write "EST" all year round, so it may just mean local time. */
  standardTime?: boolean;
  /** Where another column names one. */
  zone?: Zone;
}

/** A date, a time or both. */
export interface Moment {
  date?: WrittenDate;
  time?: WrittenTime;
}

export type TimedMoment = Moment & { time: WrittenTime };

export const HALF_DAY = MINUTES_PER_DAY / 2;

/** In hours. */
const ZONE_OFFSETS: Partial<Record<string, number>> = {
  ...{ z: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, ast: -4, adt: -3, est: -5, edt: -4, cst: -6, cdt: -5 },
  ...{ mst: -7, mdt: -6, pst: -8, pdt: -7, akst: -9, akdt: -8, hst: -10 },
};

const HALF = String.raw` ?[ap](?:\.? ?m)?\.?(?![a-z])`;
const CLOCK = String.raw`\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?:${HALF})?|\d\d?(?:\.?\d\d)?${HALF}|\d\d?h(?:\d\d)?`;
const ZONE = String.raw`(?: ?\(?(z|utc|[ecmp]t|gmt|[cew]et|[a-z]{1,2}[sd]t)\b\)?)?(?: ?([+-])(\d\d?)(?::?([0-5]\d))?(?!\d))?`;
const TIME = new RegExp(String.raw`(?:^|[ ,]+|(?<=\d)t)(${CLOCK})(?: ?(?:h|hs|hrs?)\b\.?)?${ZONE}(?=$|[ ,])`);
/** After a date, or alone, even `9`, `0900` and `9.00` are times. */
const LOOSE_TIME = /(?:^|(?<=\d[/.-]\d\d?[/.-]\d+),? )(\d{1,4}|\d\d?[.,]\d\d)(?: ?(?:h|hs|hrs?)\.?)?$/;
/** An end before the start is on the next day anyway. */
const NEXT_DAY = / ?(?:\(\+1 ?[a-z]*\)|\+1(?: ?d[a-z]*)?|\(?(?:next day|dia siguiente)\)?|\*)$/;
/** Brackets around the whole, or a zone's name after its offset. */
const WRAPPING = /^\[|(?:\[[\w/-]+)?\]$| \((?<=\d{4}..)[a-z ]{4,}\)$/g;
const RANGE_MARK = / ?(?:[-–—→~]| (?:to|until|till|a|hasta) ) ?/g;

const SPREADSHEET_DAY_ZERO = dayOf('1899-12-30');

function clockOf(clock: string, minutes: number): WrittenTime['clock'] {
  if (/[ap]/.test(clock)) return 'amPm';
  if (minutes < 60 || minutes >= 13 * 60) return 'twentyFourHour';
  return clock.startsWith('0') ? 'padded' : 'bare';
}

function timeFrom([, clock = '', zone = '', sign, hours, minutes = '0']: RegExpExecArray): WrittenTime | undefined {
  const time = readClockTime(clock.replace(/(:\d\d):\d\d(?:[.,]\d+)?/, '$1'));
  if (!time || Number(hours) > 14) return undefined;
  const sinceMidnight = clock.startsWith('24') && time === '00:00' ? MINUTES_PER_DAY : minutesOf(time);
  const offsetHours = sign ? Number(`${sign}1`) * (Number(hours) + Number(minutes) / 60) : ZONE_OFFSETS[zone];
  if (offsetHours === undefined) return { minutes: sinceMidnight, clock: clockOf(clock, sinceMidnight) };
  return {
    minutes: sinceMidnight,
    clock: /[ap]/.test(clock) ? 'amPm' : 'twentyFourHour',
    offset: Math.round(offsetHours * 60),
    standardTime: !sign && /^(cet|[aecmph]st|akst)$/.test(zone),
  };
}

/** A date or time that has lost its format: days since the spreadsheet's day zero, with the time as a fraction. */
function readSerial(text: string): Moment | undefined {
  if (!/^(?:[3-6]\d{4}|0)(?:[.,]\d+)?$/.test(text)) return undefined;
  const minutes = Math.floor(Number(text.replace(',', '.')) * MINUTES_PER_DAY + 1 / 120);
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return {
    date: days > 0 ? readDate(dateOf(SPREADSHEET_DAY_ZERO + days)) : undefined,
    time: { minutes: minutes % MINUTES_PER_DAY, clock: 'twentyFourHour' },
  };
}

/** Seconds or milliseconds since 1970. */
export const isUnixTime = (cell: string): boolean => /^[12]\d{9}(?:\d{3}|\.\d+)?$/.test(cell);

function readUnixTime(text: string): Moment {
  const instant = Math.floor(Number(text.slice(0, 10)) / 60);
  return {
    date: readDate(wallDateOf(instant)),
    time: { minutes: instant % MINUTES_PER_DAY, clock: 'twentyFourHour', offset: 0 },
  };
}

export const isDayFraction = (cell: string): boolean => /^0[.,]\d{3,}$/.test(cell);

function readFolded(folded: string): Moment | undefined {
  const text = folded
    .replace(/ (?:at|@|a las?|-) (?=\d\d?:)/, ' ')
    .replace(/:\d\d?:\d\d?\b/, (rest) => rest.replace(/:(?=\d\b)/g, ':0'))
    .replace(/^(\d{8})t(\d\d)(\d\d)(?:\d\d)?/, '$1 $2:$3')
    .replace(WRAPPING, '');
  const found = TIME.exec(/(?:utc|gmt)\+1$/.test(text) ? text : text.replace(NEXT_DAY, '')) ?? LOOSE_TIME.exec(text);
  if (!found) {
    const date = readDate(text);
    return date && { date };
  }
  const time = timeFrom(found);
  const rest = `${found.input.slice(0, found.index)} ${found.input.slice(found.index + found[0].length)}`.trim();
  // With no date, `9:00-12:00` is a range and not an offset.
  if (rest === '' || isWeekday(rest)) return found[3] === '-' && !found[2] ? undefined : time && { time };
  const date = readDate(rest);
  return time && date && { date, time };
}

/** `0.25` is 6 a.m. among day fractions, and 25 past midnight anywhere else. */
export function readMoment(cell: string, amongDayFractions = false): Moment | undefined {
  if (cell.length > LONGEST_VALUE) return undefined;
  const text = fold(cell);
  if (isUnixTime(text)) return readUnixTime(text);
  const mayBeSerial = amongDayFractions || isDayFraction(text) || !text.startsWith('0');
  return (mayBeSerial ? readSerial(text) : undefined) ?? readFolded(text);
}

export const hasTime = (moment: Moment | undefined): moment is TimedMoment => moment?.time !== undefined;

/** Whether it is a date or a time wherever it stands, which a plain number is not. */
export const isDateOrTime = (cell: string): boolean =>
  !/^-?\d*[.,]?\d*$/.test(cell.trim().slice(0, LONGEST_VALUE)) && readMoment(cell) !== undefined;

/** Reads `9-5`, `9:00 AM – 5:30 PM`, `Apr 6 9am to 5pm` or `de 9:00 a 17:30`. */
export function readRange(cell: string): [TimedMoment, TimedMoment] | undefined {
  if (cell.length > LONGEST_VALUE) return undefined;
  const text = fold(cell).replace(/^(?:from|de|desde) /, '');
  // An ISO date-time's offset is no end.
  if (/^[\d-]{10}(?:t\d\d:\d\d|[t ]\d\d:\d\d:[\d.]+) ?-[\d:]+$/.test(text)) return undefined;
  for (const mark of text.matchAll(RANGE_MARK)) {
    const start = readFolded(text.slice(0, mark.index));
    const end = hasTime(start) ? readFolded(text.slice(mark.index + mark[0].length)) : undefined;
    // 2026-04-06 09:00 does not run from 20:26 to 6 April.
    if (hasTime(start) && hasTime(end) && (start.date || !end.date)) return [start, end];
  }
  return undefined;
}

/** One range or several, `9-12, 12:30-5:30`, as in, out, in, out. */
export function readRanges(cell: string): TimedMoment[] | undefined {
  if (cell.length > LONGEST_VALUE) return undefined;
  const ranges = cell.split(/[;,/&\n]| (?:and|y) /i).map(readRange);
  return ranges.every((range) => range !== undefined) ? ranges.flat() : readRange(cell);
}
