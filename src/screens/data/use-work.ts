import { useEffect, useRef, useState } from 'react';
import { EMPTY, Observable, startWith, switchMap } from 'rxjs';
import type { OnProgress } from '../../model/steps';

export type Work<Result> = (onProgress: OnProgress) => Promise<Result>;

export class Cancelled extends Error {}

/** Whole percents, so that a thousand steps do not draw a thousand times. */
const percentOf = (done: number): number => Math.floor(done * 100);

/** Work that the user starts, and can cancel. `percent` is set while it runs. */
export function useTask() {
  const [percent, setPercent] = useState<number>();
  const cancelled = useRef(false);

  /** Resolves to nothing if the work was cancelled. */
  async function run<Result>(work: Work<Result>): Promise<Result | undefined> {
    cancelled.current = false;
    setPercent(0);
    try {
      return await work((done) => {
        if (cancelled.current) throw new Cancelled();
        setPercent(percentOf(done));
      });
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      throw error;
    } finally {
      setPercent(undefined);
    }
  }

  return { percent, run, cancel: () => (cancelled.current = true) };
}

export type Task = ReturnType<typeof useTask>;

interface Report<Result> {
  percent: number;
  result?: Result;
  error?: unknown;
}

const running = <Result>(work: Work<Result>) =>
  new Observable<Report<Result>>((watcher) => {
    work((done) => {
      if (watcher.closed) throw new Cancelled();
      watcher.next({ percent: percentOf(done) });
    }).then(
      (result) => watcher.next({ percent: 100, result }),
      (error: unknown) => watcher.next({ percent: 100, error }),
    );
  });

/** Work that a screen shows the result of. It runs again at each `rerun`, and stops when the screen moves on. */
export function useReport<Result>(work: Work<Result>, rerun: Observable<unknown> = EMPTY): Report<Result> {
  const [state, setState] = useState<Report<Result> & { work?: Work<Result> }>({ percent: 0 });
  useEffect(() => {
    const watching = rerun
      .pipe(
        startWith(null),
        switchMap(() => running(work)),
      )
      .subscribe((report) => setState((old) => ({ ...(old.work === work && old), ...report, work })));
    return () => watching.unsubscribe();
  }, [work, rerun]);
  if ('error' in state) throw state.error;
  return state.work === work ? state : { percent: 0 };
}
