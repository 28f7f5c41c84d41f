import { useMemo } from 'react';
import type { Audit, Outcome } from '../../audit/finding';
import { gapOf, type Gap } from '../../audit/gap';
import { auditOf, type Paid, type PayrollPeriod } from '../../audit/payroll-period';
import type { Money } from '../../model/money';
import type { Tone } from '../../ui/theme';
import { verdictSentence } from '../../words/findings';
import { useDevice, useSetup, useWords } from '../app/session';

export const GAP_TONES: Record<Gap['label'], Tone> = { under: 'danger', over: 'warning', within: 'good' };
const OUTCOME_TONES: Record<Outcome, Tone> = {
  matches: 'good',
  ordinaryReason: 'good',
  cannotTell: 'warning',
  worthAsking: 'danger',
};

export interface Verdict {
  gap: Gap;
  audit: Audit;
  tone: Tone;
  label: string;
  sentence: string;
  difference: Money;
}

/** What a comparison leads with: the audit's answer, or the plain gap while the audit has none. */
export function useVerdict(payroll: PayrollPeriod | undefined, paid: Paid | undefined): Verdict | undefined {
  const words = useWords();
  const setup = useSetup();
  const { country } = useDevice().locale();
  return useMemo(() => {
    if (!payroll || !paid) return undefined;
    const { t } = words;
    const { currency } = payroll.log.job;
    const gap = gapOf(payroll.totals, paid.stubs, currency, setup.settings.stubTolerance);
    const audit = auditOf(payroll, paid, setup, country);
    const { outcome } = audit;
    const { difference } = gap.gross;
    if (outcome === 'cannotTell' && gap.label !== 'within') {
      const sentence = t(`compare.sentence.${gap.label}`, { amount: words.money(difference.abs(), currency) });
      return { gap, audit, tone: GAP_TONES[gap.label], label: t(`compare.label.${gap.label}`), sentence, difference };
    }
    return {
      gap,
      audit,
      tone: OUTCOME_TONES[outcome],
      label: t(`audit.outcome.${outcome}`),
      sentence: verdictSentence(audit, currency, words),
      difference: outcome === 'worthAsking' ? audit.shortBy.neg() : audit.gap,
    };
  }, [payroll, paid, setup, country, words]);
}
