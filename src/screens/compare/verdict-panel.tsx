import type { PayrollPeriod } from '../../audit/payroll-period';
import { Headline } from '../../ui/layout';
import { Badge } from '../../ui/notice';
import { Stat, Stats } from '../../ui/stat';
import { Small, Text } from '../../ui/text';
import { dotted, jobName } from '../../words/names';
import { useSetup, useWords } from '../app/session';
import { useShowWorking } from '../working/use-show-working';
import type { Verdict } from './use-verdict';

export function VerdictPanel({
  payroll: { period, log, lines, totals },
  verdict,
}: {
  payroll: PayrollPeriod;
  verdict: Verdict | undefined;
}) {
  const words = useWords();
  const { t } = words;
  const { jobs } = useSetup();
  const showWorking = useShowWorking(log.job);
  const { currency } = log.job;
  return (
    <Headline gap="s" role="group" aria-label={t('compare.verdict')}>
      <Small colour="onHeadlineMuted">{dotted(jobs.length > 1 && jobName(log.job, words), words.range(period))}</Small>
      <Badge tone={verdict?.tone ?? 'accent'} label={verdict?.label ?? t('ledger.status.unchecked')} />
      <Text kind="heading" colour="onHeadline" aria-live="polite">
        {verdict?.sentence ?? t('compare.start')}
      </Text>
      <Stats>
        <Stat
          label={t('compare.estimate')}
          value={words.money(totals.gross, currency)}
          onPress={() => showWorking(t('compare.estimate'), lines)}
        />
        <Stat label={t('compare.stub')} value={verdict && words.money(verdict.gap.gross.stub, currency)} />
      </Stats>
    </Headline>
  );
}
