import { earned } from '../../model/log';
import type { Money } from '../../model/money';
import { SHORT_BREAK_MINUTES, shortBreaks, tipShortfalls } from '../../pay/federal';
import { Notice } from '../../ui/notice';
import { useWords } from '../app/session';
import type { PeriodProps } from './use-period';

/** Money that US law may add. A log cannot prove it, so it stays outside the estimate. */
export function UsNotices({ period, pay: { log, lines } }: PeriodProps) {
  const words = useWords();
  const { t } = words;
  const money = (amount: Money) => words.money(amount, log.job.currency);
  const breaks = shortBreaks(earned(log), lines, period);
  return (
    <>
      {breaks && (
        <Notice
          tone="warning"
          title={t('period.shortBreaksTitle', { amount: money(breaks.amount) })}
          text={t('period.shortBreaks', { count: breaks.count, minutes: SHORT_BREAK_MINUTES })}
        />
      )}
      {tipShortfalls(log, lines, period).map(({ week, credit, tips, amount }) => (
        <Notice
          key={week.from}
          tone="warning"
          title={t('period.lowTipsTitle', { amount: money(amount) })}
          text={t('period.lowTips', { week: words.range(week), tips: money(tips), credit: money(credit) })}
        />
      ))}
    </>
  );
}
