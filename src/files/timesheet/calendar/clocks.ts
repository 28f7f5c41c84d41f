import { MINUTES_PER_DAY } from '../../../model/calendar';
import { minutesOf, type WallTime } from '../../../model/punch';
import { isZone, offsetAt, type Zone } from '../../../model/zone';
import type { Calendar, CalendarPart } from '../source';
import { stampsOf, textOf, valuesOf } from './event';
import { repeatsOf, type Clock } from './repeats';

/** Finds the clock that a time is written on. With no name, it is the calendar's own or the phone's. */
export type Clocks = (zoneId: string | undefined) => Clock | undefined;

/** Outlook lists two a year from 1601, for each zone. */
const MOST_CHANGES = 20_000;

/** A skipped or repeated time takes the offset from before the change (RFC 5545, 3.3.5). */
const namedClock =
  (zone: Zone): Clock =>
  (wall) => {
    const [before, after] = [offsetAt(wall - MINUTES_PER_DAY, zone), offsetAt(wall + MINUTES_PER_DAY, zone)];
    return wall - ([before, after].find((offset) => offsetAt(wall - offset, zone) === offset) ?? before);
  };

function offsetIn(season: CalendarPart, name: string): number {
  const text = textOf(season, name);
  if (!/^[+-][01]\d:[0-5]\d/.test(text)) throw new RangeError(`${name} is not an offset`);
  return (text.startsWith('-') ? -1 : 1) * minutesOf(text.slice(1));
}

interface Change {
  /** The first wall time that is neither skipped nor repeated. */
  from: WallTime;
  offset: number;
}

function* changesIn([, , seasons]: CalendarPart, horizon: WallTime): Generator<Change> {
  for (const season of seasons) {
    const [before, offset] = [offsetIn(season, 'tzoffsetfrom'), offsetIn(season, 'tzoffsetto')];
    const changeAt = (wall: WallTime): Change => ({ from: wall + Math.max(0, offset - before), offset });
    const start = Date.parse(`${textOf(season, 'dtstart').slice(0, 19)}Z`) / 60_000;
    if (Number.isNaN(start)) throw new RangeError('A season has no start');
    yield changeAt(start);
    for (const { wall } of stampsOf(season, 'rdate')) if (!Number.isNaN(wall)) yield changeAt(wall);
    for (const rule of valuesOf(season, 'rrule')) {
      for (const wall of repeatsOf(rule, start, (time) => time - before, horizon)) yield changeAt(wall);
    }
  }
}

function definedClock(changes: Change[]): Clock | undefined {
  const [earliest] = changes.sort((a, b) => a.from - b.from);
  return earliest && ((wall) => wall - (changes.findLast(({ from }) => from <= wall) ?? earliest).offset);
}

/** The phone's own rules serve for an IANA name. Any other, such as a Windows one, must be defined in the file. */
export function clocksOf({ zones, homeZone }: Calendar, phoneZone: Zone, horizon: WallTime): Clocks {
  const definitions = new Map(zones.map((zone) => [textOf(zone, 'tzid'), zone]));
  const known = new Map<string, Clock | undefined>();
  const floating = homeZone && isZone(homeZone) ? homeZone : phoneZone;
  let changesLeft = MOST_CHANGES;

  function find(zoneId: string): Clock | undefined {
    // Some programs put their own path first: /mozilla.org/20050126_1/America/New_York.
    const name = [zoneId, zoneId.split('/').slice(-2).join('/')].find((id) => /\/|^(UTC|GMT)$/i.test(id) && isZone(id));
    if (name ?? zoneId === floating) return namedClock(name ?? floating);
    const definition = definitions.get(zoneId);
    const changes: Change[] = [];
    try {
      for (const change of definition ? changesIn(definition, horizon) : []) {
        if (--changesLeft < 0) return undefined;
        changes.push(change);
      }
      return definedClock(changes);
    } catch {
      return undefined;
    }
  }

  return (zoneId = floating) => {
    if (!known.has(zoneId)) known.set(zoneId, find(zoneId));
    return known.get(zoneId);
  };
}
