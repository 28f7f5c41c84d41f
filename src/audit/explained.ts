import { addUp } from '../model/lists';
import { sum, type Money } from '../model/money';
import type { CaseFile } from './case-file';
import type { Explanation } from './explanation';
import type { Finding, Reason } from './finding';
import { netMinutesOver } from './reading';
import { givenLunch, inOrderOf, onePerCause, questionFor, ties } from './ties';
import { findingOf, isMistake } from './trial';
import { amountOver, bareFinding, rowFinding, unloggedPay, type Verdict } from './verdict';

const MOST_FINDINGS = 3;

const isDrift = ({ cause }: Reason): boolean => cause === 'clockNoise' || cause === 'evenRounding';

const totalOf = (findings: Finding[]): Money => sum(findings.map(({ amount }) => amount));

function paidMore({ fit: { surplus } }: Explanation, file: CaseFile): Finding[] {
  const rows = surplus.flatMap(({ row }) => row ?? []);
  return surplus.length > 0 ? [rowFinding('paidMore', rows, amountOver(surplus, file).neg(), file)] : [];
}

/** What a near fit leaves after its causes. */
function noiseLeft({ fit, reading, payroll }: Explanation, causes: Finding[], file: CaseFile): Finding[] {
  if (fit.isExact) return [];
  const finding = bareFinding({ cause: 'clockNoise' }, file.shortfall.sub(totalOf(causes)));
  return [{ ...finding, minutes: 0 - Math.round(netMinutesOver(reading, payroll)), shifts: file.estimate.shifts }];
}

/** Mistakes lead, largest first. Noise is told only where it is a reason of its own. */
function worthTelling(causes: Finding[], noise: Finding[], file: CaseFile): Finding[] {
  const { tolerance, shortfall } = file;
  const isLarge = ({ amount }: Finding) => amount.abs().gt(tolerance);
  const mistakes = causes.filter(isMistake).sort((a, b) => b.amount.compare(a.amount));
  const ordinary = causes.filter((finding) => !isMistake(finding));
  // A wrong rate comes back on every stub, so no amount of it is too small.
  if (totalOf(mistakes).gt(tolerance) || mistakes.some(({ cause }) => cause === 'wrongRate')) {
    return [...mistakes, ...ordinary.filter(isLarge)];
  }
  if (shortfall.abs().lte(tolerance)) return unloggedPay(file);
  const reasons = ordinary.filter((finding) => !isDrift(finding));
  const drift = ordinary.some(isDrift) ? ordinary.filter(isDrift) : noise;
  return [...unloggedPay(file), ...reasons, ...drift.filter((finding) => reasons.length === 0 || isLarge(finding))];
}

/** An explanation's one cause, leaving even rounding aside if it has another. */
function soleCause(findings: Finding[]): Finding[] {
  const own = findings.length > 1 ? findings.filter((finding) => !isDrift(finding)) : findings;
  return own.length === 1 ? own : [];
}

/** The findings of each explanation that ties with the best. A near form of a cause yields to an exact one. */
function tiedFindings(best: Explanation, explanations: Explanation[], file: CaseFile): Finding[][] {
  const causesOf = ({ steps }: Explanation) => steps.map(({ suspect }) => suspect.reason.cause);
  const isOutdone = (other: Explanation) =>
    best.fit.isExact && !other.fit.isExact && causesOf(other).some((cause) => causesOf(best).includes(cause));
  return explanations
    .filter((other) => ties(best, other) && !isOutdone(other))
    .map(({ steps }) => steps.map((step) => findingOf(step, file)));
}

/** The verdict when something reproduces the stub. `explanations` are in order of merit, starting with `best`. */
export function explainedVerdict(best: Explanation, explanations: Explanation[], file: CaseFile): Verdict {
  const { answers } = file.input;
  const tied = tiedFindings(best, explanations, file);
  const own = onePerCause(tied.flat()).slice(0, best.steps.length);
  const causes = [...own, ...paidMore(best, file)];
  const noise = noiseLeft(best, causes, file);
  const together = worthTelling(causes, noise, file);

  // Near rounding is too common to list beside it every mistake that fits a little worse.
  const canTie = soleCause(own).some((lead) => together.includes(lead) && (best.isSure || !isDrift(lead)));
  const alternatives = canTie ? onePerCause(tied.flatMap(soleCause)) : [];
  const areAlternatives = alternatives.length > 1;
  const findings = (areAlternatives ? inOrderOf(answers, alternatives) : together).slice(0, MOST_FINDINGS);
  const answered = findings.map((finding) => givenLunch(answers, finding));
  const gapsInLog = answered.filter(({ cause }) => cause === 'logIncomplete');

  return {
    findings: gapsInLog.length > 0 ? gapsInLog : answered,
    relation: areAlternatives ? 'alternatives' : 'together',
    fit: best.fit.isExact ? 'exact' : 'near',
    question: questionFor(findings, areAlternatives, answers),
    driftMinutes: 0 - addUp([...causes, ...noise].filter(isDrift), ({ minutes }) => minutes),
    reading: best.reading,
    explained: totalOf(
      areAlternatives ? findings.slice(0, 1) : findings.filter(({ cause }) => cause !== 'unloggedPay'),
    ),
    surplus: amountOver(best.fit.surplus, file),
  };
}
