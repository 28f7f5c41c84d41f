import type { ShiftTimes } from '../../model/shift';
import { Small } from '../../ui/text';
import type { ScreenProps } from '../app/routes';
import { useStamper, useWords } from '../app/session';
import { usePayrollPeriod } from '../compare/use-payroll-period';
import { useSave } from '../data/use-save';
import { Page } from '../parts/page';
import { LoadTimecard } from './load-timecard';
import { TimecardDays } from './timecard-days';

export function TimecardScreen({ route }: ScreenProps<'Timecard'>) {
  const { t } = useWords();
  const stamper = useStamper();
  const save = useSave();
  const payroll = usePayrollPeriod(route.params.period)?.payroll;
  if (!payroll) return null;
  const { timecard, period, log } = payroll;

  function saveEntries(given: readonly ShiftTimes[]) {
    // Only the times are kept, whatever else the employer's file said.
    const entries = given.map(({ start, end, zone, breaks }) => ({ start, end, zone, breaks }));
    const card = timecard ?? { id: stamper.newId(), jobId: log.job.id, periodStart: period.from, periodEnd: period.to };
    return save({ put: { timecards: [{ ...card, entries, savedAt: stamper.now }] } });
  }

  return (
    <Page title={t('timecard.title')}>
      {timecard ? (
        <TimecardDays payroll={payroll} timecard={timecard} onChange={saveEntries} />
      ) : (
        <LoadTimecard payroll={payroll} onLoad={saveEntries} />
      )}
      <Small>{t('timecard.apart')}</Small>
    </Page>
  );
}
