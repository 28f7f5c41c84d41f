import { BREAK_WORDS } from '../cells/labels';
import { readLength } from '../cells/length';
import { isDateOrTime, readMoment, readRange } from '../cells/moment';
import type { Meaning } from '../reading';
import { hasText, type Row } from '../source';
import { hintOf, namesASchedule, wordsOf } from './header-words';

const ROWS_SEARCHED = 300;
const WEIGHTS: Partial<Record<Meaning, number>> = { start: 3, end: 3, times: 2, date: 2, hours: 2 };
/** Any two of them: a date with hours, or a start with an end. */
const SURE = 4;
const GROUP = new RegExp(`^(?:actual|real|(?:paid |unpaid )?(?:${BREAK_WORDS})(?: break)?(?: \\d)?)$`);

const holdsTimes = (cells: readonly string[]): boolean =>
  cells.some((cell) => /\d/.test(cell) && (isDateOrTime(cell) || readRange(cell)));

/** A title may hold a date range or the time of printing, but not a day's times or hours. */
export const looksLikeWork = ({ cells }: Row): boolean =>
  holdsTimes(cells) &&
  (cells.filter((cell) => /^\s*\d/.test(cell)).length > 2 ||
    cells.filter((cell) => isDateOrTime(cell) && readMoment(cell)?.time?.minutes).length > 1 ||
    cells.some(readRange) ||
    (isDateOrTime(cells[0] ?? '') && cells.slice(1).some(readLength)));

/** Zero for a row that is no header. */
function headerScore(cells: readonly string[]): number {
  const meanings = new Set(cells.filter(hasText).flatMap((cell) => hintOf(cell)?.meaning ?? []));
  const score = [...meanings].reduce((total, meaning) => total + (WEIGHTS[meaning] ?? 0), 0);
  // A log of punches may have one column of timestamps, beside a name or a direction.
  const isLog = meanings.size > 1 && (meanings.has('times') || meanings.has('date'));
  return (score >= SURE || isLog) && !holdsTimes(cells) ? score : 0;
}

export const isSurelyAHeader = ({ cells }: Row): boolean => headerScore(cells) >= SURE;

/** The place of the likeliest header, or -1. */
export function findHeader(rows: readonly Row[]): number {
  const scores = rows.slice(0, ROWS_SEARCHED).map(({ cells }) => headerScore(cells));
  return scores.indexOf(Math.max(1, ...scores));
}

export const mayHoldShifts = (rows: readonly Row[]): boolean =>
  rows.slice(0, ROWS_SEARCHED).some((row) => looksLikeWork(row) || isSurelyAHeader(row));

/** Joins a header of two rows, where "Lunch" or "Scheduled" spans an In and an Out. */
export function withGroups(header: string[], upper: readonly string[]): string[] {
  if (holdsTimes(upper) || !upper.slice(1).some(hasText)) return header;
  const above = upper.map((cell) => cell.trim());
  return header.map((cell, index) => {
    if (cell === '') return above[index] ?? '';
    const group = [above[index], above[index - 1]].find(Boolean);
    return group && (GROUP.test(wordsOf(group)) || (!group.includes(' ') && namesASchedule(group)))
      ? `${group} ${cell}`
      : cell;
  });
}
