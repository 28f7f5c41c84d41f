import { addUp } from '../model/lists';
import { OUTCOME_OF, type Reason } from './finding';
import type { Fit } from './fit';
import type { Reading } from './reading';
import { isLongShot, isMistake, type Trial } from './trial';

/** A trial that fits the stub. */
export interface Explanation extends Trial {
  fit: Fit;
  reading: Reading;
  mistakes: number;
  /** It fits exactly, with no surplus and no long shot. */
  isSure: boolean;
  /** How much has to be assumed, as the negative logarithm of a probability. */
  doubt: number;
}

/** How much better a mistake must fit than an ordinary reason: about twelve times. */
const DOUBT_OF_A_MISTAKE = 2.5;

const TABLE = Object.keys(OUTCOME_OF);

export const placeInTable = ({ cause }: Reason): number => TABLE.indexOf(cause);

export function explanationOf(trial: Trial, fit: Fit, reading: Reading): Explanation {
  const mistakes = trial.steps.filter(({ suspect }) => isMistake(suspect.reason)).length;
  const rarity = addUp(trial.steps, ({ suspect }) => suspect.rarity ?? 0);
  const isSure = fit.isExact && fit.surplus.length === 0 && !isLongShot(trial);
  return { ...trial, fit, reading, mistakes, isSure, doubt: fit.surprise + rarity + mistakes * DOUBT_OF_A_MISTAKE };
}

const lastPlace = ({ steps }: Trial): number =>
  Math.max(-1, ...steps.map(({ suspect }) => placeInTable(suspect.reason)));

/** An exact fit beats a near one. Exact ones go by fewest causes, near ones by doubt, and ties by the table. */
export function byMerit(a: Explanation, b: Explanation): number {
  if (a.isSure !== b.isSure) return a.isSure ? -1 : 1;
  const merit = a.isSure
    ? a.mistakes - b.mistakes || a.steps.length - b.steps.length
    : Math.round((a.doubt - b.doubt) * 100);
  return merit || lastPlace(a) - lastPlace(b) || a.doubt - b.doubt;
}
