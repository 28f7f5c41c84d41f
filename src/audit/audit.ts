import { termsOn } from '../model/dated';
import { RULE_SET_IDS } from '../model/job';
import { sum, ZERO, type Money } from '../model/money';
import { RULE_SETS, termsOfRuleSet } from '../pay/rule-sets';
import { caseFileOf, type CaseFile } from './case-file';
import { withTerms } from './causes/suspect';
import { logIncomplete, notGross, otherPeriod, otherWorkweek } from './doubts';
import { explain } from './explain';
import { explainedVerdict } from './explained';
import type { Audit, NotChecked } from './finding';
import type { AuditInput } from './input';
import { rowsOf } from './rows';
import { givenNextStub } from './ties';
import { isMistake } from './trial';
import { unexplainedVerdict } from './unexplained';
import { cannotTell, outcomeOf, unloggedPay, verdictOf, type Verdict } from './verdict';

export type { AuditInput };

function judge(file: CaseFile): Verdict {
  const { stub, shortfall, tolerance, input } = file;
  const isWithinTolerance = shortfall.abs().lte(tolerance);
  if (stub.minutes.regular === null) {
    return isWithinTolerance
      ? verdictOf(file, unloggedPay(file))
      : cannotTell(file, { cause: 'hoursNeeded', needs: 'hours' });
  }

  const explanations = givenNextStub(input.answers, explain(file));
  const [best] = explanations;
  const isSettled = best?.mistakes === 0 && (isWithinTolerance || best.isSure);
  const doubt = isSettled ? undefined : (otherWorkweek(file, best) ?? otherPeriod(file, best) ?? notGross(file, best));
  if (doubt) return doubt;
  // Money that no line accounts for may be tips, and would hide a short line.
  if (stub.linesMissBy.gt(tolerance) && best?.fit.surplus.length !== 0 && !isWithinTolerance) {
    return cannotTell(file, { cause: 'hoursNeeded', needs: 'lines' });
  }
  return best ? explainedVerdict(best, explanations, file) : unexplainedVerdict(file);
}

/** Asks where the user works only when the answer could change the outcome. */
function judgeUnderAnyRules(file: CaseFile): Verdict {
  const { input } = file;
  const verdict = judge(file);
  if (input.log.job.rulesChosen || input.answers.rules !== null) return verdict;
  const matters = RULE_SET_IDS.filter((id) => RULE_SETS[id].country === input.country).some((id) => {
    const other = caseFileOf({ ...input, log: withTerms(input.log, termsOfRuleSet(id)) });
    return !other.shortfall.equals(file.shortfall) && outcomeOf(judge(other)) !== outcomeOf(verdict);
  });
  return matters ? cannotTell(file, { cause: 'rulesNeeded' }, { code: 'rules' }) : verdict;
}

function shortByOf(verdict: Verdict, { shortfall, tolerance }: CaseFile): Money {
  const { findings, relation, surplus } = verdict;
  if (outcomeOf(verdict) !== 'worthAsking') return shortfall.gt(tolerance) ? shortfall : ZERO;
  if (shortfall.add(surplus).gt(tolerance)) return shortfall.add(surplus);
  // A few minutes of noise in the worker's favour do not cancel a mistake.
  return sum(
    findings
      .slice(0, relation === 'together' ? undefined : 1)
      .filter(isMistake)
      .map(({ amount }) => amount),
  );
}

function notCheckedIn({ input: { log, period }, stub, estimate }: CaseFile): NotChecked[] {
  const gaps: [NotChecked, boolean][] = [
    ['hours', stub.minutes.regular === null],
    ['rates', stub.rows === null],
    ['setAside', stub.setAside.some(({ kind }) => kind !== 'backPay')],
    ['rules', !log.job.rulesChosen],
    ['workweek', termsOn(log.job.terms, period.from).workweekStart === null],
    ['estimatedTimes', estimate.shifts.some(({ origin }) => origin === 'estimated')],
    ['deductions', true],
  ];
  return gaps.filter(([, isGap]) => isGap).map(([code]) => code);
}

/** Says why a period's paystubs differ from the estimate. */
export function audit(input: AuditInput): Audit {
  const file = caseFileOf(input);
  const verdict = logIncomplete(file) ?? judgeUnderAnyRules(file);
  const { findings, relation, fit, question, driftMinutes } = verdict;
  return {
    outcome: outcomeOf(verdict),
    findings,
    relation,
    fit,
    question: question && input.answers[question.code] === null ? question : null,
    gap: file.shortfall.neg(),
    shortBy: shortByOf(verdict, file),
    unexplained: file.shortfall.sub(verdict.explained),
    driftMinutes,
    setAside: file.stub.setAside,
    rows: rowsOf(file, verdict.reading),
    linesMissBy: file.stub.linesMissBy,
    notChecked: notCheckedIn(file),
  };
}
