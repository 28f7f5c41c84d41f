import { MINUTES_PER_DAY } from '../../../model/calendar';
import type { Length, Unit } from '../cells/length';
import type { Answer, Choices, Here } from '../reading';
import { valuesIn, type Layout } from './layout';
import type { Line } from './read-line';
import type { DayReader } from './settle-dates';

/** How the file as a whole writes things, which settles cells that could be read two ways. */
export interface Habits {
  clock: Answer<'clock'> | undefined;
  usesAmPm: boolean;
  hoursUnit: Unit;
  breakUnit: Answer<'breakUnit'> | undefined;
  decimalMark: Answer<'decimalMark'> | undefined;
}

/** Everything that it takes to place a line in time. */
export interface Context extends Here {
  layout: Layout;
  choices: Choices;
  habits: Habits;
  readDay: DayReader;
}

/** A break of this much or more is in minutes. */
export const SURELY_MINUTES = 5;

const plainAmounts = (lengths: readonly Length[]): number[] =>
  lengths.filter(({ unit }) => !unit).map(({ amount }) => amount);

function hoursUnitOf(lines: readonly Line[]): Unit {
  const amounts = plainAmounts(lines.flatMap(({ hours }) => hours));
  const mostlyOver = (limit: number) => amounts.filter((amount) => amount > limit).length * 2 > amounts.length;
  if (!amounts.every(Number.isInteger)) return 'hours';
  return mostlyOver(MINUTES_PER_DAY) ? 'seconds' : mostlyOver(24) ? 'minutes' : 'hours';
}

function breakUnitOf(lines: readonly Line[]): Habits['breakUnit'] {
  const amounts = plainAmounts(
    lines.flatMap(({ breaks }) => breaks.flatMap((pause) => (Array.isArray(pause) ? [] : pause))),
  );
  return !amounts.every(Number.isInteger) && amounts.every((amount) => amount < SURELY_MINUTES) ? 'hours' : undefined;
}

function decimalMarkOf(lines: readonly Line[], layout: Layout): Habits['decimalMark'] {
  const fields = [...layout.fields('rate'), ...layout.fields('hours')];
  const shows = (decimals: RegExp) =>
    lines.some(({ row }) => valuesIn(row, fields).some((cell) => decimals.test(cell)));
  if (shows(/\.\d\d?(?!\d)/)) return 'dot';
  return shows(/,\d\d?(?![\d,])/) ? 'comma' : undefined;
}

export function habitsOf(lines: readonly Line[], layout: Layout, choices: Choices): Habits {
  const uses = (wanted: string) =>
    lines.some(({ punches }) => punches.some(({ time }) => time.clock === wanted && time.minutes > 0));
  return {
    clock: choices.clock ?? (uses('twentyFourHour') ? 'twentyFourHour' : undefined),
    usesAmPm: uses('amPm'),
    hoursUnit: hoursUnitOf(lines),
    breakUnit: choices.breakUnit ?? breakUnitOf(lines),
    decimalMark: choices.decimalMark ?? decimalMarkOf(lines, layout),
  };
}
