import { uncacheRxQuery, type MangoQuery, type RxCollection, type RxDocument } from 'rxdb/plugins/core';
import { defer, switchMap, tap, type Observable } from 'rxjs';
import type { Stored } from './sqlite-collection';

/** An RxDB live query whose first answer is never out of date, and which can be tried again after a fault. */
export const liveQuery = (
  collection: RxCollection<Stored>,
  wanted?: MangoQuery<Stored>,
): Observable<RxDocument<Stored>[]> =>
  defer(() => {
    const query = collection.find(wanted);
    return query.$.pipe(
      // `$` replays its last answer to a second subscriber, even when a save has just overtaken it.
      switchMap(() => query.exec()),
      // A cached query that has failed once fails for good.
      tap({ error: () => uncacheRxQuery(collection._queryCache, query) }),
    );
  });
