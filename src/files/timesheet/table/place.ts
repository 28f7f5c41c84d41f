import { MINUTES_PER_DAY, modulo, type Day } from '../../../model/calendar';
import {
  clockTimeOf,
  instantOf,
  offsetOf,
  punchFrom,
  wallTimeOf,
  type Punch,
  type WallTime,
} from '../../../model/punch';
import { elapsedMinutes, sharedMinutes, type Span } from '../../../model/shift';
import { offsetAt, punchAt, punchesShowing } from '../../../model/zone';
import type { TimedMoment, WrittenTime } from '../cells/moment';
import type { Fault } from '../entry';
import { nextShowing } from './am-or-pm';
import type { Context } from './habits';

/** Each moment that a written time could be: none if the clocks skipped it, two if they repeated it. */
function punchesFor(wall: WallTime, time: WrittenTime, { zone, layout }: Context): Punch[] {
  const { offset, standardTime } = time;
  if (time.zone) return punchesShowing(wall, time.zone).map((punch) => punchAt(instantOf(punch), zone));
  if (offset !== undefined && layout.isOwnExport) return [punchFrom(wall, offset)];
  if (offset !== undefined && !standardTime) return [punchAt(wall - offset, zone)];
  const local = punchesShowing(wall, zone);
  if (offset === undefined) return local;
  const isSummerHere =
    local.every((punch) => offsetOf(punch) === offset + 60) &&
    [-4, 4].some((months) => offsetAt(wall + months * 31 * MINUTES_PER_DAY, zone) === offset);
  return isSummerHere ? local : [punchAt(wall - offset, zone)];
}

/** The first moments after `earlier` at which the clock showed this time. */
function punchesAfter(earlier: Punch, time: WrittenTime, context: Context): Punch[] {
  const offset = time.zone ? offsetAt(instantOf(earlier), time.zone) : time.offset;
  const wall = instantOf(earlier) + (offset ?? offsetOf(earlier));
  const sameDay = wall - modulo(wall, MINUTES_PER_DAY) + time.minutes;
  const later = punchesFor(sameDay, time, context).filter((punch) => instantOf(punch) >= instantOf(earlier));
  return later.length > 0 || sameDay >= wall ? later : punchesFor(sameDay + MINUTES_PER_DAY, time, context);
}

/** More readings than this cannot be told apart by any hours column. */
const MOST_READINGS = 8;

/** Every way to read a row's punches in order. There is more than one only on the night the clocks go back. */
export function placePunches(written: readonly TimedMoment[], day: Day, context: Context): Punch[][] | Fault {
  let readings: Punch[][] = [[]];
  for (const { date, time } of written) {
    const ownDay = date && context.readDay(date);
    if (date && ownDay === undefined) return { reason: 'badDate', text: date.text };
    const longer: Punch[][] = [];
    for (const reading of readings) {
      const last = reading.at(-1);
      const found =
        last && !date
          ? punchesAfter(last, time, context)
          : punchesFor((ownDay ?? day) * MINUTES_PER_DAY + time.minutes, time, context);
      for (const punch of found) longer.push([...reading, punch]);
    }
    readings = longer;
    if (readings.length === 0) return { reason: 'skippedTime', text: clockTimeOf(time.minutes) };
    if (readings.length > MOST_READINGS) return { reason: 'repeatedTime' };
  }
  return readings;
}

/** A break lies inside its shift, which settles its day and a.m. or p.m. In a repeated hour it is the shortest. */
export function placeBreak([from, to]: [TimedMoment, TimedMoment], shift: Span, context: Context): Span | Fault {
  const spansOf = (first: TimedMoment, second: TimedMoment): Span[] =>
    punchesAfter(shift.start, first.time, context).flatMap((start) =>
      punchesAfter(start, second.time, context).map((end) => ({ start, end })),
    );
  const asWritten = spansOf(from, to);
  const earliest = nextShowing(from, wallTimeOf(shift.start));
  const inside = (spans: Span[]) =>
    spans
      .filter((span) => sharedMinutes(span, shift) === elapsedMinutes(span))
      .sort((a, b) => elapsedMinutes(a) - elapsedMinutes(b))[0];
  const placed = inside(asWritten) ?? inside(spansOf(earliest, nextShowing(to, earliest.time.minutes)));
  return placed ?? { reason: asWritten.length === 0 ? 'skippedTime' : 'breakMisfit' };
}
