import { useMemo } from 'react';
import type { DateRange } from '../../model/calendar';
import type { Comparison } from '../../model/comparison';
import { periodOf, touches } from '../../model/range';
import { ofJob } from '../../model/setup';
import { Rows } from '../../ui/layout';
import { TONE_ICONS } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Small } from '../../ui/text';
import { useRoutes } from '../app/routes';
import { useSetup, useWords } from '../app/session';
import { usePayrollPeriod } from '../compare/use-payroll-period';
import { useVerdict } from '../compare/use-verdict';
import { useBooks, useLive } from '../data/use-live';

function SavedComparison({ comparison }: { comparison: Comparison }) {
  const words = useWords();
  const routes = useRoutes();
  const { currency } = useSetup().job;
  const period = periodOf(comparison);
  const verdict = useVerdict(usePayrollPeriod(period)?.payroll, comparison);
  return (
    <Rows>
      <Row
        icon={TONE_ICONS[verdict?.tone ?? 'accent']}
        tone={verdict?.tone}
        title={verdict?.label ?? words.t('compare.title')}

        value={verdict && words.difference(verdict.difference, currency)}
        onPress={() => routes.navigate('Compare', { period })}
      >
        <Small>{words.t('period.stubFor', { period: words.range(period) })}</Small>
      </Row>
    </Rows>
  );
}

export function SavedComparisons({ period }: { period: DateRange }) {
  const { store, setup } = useBooks();
  const touching = useMemo(() => store.comparisonsTouching(period), [store, period]);
  const comparisons = useLive(touching) ?? [];
  return ofJob(comparisons, setup.job)
    .filter((comparison) => touches(periodOf(comparison), period))
    .map((comparison) => <SavedComparison key={comparison.id} comparison={comparison} />);
}
