import { dayOf, MINUTES_PER_DAY, type IsoDate } from '../model/calendar';
import { termsOn } from '../model/dated';
import { wallTimeOf } from '../model/punch';
import type { Role } from '../model/role';
import type { Stamper } from '../model/setup';
import { breakLength, isTimed, newShift, type Shift, type ShiftTimes, type Span } from '../model/shift';
import { punchesShowing, type Zone } from '../model/zone';
import { timesProblem } from './times';

/** A new shift in a role, at the role's rate on its date. */
export function shiftIn(role: Role, times: ShiftTimes, { newId, now }: Stamper): Shift {
  const { rate, tipCredit } = termsOn(role.pay, times.start);
  const { start, end, zone, breaks } = times;
  return newShift({
    id: newId(),
    jobId: role.jobId,
    roleId: role.id,
    start,
    end,
    zone,
    breaks,
    rate,
    tipCredit,
    createdAt: now,
  });
}

function movedSpan(span: Span, days: number, zone: Zone): Span | undefined {
  const [start, end] = [span.start, span.end].map((punch) => {
    const showing = punchesShowing(wallTimeOf(punch) + days * MINUTES_PER_DAY, zone);
    return showing.length === 1 ? showing[0] : undefined;
  });
  return start && end ? { start, end } : undefined;
}

/**
 * The same wall-clock times on another date, or nothing when a clock change skips or repeats the start or the end
 * there, since only the user knows what happened then. A break that the change runs into keeps just its length.
 */
export function timesOn(source: ShiftTimes, date: IsoDate, zone: Zone): ShiftTimes | undefined {
  const days = dayOf(date) - dayOf(source.start);
  const span = movedSpan(source, days, zone);
  const breaks = source.breaks.map((pause) => {
    const moved = isTimed(pause) ? movedSpan(pause, days, zone) : undefined;
    return moved && breakLength(moved) === breakLength(pause) ? moved : { minutes: breakLength(pause) };
  });
  const times = span && { ...span, zone, breaks };
  return times && !timesProblem(times) ? times : undefined;
}

/** A shift's pattern on another date: its times, role, breaks and differentials. A typed rate or a note was for its day. */
export function copyTo(date: IsoDate, source: Shift, role: Role, zone: Zone, stamper: Stamper): Shift | undefined {
  const times = timesOn(source, date, zone);
  const { differentialsOn, differentialsOff } = source;
  return times && { ...shiftIn(role, times, stamper), differentialsOn, differentialsOff };
}
