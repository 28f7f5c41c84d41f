import { saysNoBreak, saysPaid } from './labels';
import { readLength, type Length } from './length';
import { readRange, type TimedMoment } from './moment';
import { fold, LONGEST_VALUE } from './text';

export type WrittenBreak = Length | [TimedMoment, TimedMoment];

const LONGEST_LIST = 1000;
const LABELS = /\b(?:unpaid|no pagad[oa]|lunch|meal|break|comida|almuerzo|descanso|pausa)\b:?/g;

function readBreak(part: string): WrittenBreak | undefined {
  const text = fold(part)
    .replace(LABELS, '')
    .replace(/\( *\)/, '')
    .replace(/^[ −-]+|[ -]+$/g, '');
  const [, outside = text, inside = ''] = /^(.*)\((.*)\)$/.exec(text) ?? [];
  return readRange(inside) ?? readRange(outside) ?? readLength(outside.trim() || inside);
}

/** The unpaid breaks in a cell such as `30`, `-0:30`, `12:00-12:30` or `0,5h (12:00 to 12:30); 10 min paid`. */
export function readBreaks(cell: string): WrittenBreak[] | undefined {
  const length = readLength(cell);
  if (length) return [length];
  if (cell === '' || saysNoBreak(cell)) return [];
  if (cell.length > LONGEST_LIST) return undefined;
  const parts = cell.split(/[;|+\n]|, /).filter((part) => part.trim() !== '' && !saysPaid(part));
  const breaks = parts.map((part) => (part.length > LONGEST_VALUE ? undefined : readBreak(part)));
  return breaks.every((pause) => pause !== undefined) ? breaks : undefined;
}
