import type { Steps } from '../../../model/steps';
import { forEachInSteps } from '../in-steps';
import type { Row } from '../source';
import { findHeader, isSurelyAHeader, looksLikeWork, withGroups } from './find-header';
import { hintOf, wordsOf } from './header-words';

export interface Table {
  /** Empty in a file with no header. */
  header: string[];
  /** Titles, and whatever else stands above the header. */
  above: Row[];
  body: Row[];
  /** Rows that may be shifts, but are above the header or under another one. */
  strays: Row[];
}

const keyOf = (cells: readonly string[]): string => cells.map(wordsOf).join('\t').trimEnd();

const aboutTime = (names: readonly string[]): string[] =>
  names.filter((name) => /^(date|start|end|times|break)/.test(hintOf(name)?.meaning ?? '')).sort();

/** Where each column of the first header stands in a later one, unless the later one lacks or adds any that matter. */
function placesUnder(first: readonly string[], later: readonly string[]): number[] | 'anotherTable' {
  const [names, laterNames] = [first.map(wordsOf), later.map(wordsOf)];
  const needed = aboutTime(names);
  const isSame = new Set(needed).size === needed.length && needed.join() === aboutTime(laterNames).join();
  return isSame ? names.map((name) => laterNames.indexOf(name)) : 'anotherTable';
}

export function* findTable(rows: Row[]): Steps<Table> {
  const at = findHeader(rows);
  const [upper, headerRow] = [rows[at - 1], rows[at]];
  if (!headerRow) return { header: [], above: [], body: rows, strays: [] };
  const header = headerRow.cells.map((cell) => cell.trim());
  const above = rows.slice(0, at);
  const body: Row[] = [];
  const strays = above.filter(looksLikeWork);

  const headerKey = keyOf(header);
  const mayBeHeader = ({ cells }: Row) =>
    !cells.some((cell) => /\d[:./-]?\d/.test(cell) && !header.includes(cell.trim()));
  let places: number[] | 'asFirst' | 'anotherTable' = 'asFirst';
  yield* forEachInSteps(rows.slice(at + 1), [0, 0.05], (row) => {
    if (mayBeHeader(row) && keyOf(row.cells) === headerKey) places = 'asFirst';
    else if (mayBeHeader(row) && isSurelyAHeader(row)) places = placesUnder(header, row.cells);
    else if (places === 'asFirst') body.push(row);
    else if (places === 'anotherTable') strays.push(row);
    else body.push({ ...row, cells: places.map((place) => row.cells[place] ?? '') });
  });
  const isGrouped = upper?.number === headerRow.number - 1;
  return { header: isGrouped ? withGroups(header, upper.cells) : header, above, body, strays };
}
