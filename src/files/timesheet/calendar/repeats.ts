import ICAL from 'ical.js';
import { MINUTES_PER_DAY } from '../../../model/calendar';
import { clockTimeOf, wallDateOf, type Instant, type WallTime } from '../../../model/punch';

/** Turns one zone's wall time into an instant. */
export type Clock = (wall: WallTime) => Instant;

/**
 * The parts that each frequency may have. With others, ical.js can search for ever for a date that never comes, as in
 * FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30.
 */
const SAFE_PARTS: Partial<Record<string, string[]>> = {
  DAILY: ['BYDAY'],
  WEEKLY: ['BYDAY'],
  MONTHLY: ['BYDAY', 'BYMONTHDAY', 'BYSETPOS'],
  YEARLY: ['BYDAY', 'BYMONTHDAY', 'BYMONTH'],
};
const LONGEST_INTERVAL = 366;

function isSafe({ freq, interval, parts }: ICAL.Recur): boolean {
  const allowed = SAFE_PARTS[freq];
  if (!allowed || interval > LONGEST_INTERVAL || !Object.keys(parts).every((part) => allowed.includes(part)))
    return false;
  if (freq === 'MONTHLY' || freq === 'YEARLY' || !parts.BYDAY) return true;
  return parts.BYDAY.every((day) => /^[A-Z]{2}$/.test(day)) && (freq === 'WEEKLY' || interval % 7 !== 0);
}

const wallOf = ({ year, month, day, hour, minute }: ICAL.Time): WallTime =>
  Date.UTC(year, month - 1, day, hour, minute) / 60_000;

/**
 * When a rule repeats, on its own wall clock, up to `horizon`. It throws on a rule that cannot be followed, as ical.js
 * does.
 */
export function* repeatsOf(given: unknown, start: WallTime, clock: Clock, horizon: WallTime): Generator<WallTime> {
  const rule = ICAL.Recur.fromData(given as Parameters<typeof ICAL.Recur.fromData>[0]);
  if (!isSafe(rule)) throw new RangeError(`Cannot follow ${rule.toString()}`);
  const { until } = rule;
  const isOver = (wall: WallTime): boolean => {
    if (!until) return false;
    if (until.isDate) return wall >= wallOf(until) + MINUTES_PER_DAY;
    return (until.zone === ICAL.Timezone.utcTimezone ? clock(wall) : wall) > wallOf(until);
  };
  // The library sees only wall times here, so it cannot tell when an end given in UTC has come.
  rule.until = null;
  const times = rule.iterator(ICAL.Time.fromDateTimeString(`${wallDateOf(start)}T${clockTimeOf(start)}:00`));
  for (let last = -Infinity; ;) {
    const time = times.next() as ICAL.Time | null;
    const wall = time ? wallOf(time) : Infinity;
    if (wall > horizon || isOver(wall)) return;
    if (!(wall > last)) throw new RangeError(`${rule.toString()} does not move forward`);
    last = wall;
    yield wall;
  }
}
