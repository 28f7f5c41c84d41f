import { useCallback, useEffect, useState } from 'react';
import { catchError, from, map, of, switchMap } from 'rxjs';
import type { Device } from '../../device/device';
import type { Setup } from '../../model/setup';
import { NewerFormatError } from '../../store/faults';
import { oneAtATime } from '../../store/queue';
import { openStore, type Store } from '../../store/store';
import { watchSetup } from '../data/load';

export type OpeningFault = 'newer' | 'unreadable';

/** Empty while the database is being opened. */
interface Opening {
  store?: Store;
  setup?: Setup;
  fault?: OpeningFault;
}

/** One connection must have closed before the next opens. */
const inTurn = oneAtATime();

export function useOpening(device: Device): Opening & { reopen: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [opening, setOpening] = useState<Opening>({});

  useEffect(() => {
    const opened = inTurn(() => openStore(device));
    const watching = from(opened)
      .pipe(
        switchMap((store) => watchSetup(store, device.locale().currency).pipe(map((setup) => ({ store, setup })))),
        catchError((error) => of<Opening>({ fault: error instanceof NewerFormatError ? 'newer' : 'unreadable' })),
      )
      .subscribe(setOpening);
    return () => {
      watching.unsubscribe();
      void inTurn(() => Promise.allSettled([opened.then((store) => store.close())]));
    };
  }, [device, attempt]);

  const reopen = useCallback(() => {
    setOpening({});
    setAttempt((count) => count + 1);
  }, []);
  return { ...opening, reopen };
}
