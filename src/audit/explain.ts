import { isSame } from '../model/dated';
import { groupBy } from '../model/lists';
import type { CaseFile } from './case-file';
import { shiftsAtEdges } from './causes/period-edge';
import { LONG_SHOT, type TimeSuspect } from './causes/suspect';
import { timecardDiffers } from './causes/timecard-differs';
import { explainPay } from './explain-pay';
import { byMerit, isFirm, type Explanation } from './explanation';
import { fitHours } from './fit-hours';
import { offStep } from './noise';
import { minutesIn, type Payroll } from './payroll';
import { netMinutesOver } from './reading';
import { ALL_CAUSES, type Search } from './search';
import { isMistake, tryOut, untried, type Trial } from './trial';

/** A suspect's count of minutes can be this far out when a shift lies partly in another period. */
const EDGE_MINUTES = 60;

/** Two causes of time are tried only when no single one has less doubt than this. */
const DOUBT_OF_A_PAIR = 10;

/** Prices the suspects that take away about as many minutes as the stub lacks. */
function tryTime(trial: Trial, suspects: TimeSuspect[], { reading }: Search): Trial[] {
  const { payroll } = trial;
  const over = netMinutesOver(reading, payroll);
  const unseen = reading.minutes.double === null ? payroll.minutes.double : 0;
  const leeway = unseen + (shiftsAtEdges(payroll).length > 0 ? EDGE_MINUTES : 1);
  function couldFit({ minutes, rarity = 0, noise: { reach, step } = trial.noise }: TimeSuspect): boolean {
    const off = Math.abs(over + minutes);
    return rarity >= LONG_SHOT ? off <= 1 : off <= reach + leeway && offStep(off, step) <= leeway;
  }
  return suspects.filter(couldFit).flatMap((suspect) => tryOut(trial, suspect));
}

/** Two causes of time must fit exactly, unless the first is even rounding, which many employers do. */
function tryTimePairs(root: Trial, search: Search): Trial[] {
  const { time } = search.causes;
  const lacking = -netMinutesOver(search.reading, root.payroll);
  const isLikely = ({ rarity = 0 }: TimeSuspect) => rarity < LONG_SHOT;
  return time.slice(0, -1).flatMap((cause, index) =>
    cause(root.payroll, search)
      .filter((first) => isLikely(first) && first.minutes < lacking)
      .flatMap((first) =>
        tryOut(root, first).flatMap((trial) => {
          const seconds = time.slice(index + 1).flatMap((later) => later(trial.payroll, search).filter(isLikely));
          const mustBeExact = isMistake(first.reason);
          return tryTime(trial, mustBeExact ? seconds.map((one) => ({ ...one, rarity: LONG_SHOT })) : seconds, search);
        }),
      ),
  );
}

function paidTimes({ hours }: Payroll) {
  const shifts = [...groupBy(hours, ({ shift }) => shift).values()];
  return shifts.map((lines) => [lines[0].start, lines.at(-1)?.end, minutesIn(lines)]);
}

const hasExact = (explanations: Explanation[]): boolean => explanations.some(({ fit }) => fit.isExact);

function explainReading(search: Search): Explanation[] {
  const { file, reading, causes } = search;
  const root = untried(file.estimate);
  const complete = (trials: Trial[]) => trials.flatMap((trial) => explainPay(trial, search));
  const found = complete([root]);
  if (fitHours(reading, root.payroll, root.noise).bands === 'exact' || hasExact(found)) return found;

  const suspects = [...causes.time, ...causes.timeAlone].flatMap((cause) => cause(root.payroll, search));
  const singles = tryTime(root, suspects, search);

  // A timecard that gives the stub is evidence, not a guess: a cause is named only if it gives the same times.
  const [timecard] = timecardDiffers(root.payroll, search).flatMap((suspect) => tryOut(root, suspect));
  const byTimecard = timecard ? complete([timecard]) : [];
  if (timecard && hasExact(byTimecard)) {
    const named = complete(singles.filter(({ payroll }) => isSame(paidTimes(payroll), paidTimes(timecard.payroll))));
    return hasExact(named) ? named : byTimecard;
  }

  found.push(...byTimecard, ...complete(singles));
  if (found.some(({ isSure, doubt }) => isSure || doubt < DOUBT_OF_A_PAIR)) return found;
  return [...found, ...complete(tryTimePairs(root, search))];
}

/** Everything that reproduces the stub's hours and money, best first. */
export function explain(file: CaseFile, causes = ALL_CAUSES): Explanation[] {
  const found: Explanation[] = [];
  for (const reading of file.readings) {
    found.push(...explainReading({ file, input: file.input, reading, causes }));
    if (found.some(({ isSure }) => isSure)) break;
  }
  return found.filter(isFirm).sort(byMerit);
}
