import Papa from 'papaparse';
import { addUp } from '../../../model/lists';
import { isDateOrTime, readRange } from '../cells/moment';
import {
  hasText,
  isPastRowLimit,
  rowOf,
  SHEET_HEIGHT,
  sourceOf,
  TOO_MANY_ROWS,
  type Opened,
  type Row,
} from '../source';
import { hintOf } from './header-words';

const SEPARATORS = ['\t', ';', ',', '|'];
/** Excel's way of naming the separator, on a first line that it does not show. */
const NAMED_SEPARATOR = /^"?sep=([\t;,|])"?[\t;,| ]*\n/i;
const SAMPLE_CHARACTERS = 16_000;

function isKnown(cell: string): boolean {
  const isHeader = !/\d\d/.test(cell) && hintOf(cell) !== undefined;
  return !/[\t;|]/.test(cell) && (isHeader || isDateOrTime(cell) || readRange(cell) !== undefined);
}

/** How many headers, dates and times a separator sets apart. Counting cells is fooled by titles and decimal commas. */
function scoreOf(sample: string, delimiter: string): number {
  const rows = Papa.parse<string[]>(tightenQuotes(sample, delimiter), { delimiter, newline: '\n' }).data;
  return addUp(rows, (cells) => Math.max(0, cells.filter(isKnown).length - 1));
}

/** A parser sees `a, "b, c"` as three cells unless the space goes. */
function tightenQuotes(text: string, separator: string): string {
  // With no bound, millions of quotes in one cell overflow the pattern's stack.
  const quoted = '"[^"]*(?:""[^"]*){0,1000}"(?!")';
  return text.replace(new RegExp(`(^|[${separator}]) *(${quoted}) *`, 'gm'), '$1$2');
}

const SPACED_TIME = /(?<![\d:./])(?:\d\d?(?::\d\d){0,2} ?[ap](?:\.? ?m\.?)?(?![a-z])|\d\d?(?::\d\d){1,2})/gi;

/** Rows copied from a page are lined up with spaces. Those from a message have only their times to go by. */
const WAYS_TO_ADD_TABS = [
  (text: string) => text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t'),
  (text: string) => text.replace(SPACED_TIME, '\t$&\t'),
];

function findSeparator(text: string): { text: string; delimiter: string } {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const scores = SEPARATORS.map((separator) => scoreOf(sample, separator));
  const best = Math.max(...scores);
  const addTabs = best === 0 && WAYS_TO_ADD_TABS.find((way) => scoreOf(way(sample), '\t') > 0);
  if (addTabs) return { text: addTabs(text), delimiter: '\t' };
  const delimiter = SEPARATORS.find((separator, index) => scores[index] === best && sample.includes(separator));
  return { text, delimiter: delimiter ?? '\t' };
}

export function openDelimited(given: string): Opened {
  const { text, delimiter } = findSeparator(given.replace(NAMED_SEPARATOR, ''));
  const rows: Row[] = [];
  let number = 0;
  let refusal: Opened | undefined;
  Papa.parse<string[]>(tightenQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits every line before the first step could stop it.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      number += 1;
      if (cells.some(hasText)) rows.push(rowOf(number, cells));
      if (errors.length > 0) refusal = { problem: { code: 'brokenQuotes', row: number } };
      else if (isPastRowLimit(rows.length) || number > SHEET_HEIGHT + 1) refusal = { problem: TOO_MANY_ROWS };
      if (refusal) parser.abort();
    },
  });
  return refusal ?? sourceOf([{ name: null, rows }]);
}
