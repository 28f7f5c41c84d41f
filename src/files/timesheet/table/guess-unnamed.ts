import { MINUTES_PER_DAY, modulo } from '../../../model/calendar';
import { readDecimal } from '../../../words/read-number';
import { minutesIn, readLength } from '../cells/length';
import { readMoment, readRanges } from '../cells/moment';
import { LONGEST_GAP } from '../entry';
import type { Meaning } from '../reading';
import type { Row } from '../source';
import * as contents from './contents';
import type { Contents } from './contents';

/** Whether the column follows the time from each row's first punch to its last, less a break. */
function looksLikeHours(index: number, punchesAt: number[], body: readonly Row[]): boolean {
  const fits = body.slice(0, contents.SAMPLES).flatMap(({ cells }) => {
    const length = readLength(cells[index] ?? '');
    const times = punchesAt.flatMap((at) => readRanges(cells[at] ?? '') ?? readMoment(cells[at] ?? '') ?? []);
    const [first, last] = [times[0]?.time, times.at(-1)?.time];
    if (!length) return [];
    if (punchesAt.length === 0) return [minutesIn(length, 'hours') <= MINUTES_PER_DAY];
    if (!first || !last) return [];
    const unpaid = modulo(last.minutes - first.minutes, MINUTES_PER_DAY) - minutesIn(length, 'hours');
    return [unpaid > -15 && unpaid <= LONGEST_GAP];
  });
  return fits.filter(Boolean).length * 2 > fits.length;
}

/** In, Out, Lunch start, Lunch end: the third punch comes before the second. */
function isNested({ cells }: Row, punchesAt: number[]): boolean {
  const [first = NaN, second = NaN, third = NaN] = punchesAt.map((at) => readMoment(cells[at] ?? '')?.time?.minutes);
  return modulo(third - first, MINUTES_PER_DAY) < modulo(second - first, MINUTES_PER_DAY);
}

/** With no header, goes by what each column holds and by the usual order: who, when, role, note. */
export function guessUnnamed(columns: Contents[], body: readonly Row[]): Meaning[] {
  const meanings = columns.map((): Meaning => 'ignored');
  const free = (fits: (column: Contents, index: number) => boolean): number[] =>
    columns.flatMap((column, index) => (meanings[index] === 'ignored' && fits(column, index) ? index : []));
  const give = (meaning: Meaning, index: number | undefined) => {
    if (index !== undefined) meanings[index] = meaning;
  };

  const [date, endDate] = free((column) => contents.holdsOnlyDates(column) && !contents.holdsRanges(column));
  give('date', date);
  give('endDate', endDate);
  give('kind', free(contents.holdsDirections)[0]);

  const [range, breakRange] = free(contents.holdsRanges);
  const clocks = free(
    (column, index) => index > (date ?? -1) && contents.holdsClockTimes(column) && !contents.holdsBreaks(column),
  );
  const punchesAt =
    clocks.length > 1 ? clocks.slice(0, clocks.length - (clocks.length % 2)) : range === undefined ? clocks : [range];
  punchesAt.forEach((index, place) =>
    give(punchesAt.length === 1 ? 'times' : place % 2 === 0 ? 'start' : 'end', index),
  );
  const [, , breakStart, breakEnd] = punchesAt;
  if (punchesAt.length === 4 && body.slice(0, contents.SAMPLES).some((row) => isNested(row, punchesAt))) {
    give('breakStart', breakStart);
    give('breakEnd', breakEnd);
  }

  give(
    'hours',
    free((_, index) =>
      looksLikeHours(
        index,
        punchesAt.filter((at) => !meanings[at]?.startsWith('break')),
        body,
      ),
    )[0],
  );
  give('breakLength', (clocks.length > 1 ? range : breakRange) ?? free(contents.holdsBreaks)[0]);
  const isRate = ({ samples }: Contents) =>
    samples.length > 0 && samples.every((cell) => /\D/.test(cell) && Number(readDecimal(cell)) < 100);
  give(
    'rate',
    free((column) => isRate(column) && new Set(column.samples).size <= Math.ceil(column.samples.length / 2))[0],
  );

  const when = meanings.findIndex((meaning) => meaning !== 'ignored');
  const texts = free(
    (column) => contents.holdsWords(column) && !contents.holdsWeekdays(column) && !contents.holdsClockTimes(column),
  );
  const [role, note] = texts.filter((index) => index > when);
  give(
    'person',
    texts.find((index) => index < when),
  );
  give('role', role);
  give('note', note);
  return meanings;
}
