import { chunksOf } from '../../../model/lists';
import { instantOf, type Instant, type Punch } from '../../../model/punch';
import type { Span } from '../../../model/shift';
import type { Steps } from '../../../model/steps';
import { directionOf, type Direction } from '../cells/labels';
import { excerptOf } from '../cells/text';
import {
  agrees,
  isAsked,
  isFault,
  isPaidBreak,
  type Asked,
  type Details,
  type Entries,
  type Entry,
  type Fault,
} from '../entry';
import { forEachInSteps } from '../in-steps';
import type { Skipped, SkipReason } from '../reading';
import { skippedRow, type DatedLine } from './dated-lines';
import { detailsOf } from './details';
import type { Context } from './habits';
import { valuesIn } from './layout';
import { placePunches } from './place';
import { statedMinutesOf } from './place-line';

interface Logged {
  punch: Punch;
  instant: Instant;
  direction: Direction | undefined;
  labels: string[];
  /** How long the file says that the work from this punch lasted. */
  statedMinutes: number | undefined;
  details: Details;
}

/** Punches that say neither in nor out are not paired across more than this. */
const LONGEST_UNMARKED = 13 * 60;

const skippedPunch = ({ details }: Logged, reason: SkipReason): Skipped => ({
  row: details.row,
  reason,
  text: excerptOf(details.cells),
});

function loggedFrom({ line, day }: DatedLine, context: Context): Logged | Fault | Asked {
  if (line.punches.length === 0) return { reason: 'noTimes' };
  if (!context.habits.clock && line.punches.some(({ time }) => time.clock === 'bare')) return { reason: 'amOrPm' };
  const readings = placePunches(line.punches, day, context);
  if (isFault(readings)) return readings;
  const [punch, rival] = readings.flat();
  if (!punch || rival) return { reason: 'repeatedTime' };
  const details = detailsOf(line.row, context);
  if (isFault(details) || isAsked(details)) return details;
  const labels = valuesIn(line.row, context.layout.fields('kind'));
  const directions = labels.map(directionOf);
  const direction = directions.includes('break') ? 'break' : directions.find(Boolean);
  const statedMinutes = statedMinutesOf(line, context) || undefined;
  return { punch, instant: instantOf(punch), direction, labels, statedMinutes, details };
}

function entryBetween(first: Logged, last: Logged, timedBreaks: Span[]): Entry {
  const note = [...new Set([first.details.note, last.details.note])].filter(Boolean).join('; ');
  return {
    kind: 'work',
    ...first.details,
    note,
    start: first.punch,
    end: last.punch,
    timedBreaks,
    untimedMinutes: 0,
    statedMinutes: undefined,
  };
}

/** One missed punch would turn every later in into an out, so each run of punches must pair up by itself. */
function pairInTurn(log: readonly Logged[], { entries, skipped }: Entries): void {
  let run: Logged[] = [];
  for (const [index, logged] of log.entries()) {
    run.push(logged);
    if ((log[index + 1]?.instant ?? Infinity) - logged.instant <= LONGEST_UNMARKED) continue;
    if (run.length % 2 === 1) for (const punch of run) skipped.push(skippedPunch(punch, 'unpaired'));
    else for (const [first, last] of chunksOf(run, 2)) if (first && last) entries.push(entryBetween(first, last, []));
    run = [];
  }
}

function unpaidBreaksIn(punches: readonly Logged[]): Span[] {
  return chunksOf(punches, 2).flatMap(([from, to]) => {
    if (!from || !to || from.instant === to.instant) return [];
    const span = { start: from.punch, end: to.punch };
    return isPaidBreak(span, from.labels) ? [] : span;
  });
}

function pairByDirection(log: readonly Logged[], { entries, skipped }: Entries): void {
  /** The clock-in, then the start and end of each break. */
  let open: Logged[] = [];
  const abandon = (reason: SkipReason) => {
    for (const logged of open) skipped.push(skippedPunch(logged, reason));
    open = [];
  };
  for (const logged of log) {
    const [first] = open;
    const isOnBreak = first !== undefined && open.length % 2 === 0;
    if (logged.direction === 'in' && !isOnBreak) {
      // A change of task may be a second clock-in, which only the hours beside the first tell from a missed clock-out.
      if (first && open.length === 1 && agrees(logged.instant - first.instant, first.statedMinutes)) {
        entries.push(entryBetween(first, logged, []));
        open = [];
      } else abandon('noEnd');
    }
    open.push(logged);
    if (logged.direction === 'in') continue;
    if (!logged.direction || (logged.direction === 'out' && isOnBreak)) abandon('unpaired');
    else if (!first) abandon('noStart');
    else if (logged.direction === 'out') {
      entries.push(entryBetween(first, logged, unpaidBreaksIn(open.slice(1, -1))));
      open = [];
    }
  }
  abandon('noEnd');
}

/** Reads a table in which a row is one punch. */
export function* readPunchLog(lines: readonly DatedLine[], context: Context): Steps<Entries | Asked> {
  const found: Entries = { entries: [], skipped: [] };
  const log: Logged[] = [];
  let asked: Asked | undefined;
  yield* forEachInSteps(lines, [0.45, 0.75], (dated) => {
    const logged = asked ?? loggedFrom(dated, context);
    if (isAsked(logged)) asked = logged;
    else if (isFault(logged)) found.skipped.push(skippedRow(dated.line.row, logged));
    else log.push(logged);
  });
  const rowOrder = (log[0]?.instant ?? 0) > (log.at(-1)?.instant ?? 0) ? -1 : 1;
  log.sort((a, b) => a.instant - b.instant || rowOrder * (a.details.row - b.details.row));
  (log.some(({ direction }) => direction === 'in') ? pairByDirection : pairInTurn)(log, found);
  return asked ?? found;
}
