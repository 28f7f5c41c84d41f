import Fraction from 'fraction.js';
import type { Day } from '../model/calendar';
import type { Differential, DifferentialTerms } from '../model/differential';
import { exact, type Money } from '../model/money';
import { otherPayAmount, type OtherPay } from '../model/other-pay';
import type { WallTime } from '../model/punch';
import type { Shift } from '../model/shift';
import type { Rules } from './rules';
import type { DaySpan } from './workweek';

export const BANDS = ['regular', 'overtime', 'double'] as const;
export type Band = (typeof BANDS)[number];

/** The limit that put some hours in their band. */
export type Limit = 'none' | 'weekly' | 'daily' | 'consecutive' | 'seventhDay';

/** Minutes toward the daily limits: all that were worked, and those that no daily limit made overtime. */
export interface DayCount {
  worked: number;
  straight: number;
}

export interface Workweek extends DaySpan {
  /** The hours and differentials that make up the regular rate. */
  lines: (HoursLine | DifferentialLine)[];
  minutes: number;
  regularMinutes: number;
  /** Each workday that has paid time, by its place in the week. */
  days: (DayCount | undefined)[];
  /** Leave that the rule set counts toward the weekly limit. */
  leaveMinutes: number;
  /** Straight-time pay, with differentials and tip credit, over hours worked (29 CFR 778.110, .115, .207). */
  regularRate: Money;
}

interface ShiftLineBase {
  /** The workday that the pay is dated by. */
  day: Day;
  shift: Shift;
  minutes: number;
  /** For an hour, before any overtime extra. */
  rate: Money;
}

export interface HoursLine extends ShiftLineBase {
  kind: Band;
  limit: Limit;
  /** Breaks between these times are not in `minutes`. */
  start: WallTime;
  end: WallTime;
  rules: Rules;
  week: Workweek;
}

export interface DifferentialLine extends ShiftLineBase {
  kind: 'differential';
  differential: Differential;
  terms: DifferentialTerms;
  /** A holiday rate that stays out of the regular rate and is credited against overtime (29 CFR 778.203). */
  creditable: boolean;
}

export interface MealPremiumLine extends ShiftLineBase {
  kind: 'mealPremium';
  week: Workweek;
}

export interface HolidayCreditLine {
  kind: 'holidayCredit';
  day: Day;
  week: Workweek;
  holidayPay: Money;
  overtimeExtra: Money;
}

export interface OtherPayLine {
  kind: 'otherPay';
  day: Day;
  pay: OtherPay;
}

/** What a bonus adds to one workweek's overtime, double time or meal premiums: `share ÷ spread × factor` an hour. */
export interface BonusLine {
  kind: 'bonus';
  day: Day;
  pay: OtherPay;
  week: Workweek;
  raises: 'overtime' | 'double' | 'mealPremium';
  minutes: number;
  share: Money;
  spreadMinutes: number;
  factor: Fraction;
}

export type ShiftLine = HoursLine | DifferentialLine | MealPremiumLine;
export type HourlyLine = ShiftLine | BonusLine;

/** A line holds only operands. Its amount is derived from them, so a figure and its working cannot disagree. */
export type PayLine = HourlyLine | HolidayCreditLine | OtherPayLine;

export const isPastLimit = (line: PayLine): line is HoursLine & { kind: 'overtime' | 'double' } =>
  line.kind === 'overtime' || line.kind === 'double';

export const isHoursLine = (line: PayLine): line is HoursLine => line.kind === 'regular' || isPastLimit(line);

export const isShiftLine = (line: PayLine): line is ShiftLine => 'shift' in line;

export const multiplierOf = ({ kind, rules: { terms } }: HoursLine): Fraction =>
  exact(kind === 'regular' ? '1' : kind === 'overtime' ? terms.otMultiplier : terms.doubleMultiplier);

export const usesRegularRate = (line: HoursLine): boolean => line.rules.terms.base === 'regularRate';

export const baseOf = (line: HoursLine): Money => (usesRegularRate(line) ? line.week.regularRate : line.rate);

const latest = new Map<Band, { rules: Rules; base: Money; extra: Money }>();

/** `(multiplier − 1) × base`. Lines in a row mostly repeat their operands, so each band keeps its latest answer. */
export function extraOf(line: HoursLine): Money {
  const { kind, rules } = line;
  const base = baseOf(line);
  const known = latest.get(kind);
  if (known?.rules === rules && known.base === base) return known.extra;
  const extra = multiplierOf(line).sub(1).mul(base);
  latest.set(kind, { rules, base, extra });
  return extra;
}

/** What one hour of a line is worth. */
export function hourlyOf(line: HourlyLine): Money {
  if (line.kind === 'bonus') return line.share.mul(60, line.spreadMinutes).mul(line.factor);
  return isPastLimit(line) ? line.rate.add(extraOf(line)) : line.rate;
}

export function amountOf(line: PayLine): Money {
  switch (line.kind) {
    case 'otherPay':
      return otherPayAmount(line.pay);
    case 'holidayCredit':
      return (line.holidayPay.lt(line.overtimeExtra) ? line.holidayPay : line.overtimeExtra).neg();
    default:
      return hourlyOf(line).mul(line.minutes, 60);
  }
}
