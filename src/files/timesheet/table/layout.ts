import { groupBy } from '../../../model/lists';
import { saysUnpaid, saysYes } from '../cells/labels';
import type { Unit } from '../cells/length';
import { hasTime, isDayFraction, readMoment, readRanges } from '../cells/moment';
import { cutTo, LONGEST_VALUE, valueOf } from '../cells/text';
import type { Choices, Column, Meaning } from '../reading';
import type { Row } from '../source';
import { contentsOf, holdsBreaks, holdsLengths, holdsRanges, type Contents } from './contents';
import type { Table } from './find-table';
import { guessColumns } from './guess-columns';
import { guessUnnamed } from './guess-unnamed';
import { hintOf, namesASchedule, namesUtc, unitNamedBy, wordsOf } from './header-words';

/** A column in use, with what its header adds to its cells. */
export interface Field {
  index: number;
  header: string;
  unit: Unit | undefined;
  isUtc: boolean;
  isUnpaid: boolean;
  /** The next column holds its a.m. or p.m. */
  hasAmPmBeside: boolean;
}

export interface Layout {
  columns: Column[];
  fields: (meaning: Meaning) => readonly Field[];
  /** Whether the columns are enough to place a shift, and none that may hold breaks or hours is left out unasked. */
  isUsable: boolean;
  /** The header's cells. A row with more has been split in the wrong place. */
  width: number;
  /** Whether the file has a place for a clock-out, even one that is blank throughout. */
  hasEnds: boolean;
  /** The place of a column that names each row's time zone, or -1. */
  zoneAt: number;
  isOwnExport: boolean;
  isSchedule: boolean;
  /** Times that have lost their format (0.375), or are written with a dot (9.30). Lengths then follow suit. */
  timeSpelling: 'dayFraction' | 'dotted' | 'usual';
}

const OWN_COLUMNS = ['break minutes', 'net hours', 'regular hours', 'ot hours', 'double hours', 'premium', 'flags'];

/** "In 2" comes after "In 1", wherever they stand. */
const numberIn = (header: string): number => Number(/\d/.exec(header)?.[0] ?? 1);

function spellingOf(samples: string[]): Layout['timeSpelling'] {
  if (samples.some(isDayFraction)) return 'dayFraction';
  return samples.some((cell) => /^\d\d?\.[0-5]\d$/.test(cell)) ? 'dotted' : 'usual';
}

function startsWithADate(cell: string): boolean {
  const start = readRanges(cell)?.[0] ?? readMoment(cell);
  return hasTime(start) && start.date !== undefined;
}

/** Under a header that means nothing here, a column of half hours may well be breaks. */
const isUnknownBreak = (column: Contents): boolean => !hintOf(column.header) && holdsBreaks(column);

const holdsAmPm = (column: Contents | undefined): boolean =>
  column !== undefined && column.samples.length > 0 && column.samples.every((cell) => /^[ap]\.? ?m\.?$/i.test(cell));

export function layoutOf(table: Table, chosen: Choices['columns']): Layout {
  const contents = contentsOf(table);
  const isNamed = table.header.length > 0;
  const guessed = (isNamed ? guessColumns : guessUnnamed)(contents, table.body);
  const columns = contents.map((column, index) => ({
    ...column,
    index,
    meaning: chosen?.[index] ?? guessed[index] ?? 'ignored',
    unit: unitNamedBy(column.header),
    hasAmPmBeside: holdsAmPm(contents[index + 1]) && !hintOf(contents[index + 1]?.header ?? ''),
    isUtc: namesUtc(column.header),
    isUnpaid: saysUnpaid(wordsOf(column.header)),
  }));
  const inOrder = [...columns].sort((a, b) => numberIn(a.header) - numberIn(b.header) || a.index - b.index);
  const byMeaning = groupBy(inOrder, ({ meaning }) => meaning);
  const fields = (meaning: Meaning) => byMeaning.get(meaning) ?? [];
  const has = (meaning: Meaning) => byMeaning.has(meaning);

  const starts = [...fields('start'), ...fields('times')];
  const isDated = has('date') || starts.some(({ samples }) => samples.some(startsWithADate));
  const isTimeAccountedFor = starts.length > 0 && (has('breakLength') || has('breakStart') || has('hours'));
  const mayHideTime = (column: Contents): boolean =>
    (!isNamed && holdsRanges(column)) || (!isTimeAccountedFor && (isNamed ? isUnknownBreak : holdsLengths)(column));
  const isUnsure = !chosen && fields('ignored').some(mayHideTime);
  const names = table.header.map(wordsOf);
  return {
    columns: columns.map(({ header, samples, meaning }) => ({
      header,
      sample: cutTo(samples[0] ?? '', LONGEST_VALUE),
      meaning,
    })),
    fields,
    isUsable: isDated && (starts.length > 0 || has('hours')) && !isUnsure,
    width: table.header.length || Infinity,
    hasEnds:
      has('end') ||
      has('times') ||
      fields('ignored').some(({ header, samples }) => samples.length === 0 && hintOf(header)?.meaning === 'end'),
    zoneAt: names.findIndex((name) => /^(?:time ?zone|tz|zona horaria)$/.test(name)),
    isOwnExport: OWN_COLUMNS.every((name) => names.includes(name)),
    isSchedule: starts.length > 0 && starts.every(({ header }) => namesASchedule(header)),
    timeSpelling: spellingOf([...starts, ...fields('end')].flatMap(({ samples }) => samples)),
  };
}

/** The row's values in the columns of one meaning, without the blank ones. */
export const valuesIn = ({ cells }: Row, fields: readonly Field[]): string[] =>
  fields.map(({ index }) => valueOf(cells[index])).filter((value) => value !== '');

/** What the row says that it is. A yes stands for its header, such as "Deleted" or "Is break". */
export const kindsIn = ({ cells }: Row, layout: Layout): string[] =>
  layout
    .fields('kind')
    .map(({ index, header }) =>
      saysYes(valueOf(cells[index])) ? wordsOf(header).replace(/^is /, '') : valueOf(cells[index]),
    )
    .filter((value) => value !== '');
