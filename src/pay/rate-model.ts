import type { Id } from '../model/fields';
import type { Log } from '../model/log';
import { exact, toDecimal, type Decimal } from '../model/money';

export interface Proposal {
  kind: 'amount' | 'percent';
  value: Decimal;
  /** `null` is every role. */
  roleId: Id | null;
}

/** An employer would quote a raised rate in cents, so a percent is rounded before it is used. */
const proposedRate = (rate: Decimal, { kind, value }: Proposal): Decimal =>
  kind === 'amount' ? value : toDecimal(exact(rate).mul(exact(value).add(100)).div(100), 2);

/** The log as it would be at the proposed rate, for the same engine to price. */
export const withProposal = (log: Log, proposal: Proposal): Log => ({
  ...log,
  shifts: log.shifts.map((shift) =>
    (proposal.roleId ?? shift.roleId) === shift.roleId ? { ...shift, rate: proposedRate(shift.rate, proposal) } : shift,
  ),
});
