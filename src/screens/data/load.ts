import { combineLatest, firstValueFrom, map, type Observable } from 'rxjs';
import type { DateRange } from '../../model/calendar';
import type { Id } from '../../model/fields';
import type { Job } from '../../model/job';
import type { Currency } from '../../model/money';
import { piecesOf, sharedBy, spanning, widened } from '../../model/range';
import { ofJob, setupFrom, type Entries, type Setup } from '../../model/setup';
import type { OnProgress } from '../../model/steps';
import { datesNeeded } from '../../pay/dates-needed';
import type { Store } from '../../store/store';

/** Where the user's records are: the small ones in hand, and the store for the rest. */
export interface Books {
  store: Store;
  setup: Setup;
}

/** Long ranges are worked through this many days at a time, which bounds memory and lets the screen draw. */
export const DAYS_AT_ONCE = 26 * 7;

export const watchSetup = (store: Store, currency: Currency): Observable<Setup> =>
  combineLatest({
    settings: store.all('settings'),
    jobs: store.all('jobs'),
    roles: store.all('roles'),
    differentials: store.all('differentials'),
    goals: store.all('goals'),
  }).pipe(map((stored) => setupFrom(stored, currency)));

/** The entries that decide a range's pay, for every job. Their number follows the range, never the history. */
export const watchEntries = (store: Store, jobs: readonly Job[], range: DateRange): Observable<Entries> =>
  store.entries(({ shifts, otherPay }) =>
    jobs
      .map((job) => datesNeeded({ job, shifts: ofJob(shifts, job), otherPay: ofJob(otherPay, job) }, range))
      .reduce(spanning),
  );

export const loadEntries = ({ store, setup }: Books, range: DateRange): Promise<Entries> =>
  firstValueFrom(watchEntries(store, setup.jobs, range));

/** The part of a range that can hold pay, which is dated up to two days from the start of its shift. */
export async function occupiedPart(store: Store, range: DateRange): Promise<DateRange | undefined> {
  const extent = await firstValueFrom(store.extent());
  return extent ? sharedBy(range, widened(extent, 2)) : undefined;
}

/** Works through the part of a range that has entries, a piece at a time, oldest first. */
export async function sweep<Result>(
  books: Books,
  range: DateRange,
  workOn: (entries: Entries, piece: DateRange) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const occupied = await occupiedPart(books.store, range);
  const pieces = occupied ? piecesOf(occupied, DAYS_AT_ONCE) : [];
  const results = [];
  for (const piece of pieces) {
    results.push(workOn(await loadEntries(books, piece), piece));
    onProgress?.(results.length / pieces.length);
  }
  return results;
}

/** Whether anything refers to a role, which then cannot be deleted. */
export async function isRoleInUse(store: Store, roleId: Id): Promise<boolean> {
  const users = (['shifts', 'otherPay', 'clocks'] as const).map((name) => store.find(name, { roleId }));
  return (await Promise.all(users)).some(Boolean);
}
