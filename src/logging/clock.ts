import type { Clock } from '../model/clock';
import type { Id } from '../model/fields';
import { elapsedMinutes, type ShiftTimes } from '../model/shift';
import { punchOf, type Zone } from '../model/zone';

export const clockIn = (roleId: Id, now: Date, zone: Zone): Clock => ({
  id: 'clock',
  roleId,
  zone,
  start: punchOf(now, zone),
  breaks: [],
  onBreakSince: null,
});

/** The running shift as it would be if it ended now, and a running break with it. */
export function timesSoFar(
  { start, zone, breaks, onBreakSince }: Clock,
  now: Date,
): ShiftTimes & Pick<Clock, 'breaks'> {
  const end = punchOf(now, zone);
  const running = { start: onBreakSince ?? end, end };
  return { start, end, zone, breaks: elapsedMinutes(running) > 0 ? [...breaks, running] : breaks };
}

/** Starts a break, or ends the one that is running. */
export function toggleBreak(clock: Clock, now: Date): Clock {
  const { end, breaks } = timesSoFar(clock, now);
  return { ...clock, breaks, onBreakSince: clock.onBreakSince === null ? end : null };
}
