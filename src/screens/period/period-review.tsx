import type { DateRange } from '../../model/calendar';
import { addUp } from '../../model/lists';
import { doubleCounted, FLAGS, isFlagged, isWorked, type JobPay } from '../../pay/job-pay';
import { BANDS, isHoursLine } from '../../pay/line';
import { breakMinutesOf } from '../../pay/paid-time';
import { datedWithin, PAY_ROWS, rowOf, totalsOf } from '../../pay/totals';
import { Button } from '../../ui/button';
import { Headline, Inline, Rows, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Stat, Stats } from '../../ui/stat';
import { useRoutes } from '../app/routes';
import { useSetup, useWords } from '../app/session';
import { CountedTwice } from '../parts/disclaimer';
import { RoundingRow } from '../working/rounding-row';
import { useShowBreaks } from '../working/use-show-breaks';
import { useShowWorking } from '../working/use-show-working';
import { HoursChart } from './hours-chart';
import { Outlook } from './outlook';
import { RoleChart } from './role-chart';
import { RulesInForce } from './rules-in-force';
import { SavedComparisons } from './saved-comparisons';
import { UsNotices } from './us-notices';

export interface PeriodProps {
  period: DateRange;
  pay: JobPay;
}

export function PeriodReview({ period, pay }: PeriodProps) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const routes = useRoutes();
  const { job } = pay.log;
  const { currency } = job;
  const showWorking = useShowWorking(job);
  const showBreaks = useShowBreaks();

  const lines = datedWithin(pay.lines, period);
  const totals = totalsOf(lines);
  const shifts = datedWithin(pay.shifts, period);
  const worked = shifts.filter(isWorked);
  const flagged = shifts.filter(isFlagged).length;
  const showGross = () => showWorking(t('period.gross'), lines);
  const showFlagged = () =>
    routes.navigate('Tabs', {
      screen: 'Shifts',
      params: { filter: { text: '', flags: FLAGS, jobId: job.id, range: period } },
    });

  return (
    <>
      <Headline>
        <Stat lead="figure" label={t('period.gross')} value={words.money(totals.gross, currency)} onPress={showGross} />
        <Stats>
          <Stat
            label={t('pay.netHours')}
            value={words.hours(totals.netMinutes)}
            onPress={() => showWorking(t('pay.netHours'), lines.filter(isHoursLine))}
          />
          {BANDS.filter((band) => band !== 'double' || totals.minutes.double > 0).map((band) => (
            <Stat
              key={band}
              label={t(`pay.hours.${band}`)}
              value={words.hours(totals.minutes[band])}
              onPress={() =>
                showWorking(
                  t(`pay.hours.${band}`),
                  lines.filter(({ kind }) => kind === band),
                )
              }
            />
          ))}
        </Stats>
      </Headline>
      {shifts.length === 0 && <Notice title={t('period.empty')} />}
      <CountedTwice minutes={doubleCounted(worked, setup)} />
      <Inline>
        <Button
          grow
          kind="primary"
          label={t('period.compare')}
          onPress={() => routes.navigate('Compare', { period })}
        />
        <Button grow label={t('export.title')} onPress={() => routes.navigate('Export', { range: period })} />
      </Inline>
      <SavedComparisons period={period} />

      <Section title={t('period.pay')}>
        <Rows>
          {PAY_ROWS.filter((row) => (row !== 'double' && row !== 'other') || !totals.pay[row].equals(0)).map((row) => (
            <Row
              key={row}
              title={t(`pay.row.${row}`)}
              value={words.amount(totals.pay[row], currency)}
              onPress={() =>
                showWorking(
                  t(`pay.row.${row}`),
                  lines.filter((line) => rowOf(line) === row),
                )
              }
            />
          ))}
          <RoundingRow amounts={Object.values(totals.pay)} currency={currency} />
          <Row total title={t('pay.total')} value={words.amount(totals.gross, currency)} onPress={showGross} />
        </Rows>
      </Section>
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
}
