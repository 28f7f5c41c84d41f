import ICAL from 'ical.js';
import { isDate, MINUTES_PER_DAY } from '../../../model/calendar';
import { isClockTime, wallTimeAt, type WallTime } from '../../../model/punch';
import type { CalendarPart } from '../source';

/** A date-time as a calendar writes it. */
export interface Stamp {
  /** NaN where it cannot be read. */
  wall: WallTime;
  /** Absent for a floating time, which is the same on any clock. */
  zoneId: string | undefined;
  isAllDay: boolean;
  text: string;
}

export interface CalendarEvent {
  /** Its place in the file, from 1. */
  number: number;
  uid: string;
  title: string;
  description: string;
  isCancelled: boolean;
  /** Later versions of an event have higher ones. */
  sequence: number;
  start: Stamp | undefined;
  end: Stamp | undefined;
  /** Days follow the wall clock and the rest is elapsed time (RFC 5545, 3.3.6). Both are in minutes. */
  duration: { wall: number; elapsed: number } | undefined;
  /** As jCal gives them. */
  rules: unknown[];
  added: Stamp[];
  removed: Stamp[];
  /** The occurrence of a repeating event that this one stands in for. */
  replaces: Stamp | undefined;
  /** Uses EXRULE, or changes every later occurrence too. */
  hasRareRepeat: boolean;
}

const propertiesOf = ([, properties]: CalendarPart, wanted: string) => properties.filter(([name]) => name === wanted);

export const valuesOf = (part: CalendarPart, name: string): unknown[] =>
  propertiesOf(part, name).flatMap(([, , , ...values]) => values);

export function textOf(part: CalendarPart, name: string): string {
  const [value] = valuesOf(part, name);
  return typeof value === 'string' ? value.trim() : '';
}

/** Reads the text itself, since ical.js rolls 31 April over to May and forgets a zone that the file does not define. */
export function stampsOf(part: CalendarPart, name: string): Stamp[] {
  return propertiesOf(part, name).flatMap(([, { tzid }, , ...values]) =>
    values.map((value) => {
      const text = String(value);
      const [, date = '', time, utc] = /^(.{10})(?:T(\d\d:\d\d):\d{0,2}(Z)?|T::)?$/.exec(text) ?? [];
      const wall = isDate(date) && isClockTime(time ?? '00:00') ? wallTimeAt(date, time ?? '00:00') : NaN;
      return {
        wall,
        zoneId: utc ? 'UTC' : tzid?.trim(),
        isAllDay:
          time === undefined || (time === '00:00' && /^true$/i.test(textOf(part, 'x-microsoft-cdo-alldayevent'))),
        text: date ? `${date} ${time ?? ''}`.trim() : text,
      };
    }),
  );
}

function durationOf(text: string): CalendarEvent['duration'] {
  if (!/^\+?P(?=.*\d)(\d{1,3}W)?(\d{1,3}D)?(T(\d{1,4}H)?(\d{1,5}M)?(\d{1,7}S)?)?$/.test(text)) return undefined;
  const { weeks, days, hours, minutes, seconds } = ICAL.Duration.fromString(text);
  return { wall: (weeks * 7 + days) * MINUTES_PER_DAY, elapsed: hours * 60 + minutes + Math.floor(seconds / 60) };
}

export const eventFrom = (part: CalendarPart, number: number): CalendarEvent => ({
  number,
  uid: textOf(part, 'uid'),
  title: textOf(part, 'summary').replace(/\s+/g, ' '),
  description: textOf(part, 'description'),
  isCancelled: textOf(part, 'status').toUpperCase() === 'CANCELLED',
  sequence: Number(valuesOf(part, 'sequence')[0] ?? 0),
  start: stampsOf(part, 'dtstart')[0],
  end: stampsOf(part, 'dtend')[0],
  duration: durationOf(textOf(part, 'duration')),
  rules: valuesOf(part, 'rrule'),
  added: stampsOf(part, 'rdate'),
  removed: stampsOf(part, 'exdate'),
  replaces: stampsOf(part, 'recurrence-id')[0],
  hasRareRepeat:
    valuesOf(part, 'exrule').length > 0 || propertiesOf(part, 'recurrence-id').some(([, { range }]) => range),
});
