import { dateFrom, MINUTES_PER_DAY, partsOf } from '../../../model/calendar';
import { groupBy } from '../../../model/lists';
import { wallTimeAt, type Instant, type WallTime } from '../../../model/punch';
import type { Steps } from '../../../model/steps';
import { punchAt, type Zone } from '../../../model/zone';
import { saysTimeOff } from '../cells/labels';
import { excerptOf } from '../cells/text';
import { checkedShifts } from '../checked-shifts';
import { isFault, kindOf, type Entries, type Entry, type Fault, type Findings } from '../entry';
import { forEachInSteps } from '../in-steps';
import type { Here } from '../reading';
import { rejoin } from '../rejoin';
import { MAX_ROWS, type Calendar } from '../source';
import { clocksOf, type Clocks } from './clocks';
import { eventFrom, type CalendarEvent, type Stamp } from './event';
import { repeatsOf } from './repeats';

type TimedEvent = CalendarEvent & { start: Stamp };

/** What all the events of one calendar share while their repeats are followed. */
interface Expansion {
  clocks: Clocks;
  horizon: WallTime;
  repeatsLeft: number;
}

const instantAt = ({ wall, zoneId }: Pick<Stamp, 'wall' | 'zoneId'>, clocks: Clocks): Instant =>
  clocks(zoneId)?.(wall) ?? NaN;

const dayAt = (wall: WallTime): number => Math.floor(wall / MINUTES_PER_DAY);

const cellsOf = ({ title, start }: CalendarEvent): string[] => [title, start?.text ?? ''];

function checked(event: CalendarEvent, clocks: Clocks): TimedEvent | Fault {
  const { start, end, duration } = event;
  if (event.isCancelled) return { reason: 'cancelled' };
  if (!start) return { reason: 'noStart' };
  const stamps = [start, end ?? start, ...event.added, ...event.removed];
  const unreadable = stamps.find(({ wall }) => Number.isNaN(wall));
  if (unreadable) return { reason: 'badDate', text: unreadable.text };
  if (start.isAllDay) return { reason: 'allDay' };
  if (saysTimeOff(event.title)) return { reason: 'timeOff' };
  if (!end && !duration) return { reason: 'noEnd' };
  if (event.hasRareRepeat || event.rules.length > 1 || event.added.some(({ isAllDay }) => isAllDay))
    return { reason: 'badRepeat' };
  const lost = stamps.find(({ zoneId }) => !clocks(zoneId));
  return lost ? { reason: 'unknownZone', text: lost.zoneId } : { ...event, start };
}

/** Every start of an event, less those that it leaves out and those that other events stand in for. */
function startsOf(event: TimedEvent, replaced: readonly Stamp[], expansion: Expansion): Stamp[] | Fault {
  const { start, rules } = event;
  const { clocks, horizon } = expansion;
  const starts = [start, ...event.added];
  try {
    for (const rule of rules) {
      for (const wall of repeatsOf(rule, start.wall, (time) => instantAt({ ...start, wall: time }, clocks), horizon)) {
        if (--expansion.repeatsLeft < 0) return { reason: 'tooManyRepeats' };
        if (wall > start.wall) starts.push({ ...start, wall });
      }
    }
  } catch {
    return { reason: 'badRepeat' };
  }
  const gone = [...event.removed, ...replaced];
  const goneDays = new Set(gone.filter(({ isAllDay }) => isAllDay).map(({ wall }) => dayAt(wall)));
  const goneInstants = new Set(gone.map(({ wall, zoneId = start.zoneId }) => instantAt({ wall, zoneId }, clocks)));
  const left = starts.filter(
    (stamp) => !goneDays.has(dayAt(stamp.wall)) && !goneInstants.has(instantAt(stamp, clocks)),
  );
  return left.length > 0 ? left : { reason: 'cancelled' };
}

function endOf({ start, end, duration }: TimedEvent, occurrence: Stamp, clocks: Clocks): Instant {
  const later = (minutes: number) => instantAt({ ...occurrence, wall: occurrence.wall + minutes }, clocks);
  if (!end) return later(duration?.wall ?? 0) + (duration?.elapsed ?? 0);
  // A night shift ends at its usual time even on the night the clocks change.
  if (end.zoneId === start.zoneId) return later(end.wall - start.wall);
  return later(0) + instantAt(end, clocks) - instantAt(start, clocks);
}

function entryAt(occurrence: Stamp, event: TimedEvent, clocks: Clocks, zone: Zone): Entry {
  const span = {
    start: punchAt(instantAt(occurrence, clocks), zone),
    end: punchAt(endOf(event, occurrence, clocks), zone),
  };
  return {
    kind: kindOf(span, [event.title], ''),
    ...span,
    timedBreaks: [],
    untimedMinutes: 0,
    statedMinutes: undefined,
    role: event.title,
    job: '',
    rate: null,
    note: event.description,
    origin: 'planned',
    row: event.number,
    cells: cellsOf(event),
  };
}

export function* readCalendar(calendar: Calendar, here: Here): Steps<Findings> {
  const events: CalendarEvent[] = [];
  yield* forEachInSteps(calendar.events, [0, 0.25], (part) => events.push(eventFrom(part, events.length + 1)));

  const { year, month, day } = partsOf(here.today);
  const horizon = wallTimeAt(dateFrom(year + 1, month, day), '23:59');
  const latest = events.reduce((wall, { start }) => (start && start.wall > wall ? start.wall : wall), horizon);
  const clocks = clocksOf(calendar, here.zone, latest + 2 * MINUTES_PER_DAY);
  const expansion = { clocks, horizon, repeatsLeft: MAX_ROWS };
  const standIns = groupBy(
    events.filter(({ replaces }) => replaces && !Number.isNaN(replaces.wall)),
    ({ uid }) => uid,
  );
  const versionOf = ({ uid, replaces, number }: CalendarEvent) =>
    uid === '' ? number : `${uid} ${replaces?.text ?? ''}`;
  const newest = new Map(
    [...events].sort((a, b) => a.sequence - b.sequence).map((event) => [versionOf(event), event.sequence]),
  );

  function entriesOf(given: CalendarEvent): Entry[] | Fault {
    if (given.sequence < (newest.get(versionOf(given)) ?? 0)) return { reason: 'cancelled' };
    const event = checked(given, clocks);
    if (isFault(event)) return event;
    const others = event.replaces ? [] : (standIns.get(event.uid) ?? []);
    if (others.some(({ hasRareRepeat }) => hasRareRepeat)) return { reason: 'badRepeat' };
    const starts = startsOf(
      event,
      others.flatMap(({ replaces }) => replaces ?? []),
      expansion,
    );
    return isFault(starts) ? starts : starts.map((start) => entryAt(start, event, clocks, here.zone));
  }

  const found: Entries = { entries: [], skipped: [] };
  for (const event of events) {
    // One event may repeat thousands of times, so each is a step.
    yield 0.25 + (0.5 * event.number) / events.length;
    const entries = entriesOf(event);
    if (!isFault(entries)) for (const entry of entries) found.entries.push(entry);
    else
      found.skipped.push({
        row: event.number,
        reason: entries.reason,
        text: excerptOf(entries.text ? [entries.text] : cellsOf(event)),
      });
  }
  return yield* checkedShifts(yield* rejoin(found, true), here);
}
