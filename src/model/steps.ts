/**
 * Long work, written as a generator that yields how much is done, from 0 to 1. A screen runs it a few steps at a time,
 * which lets it draw progress and cancel.
 */
export type Steps<Result> = Generator<number, Result, undefined>;

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Is told how much is done, from 0 to 1. It cancels the work by throwing. */
export type OnProgress = (done: number) => void;

/** Reports one part of some work as its share of the whole. */
export const partOf =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  (done) =>
    onProgress?.(from + done * (to - from));
