import { MINUTES_PER_DAY, type IsoDate } from './calendar';
import { instantAt, punchDate, punchFrom, type Instant, type Punch, type WallTime } from './punch';

/** An IANA time zone, `America/New_York`. */
export type Zone = string;

interface ZoneClock {
  format: Intl.DateTimeFormat;
  offsetAtMidnight: Map<Instant, number>;
}

const clocks = new Map<Zone, ZoneClock>();

function clockOf(zone: Zone): ZoneClock {
  let clock = clocks.get(zone);
  if (!clock) {
    const fields = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
    const format = new Intl.DateTimeFormat('en-US', { ...fields, timeZone: zone, hour12: false });
    clock = { format, offsetAtMidnight: new Map() };
    clocks.set(zone, clock);
  }
  return clock;
}

/** Reads the digits of the zone's wall clock. Zone libraries read its name instead, which Hermes on iOS can misprint. */
function lookUpOffset({ format }: ZoneClock, instant: Instant): number {
  const digits = format.format(instant * 60_000).split(/\D+/);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 - instant;
}

function midnightOffset(clock: ZoneClock, midnight: Instant): number {
  const offset = clock.offsetAtMidnight.get(midnight) ?? lookUpOffset(clock, midnight);
  clock.offsetAtMidnight.set(midnight, offset);
  return offset;
}

/** Minutes ahead of UTC. A look-up is slow, so only a day on which the clocks change gets more than one. */
export function offsetAt(instant: Instant, zone: Zone): number {
  const clock = clockOf(zone);
  const midnight = Math.floor(instant / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  const offset = midnightOffset(clock, midnight);
  return offset === midnightOffset(clock, midnight + MINUTES_PER_DAY) ? offset : lookUpOffset(clock, instant);
}

export function isZone(text: string): boolean {
  try {
    clockOf(text);
    return true;
  } catch {
    return false;
  }
}

export function punchAt(instant: Instant, zone: Zone): Punch {
  const offset = offsetAt(instant, zone);
  return punchFrom(instant + offset, offset);
}

export const punchOf = (moment: Date, zone: Zone): Punch => punchAt(instantAt(moment), zone);

export const dateAt = (moment: Date, zone: Zone): IsoDate => punchDate(punchOf(moment, zone));

/** Each moment at which the zone's clocks showed this time, earliest first: none if skipped, two if repeated. */
export function punchesShowing(wall: WallTime, zone: Zone): Punch[] {
  const nearby = new Set([offsetAt(wall - MINUTES_PER_DAY, zone), offsetAt(wall + MINUTES_PER_DAY, zone)]);
  return [...nearby].filter((offset) => offsetAt(wall - offset, zone) === offset).map((o) => punchFrom(wall, o));
}
