import { distinctUntilChanged, map, switchMap } from 'rxjs';
import { ALL_DATES, weekOf, type IsoDate } from '../../model/calendar';
import type { Job } from '../../model/job';
import type { Store } from '../../store/store';
import { watchEntries } from '../data/load';

/** About three weeks of work: enough to tell what is usual, and to fill the list's first screens. */
export const RECENT = 14;

/** The latest shifts up to today, newest first. */
export const watchRecent = (store: Store, today: IsoDate, limit: number) =>
  store.within('shifts', { ...ALL_DATES, to: today }, { order: 'desc', limit });

/** Everything from the week of the `count`th latest shift onward. */
export const watchLatest = (store: Store, jobs: readonly Job[], today: IsoDate, count: number) =>
  watchRecent(store, today, count).pipe(
    map((recent) => recent[count - 1]),
    map((oldest) => (oldest ? weekOf(oldest.start).from : ALL_DATES.from)),
    distinctUntilChanged(),
    map((from) => ({ ...ALL_DATES, from })),
    switchMap((range) => watchEntries(store, jobs, range).pipe(map((entries) => ({ range, entries })))),
  );
