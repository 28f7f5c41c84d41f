import type { MangoQuery } from 'rxdb/plugins/core';
import { combineLatest, firstValueFrom, map, of, switchMap, type Observable } from 'rxjs';
import { addDays, ALL_DATES, type DateRange } from '../model/calendar';
import type { Comparison } from '../model/comparison';
import { LONGEST_PERIOD_DAYS } from '../model/pay-period';
import { punchDate } from '../model/punch';
import { covers, rangeOver, spanning } from '../model/range';
import type { Collection, RecordOf } from '../model/records';
import type { Entries } from '../model/setup';
import type { Database } from './database';
import { liveQuery } from './live-query';
import { DATE_FIELDS, type DatedCollection } from './row';
import type { Stored } from './sqlite-collection';

interface Narrowing<Name extends Collection> {
  order?: 'asc' | 'desc';
  limit?: number;
  where?: Partial<RecordOf<Name>>;
}

/** Live queries. Each emits when subscribed to, and again whenever its answer changes. */
export function queriesOn(database: Database) {
  // An unchanged record stays the same object, so that screens can skip drawing it again.
  const plain = new WeakMap<object, Stored>();

  function watch<Name extends Collection>(name: Name, query?: MangoQuery<Stored>): Observable<RecordOf<Name>[]> {
    return liveQuery(database.collections[name], query).pipe(
      map((documents) =>
        documents.map((each) => {
          if (!plain.has(each)) plain.set(each, each.toJSON());
          return plain.get(each) as RecordOf<Name>;
        }),
      ),
    );
  }

  /** Records by date. A shift's date is that of its typed start. */
  function within<Name extends DatedCollection>(
    name: Name,
    range: DateRange,
    { order = 'asc', limit, where }: Narrowing<Name> = {},
  ) {
    const field = DATE_FIELDS[name];
    // A tilde sorts after any time that follows a date.
    const selector = { ...where, [field]: { $gte: range.from, $lte: `${range.to}~` } };
    return watch(name, { selector, sort: [{ [field]: order }, { id: order }], ...(limit && { limit }) });
  }

  /** Loads the dates that `needed` asks for, and more for as long as what was loaded makes it ask for more. */
  function entries(
    needed: (loaded: Entries) => DateRange,
    range = needed({ shifts: [], otherPay: [] }),
  ): Observable<Entries> {
    return combineLatest({ shifts: within('shifts', range), otherPay: within('otherPay', range) }).pipe(
      switchMap((loaded) => {
        const wanted = needed(loaded);
        return covers(range, wanted) ? of(loaded) : entries(needed, spanning(range, wanted));
      }),
    );
  }

  const ends = (order: 'asc' | 'desc') => [
    within('shifts', ALL_DATES, { order, limit: 1 }).pipe(map((found) => found.map(({ start }) => punchDate(start)))),
    within('otherPay', ALL_DATES, { order, limit: 1 }).pipe(map((found) => found.map(({ date }) => date))),
  ];

  return {
    within,
    entries,
    all: <Name extends Collection>(name: Name) => watch(name),

    /** Any one record with these values. Unless one is its id this may read them all, so it is for rare actions. */
    find: <Name extends Collection>(name: Name, values: Partial<RecordOf<Name>>) =>
      firstValueFrom(watch(name, { selector: values, limit: 1 }).pipe(map((found) => found.at(0)))),

    /** The comparisons whose periods share a day with the range. */
    comparisonsTouching: (range: DateRange): Observable<Comparison[]> =>
      within('comparisons', { ...range, from: addDays(range.from, -LONGEST_PERIOD_DAYS) }).pipe(
        map((found) => found.filter(({ periodEnd }) => periodEnd >= range.from)),
      ),

    /** From the first entry to the last, or `null` when there are none. */
    extent: (): Observable<DateRange | null> =>
      combineLatest([...ends('asc'), ...ends('desc')]).pipe(map((dates) => rangeOver(dates.flat()) ?? null)),
  };
}
