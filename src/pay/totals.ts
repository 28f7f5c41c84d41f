import { dayOf, type DateRange } from '../model/calendar';
import type { Money } from '../model/money';
import { amountOf, extraOf, hourlyOf, isPastLimit, type Band, type PayLine } from './line';
import { addMinutes, amountIn, type Tally } from './tally';

/** The rows that a gross is split into. */
export const PAY_ROWS = ['regular', 'overtime', 'double', 'premium', 'other'] as const;
export type PayRow = (typeof PAY_ROWS)[number];

export interface Totals {
  minutes: Record<Band, number>;
  netMinutes: number;
  pay: Record<PayRow, Money>;
  gross: Money;
}

export function rowOf(line: PayLine): PayRow {
  const kind = line.kind === 'bonus' ? line.raises : line.kind;
  switch (kind) {
    case 'differential':
    case 'mealPremium':
      return 'premium';
    case 'holidayCredit':
      return 'overtime';
    case 'otherPay':
      return 'other';
    default:
      return kind;
  }
}

const forEachRow = <Value>(valueOf: (row: PayRow) => Value): Record<PayRow, Value> => ({
  regular: valueOf('regular'),
  overtime: valueOf('overtime'),
  double: valueOf('double'),
  premium: valueOf('premium'),
  other: valueOf('other'),
});

export function totalsOf(lines: readonly PayLine[]): Totals {
  const minutes = { regular: 0, overtime: 0, double: 0 };
  const tallies = forEachRow((): Tally => new Map());
  for (const line of lines) {
    if (line.kind === 'regular') {
      minutes.regular += line.minutes;
      addMinutes(tallies.regular, line.rate, line.minutes);
    } else if (isPastLimit(line)) {
      minutes[line.kind] += line.minutes;
      // A week has one extra whatever its rates, so adding the two parts apart leaves fewer to multiply.
      addMinutes(tallies[line.kind], line.rate, line.minutes);
      addMinutes(tallies[line.kind], extraOf(line), line.minutes);
    } else if (line.kind === 'otherPay' || line.kind === 'holidayCredit') {
      addMinutes(tallies[rowOf(line)], amountOf(line), 60);
    } else {
      addMinutes(tallies[rowOf(line)], hourlyOf(line), line.minutes);
    }
  }
  const pay = forEachRow((row) => amountIn(tallies[row]));
  const gross: Tally = new Map();
  for (const row of PAY_ROWS) addMinutes(gross, pay[row], 60);
  const netMinutes = minutes.regular + minutes.overtime + minutes.double;
  return { minutes, netMinutes, pay, gross: amountIn(gross) };
}

/** Cuts a period out of whole priced weeks. */
export function datedWithin<Item extends { day: number }>(items: readonly Item[], range: DateRange): Item[] {
  const first = dayOf(range.from);
  const last = dayOf(range.to);
  return items.filter(({ day }) => first <= day && day <= last);
}
