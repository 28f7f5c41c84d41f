import type { Day } from '../../../model/calendar';
import { cutTo, excerptOf, LONGEST_VALUE } from '../cells/text';
import { isFault, type Fault } from '../entry';
import type { Skipped } from '../reading';
import type { Row } from '../source';
import type { Line } from './read-line';
import type { FaultyLine } from './read-lines';
import type { DayReader } from './settle-dates';

export interface DatedLine {
  line: Line;
  /** Its own, or else that of the rows above it. */
  day: Day;
}

export const skippedRow = ({ number, cells }: Row, { reason, text }: Fault): Skipped => ({
  row: number,
  reason,
  text: text === undefined ? excerptOf(cells) : cutTo(text, LONGEST_VALUE),
});

export function datedLines(
  lines: readonly (Line | FaultyLine)[],
  readDay: DayReader,
): { dated: DatedLine[]; skipped: Skipped[] } {
  const dated: DatedLine[] = [];
  const skipped: Skipped[] = [];
  let day: Day | undefined;
  for (const line of lines) {
    if (line.date) day = readDay(line.date);
    else if (isFault(line)) day = undefined;

    if (isFault(line)) skipped.push(skippedRow(line.row, line));
    else if (day !== undefined) dated.push({ line, day });
    else
      skipped.push(
        skippedRow(line.row, line.date ? { reason: 'badDate', text: line.date.text } : { reason: 'noDate' }),
      );
  }
  return { dated, skipped };
}
