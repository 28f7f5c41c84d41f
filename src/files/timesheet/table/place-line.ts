import { MINUTES_PER_DAY, type Day } from '../../../model/calendar';
import { addUp } from '../../../model/lists';
import { instantOf, type Punch } from '../../../model/punch';
import { elapsedMinutes, isOverADay, sharedMinutes, type Span } from '../../../model/shift';
import { punchAt } from '../../../model/zone';
import { minutesIn } from '../cells/length';
import { HALF_DAY, type TimedMoment } from '../cells/moment';
import { agrees, isAsked, isFault, LONGEST_GAP, type Asked, type Entry, type Fault } from '../entry';
import { settleAmPm } from './am-or-pm';
import { untimedMinutes } from './break-minutes';
import type { Context } from './habits';
import { placeBreak, placePunches } from './place';
import type { Line } from './read-line';

export type Placed = Pick<Entry, 'start' | 'end' | 'timedBreaks' | 'untimedMinutes' | 'statedMinutes'>;

export const statedMinutesOf = ({ hours }: Line, { habits }: Context): number =>
  addUp(hours, (length) => minutesIn(length, habits.hoursUnit));

/** The spans from each punch to the next: work, gap, work. */
const spansBetween = (punches: readonly Punch[]): Span[] =>
  punches.slice(1).map((end, place) => ({ start: punches[place] ?? end, end }));

const isEmptyPair = (from: TimedMoment | undefined, to: TimedMoment | undefined): boolean =>
  from?.time.minutes === to?.time.minutes;

/** A long gap makes two shifts. The longest takes the row's untimed break, and any difference from its hours. */
function splitAtLongGaps(whole: Placed, gaps: readonly Span[]): Placed[] {
  const long = gaps.filter((gap) => elapsedMinutes(gap) > LONGEST_GAP);
  if (long.length === 0) return [whole];
  const edges = [whole.start, ...long.flatMap(({ start, end }) => [start, end]), whole.end];
  const pieces = spansBetween(edges)
    .filter((_, place) => place % 2 === 0)
    .map((span) => ({ ...span, timedBreaks: whole.timedBreaks.filter((pause) => sharedMinutes(pause, span) > 0) }));
  const worked = pieces.map((piece) => elapsedMinutes(piece) - addUp(piece.timedBreaks, elapsedMinutes));
  const most = Math.max(...worked);
  const elsewhere = addUp(worked, Number) - most;
  return pieces.map((piece, place) =>
    place === worked.indexOf(most)
      ? {
          ...piece,
          untimedMinutes: whole.untimedMinutes,
          statedMinutes: whole.statedMinutes && whole.statedMinutes - elsewhere,
        }
      : { ...piece, untimedMinutes: 0, statedMinutes: undefined },
  );
}

function withBreaks(
  punches: readonly Punch[],
  line: Line,
  stated: number | undefined,
  context: Context,
): { pieces: Placed[]; fitsStated: boolean } | Fault | Asked {
  const [start, end] = [punches[0], punches.at(-1)];
  if (!start || !end) return { reason: 'noTimes' };
  const shift = { start, end };
  const spans = spansBetween(punches);
  if (spans.some((span) => elapsedMinutes(span) < 0)) return { reason: 'endBeforeStart' };
  if (isOverADay(shift)) return { reason: 'overADay' };
  if (start === end) return { reason: 'zeroLength' };

  const gaps = spans.filter((span, place) => place % 2 === 1 && span.start !== span.end);
  // A pair that seems to resume the next morning was written out of order.
  if (gaps.some((gap) => elapsedMinutes(gap) > HALF_DAY)) return { reason: 'endBeforeStart' };
  const timedBreaks = [...gaps];
  for (const written of line.breaks) {
    if (!Array.isArray(written) || isEmptyPair(...written)) continue;
    const pause = placeBreak(written, shift, context);
    if (isFault(pause)) return pause;
    if (!timedBreaks.some((known) => known.start === pause.start && known.end === pause.end)) timedBreaks.push(pause);
  }
  const timed = addUp(timedBreaks, elapsedMinutes);
  const worked = elapsedMinutes(shift) - timed;
  const untimed = untimedMinutes(line, timed, stated && worked - stated, context.habits);
  if (isFault(untimed) || isAsked(untimed)) return untimed;
  const whole = { start, end, timedBreaks, untimedMinutes: untimed.minutes, statedMinutes: stated };
  return { pieces: splitAtLongGaps(whole, gaps), fitsStated: agrees(worked - untimed.minutes, stated) };
}

/** Places a line that has its ins and outs. */
export function placeLine(line: Line, day: Day, context: Context): Placed[] | Fault | Asked {
  const minutes = statedMinutesOf(line, context);
  const stated = minutes > 0 && minutes <= MINUTES_PER_DAY + 60 ? minutes : undefined;
  // A template fills the pairs that were not used with 0:00.
  const used = line.punches.filter(
    (_, place, all) => !isEmptyPair(all[place - (place % 2)], all[place - (place % 2) + 1]),
  );
  const written = settleAmPm(used.length > 0 ? { ...line, punches: used } : line, stated, context);
  if (isFault(written) || isAsked(written)) return written;

  const dated = written.map((punch, place) =>
    place === written.length - 1 ? { date: punch.date ?? line.endDate, time: punch.time } : punch,
  );
  const readings = placePunches(dated, day, context);
  if (isFault(readings)) return readings;
  const results = readings.map((punches) => withBreaks(punches, line, stated, context));
  const possible = results.flatMap((result) => (isFault(result) || isAsked(result) ? [] : result));
  const [only, rival] = possible.length > 1 ? possible.filter(({ fitsStated }) => fitsStated) : possible;
  if (only && !rival) return only.pieces;
  return (
    (possible.length === 0 ? (results.find(isAsked) ?? results.find(isFault)) : undefined) ?? { reason: 'repeatedTime' }
  );
}

/** Places a line that has hours but no end. Its breaks lengthen it, so that the hours stay as given. */
export function placeHours(line: Line, start: Punch, context: Context): Placed[] | Fault | Asked {
  const untimed = untimedMinutes(line, 0, undefined, context.habits);
  if (isFault(untimed) || isAsked(untimed)) return untimed;
  if (line.breaks.some(Array.isArray)) return { reason: 'noEnd' };
  const length = statedMinutesOf(line, context) + untimed.minutes;
  if (length > MINUTES_PER_DAY) return { reason: 'overADay' };
  const end = punchAt(instantOf(start) + length, context.zone);
  return [{ start, end, timedBreaks: [], untimedMinutes: untimed.minutes, statedMinutes: undefined }];
}
