import type { Audit } from '../audit/finding';
import type { PayrollPeriod } from '../audit/payroll-period';
import { checkTimecard } from '../audit/timecard';
import { isMistake } from '../audit/trial';
import { differenceSentence, patternSentence } from '../words/findings';
import type { Words } from '../words/words';

/** The findings to put to an employer. Of several that would each explain the stub alone, only the likeliest. */
export const findingsToAsk = ({ findings, relation }: Audit) =>
  (relation === 'together' ? findings : findings.slice(0, 1)).filter(isMistake);

/** Where the employer's timecard differs from the log: any pattern, then each difference and what it is worth. */
export function timecardSentences({ log, period, timecard }: PayrollPeriod, words: Words): string[] {
  if (!timecard) return [];
  const { days, patterns } = checkTimecard(log, period, timecard.entries);
  const differences = days.flatMap(({ date, shifts }) =>
    shifts.flatMap((pair) =>
      pair.differences.map(
        (each) =>
          `${words.day(date)}: ${differenceSentence(pair, each, words)}, ${words.difference(each.worth.neg(), log.job.currency)}`,
      ),
    ),
  );
  return [...patterns.map((pattern) => patternSentence(pattern, words)), ...differences];
}
