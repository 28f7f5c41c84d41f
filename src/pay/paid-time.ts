import { modulo } from '../model/calendar';
import type { RoundingMinutes } from '../model/job';
import { instantOf, offsetOf, wallTimeOf, type Instant, type WallTime } from '../model/punch';
import { isTimed, type ShiftTimes } from '../model/shift';
import { offsetAt, type Zone } from '../model/zone';

/** Unbroken paid time, with no clock change inside it. */
export interface Stretch {
  start: Instant;
  end: Instant;
  offset: number;
}

export interface PaidTime {
  /** The start as typed, which decides the shift's day and its place in the order. */
  typedStart: Instant;
  startOffset: number;
  /** The punches after rounding. */
  start: Instant;
  end: Instant;
  stretches: Stretch[];
  netMinutes: number;
}

export const breakMinutesOf = (time: PaidTime): number => time.end - time.start - time.netMinutes;

/** A tie goes later. */
function toNearestStep(wall: WallTime, step: RoundingMinutes): WallTime {
  if (step === 0) return wall;
  const past = modulo(wall, step);
  return past * 2 < step ? wall - past : wall - past + step;
}

function splitAtClockChange({ start, end, offset }: Stretch, endOffset: number, zone: Zone): Stretch[] {
  let change = start;
  for (let latest = end; change < latest;) {
    const middle = Math.floor((change + latest) / 2);
    if (offsetAt(middle, zone) === offset) change = middle + 1;
    else latest = middle;
  }
  return [
    { start, end: change, offset },
    { start: change, end, offset: endOffset },
  ].filter((part) => part.start < part.end);
}

function partsOutside(stretch: Stretch, from: Instant, to: Instant): Stretch[] {
  const { start, end, offset } = stretch;
  if (end <= from || to <= start) return [stretch];
  if (from <= start) return to < end ? [{ start: to, end, offset }] : [];
  const before = { start, end: from, offset };
  return to < end ? [before, { start: to, end, offset }] : [before];
}

/** What is left when the time between two instants is taken out. */
export function without(stretches: Stretch[], from: Instant, to: Instant): Stretch[] {
  if (to <= from) return stretches;
  let left: Stretch[] | undefined;
  for (const stretch of stretches) {
    const parts = partsOutside(stretch, from, to);
    if (left) left.push(...parts);
    else left = parts;
  }
  return left ?? [];
}

/** What the clock showed as a paid minute began. The first is minute 0. */
export function wallTimeOfMinute(stretches: Stretch[], minute: number): WallTime {
  let left = minute;
  for (const { start, end, offset } of stretches) {
    if (left < end - start) return start + left + offset;
    left -= end - start;
  }
  return Infinity;
}

export function lengthOf(stretches: Stretch[]): number {
  let minutes = 0;
  for (const { start, end } of stretches) minutes += end - start;
  return minutes;
}

/** The instant by which this many minutes have been paid. */
function instantAfter(stretches: Stretch[], minutes: number): Instant {
  let left = minutes;
  for (const { start, end } of stretches) {
    if (left <= end - start) return start + left;
    left -= end - start;
  }
  return Infinity;
}

/** Rounds the punches, takes out timed breaks, then takes minutes-only breaks from the middle of what is left. */
export function paidTimeOf(shift: ShiftTimes, rounding: RoundingMinutes): PaidTime {
  const startWall = wallTimeOf(shift.start);
  const startOffset = offsetOf(shift.start);
  const endOffset = offsetOf(shift.end);
  const start = toNearestStep(startWall, rounding) - startOffset;
  const end = Math.max(start, toNearestStep(wallTimeOf(shift.end), rounding) - endOffset);

  const whole = { start, end, offset: startOffset };
  let stretches = startOffset === endOffset ? [whole] : splitAtClockChange(whole, endOffset, shift.zone);
  let untimed = 0;
  for (const pause of shift.breaks) {
    if (isTimed(pause)) stretches = without(stretches, instantOf(pause.start), instantOf(pause.end));
    else untimed += pause.minutes;
  }

  const netMinutes = Math.max(0, lengthOf(stretches) - untimed);
  if (netMinutes === 0) stretches = [];
  else if (untimed > 0) {
    const before = Math.floor(netMinutes / 2);
    stretches = without(stretches, instantAfter(stretches, before), instantAfter(stretches, before + untimed));
  }
  return { typedStart: startWall - startOffset, startOffset, start, end, stretches, netMinutes };
}
