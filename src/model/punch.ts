import { dateOf, dayOf, isDate, MINUTES_PER_DAY, modulo, twoDigitsAt, type IsoDate } from './calendar';
import { compareText } from './lists';

/**
 * A moment as the wall clock showed it, with its offset: `2027-01-04T09:00-05:00`, always 22 characters.
 * Order punches by `comparePunches`, never as text.
 */
export type Punch = string;

/** A time of day, `09:00`. */
export type ClockTime = string;

/** Minutes since 1970-01-01T00:00Z. The difference of two instants is elapsed time. */
export type Instant = number;

/** Minutes since 1970-01-01T00:00 on a wall clock: an instant plus its offset. */
export type WallTime = number;

const pad = (value: number): string => String(value).padStart(2, '0');

export const minutesOf = (time: ClockTime): number => twoDigitsAt(time, 0) * 60 + twoDigitsAt(time, 3);

/** The time of day of a wall time, or of minutes since midnight. */
export function clockTimeOf(wall: WallTime): ClockTime {
  const minutes = modulo(wall, MINUTES_PER_DAY);
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

export const wallDateOf = (wall: WallTime): IsoDate => dateOf(Math.floor(wall / MINUTES_PER_DAY));

export const wallTimeAt = (date: IsoDate, time: ClockTime): WallTime => dayOf(date) * MINUTES_PER_DAY + minutesOf(time);

export const punchDate = (punch: Punch): IsoDate => punch.slice(0, 10);

export const punchTime = (punch: Punch): ClockTime => punch.slice(11, 16);

export const wallTimeOf = (punch: Punch): WallTime =>
  dayOf(punch) * MINUTES_PER_DAY + twoDigitsAt(punch, 11) * 60 + twoDigitsAt(punch, 14);

/** Minutes ahead of UTC. */
export function offsetOf(punch: Punch): number {
  const minutes = twoDigitsAt(punch, 17) * 60 + twoDigitsAt(punch, 20);
  return punch[16] === '-' ? 0 - minutes : minutes;
}

export const instantOf = (punch: Punch): Instant => wallTimeOf(punch) - offsetOf(punch);

/** Earliest first. Punches with the same offset are in order as text, which spares reading their dates. */
export function comparePunches(a: Punch, b: Punch): number {
  if (offsetOf(a) !== offsetOf(b)) return instantOf(a) - instantOf(b);
  return compareText(a, b);
}

/** Drops the seconds. */
export const instantAt = (moment: Date): Instant => Math.floor(moment.getTime() / 60_000);

export const punchFrom = (wall: WallTime, offset: number): Punch =>
  `${wallDateOf(wall)}T${clockTimeOf(wall)}${offset < 0 ? '-' : '+'}${clockTimeOf(Math.abs(offset))}`;

export const isClockTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const isPunch = (text: string): boolean =>
  /^.{10}T.{5}[+-][01]\d:[0-5]\d$/.test(text) && isDate(punchDate(text)) && isClockTime(punchTime(text));
