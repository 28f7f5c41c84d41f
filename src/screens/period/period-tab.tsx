import { useMemo } from 'react';
import { priceJob } from '../../pay/job-pay';
import { useSetup, useWords } from '../app/session';
import { UnreadableNotice } from '../backup/unreadable-notice';
import { Disclaimer } from '../parts/disclaimer';
import { JobPicker } from '../parts/job-picker';
import { TabPage } from '../parts/page';
import { PeriodReview } from './period-review';
import { PeriodStepper } from './period-stepper';
import { usePeriod } from './use-period';

export function PeriodTab() {
  const { t } = useWords();
  const setup = useSetup();
  const { loaded, moveTo } = usePeriod();
  const pay = useMemo(() => loaded && priceJob(setup.job, setup, loaded.entries), [setup, loaded]);
  return (
    <TabPage title={t('tabs.Period')}>
      <UnreadableNotice />
      <JobPicker />
      {loaded && pay && (
        <>
          <PeriodStepper period={loaded.range} onMove={moveTo} />
          <PeriodReview period={loaded.range} pay={pay} />
          <Disclaimer />
        </>
      )}
    </TabPage>
  );
}
