import { combineLatest, firstValueFrom, type Observable } from 'rxjs';
import { bearingOn, ledgerOf, ledgerRanges } from '../../audit/ledger';
import { auditOf, DAYS_AROUND, payrollPeriod, type Evidence } from '../../audit/payroll-period';
import { ALL_DATES, isWithin, type DateRange } from '../../model/calendar';
import type { Job } from '../../model/job';
import { chunksOf } from '../../model/lists';
import { asShown } from '../../model/money';
import { LONGEST_PERIOD_DAYS } from '../../model/pay-period';
import { punchDate } from '../../model/punch';
import { spanning, widened } from '../../model/range';
import { logOf, ofJob, type Setup } from '../../model/setup';
import type { OnProgress } from '../../model/steps';
import { datesNeeded } from '../../pay/dates-needed';
import type { Store } from '../../store/store';
import { occupiedPart, watchEntries, type Books } from '../data/load';

const PERIODS_AT_ONCE = 13;

export const watchEvidence = (store: Store, jobs: readonly Job[], range: DateRange): Observable<Evidence> =>
  combineLatest({
    entries: watchEntries(store, jobs, widened(range, DAYS_AROUND)),
    timecards: store.within('timecards', widened(range, LONGEST_PERIOD_DAYS)),
    clocks: store.all('clocks'),
  });

/** The part of some evidence that one period needs, since an audit reprices it many times. */
function narrowed(evidence: Evidence, period: DateRange, setup: Setup): Evidence {
  const { shifts, otherPay } = evidence.entries;
  const needed = datesNeeded(logOf(setup.job, setup, evidence.entries), widened(period, DAYS_AROUND));
  return {
    ...evidence,
    entries: {
      shifts: shifts.filter(({ start }) => isWithin(punchDate(start), needed)),
      otherPay: otherPay.filter(({ date }) => isWithin(date, needed)),
    },
  };
}

/** The current job's periods with pay in a range, and the checked ones that bear on them. */
export async function loadLedger({ store, setup }: Books, range: DateRange, country: string, onProgress?: OnProgress) {
  const { job } = setup;
  const comparisons = await firstValueFrom(store.within('comparisons', ALL_DATES));
  const ranges = ledgerRanges(job, await occupiedPart(store, range), bearingOn(range, ofJob(comparisons, job)));
  const periods = [];
  for (const chunk of chunksOf(ranges, PERIODS_AT_ONCE)) {
    const evidence = await firstValueFrom(
      watchEvidence(store, setup.jobs, chunk.map(({ period }) => period).reduce(spanning)),
    );
    for (const { period, comparison } of chunk) {
      const payroll = payrollPeriod(period, setup, narrowed(evidence, period, setup));
      const checked = comparison && { comparison, audit: auditOf(payroll, comparison, setup, country) };
      periods.push({ period, payroll, checked, earned: asShown(payroll.totals.gross, job.currency) });
    }
    onProgress?.(periods.length / ranges.length);
  }
  return ledgerOf(periods.filter(({ payroll, checked }) => checked ?? payroll.lines.length > 0));
}
