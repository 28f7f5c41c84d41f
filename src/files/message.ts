import type { Audit } from '../audit/finding';
import { shortfallOf } from '../audit/ledger';
import type { PayrollPeriod } from '../audit/payroll-period';
import type { IsoDate } from '../model/calendar';
import type { Comparison } from '../model/comparison';
import { termsOn } from '../model/dated';
import type { Money } from '../model/money';
import { arithmeticOf, describeFinding } from '../words/findings';
import { workweekLabel } from '../words/names';
import type { Words } from '../words/words';
import { findingsToAsk, timecardSentences } from './claim';

/** What the user chooses for anything that is meant for an employer. */
export interface Letterhead {
  words: Words;
  today: IsoDate;
  workerName: string;
  withNotes: boolean;
}

interface Claim {
  payroll: PayrollPeriod;
  comparison: Comparison;
  audit: Audit;
  repaid: Money;
}

const listed = (heading: string, items: string[]): string[] =>
  items.length > 0 ? [heading, ...items.map((item) => `- ${item}`)] : [];

/** A short, polite question to payroll, as plain text. */
export function messageToPayroll(
  { payroll, comparison, audit, repaid }: Claim,
  { words, today, workerName, withNotes }: Letterhead,
): string {
  const { t } = words;
  const { currency } = payroll.log.job;
  const money = (amount: Money) => words.money(amount, currency);
  const { gross, netMinutes } = payroll.totals;
  const findings = findingsToAsk(audit).map((finding) => describeFinding(finding, currency, words));
  const notes = payroll.shifts.flatMap(({ shift }) => (shift.note ? `${words.day(shift.start)}: ${shift.note}` : []));
  const terms = termsOn(payroll.log.job.terms, payroll.period.from);
  const shortfall = shortfallOf(audit);

  const paragraphs = [
    [words.date(today)],
    [t('message.hello')],
    [
      t('message.opening', {
        period: words.range(payroll.period),
        amount: money(shortfall),
        time: words.duration(netMinutes),
        estimate: money(gross),
      }),
    ],
    ...findings.map(({ says, expected }) => [says, ...listed(t('message.expected'), expected)]),
    findings.some(({ expected }) => expected.length > 0)
      ? []
      : listed(t('message.expected'), arithmeticOf(payroll.lines, currency, words)),
    comparison.answers.workweek === 'notSure' && !terms.workweekStart
      ? [t('message.workweek', { start: workweekLabel(terms, words) })]
      : [],
    listed(t('message.timecard'), timecardSentences(payroll, words)),
    repaid.gt(0) ? [t('message.repaid', { repaid: money(repaid), left: money(shortfall.sub(repaid)) })] : [],
    listed(t('message.notes'), withNotes ? [...notes, comparison.note].filter(Boolean) : []),
    [t('message.request')],
    [t('message.thanks'), workerName],
  ];
  return paragraphs
    .map((lines) => lines.join('\n').trim())
    .filter(Boolean)
    .join('\n\n');
}
