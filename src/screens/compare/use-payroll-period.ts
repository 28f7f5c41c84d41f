import { useMemo } from 'react';
import { combineLatest, map } from 'rxjs';
import { payrollPeriod } from '../../audit/payroll-period';
import type { DateRange } from '../../model/calendar';
import { ofJob } from '../../model/setup';
import { useBooks, useLive } from '../data/use-live';
import { watchEvidence } from '../ledger/load-ledger';

/** What the current job's stub for a period should hold, and the saved comparisons that share a day with it. */
export function usePayrollPeriod({ from, to }: DateRange) {
  const { store, setup } = useBooks();
  const { jobs } = setup;
  const loaded = useLive(
    useMemo(() => {
      const period = { from, to };
      const parts = { evidence: watchEvidence(store, jobs, period), comparisons: store.comparisonsTouching(period) };
      return combineLatest(parts).pipe(map((found) => ({ period, ...found })));
    }, [store, jobs, from, to]),
  );
  return useMemo(
    () =>
      loaded && {
        payroll: payrollPeriod(loaded.period, setup, loaded.evidence),
        comparisons: ofJob(loaded.comparisons, setup.job),
      },
    [setup, loaded],
  );
}
