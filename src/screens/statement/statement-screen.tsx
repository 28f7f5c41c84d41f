import { useMemo } from 'react';
import type { DateRange } from '../../model/calendar';
import { sum } from '../../model/money';
import { oneDay, spanning, touches } from '../../model/range';
import type { OnProgress } from '../../model/steps';
import { Headline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Stat, Stats } from '../../ui/stat';
import { Small } from '../../ui/text';
import type { ScreenProps } from '../app/routes';
import { useDevice, useReader, useSetup, useStore, useWords } from '../app/session';
import { runSteps } from '../data/run-steps';
import { useLive } from '../data/use-live';
import { useRangeFields } from '../forms/field-groups';
import { useLedger } from '../ledger/use-ledger';
import { useLetterhead } from '../message/use-letterhead';
import { JobPicker } from '../parts/job-picker';
import { Page } from '../parts/page';
import { Progress } from '../parts/progress';
import { ShareButton } from '../parts/share-button';

function StatementOptions({ initial, anyJob }: { initial: DateRange; anyJob: boolean }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const device = useDevice();
  const { range, fields } = useRangeFields(initial);
  const { letterhead, controls } = useLetterhead();
  const { ledger, percent } = useLedger(range ?? initial);
  const periods = ledger?.periods.filter(({ period }) => range && touches(period, range)) ?? [];

  async function share(onProgress: OnProgress) {
    const { statementHtml } = await import('../../files/statement/statement');
    const { from, to } = periods.map(({ period }) => period).reduce(spanning);
    await device.sharePdf({
      name: `statement_${from}_${to}.pdf`,
      html: await runSteps(statementHtml(periods, setup, letterhead), onProgress),
    });
  }

  return (
    <Page
      modal
      title={t('statement.title')}
      footer={<ShareButton label={t('statement.share')} disabled={periods.length === 0} share={share} />}
    >
      {anyJob && <JobPicker />}
      <Headline>
        <Stat
          lead="title"
          label={t('statement.owed')}
          value={ledger && words.money(sum(periods.map(({ owed }) => owed)), setup.job.currency)}
        />
        <Stats>
          <Stat
            label={t('statement.periodsChecked')}
            value={
              ledger && t('find.count', { found: periods.filter(({ checked }) => checked).length, all: periods.length })
            }
          />
        </Stats>
      </Headline>
      <Small>{t('statement.holds')}</Small>
      {fields}
      <Progress percent={percent} />
      {ledger && range && periods.length === 0 && <Notice title={t('export.empty')} />}
      {controls}
    </Page>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const store = useStore();
  const { today } = useReader();
  const { range } = route.params;
  const extent = useLive(useMemo(() => store.extent(), [store]));
  if (extent === undefined) return null;
  return <StatementOptions anyJob={!range} initial={range ?? spanning(oneDay(extent?.from ?? today), oneDay(today))} />;
}
