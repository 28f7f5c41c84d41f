import { firstValueFrom } from 'rxjs';
import { importChanges, overlapsOf, type RowGroup } from '../../files/import-plan';
import { ALL_DATES, dayOf } from '../../model/calendar';
import type { ImportBatch } from '../../model/import-batch';
import { addUp, groupBy } from '../../model/lists';
import { exact } from '../../model/money';
import { punchDate } from '../../model/punch';
import { rangeOver, widened } from '../../model/range';
import type { Changes } from '../../model/records';
import { jobOf, type Stamper } from '../../model/setup';
import type { Shift } from '../../model/shift';
import { partOf, type OnProgress } from '../../model/steps';
import { paidTimeAt } from '../../pay/job-pay';
import { addMinutes, amountIn, type Tally } from '../../pay/tally';
import { DAYS_AT_ONCE, sweep, type Books } from '../data/load';
import { runSteps } from '../data/run-steps';

/** The rows that overlap saved shifts, and the plans that the other rows show to have been worked. */
async function loadOverlaps({ store }: Books, groups: readonly RowGroup[], onProgress: OnProgress) {
  const rows = groups.flatMap(({ shifts, destination: { jobId } }) => shifts.map((row) => ({ row, jobId })));
  const pieces = [...groupBy(rows, ({ row }) => Math.floor(dayOf(row.start) / DAYS_AT_ONCE))].sort(([a], [b]) => a - b);
  const found = [];
  for (const [, piece] of pieces) {
    const range = widened(rangeOver(piece.map(({ row }) => punchDate(row.start))) ?? ALL_DATES, 2);
    found.push(overlapsOf(piece, await firstValueFrom(store.within('shifts', range))));
    onProgress(found.length / pieces.length);
  }
  return { overlapping: found.flatMap(({ overlapping }) => overlapping), plans: found.flatMap(({ plans }) => plans) };
}

export interface ImportRequest {
  groups: readonly RowGroup[];
  fileName: string;
  skipOverlaps: boolean;
  /** Otherwise every row takes its role's rate. */
  fileRates: boolean;
}

/** What an import would write, with its totals, and the rows that overlap saved shifts. */
export async function loadImport(
  books: Books,
  { groups, skipOverlaps, ...options }: ImportRequest,
  stamper: Stamper,
  onProgress?: OnProgress,
) {
  const { setup } = books;
  const { overlapping, plans } = await loadOverlaps(books, groups, partOf(onProgress, 0, 0.5));
  const leftOut = new Set(skipOverlaps ? overlapping : []);
  const changes = await runSteps(
    importChanges(groups, { leftOut, ...options }, setup, stamper),
    partOf(onProgress, 0.5, 1),
  );
  const shifts = changes?.put?.shifts ?? [];

  const totals = [...groupBy(shifts, (shift) => jobOf(setup, shift))].map(([job, own]) => {
    const basePay: Tally = new Map();
    const minutes = addUp(own, (shift) => {
      const { netMinutes } = paidTimeAt(job, shift);
      addMinutes(basePay, exact(shift.rate), netMinutes);
      return netMinutes;
    });
    return { job, minutes, basePay: amountIn(basePay) };
  });
  return {
    changes: changes && { ...changes, remove: { shifts: plans.map(({ id }) => id) } },
    shifts,
    overlapping,
    totals,
  };
}

const isEditedSince = ({ origin, createdAt, updatedAt }: Shift): boolean =>
  origin === 'confirmed' || updatedAt > createdAt;

/** What undoing an import would remove. A shift may have been moved to any date since, so all are looked at. */
export async function loadImportUndo(books: Books, batch: ImportBatch, onProgress?: OnProgress) {
  const pieces = await sweep(
    books,
    ALL_DATES,
    ({ shifts, otherPay }) => ({
      own: shifts.filter(({ importId }) => importId === batch.id),
      otherRoles: new Set(
        [...shifts.filter(({ importId }) => importId !== batch.id), ...otherPay].map(({ roleId }) => roleId),
      ),
    }),
    onProgress,
  );
  const clocks = await firstValueFrom(books.store.all('clocks'));
  const shifts = [...new Map(pieces.flatMap(({ own }) => own).map((shift) => [shift.id, shift])).values()];
  const edited = shifts.filter(isEditedSince);

  /** The roles that the import made go too, unless something still uses them. */
  function changes(keepEdited: boolean): Changes {
    const kept = keepEdited ? edited : [];
    const isUsed = (id: string) =>
      [...kept, ...clocks].some(({ roleId }) => roleId === id) || pieces.some(({ otherRoles }) => otherRoles.has(id));
    const removed = shifts.filter((shift) => !(keepEdited && isEditedSince(shift)));
    return {
      remove: {
        imports: [batch.id],
        shifts: removed.map(({ id }) => id),
        roles: batch.roleIds.filter((id) => !isUsed(id)),
      },
    };
  }
  return { count: shifts.length, edited, changes };
}
