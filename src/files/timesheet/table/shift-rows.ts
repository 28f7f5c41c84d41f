import { MINUTES_PER_DAY, type Day } from '../../../model/calendar';
import { minutesOf, wallTimeOf, type Punch } from '../../../model/punch';
import type { Steps } from '../../../model/steps';
import { saysBreak } from '../cells/labels';
import type { TimedMoment } from '../cells/moment';
import { excerptOf } from '../cells/text';
import { isAsked, isFault, kindOf, LONGEST_GAP, type Asked, type Entries, type Entry, type Fault } from '../entry';
import { forEachInSteps } from '../in-steps';
import { ANSWERS } from '../reading';
import { settleAmPm } from './am-or-pm';
import { skippedRow, type DatedLine } from './dated-lines';
import { detailsOf } from './details';
import type { Context } from './habits';
import { kindsIn, valuesIn } from './layout';
import { placePunches } from './place';
import { placeHours, placeLine, type Placed } from './place-line';
import type { Line } from './read-line';

type Outcome = Placed[] | Fault | Asked;

/** The rows so far of one date, on the wall clock. */
interface Workday {
  day: Day;
  start: number;
  end: number;
}

/** Whether the row starts during the work above it, or within a break of its end. */
function carriesOn(outcome: Outcome, above: Workday | undefined): boolean {
  const start = Array.isArray(outcome) && outcome[0] ? wallTimeOf(outcome[0].start) : NaN;
  return above !== undefined && start >= above.start && start <= above.end + LONGEST_GAP;
}

function placeFromStart(line: Line, written: TimedMoment[], day: Day, context: Context): Outcome {
  const readings = placePunches(written, day, context);
  if (isFault(readings)) return readings;
  const [start, rival] = readings.flat();
  return start && !rival ? placeHours(line, start, context) : { reason: 'repeatedTime' };
}

/** Reads a table in which a row is a shift, a piece of one or a break. */
export function* readShiftRows(lines: readonly DatedLine[], context: Context): Steps<Entries | Asked> {
  const { layout, choices } = context;
  const found: Entries = { entries: [], skipped: [] };
  const punchedDays = new Set(lines.filter(({ line }) => line.punches.length > 0).map(({ day }) => day));
  const isNewestFirst = (lines[0]?.day ?? 0) > (lines.at(-1)?.day ?? 0);
  const datesAreHeadings = lines.every(({ line }) => !line.date || line.punches.length === 0);
  const namesOf = ({ row }: Line) => [...kindsIn(row, layout), ...valuesIn(row, layout.fields('role'))];
  const estimatedUntil = new Map<Day, Punch>();
  let workday: Workday | undefined;
  let asked: Asked | undefined;

  /** Rows of one date run one after another from the start that the user gave. */
  function placeUnpunched({ line, day }: DatedLine, names: string[]): Outcome {
    if (line.hours.length === 0 || names.some(saysBreak)) return { reason: 'strayBreak' };
    const isBareSum = !line.date && (punchedDays.size > 0 || names.length === 0);
    if (isBareSum || punchedDays.has(day)) return { reason: isBareSum || names.length === 0 ? 'total' : 'noStart' };
    if (!choices.startTime) return { question: { code: 'startTime', text: excerptOf(line.row.cells) } };
    const time = { minutes: minutesOf(choices.startTime), clock: 'twentyFourHour' } as const;
    const until = estimatedUntil.get(day);
    const outcome = until ? placeHours(line, until, context) : placeFromStart(line, [{ time }], day, context);
    if (Array.isArray(outcome) && outcome[0]) estimatedUntil.set(day, outcome[0].end);
    return outcome;
  }

  function placeUnended({ line, day }: DatedLine): Outcome {
    if (layout.hasEnds || line.punches.length > 1 || line.hours.length === 0) return { reason: 'noEnd' };
    const written = settleAmPm(line, undefined, context);
    return isFault(written) || isAsked(written) ? written : placeFromStart(line, written, day, context);
  }

  function placePunched({ line, day }: DatedLine): Outcome {
    const above = workday?.day === day ? workday : undefined;
    // What is worked after midnight is often listed under the date on which the shift began.
    if (
      above &&
      above.end + LONGEST_GAP >= (day + 1) * MINUTES_PER_DAY &&
      !line.endDate &&
      !(line.date && isNewestFirst)
    ) {
      const nextDay = placeLine(line, day + 1, context);
      if (carriesOn(nextDay, above)) return nextDay;
    }
    const outcome = placeLine(line, day, context);
    if (line.date || !Array.isArray(outcome) || choices.blankDate === 'dateAbove') return outcome;
    const isBreak = outcome.some((piece) => kindOf(piece, namesOf(line), '') !== 'work');
    if (above ? carriesOn(outcome, isBreak ? above : { ...above, start: above.end }) : datesAreHeadings) return outcome;
    if (choices.blankDate === 'skip') return { reason: 'noDate' };
    return { question: { code: 'blankDate', options: ANSWERS.blankDate, text: excerptOf(line.row.cells) } };
  }

  function entriesOf(dated: DatedLine): Entry[] | Fault | Asked {
    const { row, punches } = dated.line;
    const names = namesOf(dated.line);
    const isWhole = punches.length > 0 && punches.length % 2 === 0;
    const pieces = isWhole
      ? placePunched(dated)
      : punches.length > 0
        ? placeUnended(dated)
        : placeUnpunched(dated, names);
    if (isFault(pieces) || isAsked(pieces)) return pieces;
    const details = detailsOf(row, context);
    if (isFault(details) || isAsked(details)) return details;
    const origin = isWhole ? details.origin : 'estimated';
    return pieces.map((piece) => ({
      kind: layout.isOwnExport ? 'work' : kindOf(piece, names, details.note),
      ...details,
      ...piece,
      origin,
    }));
  }

  yield* forEachInSteps(lines, [0.45, 0.75], (dated) => {
    const outcome = asked ?? entriesOf(dated);
    if (isAsked(outcome)) asked = outcome;
    else if (isFault(outcome)) found.skipped.push(skippedRow(dated.line.row, outcome));
    else {
      for (const entry of outcome) {
        found.entries.push(entry);
        const { start = Infinity, end = -Infinity } = workday?.day === dated.day ? workday : {};
        workday = {
          day: dated.day,
          start: Math.min(start, wallTimeOf(entry.start)),
          end: Math.max(end, wallTimeOf(entry.end)),
        };
      }
    }
  });
  return asked ?? found;
}
