import { useDeferredValue, useMemo } from 'react';
import { doubleCounted, isWorked } from '../../pay/job-pay';
import { BANDS, isHoursLine } from '../../pay/line';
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
import { useShowWorking } from '../working/use-show-working';
import { PeriodDetails } from './period-details';
import { SavedComparisons } from './saved-comparisons';
import type { PeriodProps } from './use-period';

export function PeriodReview({ period, pay }: PeriodProps) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const routes = useRoutes();
  const { job } = pay.log;
  const { currency } = job;
  const showWorking = useShowWorking(job);

  const lines = datedWithin(pay.lines, period);
  const totals = totalsOf(lines);
  const shifts = datedWithin(pay.shifts, period);
  const showGross = () => showWorking(t('period.gross'), lines);
  // What is below the fold is drawn just after the headline, not before it can be seen.
  const details = useDeferredValue(useMemo(() => ({ period, pay }), [period, pay]));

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
      <CountedTwice minutes={doubleCounted(shifts.filter(isWorked), setup)} />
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
      <PeriodDetails {...details} />
    </>
  );
}
