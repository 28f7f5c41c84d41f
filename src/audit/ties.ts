import type { Answers } from '../model/answers';
import { groupBy } from '../model/lists';
import type { Shift } from '../model/shift';
import type { Explanation } from './explanation';
import type { Cause, Finding, Question } from './finding';

/** Explanations this close in doubt cannot be told apart by the stub. */
const TIE = 3;

export function ties(best: Explanation, other: Explanation): boolean {
  if (!best.isSure) return other.doubt <= best.doubt + TIE;
  // A mistake can fit exactly by chance, so a near fit that is about as likely is still listed.
  return other.isSure || (best.mistakes > 0 && other.doubt <= best.doubt + TIE / 2);
}

/** The first finding of each cause. A missing shift also lists the others that would fit as well. */
export function onePerCause(findings: Finding[]): Finding[] {
  return [...groupBy(findings, ({ cause }) => cause).values()].map(([first, ...others]) => {
    if (first.cause !== 'missingShift') return first;
    const orShifts = new Set(others.flatMap(({ shifts }) => shifts).filter((shift) => !first.shifts.includes(shift)));
    return { ...first, orShifts: [...orShifts] };
  });
}

/** The shifts that lost a lunch which the log does not show. */
const lunchShifts = ({ cause, shifts }: Finding): Shift[] =>
  cause === 'automaticLunch' ? shifts.filter(({ breaks }) => breaks.length === 0) : [];

export function questionFor(findings: Finding[], areAlternatives: boolean, answers: Answers): Question | null {
  const has = (wanted: Cause) => findings.some(({ cause }) => cause === wanted);
  const shifts = findings.flatMap(lunchShifts);
  const questions: Question[] = [];
  if (has('periodEdge')) questions.push({ code: 'onNextStub' });
  if (shifts.length > 0) questions.push({ code: 'tookLunch', shifts });
  if (areAlternatives && has('overtimeAtStraightTime')) questions.push({ code: 'paysOvertime' });
  return questions.find(({ code }) => answers[code] === null) ?? null;
}

/** Once the user has looked at the next stub, the period's edge is either the reason or no reason. */
export function givenNextStub({ onNextStub }: Answers, explanations: Explanation[]): Explanation[] {
  const isAtEdge = ({ steps }: Explanation) => steps.some(({ suspect }) => suspect.reason.cause === 'periodEdge');
  if (onNextStub === 'no') return explanations.filter((explanation) => !isAtEdge(explanation));
  return onNextStub === 'yes' && explanations.some(isAtEdge) ? explanations.filter(isAtEdge) : explanations;
}

/** A lunch goes first once it is known about, and an employer who does pay overtime has more likely miscounted it. */
export function inOrderOf({ tookLunch, paysOvertime }: Answers, alternatives: Finding[]): Finding[] {
  function place(finding: Finding): number {
    if ((tookLunch === 'yes' || tookLunch === 'no') && lunchShifts(finding).length > 0) return -1;
    return Number(paysOvertime === 'yes' && finding.cause === 'overtimeAtStraightTime');
  }
  return [...alternatives].sort((a, b) => place(a) - place(b));
}

/** A lunch that was taken and not logged is the log's gap, not payroll's. */
export function givenLunch({ tookLunch }: Answers, finding: Finding): Finding {
  const shifts = lunchShifts(finding);
  if (tookLunch !== 'yes' || shifts.length === 0) return finding;
  const { amount, minutes, lines } = finding;
  return { cause: 'logIncomplete', sign: 'lunchNotLogged', amount, minutes, shifts, lines };
}
