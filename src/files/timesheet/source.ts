import type { Problem } from './reading';

export const MEGABYTE = 2 ** 20;
export const MAX_MEGABYTES = 20;
export const MAX_ROWS = 100_000;
/** Far more than any export has. */
const MAX_COLUMNS = 500;
/** All the rows of a worksheet. Spreadsheets do save that many blank ones. */
export const SHEET_HEIGHT = 2 ** 20;

export const TOO_MANY_ROWS: Problem = { code: 'tooManyRows', limit: MAX_ROWS };

/** A row that is not blank. */
export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a text file. */
  name: string | null;
  rows: Row[];
}

type CalendarProperty = [name: string, parameters: Partial<Record<string, string>>, type: string, ...values: unknown[]];

/** As jCal (RFC 7265) has it. */
export type CalendarPart = [name: string, properties: CalendarProperty[], parts: CalendarPart[]];

export interface Calendar {
  events: CalendarPart[];
  zones: CalendarPart[];
  /** The zone that the calendar as a whole names, if any. */
  homeZone: string | undefined;
}

/** An opened file, which can be read again and again with other choices. */
export type Source = { sheets: [Sheet, ...Sheet[]] } | Calendar;

export type Opened = { source: Source } | { problem: Problem };

/** The header is not counted. */
export const isPastRowLimit = (rows: number): boolean => rows - 1 > MAX_ROWS;

export const hasText = (cell: string): boolean => /[^\s_=*:.`–—-]/.test(cell);

/** Blank cells past any real table's width are dropped. */
export const rowOf = (number: number, cells: string[]): Row => ({
  number,
  cells: cells.length > MAX_COLUMNS && cells.findLastIndex(hasText) < MAX_COLUMNS ? cells.slice(0, MAX_COLUMNS) : cells,
});

export function sourceOf(sheets: Sheet[]): Opened {
  const [first, ...others] = sheets.filter(({ rows }) => rows.length > 0);
  const hasFigures = sheets.some(({ rows }) => rows.some(({ cells }) => cells.some((cell) => /\d/.test(cell))));
  if (!first || !hasFigures) return { problem: { code: 'empty' } };
  if (sheets.some(({ rows }) => isPastRowLimit(rows.length))) return { problem: TOO_MANY_ROWS };
  const tooWide = sheets.some(({ rows }) => rows.some(({ cells }) => cells.length > MAX_COLUMNS));
  return tooWide ? { problem: { code: 'unreadable' } } : { source: { sheets: [first, ...others] } };
}
