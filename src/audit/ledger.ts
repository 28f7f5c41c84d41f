import { addDays, type DateRange } from '../model/calendar';
import type { Comparison, FollowUp } from '../model/comparison';
import type { Job } from '../model/job';
import { addUp } from '../model/lists';
import { sum, ZERO, type Money } from '../model/money';
import { periodsIn } from '../model/pay-period';
import { periodOf, sharedBy } from '../model/range';
import type { Audit } from './finding';

export interface LedgerPeriod {
  period: DateRange;
  /** The estimate, as it is shown. */
  earned: Money;
  checked?: { comparison: Comparison; audit: Audit };
}

export interface Standing {
  status: FollowUp | 'unchecked' | 'fine' | 'unclear';
  /** Like for like: without back pay, or pay that the log does not hold. */
  paid: Money | null;
  repaid: Money;
  /** What is left of the shortfall, unless it was let go. */
  owed: Money;
  /** Paid minus earned, from the first checked period to this one, with all that was repaid. */
  runningTotal: Money;
}

export interface Ledger<Period> {
  /** Oldest first. */
  periods: (Period & Standing)[];
  owed: Money;
  /** Set when noise and rounding, which should wash out, keep falling one way. */
  drift: { stubs: number; minutes: number } | undefined;
}

/** The periods of a range, oldest first. A comparison keeps its own dates, and the schedule fills the days between. */
export function ledgerRanges(job: Job, range: DateRange | undefined, comparisons: readonly Comparison[]) {
  const scheduled = range ? periodsIn(job, range) : [];
  const ranges: { period: DateRange; comparison?: Comparison }[] = [];
  let next = 0;
  let from = '';
  for (const comparison of [...comparisons, undefined]) {
    const between = { from, to: comparison ? addDays(comparison.periodStart, -1) : '~' };
    for (let period = scheduled[next]; period && period.from <= between.to; period = scheduled[++next]) {
      const part = sharedBy(period, between);
      if (part && part.from <= part.to) ranges.push({ period: part });
      if (period.to > between.to) break;
    }
    if (!comparison) break;
    ranges.push({ period: periodOf(comparison), comparison });
    from = addDays(comparison.periodEnd, 1);
  }
  return ranges;
}

const hasBackPay = ({ stubs }: Comparison): boolean =>
  stubs.some(({ lines }) => lines.some(({ kind }) => kind === 'backPay'));

/** The comparisons that decide how a range stands: its own, or all of them once back pay has to be shared out. */
export function bearingOn(range: DateRange, comparisons: Comparison[]): Comparison[] {
  const fromThen = comparisons.filter(({ periodEnd }) => periodEnd >= range.from);
  return fromThen.some(hasBackPay) ? comparisons : fromThen.filter(({ periodStart }) => periodStart <= range.to);
}

/** What there is to ask for. With gross alone no cause is named, but the stub is still short. */
export const shortfallOf = ({ outcome, findings, shortBy }: Audit): Money =>
  outcome === 'worthAsking' || findings[0]?.cause === 'hoursNeeded' ? shortBy : ZERO;

const backPayIn = ({ setAside }: Audit): Money =>
  sum(setAside.filter(({ kind }) => kind === 'backPay').map(({ amount }) => amount));

/** Among equals, the oldest goes first. */
const PRIORITY: FollowUp[] = ['asked', 'repaid', 'open', 'letGo'];

/**
 * Shares out back pay: to the period that it was said to be for, then to one short by just that much, then by
 * `PRIORITY`. What is left goes to the period that it was paid in.
 */
function repaidByBackPay(periods: readonly LedgerPeriod[]): Map<Comparison, Money> {
  const repaid = new Map<Comparison, Money>();
  let debts: { comparison: Comparison; left: Money }[] = [];
  for (const { checked } of periods) {
    if (!checked) continue;
    const own = { comparison: checked.comparison, left: shortfallOf(checked.audit) };
    let backPay = backPayIn(checked.audit);
    if (backPay.gt(0)) {
      const rank = ({ comparison, left }: (typeof debts)[number]) =>
        comparison.periodStart === checked.comparison.backPayFor
          ? -1
          : PRIORITY.indexOf(comparison.followUp) + (left.equals(backPay) ? 0 : PRIORITY.length);
      for (const debt of [...[...debts].sort((a, b) => rank(a) - rank(b)), own]) {
        const share = backPay.lt(debt.left) ? backPay : debt.left;
        repaid.set(debt.comparison, share.add(repaid.get(debt.comparison) ?? 0));
        [debt.left, backPay] = [debt.left.sub(share), backPay.sub(share)];
      }
      debts = debts.filter(({ left }) => left.gt(0));
    }
    if (own.left.gt(0)) debts.push(own);
  }
  return repaid;
}

/** Chance alone sends four or more the same way, with none back, about one time in eight or less. */
function driftIn(periods: readonly LedgerPeriod[]): Ledger<unknown>['drift'] {
  const drifts = periods.flatMap(({ checked }) => checked?.audit.driftMinutes ?? []).filter((minutes) => minutes !== 0);
  const minutes = addUp(drifts, (each) => each);
  const stubs = drifts.filter((each) => each * minutes > 0).length;
  return stubs >= 4 && stubs > drifts.length * 0.8 ? { stubs, minutes } : undefined;
}

export function ledgerOf<Period extends LedgerPeriod>(oldestFirst: readonly Period[]): Ledger<Period> {
  const byBackPay = repaidByBackPay(oldestFirst);
  let runningTotal = ZERO;

  function standingOf({ earned, checked }: LedgerPeriod): Standing {
    if (!checked) return { status: 'unchecked', paid: null, repaid: ZERO, owed: ZERO, runningTotal };
    const { comparison, audit } = checked;
    const shortfall = shortfallOf(audit);
    const onStubs = byBackPay.get(comparison) ?? ZERO;
    const repaid = comparison.followUp === 'repaid' ? shortfall : onStubs;
    runningTotal = runningTotal.add(audit.gap).add(backPayIn(audit)).add(repaid.sub(onStubs));

    const settled = audit.outcome === 'cannotTell' ? 'unclear' : 'fine';
    const status = shortfall.equals(0) ? settled : repaid.equals(shortfall) ? 'repaid' : comparison.followUp;
    return {
      status,
      paid: earned.add(audit.gap),
      repaid,
      owed: status === 'letGo' ? ZERO : shortfall.sub(repaid),
      runningTotal,
    };
  }

  const periods = oldestFirst.map((period) => ({ ...period, ...standingOf(period) }));
  return { periods, owed: sum(periods.map(({ owed }) => owed)), drift: driftIn(periods) };
}
