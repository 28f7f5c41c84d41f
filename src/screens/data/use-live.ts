import { useEffect, useMemo, useState } from 'react';
import { map, type Observable } from 'rxjs';
import type { DateRange } from '../../model/calendar';
import type { Collection, RecordOf } from '../../model/records';
import type { Entries } from '../../model/setup';
import type { DatedCollection } from '../../store/row';
import { useSetup, useStore } from '../app/session';
import { watchEntries, type Books } from './load';

/** A live query's latest answer. While a new query loads, that is still the old one's, so the screen does not blink. */
export function useLive<Value>(query: Observable<Value>): Value | undefined {
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});
  useEffect(() => {
    const watching = query.subscribe({
      next: (value) => setState({ value }),
      error: (error: unknown) => setState({ error }),
    });
    return () => watching.unsubscribe();
  }, [query]);
  if ('error' in state) throw state.error;
  return state.value;
}

export function useBooks(): Books {
  const store = useStore();
  const setup = useSetup();
  return useMemo(() => ({ store, setup }), [store, setup]);
}

export function useAll<Name extends Collection>(name: Name): RecordOf<Name>[] | undefined {
  const store = useStore();
  return useLive(useMemo(() => store.all(name), [store, name]));
}

/** Entries come with the range that they were loaded for. Figures must be worked out for that one. */
export function useEntries(
  { from, to }: DateRange,
  widen?: (range: DateRange) => DateRange,
): { range: DateRange; entries: Entries } | undefined {
  const store = useStore();
  const { jobs } = useSetup();
  return useLive(
    useMemo(() => {
      const range = { from, to };
      return watchEntries(store, jobs, widen?.(range) ?? range).pipe(map((entries) => ({ range, entries })));
    }, [store, jobs, from, to, widen]),
  );
}

/** Nothing while the records of this very range are loading. */
export function useWithin<Name extends DatedCollection>(
  name: Name,
  { from, to }: DateRange,
): RecordOf<Name>[] | undefined {
  const store = useStore();
  const loaded = useLive(
    useMemo(
      () => store.within(name, { from, to }).pipe(map((records) => ({ from, to, records }))),
      [store, name, from, to],
    ),
  );
  return loaded?.from === from && loaded.to === to ? loaded.records : undefined;
}
