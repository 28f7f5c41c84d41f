import { isWithin, type DateRange } from '../model/calendar';
import type { Comparison } from '../model/comparison';
import { onPayroll, type Log } from '../model/log';
import type { Money } from '../model/money';
import type { Paystub } from '../model/paystub';
import { punchDate } from '../model/punch';
import { covers, periodOf } from '../model/range';
import type { Records } from '../model/records';
import { ofJob, type Entries, type Setup } from '../model/setup';
import type { Timecard } from '../model/timecard';
import { doubleCounted, isWorked, priceJob, type PricedShift } from '../pay/job-pay';
import type { PayLine } from '../pay/line';
import { datedWithin, totalsOf, type Totals } from '../pay/totals';
import { audit } from './audit';
import type { Audit } from './finding';

/** The audit also tries the periods this many days to each side. */
export const DAYS_AROUND = 14;

/** All that is known about the days around a period. */
export interface Evidence extends Pick<Records, 'timecards' | 'clocks'> {
  entries: Entries;
}

/** What the current job's paystub for one period should hold. */
export interface PayrollPeriod {
  period: DateRange;
  log: Log;
  lines: PayLine[];
  totals: Totals;
  /** Those that were worked. */
  shifts: PricedShift[];
  planned: PricedShift[];
  /** Tips that are left out, since they do not go through payroll. */
  cashTips: Money;
  countedTwice: number;
  clockRunning: boolean;
  timecard: Timecard | undefined;
}

export function payrollPeriod(
  period: DateRange,
  setup: Setup,
  { entries, timecards, clocks }: Evidence,
): PayrollPeriod {
  const { job } = setup;
  const pay = priceJob(job, setup, entries);
  const { otherPay } = onPayroll(pay.log);
  const isOnPayroll = (line: PayLine) => line.kind !== 'otherPay' || otherPay.includes(line.pay);
  const earned = datedWithin(pay.lines, period);
  const lines = earned.filter(isOnPayroll);
  const shifts = datedWithin(pay.shifts, period);
  const isOwn = (roleId: string) => ofJob(setup.roles, job).some(({ id }) => id === roleId);
  return {
    period,
    log: pay.log,
    lines,
    totals: totalsOf(lines),
    shifts: shifts.filter(isWorked),
    planned: shifts.filter((shift) => !isWorked(shift)),
    cashTips: totalsOf(earned.filter((line) => !isOnPayroll(line))).gross,
    countedTwice: doubleCounted(shifts.filter(isWorked), setup),
    clockRunning: clocks.some(({ roleId, start }) => isOwn(roleId) && isWithin(punchDate(start), period)),
    timecard: ofJob(timecards, job).find((timecard) => covers(periodOf(timecard), period)),
  };
}

/** What the user has said of a period's stubs. */
export type Paid = Pick<Comparison, 'stubs' | 'answers' | 'backPayFor'>;

const withBackPayAsWages = (stub: Paystub): Paystub => ({
  ...stub,
  lines: stub.lines.filter(({ kind }) => kind !== 'backPay'),
});

export const auditOf = (
  { log, period, clockRunning, timecard }: PayrollPeriod,
  { stubs, answers, backPayFor }: Paid,
  { roles, settings }: Setup,
  country: string,
): Audit =>
  audit({
    log,
    period,
    stubs: backPayFor === period.from ? stubs.map(withBackPayAsWages) : stubs,
    // Only payroll can settle a doubt about the workweek, so the default holds and the message asks them.
    answers: answers.workweek === 'notSure' ? { ...answers, workweek: 'no' } : answers,
    country,
    clockRunning,
    roles: ofJob(roles, log.job),
    tolerance: settings.stubTolerance,
    timecard: timecard?.entries,
  });
