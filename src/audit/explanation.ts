import { addUp } from '../model/lists';
import { OUTCOME_OF, type Reason } from './finding';
import type { Fit } from './fit';
import type { Reading } from './reading';
import { isLongShot, mistakesIn, type Step, type Trial } from './trial';

/** A trial that fits the stub. */
export interface Explanation extends Trial {
  fit: Fit;
  reading: Reading;
  mistakes: number;
  /** It fits exactly, with one cause at most, no surplus and no long shot. */
  isSure: boolean;
  /** How much has to be assumed, as the negative logarithm of a probability. */
  doubt: number;
}

/** A mistake must fit about twelve times as well as noise if it takes time, as noise does, and otherwise four times. */
const doubtOfMistake = ({ before, after }: Step): number => (before.netMinutes === after.netMinutes ? 1.5 : 2.5);

/** Causes taken together can explain almost anything. */
const DOUBT_OF_A_FURTHER_CAUSE = 2;

const TABLE = Object.keys(OUTCOME_OF);

const placeInTable = ({ cause }: Reason): number => TABLE.indexOf(cause);

export function explanationOf(trial: Trial, fit: Fit, reading: Reading): Explanation {
  const mistakes = mistakesIn(trial);
  const rarity = addUp(trial.steps, ({ suspect }) => suspect.rarity ?? 0);
  const isSure = fit.isExact && fit.surplus.length === 0 && trial.steps.length < 2 && !isLongShot(trial);
  const further = Math.max(0, trial.steps.length + Number(fit.surplus.length > 0) - 1);
  const doubt = fit.surprise + rarity + addUp(mistakes, doubtOfMistake) + further * DOUBT_OF_A_FURTHER_CAUSE;
  return { ...trial, fit, reading, mistakes: mistakes.length, isSure, doubt };
}

/** Past this, causes taken together have only been stretched to fit. */
const MOST_SURPRISE_TOGETHER = 11;

/** Several mistakes need an exact fit, or lines that show each. */
export function isFirm({ steps, mistakes, fit, reading }: Explanation): boolean {
  if (fit.isExact || mistakes === 0 || steps.length + fit.surplus.length < 2) return true;
  return fit.surprise <= MOST_SURPRISE_TOGETHER && (mistakes === 1 || reading.rows !== null);
}

const lastPlace = ({ steps }: Trial): number =>
  Math.max(-1, ...steps.map(({ suspect }) => placeInTable(suspect.reason)));

const unusualIn = ({ steps }: Trial): number => steps.filter(({ suspect }) => suspect.isUnusual).length;

/** A sure fit beats any other. The others go by doubt, and ties by the table, usual forms first. */
export function byMerit(a: Explanation, b: Explanation): number {
  if (a.isSure !== b.isSure) return a.isSure ? -1 : 1;
  const merit = a.isSure ? 0 : Math.round((a.doubt - b.doubt) * 100);
  return merit || unusualIn(a) - unusualIn(b) || lastPlace(a) - lastPlace(b) || a.doubt - b.doubt;
}
