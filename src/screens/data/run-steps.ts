import type { OnProgress, Steps } from '../../model/steps';

const LONGEST_TURN_MS = 40;

/** Runs long work in short turns, between which the screen draws and takes taps. */
export async function runSteps<Result>(steps: Steps<Result>, onProgress?: OnProgress): Promise<Result> {
  let turnEnds = performance.now() + LONGEST_TURN_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < turnEnds) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    turnEnds = performance.now() + LONGEST_TURN_MS;
  }
}
