import { csvRow } from '../../files/csv';
import type { DateRange } from '../../model/calendar';
import { addUp } from '../../model/lists';
import { sum } from '../../model/money';
import type { OnProgress } from '../../model/steps';
import { doubleCounted, isWorked, priceJob, type PricedShift } from '../../pay/job-pay';
import { isShiftLine } from '../../pay/line';
import { datedWithin, totalsOf } from '../../pay/totals';
import { sweep, type Books } from '../data/load';

/** Why whole shifts' rows can total something other than Period does for the same dates. */
export type Mismatch = 'otherPay' | 'weekLines' | 'splitShifts';

function isPartlyIn(range: DateRange, shift: PricedShift): boolean {
  const parts = [shift, ...shift.lines];
  const inside = datedWithin(parts, range).length;
  return inside > 0 && inside < parts.length;
}

/** The current job's rows for a range, and what the export sheet should say about them. */
export async function loadExport(books: Books, range: DateRange, onProgress?: OnProgress) {
  const { setup } = books;
  const pieces = await sweep(
    books,
    range,
    (entries, piece) => {
      const pay = priceJob(setup.job, setup, entries);
      const worked = pay.shifts.filter(isWorked);
      const shifts = datedWithin(worked, piece);
      const lines = datedWithin(pay.lines, piece);
      const crossesEdge = worked.some((shift) => isPartlyIn(range, shift));
      const mismatches = lines
        .filter((line) => !isShiftLine(line))
        .map(({ kind }): Mismatch => (kind === 'otherPay' ? kind : 'weekLines'));
      return {
        rows: shifts.map((shift) => csvRow(shift, setup)),
        gross: totalsOf(lines).gross,
        countedTwice: doubleCounted(shifts, setup),
        mismatches: crossesEdge ? [...mismatches, 'splitShifts' as const] : mismatches,
      };
    },
    onProgress,
  );
  return {
    rows: pieces.flatMap(({ rows }) => rows),
    gross: sum(pieces.map(({ gross }) => gross)),
    countedTwice: addUp(pieces, ({ countedTwice }) => countedTwice),
    mismatches: [...new Set(pieces.flatMap(({ mismatches }) => mismatches))],
  };
}
