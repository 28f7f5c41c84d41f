import { dayOf, isWithin, type DateRange } from '../model/calendar';
import { onPayroll, type Log } from '../model/log';
import { decimalsOf, exact, toDecimal, type Money } from '../model/money';
import { earnedOver } from '../pay/bonus';
import { datesNeeded } from '../pay/dates-needed';
import { rulesOf } from '../pay/rules';
import { workweekOn } from '../pay/workweek';
import type { AuditInput } from './input';
import { otherPayIn, payrollOf, type Payroll } from './payroll';
import { readingsOf, type Reading } from './reading';
import { readStubs, withMisnamedPay, type Stub } from './stub';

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

/** Keeps only the shifts that bear on the period, since they are priced again for every suspect. */
function estimateOf(log: Log, period: DateRange): Payroll {
  const history = rulesOf(log.job);
  const bonuses = log.otherPay.filter(({ date }) => isWithin(date, period));
  const { first } = workweekOn(history, Math.min(dayOf(period.from), ...bonuses.map((pay) => earnedOver(pay).first)));
  const { last } = workweekOn(history, dayOf(period.to));
  const reachesBack = history.some(({ set }) => set.rollingDay ?? set.consecutiveHours);
  const from = reachesBack ? dayOf(datesNeeded(log, period).from) : first;
  const shifts = log.shifts.filter(({ start, end }) => from <= dayOf(end) && dayOf(start) <= last + 1);
  return payrollOf({ ...log, shifts }, period);
}

export function caseFileOf(input: AuditInput): CaseFile {
  const log = onPayroll(input.log);
  const estimate = estimateOf(log, input.period);

  const decimals = decimalsOf(log.job.currency);
  const round = (amount: Money) => exact(toDecimal(amount, decimals));
  const tolerance = exact(input.tolerance);
  const read = readStubs(input.stubs, otherPayIn(estimate.lines), tolerance, round);
  const stub = withMisnamedPay(read, round(estimate.gross));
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
