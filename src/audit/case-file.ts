import { isWithin } from '../model/calendar';
import { onPayroll } from '../model/log';
import { decimalsOf, exact, toDecimal, type Money } from '../model/money';
import { punchDate } from '../model/punch';
import { datesNeeded } from '../pay/dates-needed';
import type { AuditInput } from './input';
import { otherPayIn, payrollOf, type Payroll } from './payroll';
import { readingsOf, type Reading } from './reading';
import { readStubs, type Stub } from './stub';

/** What every step of an audit works from. */
export interface CaseFile {
  input: AuditInput;
  estimate: Payroll;
  stub: Stub;
  readings: [Reading, ...Reading[]];
  /** The shown estimate minus the stub, like for like. */
  shortfall: Money;
  tolerance: Money;
  /** The currency's smallest amount, and rounding to it. */
  cent: number;
  round: (amount: Money) => Money;
}

export function caseFileOf(input: AuditInput): CaseFile {
  const log = onPayroll(input.log);
  const needed = datesNeeded(log, input.period);
  const shifts = log.shifts.filter(({ start }) => isWithin(punchDate(start), needed));
  const estimate = payrollOf({ ...log, shifts }, input.period);

  const decimals = decimalsOf(log.job.currency);
  const round = (amount: Money) => exact(toDecimal(amount, decimals));
  const tolerance = exact(input.tolerance);
  const stub = readStubs(input.stubs, otherPayIn(estimate.lines), tolerance, round);
  const shortfall = round(estimate.gross).sub(stub.pay);
  return {
    input,
    estimate,
    stub,
    readings: readingsOf(stub, estimate),
    shortfall,
    tolerance,
    cent: 10 ** -decimals,
    round,
  };
}
