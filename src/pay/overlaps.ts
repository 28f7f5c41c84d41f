import { MINUTES_PER_DAY } from '../model/calendar';
import { groupBy } from '../model/lists';
import { instantOf, type Instant } from '../model/punch';
import { sharedMinutes, type Span } from '../model/shift';

/** A shift lasts at most 25 hours, so two that overlap start no further apart than this. */
const NEARBY_DAYS = [-2, -1, 0, 1, 2];

const startDay = (span: Span): number => Math.floor(instantOf(span.start) / MINUTES_PER_DAY);

/** Makes a quick search for the others among `spans` that share a minute with a given one. */
export function overlapFinder<Item extends Span>(spans: readonly Item[]): (span: Span) => Item[] {
  const byDay = groupBy(spans, startDay);
  return (span) => {
    const day = startDay(span);
    return NEARBY_DAYS.flatMap((away) => byDay.get(day + away) ?? []).filter(
      (other) => other !== span && sharedMinutes(span, other) > 0,
    );
  };
}

/** How many minutes some stretches of time hold beyond what the clock does. */
export function minutesCountedTwice(stretches: readonly { start: Instant; end: Instant }[]): number {
  let twice = 0;
  let reached = -Infinity;
  for (const { start, end } of [...stretches].sort((a, b) => a.start - b.start)) {
    twice += Math.max(0, Math.min(end, reached) - start);
    reached = Math.max(reached, end);
  }
  return twice;
}
