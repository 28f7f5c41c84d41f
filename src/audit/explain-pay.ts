import { balancesOf, isOver, isShort } from './balance';
import type { PayCause } from './causes/suspect';
import { explanationOf, type Explanation } from './explanation';
import { compare, type Comparison, type Fit } from './fit';
import { fitHours } from './fit-hours';
import { minutesOver } from './reading';
import type { Search } from './search';
import { isLongShot, mistakesIn, tryOut, type Trial } from './trial';

const MOST_MISTAKES = 3;

/** No further mistake can fit clearly better than a near fit with so little surprise. */
const CLOSE_ENOUGH = 3.5;

type Compared = Trial & Comparison;

const compared = (trial: Trial, { reading, file }: Search): Compared => ({
  ...trial,
  ...compare(reading, trial.payroll, trial.noise, file.cent),
});

/** A surplus may stand beside a mistake only on a line that has it either way, or the two would explain anything. */
function isSurplusReal({ surplus }: Fit, trial: Trial, { reading, file }: Search): boolean {
  if (surplus.length === 0 || mistakesIn(trial).length === 0) return true;
  const { parts } = balancesOf(reading, file.estimate, file.cent);
  const over = parts.filter((part) => isOver(part, trial.noise.reach));
  return surplus.every(({ row }) => row !== null && over.some((part) => part.row === row));
}

function asItStands(trial: Compared, search: Search): Explanation[] {
  const { fit } = trial;
  const stands = fit && (fit.isExact || !isLongShot(trial)) && isSurplusReal(fit, trial, search);
  return stands ? [explanationOf(trial, fit, search.reading)] : [];
}

function isSettled(trial: Compared): boolean {
  const { fit, hours } = trial;
  if (mistakesIn(trial).length === MOST_MISTAKES) return true;
  return fit?.surplus.length === 0 && (fit.isExact || (hours.total === 'near' && fit.surprise < CLOSE_ENOUGH));
}

const shortRowsOf = ({ parts }: Compared) => parts.filter((part) => isShort(part, 0)).map(({ row }) => row);

/** The trial with each suspect of these causes that leaves the bands right. */
const extend = (trial: Compared, causes: PayCause[], search: Search): Compared[] =>
  causes
    .flatMap((cause) => cause(trial.payroll, search, trial))
    .flatMap((suspect) => tryOut(trial, suspect))
    .filter(({ payroll, noise }) => fitHours(search.reading, payroll, noise).bands !== null)
    .map((next) => compared(next, search));

function explainMoney(trial: Compared, search: Search, groups = search.causes.money): Explanation[] {
  const found = asItStands(trial, search);
  if (isSettled(trial) || trial.hours.bands === null || (trial.fit && shortRowsOf(trial).length === 0)) return found;
  const further = groups.flatMap((causes, index) =>
    extend(trial, causes, search).flatMap((next) => explainMoney(next, search, groups.slice(index + 1))),
  );
  return [...found, ...further];
}

/** Whether the stub lacks overtime hours, or their money while its regular hours are paid in full. */
function lacksOvertime(trial: Compared, { reading }: Search): boolean {
  const short = shortRowsOf(trial);
  return (['overtime', 'double'] as const).some(
    (band) =>
      minutesOver(reading, trial.payroll, band) <= -1 ||
      short.includes(null) ||
      (short.includes(band) && !short.includes('regular')),
  );
}

/** If a trial's hours worked fit: the trial itself, and each way in which causes of pay complete it. */
export function explainPay(given: Trial, search: Search): Explanation[] {
  if (fitHours(search.reading, given.payroll, given.noise).total === null) return [];
  const trial = compared(given, search);
  const rebanded = !isSettled(trial) && lacksOvertime(trial, search) ? extend(trial, search.causes.bands, search) : [];
  return [trial, ...rebanded].flatMap((each) => explainMoney(each, search));
}
