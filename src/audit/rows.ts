import Fraction from 'fraction.js';
import { addUp } from '../model/lists';
import { ZERO, type Money } from '../model/money';
import { BANDS, isShiftLine, type Band } from '../pay/line';
import { rowOf } from '../pay/totals';
import type { CaseFile } from './case-file';
import type { AuditRow, Figures } from './finding';
import type { Reading } from './reading';

const hoursOf = (minutes: number): Fraction => new Fraction(Math.round(minutes * 1000), 60_000);

const figures = (minutes: number | null, amount: Money | null, rate?: Money | null): Figures => ({
  minutes,
  amount,
  rate: rate ?? (amount && minutes && Math.abs(minutes) >= 0.01 ? amount.div(hoursOf(minutes)) : null),
});

/** Moves the straight-time part of a half-time stub's overtime out of its regular row. */
function wholeAmount(band: Band, { rows, minutes, isHalfTime }: Reading): Money | null {
  if (!rows || !isHalfTime) return rows?.[band] ?? null;
  const share = hoursOf(minutes[band] ?? 0).div(hoursOf(addUp(BANDS, (each) => minutes[each] ?? 0)));
  return rows.regular.mul(share).add(band === 'regular' ? ZERO : rows[band]);
}

export function rowsOf({ estimate, stub }: CaseFile, reading: Reading): AuditRow[] {
  const linesOf = (row: Band | 'premium') => stub.earnings.filter(({ kind }) => kind === row);
  function printedRate(row: Band | 'premium'): Money | null | undefined {
    const [first, ...others] = linesOf(row);
    return others.length === 0 ? first?.rate : null;
  }

  const bands = BANDS.map((band) => ({
    row: band,
    expected: figures(estimate.minutes[band], estimate.pay[band]),
    stub: figures(
      stub.minutes[band] === null ? null : reading.minutes[band],
      wholeAmount(band, reading),
      reading.isHalfTime && band !== 'regular' ? null : printedRate(band),
    ),
  }));
  const premiums = estimate.lines.filter(isShiftLine).filter((line) => rowOf(line) === 'premium');
  const printedMinutes = addUp(linesOf('premium'), ({ minutes }) => minutes ?? NaN) || null;
  const rows: AuditRow[] = [
    ...bands,
    {
      row: 'premium',
      expected: figures(
        addUp(premiums, ({ minutes }) => minutes),
        estimate.pay.premium,
      ),
      stub: figures(printedMinutes, reading.rows?.premium ?? null, printedRate('premium')),
    },
    { row: 'other', expected: figures(null, estimate.pay.other), stub: figures(null, reading.rows?.other ?? null) },
  ];
  const hasAny = ({ minutes, amount }: Figures) => Boolean(minutes) || Boolean(Number(amount));
  return rows.filter((row) => hasAny(row.expected) || hasAny(row.stub));
}
