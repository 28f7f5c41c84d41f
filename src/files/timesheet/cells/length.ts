import { fold, LONGEST_VALUE } from './text';

const MINUTES_IN = { hours: 60, minutes: 1, seconds: 1 / 60, milliseconds: 1 / 60_000 } as const;
export type Unit = keyof typeof MINUTES_IN;

/** A length of time. A plain number has no unit. */
export interface Length {
  amount: number;
  unit?: Unit;
}

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const PLAIN = new RegExp(`^${NUMBER}$`);
const FRACTION = / ?([13])[/⁄](4|(?<=1.)2)\b/;
const CLOCK = /^(\d*):([0-5]?\d)(?::[0-5]?\d(?:[.,]\d+)?)?(?: ?h[a-z]*)?$/;
const WORDED = new RegExp(
  String.raw`^(?:pt)?(?:${NUMBER} ?h(?:s|rs?|ours?|oras?)?[.,]? ?)?(?:${NUMBER} ?(?:m(?:ins?|inutes?|inutos?)?\.?|'|$) ?)?(?:\d+ ?s[a-z]*)?$`,
);

const numberOf = (digits = ''): number => Number(digits.replace(',', '.'));

/** Reads `30`, `7,5`, `0:30`, `3:0:0`, `0,5h`, `7½`, `30 min` or `7h 30m`. Seconds are dropped. */
export function readLength(cell: string): Length | undefined {
  if (cell.length > LONGEST_VALUE || !/[\d¼-¾]/.test(cell)) return undefined;
  const text = fold(cell)
    .replace(/^\+/, '')
    .replace(FRACTION, (_, over: string, under: string) => String(Number(over) / Number(under)).slice(1));
  if (PLAIN.test(text)) return { amount: numberOf(text) };
  const found = CLOCK.exec(text) ?? WORDED.exec(text);
  return found ? { amount: numberOf(found[1]) * 60 + numberOf(found[2]), unit: 'minutes' } : undefined;
}

export const minutesIn = ({ amount, unit }: Length, otherwise: Unit): number =>
  Math.round(amount * MINUTES_IN[unit ?? otherwise]);
