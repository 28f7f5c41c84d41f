import type { Answers } from '../model/answers';
import { addUp, groupBy } from '../model/lists';
import { sum } from '../model/money';
import type { Shift } from '../model/shift';
import type { CaseFile } from './case-file';
import { placeInTable, type Explanation } from './explanation';
import type { Cause, Finding, Question, Reason } from './finding';
import { netMinutesOver } from './reading';
import { findingOf, isMistake } from './trial';
import { amountOver, bareFinding, rowFinding, unloggedPay, type Verdict } from './verdict';

/** Explanations this close in doubt cannot be told apart by the stub. */
const TIE = 2.5;

const isDrift = ({ cause }: Reason): boolean => cause === 'clockNoise' || cause === 'evenRounding';

const ties = (best: Explanation, other: Explanation): boolean =>
  best.isSure && other.isSure
    ? other.steps.length <= best.steps.length
    : other.doubt <= best.doubt + (best.isSure ? 0 : TIE);

/** One finding for each cause. A missing shift also lists the others that would fit as well. */
function onePerCause(findings: Finding[]): Finding[] {
  return [...groupBy(findings, ({ cause }) => cause).values()].map(([first, ...others]) => {
    if (first.cause !== 'missingShift') return first;
    const orShifts = new Set(others.flatMap(({ shifts }) => shifts).filter((shift) => !first.shifts.includes(shift)));
    return { ...first, orShifts: [...orShifts] };
  });
}

/** The shifts that lost a lunch which the log does not show. */
const lunchShifts = (findings: Finding[]): Shift[] =>
  findings
    .flatMap(({ cause, shifts }) => (cause === 'automaticLunch' ? shifts : []))
    .filter(({ breaks }) => breaks.length === 0);

function questionFor(findings: Finding[], areAlternatives: boolean, answers: Answers): Question | null {
  const has = (wanted: Cause) => findings.some(({ cause }) => cause === wanted);
  const shifts = lunchShifts(findings);
  const questions: Question[] = [];
  if (has('periodEdge')) questions.push({ code: 'onNextStub' });
  if (shifts.length > 0) questions.push({ code: 'tookLunch', shifts });
  if (areAlternatives && has('overtimeAtStraightTime')) questions.push({ code: 'paysOvertime' });
  return questions.find(({ code }) => answers[code] === null) ?? null;
}

function inOrderOf(answers: Answers, alternatives: Finding[]): Finding[] {
  const weight = (finding: Finding) =>
    Number(answers.paysOvertime === 'yes' && finding.cause === 'overtimeAtStraightTime') -
    Number(answers.tookLunch !== null && answers.tookLunch !== 'notSure' && lunchShifts([finding]).length > 0);
  return [...alternatives].sort((a, b) => weight(a) - weight(b));
}

/** A lunch that was taken and not logged is the log's gap, not payroll's. */
function givenLunch(answers: Answers, finding: Finding): Finding {
  const shifts = lunchShifts([finding]);
  if (answers.tookLunch !== 'yes' || shifts.length === 0) return finding;
  const { amount, minutes, lines } = finding;
  return { cause: 'logIncomplete', sign: 'lunchNotLogged', amount, minutes, shifts, lines };
}

/** What is worth telling of one explanation, with its mistakes first and the largest of them leading. */
function tell(found: Finding[], noise: Finding[], file: CaseFile): Finding[] {
  const { tolerance, shortfall } = file;
  const mistakes = found.filter(isMistake).sort((a, b) => b.amount.compare(a.amount));
  const ordinary = found.filter((finding) => !isMistake(finding));
  // A wrong rate comes back on every stub, so no amount of it is too small.
  const matters =
    sum(mistakes.map(({ amount }) => amount)).gt(tolerance) || mistakes.some(({ cause }) => cause === 'wrongRate');
  if (matters) return [...mistakes, ...ordinary.filter(({ amount }) => amount.abs().gt(tolerance))];
  if (shortfall.abs().lte(tolerance)) return unloggedPay(file);
  const isOwnReason =
    !ordinary.some(isDrift) && (ordinary.length === 0 || noise.some(({ amount }) => amount.abs().gt(tolerance)));
  return [...unloggedPay(file), ...ordinary, ...(isOwnReason ? noise : [])].sort(
    (a, b) => Number(isDrift(a)) - Number(isDrift(b)) || placeInTable(a) - placeInTable(b),
  );
}

/** The verdict when something reproduces the stub. `explanations` are in order of merit, from `best`. */
export function explainedVerdict(best: Explanation, explanations: Explanation[], file: CaseFile): Verdict {
  const { answers } = file.input;
  const { fit, reading, payroll } = best;
  const findingsOf = ({ steps }: Explanation) => steps.map((step) => findingOf(step, file));
  const tied = explanations.filter((other) => ties(best, other)).map(findingsOf);
  const merged = onePerCause(tied.flat());

  const surplus = amountOver(fit.surplus, file);
  const found = merged.slice(0, best.steps.length);
  if (fit.surplus.length > 0)
    found.push(
      rowFinding(
        'paidMore',
        fit.surplus.flatMap(({ row }) => row ?? []),
        surplus.neg(),
        file,
      ),
    );
  const strayMinutes = fit.isExact ? 0 : Math.round(netMinutesOver(reading, payroll));
  const left = file.shortfall.sub(sum(found.map(({ amount }) => amount)));
  const noise = {
    ...bareFinding({ cause: 'clockNoise' }, left),
    minutes: 0 - strayMinutes,
    shifts: file.estimate.shifts,
  };
  const together = tell(found, fit.isExact ? [] : [noise], file);

  // Noise is too common to list a mistake beside it that merely fits as well.
  const canTie = best.isSure
    ? together.some((finding) => found.includes(finding))
    : together.some((finding) => found.includes(finding) && !isDrift(finding));
  const soleOf = (findings: Finding[]) =>
    findings.length > 1 ? findings.filter((finding) => !isDrift(finding)) : findings;
  const soles = tied.map(soleOf);
  const alternatives =
    canTie && soles[0]?.length === 1 ? onePerCause(soles.filter(({ length }) => length === 1).flat()) : [];
  const areAlternatives = alternatives.length > 1;
  const findings = (areAlternatives ? inOrderOf(answers, alternatives) : together).slice(0, 3);

  const counted = areAlternatives ? findings.slice(0, 1) : findings.filter(({ cause }) => cause !== 'unloggedPay');
  return {
    findings: findings.map((finding) => givenLunch(answers, finding)),
    relation: areAlternatives ? 'alternatives' : 'together',
    fit: fit.isExact ? 'exact' : 'near',
    question: questionFor(findings, areAlternatives, answers),
    driftMinutes: strayMinutes - addUp(found.filter(isDrift), ({ minutes }) => minutes) || 0,
    reading,
    explained: sum(counted.map(({ amount }) => amount)),
    surplus,
  };
}
