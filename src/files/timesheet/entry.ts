import { elapsedMinutes, type Span } from '../../model/shift';
import { mentionsRest, namesAMeal, saysBreak, saysPaid, saysUnpaid } from './cells/labels';
import type { Question, Reading, ReadShift, Skipped } from './reading';

/** Pieces of work no further apart than this are one shift with a break. */
export const LONGEST_GAP = 90;
const LONGEST_REST = 20;
/** Rounding both punches to a quarter of an hour moves a duration by up to this much. */
const ROUNDING_SLACK = 14;

export type Details = Pick<ReadShift, 'role' | 'job' | 'rate' | 'note' | 'origin' | 'row'> & {
  /** The row, or the event's title and start. */
  cells: readonly string[];
};

/** A row or an event, placed in time. It may be a shift, a piece of one or a break. */
export interface Entry extends Span, Details {
  kind: 'work' | 'unpaidBreak' | 'paidBreak';
  timedBreaks: Span[];
  untimedMinutes: number;
  /** What the file's own hours column says. */
  statedMinutes: number | undefined;
}

export interface Entries {
  entries: Entry[];
  skipped: Skipped[];
}

/** Why a row cannot be read. With no text, the whole row is at fault. */
export type Fault = Pick<Skipped, 'reason'> & { text?: string };

export interface Asked {
  question: Question;
}

/** As much of a reading as a kind of source has. */
export type Findings = Partial<Reading>;

export const isFault = (value: object): value is Fault => 'reason' in value;
export const isAsked = (value: object): value is Asked => 'question' in value;

export const agrees = (minutes: number, stated: number | undefined): boolean =>
  stated !== undefined && Math.abs(minutes - stated) <= ROUNDING_SLACK;

/** A short rest break is paid unless it says otherwise (29 CFR 785.18). */
export const isPaidBreak = (span: Span, labels: readonly string[]): boolean =>
  labels.some(saysPaid) ||
  (elapsedMinutes(span) <= LONGEST_REST && labels.some(mentionsRest) && !labels.some(saysUnpaid));

export function kindOf(span: Span, names: readonly string[], note: string): Entry['kind'] {
  const isLong = elapsedMinutes(span) > LONGEST_GAP;
  // A server's three hours of "Lunch" are the lunch shift, and a note of "30 min break" is about a shift.
  const labels = isLong ? names.filter((name) => !namesAMeal(name)) : [...names, note];
  if (!labels.some(saysBreak)) return 'work';
  return isPaidBreak(span, labels) ? 'paidBreak' : 'unpaidBreak';
}
