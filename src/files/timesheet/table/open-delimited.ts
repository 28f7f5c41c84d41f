import Papa from 'papaparse';
import { isDateOrTime } from '../cells/moment';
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

/** How many headers, dates and times a separator sets free. Counting cells is fooled by titles and decimal commas. */
function scoreOf(sample: string, delimiter: string): number {
  const cells = Papa.parse<string[]>(tightenQuotes(sample, delimiter), { delimiter, newline: '\n' }).data.flat();
  return cells.filter((cell) => !/[\t;|]/.test(cell) && (isDateOrTime(cell) || hintOf(cell))).length;
}

/** A parser sees `a, "b, c"` as three cells unless the space goes. */
function tightenQuotes(text: string, separator: string): string {
  return text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*") *`, 'gm'), '$1$2');
}

/** Rows copied from a page or a message are lined up with spaces. */
const spacesToTabs = (text: string): string => text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t');

function findSeparator(text: string): { text: string; delimiter: string } {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const scores = SEPARATORS.map((separator) => scoreOf(sample, separator));
  const best = Math.max(...scores);
  if (scoreOf(spacesToTabs(sample), '\t') > 2 * best) return { text: spacesToTabs(text), delimiter: '\t' };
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
