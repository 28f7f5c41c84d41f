import { memo } from 'react';
import { addUp } from '../../model/lists';
import { FLAGS, isFlagged, isWorked } from '../../pay/job-pay';
import { breakMinutesOf } from '../../pay/paid-time';
import { datedWithin } from '../../pay/totals';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useRoutes } from '../app/routes';
import { useWords } from '../app/session';
import { useShowBreaks } from '../working/use-show-breaks';
import { HoursChart } from './hours-chart';
import { Outlook } from './outlook';
import { RoleChart } from './role-chart';
import { RulesInForce } from './rules-in-force';
import { UsNotices } from './us-notices';
import type { PeriodProps } from './use-period';

export const PeriodDetails = memo(function PeriodDetails({ period, pay }: PeriodProps) {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const showBreaks = useShowBreaks();
  const { job } = pay.log;
  const lines = datedWithin(pay.lines, period);
  const shifts = datedWithin(pay.shifts, period);
  const worked = shifts.filter(isWorked);
  const flagged = shifts.filter(isFlagged).length;
  const showFlagged = () =>
    routes.navigate('Tabs', {
      screen: 'Shifts',
      params: { filter: { text: '', flags: FLAGS, jobId: job.id, range: period } },
    });

  return (
    <>
      <UsNotices period={period} pay={pay} />
      <Outlook period={period} pay={pay} />
      <RulesInForce period={period} job={job} />
      <HoursChart period={period} pay={pay} />
      <RoleChart lines={lines} job={job} />

      <Rows>
        <Row
          title={t('pay.breaks')}
          value={words.duration(addUp(worked, ({ time }) => breakMinutesOf(time)))}
          onPress={() => showBreaks(worked)}
        />
        <Row
          title={t('period.flagged')}
          value={words.count(flagged)}
          tone={flagged > 0 ? 'warning' : undefined}
          onPress={showFlagged}
        />
      </Rows>
    </>
  );
});
