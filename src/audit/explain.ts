import { groupBy } from '../model/lists';
import { balancesOf, isOver, isShort } from './balance';
import type { CaseFile } from './case-file';
import { automaticLunch } from './causes/automatic-lunch';
import { clockChangeHour } from './causes/clock-change-hour';
import { minutesAsDecimals } from './causes/minutes-as-decimals';
import { differentialMissing, otherPayMissing } from './causes/missing-pay';
import { missingShift } from './causes/missing-shift';
import * as bands from './causes/overtime-bands';
import { overtimeOnBaseRate, tippedOvertimeOnCashWage } from './causes/overtime-rate';
import { extraHeldOver, overnightAtEdge, overtimeHeldOver, shiftsAtEdges } from './causes/period-edge';
import { evenRounding, oneWayRounding } from './causes/rounding';
import { LONG_SHOT, type Evidence, type PayCause, type TimeCause, type TimeSuspect } from './causes/suspect';
import { timecardDiffers } from './causes/timecard-differs';
import { wrongRate } from './causes/wrong-rate';
import { byMerit, explanationOf, type Explanation } from './explanation';
import { compare, type Fit } from './fit';
import { fitHours } from './fit-hours';
import { minutesIn, type Payroll } from './payroll';
import { netMinutesOver } from './reading';
import { isLongShot, isMistake, tryOut, untried, type Trial } from './trial';

export interface Causes {
  /** In the order in which payroll would apply them. */
  time: TimeCause[];
  /** At most one of each stage is named. The first stage is about bands. */
  pay: PayCause[][];
}

const ALL_CAUSES: Causes = {
  time: [
    evenRounding,
    oneWayRounding,
    clockChangeHour,
    automaticLunch,
    missingShift,
    overnightAtEdge,
    overtimeHeldOver,
    minutesAsDecimals,
  ],
  pay: [
    [
      extraHeldOver,
      bands.overtimeAtStraightTime,
      bands.weeksAveraged,
      bands.rolesCountedApart,
      bands.doubleTimeAsOvertime,
      bands.dailyOvertimeMissing,
    ],
    [otherPayMissing],
    [differentialMissing],
    [wrongRate],
    [tippedOvertimeOnCashWage, overtimeOnBaseRate],
  ],
};

/** Enough to tell whether another setting would make the stub right. */
export const ROUNDING_ALONE: Causes = { time: [evenRounding], pay: [] };

const MOST_MISTAKES = 3;

/** A suspect's count of minutes can be this far out when a shift lies partly in another period. */
const EDGE_MINUTES = 60;

interface Search extends Evidence {
  file: CaseFile;
  causes: Causes;
}

/** A surplus may stand beside a mistake only on a line that has it either way, or the two would explain anything. */
function isHonest({ surplus }: Fit, trial: Trial, { reading, file }: Search): boolean {
  if (surplus.length === 0 || !trial.steps.some(({ suspect }) => isMistake(suspect.reason))) return true;
  const { parts } = balancesOf(reading, file.estimate, file.cent);
  return surplus.every(
    ({ row }) => row !== null && parts.some((part) => part.row === row && isOver(part, trial.noise.reach)),
  );
}

/** Once the hours worked fit: the trial itself, and whatever causes of pay complete it. */
function explainPay(trial: Trial, search: Search, firstStage = 0): Explanation[] {
  const { reading, file, causes } = search;
  const { payroll, steps, noise } = trial;
  if (fitHours(reading, payroll, noise).total === null) return [];
  const comparison = compare(reading, payroll, noise, file.cent);
  const { hours, parts, fit } = comparison;

  const stands = fit && (fit.isExact || !isLongShot(trial)) && isHonest(fit, trial, search);
  const found = stands ? [explanationOf(trial, fit, reading)] : [];
  if (found[0]?.isSure || steps.filter(({ suspect }) => isMistake(suspect.reason)).length === MOST_MISTAKES)
    return found;

  const lacksMoney = parts.some((part) => isShort(part, 0)) || !fit;
  for (const [stage, stageCauses] of causes.pay.entries()) {
    const isOpen = stage === 0 ? lacksMoney || hours.moved >= 1 : lacksMoney && hours.bands !== null;
    if (stage < firstStage || !isOpen) continue;
    const suspects = stageCauses.flatMap((cause) => cause(payroll, search, comparison));
    for (const next of suspects.flatMap((suspect) => tryOut(trial, suspect)))
      found.push(...explainPay(next, search, stage + 1));
  }
  return found;
}

/** Prices the suspects that take away about as many minutes as the stub lacks. */
function tryTime(trial: Trial, suspects: TimeSuspect[], { reading }: Search): Trial[] {
  const over = netMinutesOver(reading, trial.payroll);
  const leeway = shiftsAtEdges(trial.payroll).length > 0 ? EDGE_MINUTES : 1;
  function couldFit({ minutes, rarity = 0, noise: { reach, step } = trial.noise }: TimeSuspect): boolean {
    const off = Math.abs(over + minutes);
    if (rarity >= LONG_SHOT) return off <= 1;
    return off <= reach + leeway && Math.abs(off - Math.round(off / step) * step) <= leeway;
  }
  return suspects.filter(couldFit).flatMap((suspect) => tryOut(trial, suspect));
}

/** Two causes of time must fit exactly, unless the first is even rounding, which many employers do. */
function tryTimePairs(root: Trial, firsts: TimeSuspect[][], search: Search): Trial[] {
  const lacking = -netMinutesOver(search.reading, root.payroll);
  return firsts.flatMap((suspects, index) => {
    const later = search.causes.time.slice(index + 1, search.causes.time.indexOf(missingShift) + 1);
    if (later.length === 0) return [];
    return suspects
      .filter(({ minutes, rarity = 0 }) => minutes < lacking && rarity <= 2)
      .flatMap((first) =>
        tryOut(root, first).flatMap((trial) => {
          const seconds = later
            .flatMap((cause) => cause(trial.payroll, search))
            .filter(({ rarity = 0 }) => rarity < LONG_SHOT);
          const marked = isMistake(first.reason)
            ? seconds.map((second) => ({ ...second, rarity: LONG_SHOT }))
            : seconds;
          return tryTime(trial, marked, search);
        }),
      );
  });
}

const minutesByDay = ({ hours }: Payroll): string =>
  [...groupBy(hours, ({ day }) => day)].map(([day, lines]) => `${day}:${minutesIn(lines)}`).join();

function explainReading(search: Search): Explanation[] {
  const { file, reading, causes } = search;
  const root = untried(file.estimate);
  const complete = (trials: Trial[]) => trials.flatMap((trial) => explainPay(trial, search));
  const found = complete([root]);
  if (fitHours(reading, root.payroll, root.noise).bands === 'exact' || found.some(({ isSure }) => isSure)) return found;

  const suspects = causes.time.map((cause) => cause(root.payroll, search));
  const singles = tryTime(root, suspects.flat(), search);

  // A timecard that gives the stub is evidence, not a guess: a cause is named only if it gives the same days.
  const [timecard] = timecardDiffers(root.payroll, search).flatMap((suspect) => tryOut(root, suspect));
  const byTimecard = timecard ? complete([timecard]) : [];
  if (timecard && byTimecard.some(({ fit }) => fit.isExact)) {
    const named = complete(singles.filter(({ payroll }) => minutesByDay(payroll) === minutesByDay(timecard.payroll)));
    return named.some(({ fit }) => fit.isExact) ? named : byTimecard;
  }

  found.push(...byTimecard, ...complete(singles));
  if (found.some(({ isSure, doubt }) => isSure || doubt < LONG_SHOT + 4)) return found;
  return [...found, ...complete(tryTimePairs(root, suspects, search))];
}

/** Everything that reproduces the stub's hours and money, best first. */
export function explain(file: CaseFile, causes = ALL_CAUSES): Explanation[] {
  const found: Explanation[] = [];
  for (const reading of file.readings) {
    found.push(...explainReading({ file, input: file.input, reading, causes }));
    if (found.some(({ isSure }) => isSure)) break;
  }
  // Several mistakes need an exact fit, or lines that show each.
  return found.filter(({ mistakes, fit, reading }) => mistakes < 2 || fit.isExact || reading.rows).sort(byMerit);
}
