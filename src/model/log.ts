import type { Differential } from './differential';
import type { Job } from './job';
import type { OtherPay } from './other-pay';
import { isPlanned, type Shift } from './shift';

/** One job's records over some weeks, in any order: all that pricing needs. */
export interface Log {
  job: Job;
  differentials: readonly Differential[];
  shifts: readonly Shift[];
  otherPay: readonly OtherPay[];
}

/** Without planned shifts, which never enter an estimate, a comparison, an export or a statement. */
export const earned = (log: Log): Log => ({ ...log, shifts: log.shifts.filter((shift) => !isPlanned(shift)) });

/** What a paystub should hold: earned pay, less tips that do not go through payroll. */
export const onPayroll = (log: Log): Log => ({
  ...earned(log),
  otherPay: log.otherPay.filter((pay) => pay.kind !== 'tips' || log.job.tipsThroughPayroll !== false),
});
