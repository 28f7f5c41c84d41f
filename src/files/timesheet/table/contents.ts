import { isWeekday } from '../cells/date';
import { directionOf } from '../cells/labels';
import { minutesIn, readLength } from '../cells/length';
import { isDateOrTime, isDayFraction, readMoment, readRanges, type Moment } from '../cells/moment';
import { fold, valueOf } from '../cells/text';
import { LONGEST_GAP } from '../entry';
import type { Table } from './find-table';

/** How many cells of a column a guess rests on. */
export const SAMPLES = 60;

/** A column's header, and what its first cells hold. */
export interface Contents {
  header: string;
  samples: string[];
  /** The samples that can be read as dates or times. */
  moments: Moment[];
}

export function contentsOf({ header, body }: Table): Contents[] {
  const columns = header.map((): string[] => []);
  for (const { cells } of body) {
    for (let index = 0; index < Math.min(cells.length, header.length || Infinity); index++) {
      const samples = (columns[index] ??= []);
      const value = samples.length < SAMPLES ? valueOf(cells[index]) : '';
      if (value !== '') samples.push(value);
    }
  }
  return columns.map((samples, index) => {
    const amongDayFractions = samples.some(isDayFraction);
    const moments = samples.flatMap((cell) => readMoment(cell, amongDayFractions) ?? []);
    return { header: header[index] ?? '', samples, moments };
  });
}

/** Totals, days off and slips share a column with its real values. */
export const mostly = <Item>(items: readonly Item[], check: (item: Item) => unknown): boolean =>
  items.length > 0 && items.filter(check).length * 2 >= items.length;

const figuresOf = ({ samples }: Contents): string[] => samples.filter((cell) => /\d/.test(cell));

export const holdsDates = (column: Contents): boolean => mostly(figuresOf(column), (cell) => readMoment(cell)?.date);

/** Spreadsheets and databases write a plain date as its midnight. */
export const holdsOnlyDates = (column: Contents): boolean =>
  holdsDates(column) && column.moments.every(({ date, time }) => !date || !time?.minutes);

export const holdsClockTimes = (column: Contents): boolean =>
  mostly(figuresOf(column), (cell) => (isDateOrTime(cell) || /^\d{4}$/.test(cell)) && readMoment(cell)?.time);

export const holdsRanges = (column: Contents): boolean => mostly(figuresOf(column), readRanges);
export const holdsLengths = (column: Contents): boolean => mostly(figuresOf(column), readLength);
export const holdsWeekdays = ({ samples }: Contents): boolean => mostly(samples, (cell) => isWeekday(fold(cell)));
export const holdsWords = ({ samples }: Contents): boolean => samples.some((cell) => /[^\d\s.,:/$€£%-]/.test(cell));

export function holdsBreaks({ samples }: Contents): boolean {
  const lengths = samples.flatMap((cell) => readLength(cell) ?? []);
  const isWhole = samples.every((cell) => !/\d[.,:]\d|\d ?[hm]/i.test(cell));
  const minutes = lengths.map((length) => minutesIn(length, isWhole ? 'minutes' : 'hours'));
  // A column of 15s or 20s may as well be a rate, and one of 0s and 1s a flag.
  return (
    minutes.every((each) => each <= LONGEST_GAP) && minutes.some((each) => each > 0 && (!isWhole || each % 30 === 0))
  );
}

export function holdsDirections({ samples }: Contents): boolean {
  const directions = samples.map(directionOf);
  return directions.includes('in') && directions.includes('out') && mostly(directions, Boolean);
}
