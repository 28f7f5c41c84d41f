import Fraction from 'fraction.js';
import { addUp } from '../model/lists';
import { sum, ZERO, type Money } from '../model/money';
import { rowOf, type PayRow } from '../pay/totals';
import type { Balance } from './balance';
import type { CaseFile } from './case-file';
import { OUTCOME_OF, type Audit, type Finding, type Outcome, type Question, type Reason } from './finding';
import type { Reading } from './reading';

/** What an audit concludes, before its figures are laid out. */
export interface Verdict extends Pick<Audit, 'findings' | 'relation' | 'fit' | 'question' | 'driftMinutes'> {
  reading: Reading;
  /** How much of the shortfall the findings account for. */
  explained: Money;
  /** What some lines pay over the estimate, which hides as much of a shortfall on others. */
  surplus: Money;
}

export const outcomeOf = ({ findings: [first] }: Verdict): Outcome => (first ? OUTCOME_OF[first.cause] : 'matches');

export const bareFinding = (reason: Reason, amount: Money): Finding => ({
  ...reason,
  amount,
  minutes: 0,
  shifts: [],
  lines: [],
});

export const verdictOf = (file: CaseFile, findings: Finding[], question: Question | null = null): Verdict => ({
  findings,
  relation: 'together',
  fit: null,
  question,
  driftMinutes: 0,
  reading: file.readings[0],
  explained: ZERO,
  surplus: ZERO,
});

export const cannotTell = (file: CaseFile, reason: Reason, question: Question | null = null): Verdict =>
  verdictOf(file, [bareFinding(reason, file.shortfall)], question);

export const amountOver = (balances: Balance[], { round }: CaseFile): Money =>
  round(new Fraction(addUp(balances, ({ over }) => over).toFixed(6)));

/** A finding about the rows that differ. */
export function rowFinding(cause: 'paidMore' | 'unexplained', rows: PayRow[], amount: Money, file: CaseFile): Finding {
  return {
    ...bareFinding({ cause, rows }, amount),
    lines: file.estimate.lines.filter((line) => rows.includes(rowOf(line))),
  };
}

/** Back pay is set aside too, but it settles an earlier period and needs no reason here. */
export function unloggedPay({ stub, tolerance }: CaseFile): Finding[] {
  const unlogged = stub.setAside.flatMap(({ kind, amount }) => (kind === 'backPay' ? [] : { kind, amount }));
  const amount = sum(unlogged.map((pay) => pay.amount));
  const kinds = unlogged.map(({ kind }) => kind);
  return amount.abs().gt(tolerance) ? [bareFinding({ cause: 'unloggedPay', kinds }, amount.neg())] : [];
}
