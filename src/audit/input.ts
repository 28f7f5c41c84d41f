import type { Answers } from '../model/answers';
import type { DateRange } from '../model/calendar';
import type { Log } from '../model/log';
import type { Decimal } from '../model/money';
import type { Paystub } from '../model/paystub';
import type { Role } from '../model/role';
import type { ShiftTimes } from '../model/shift';

export interface AuditInput {
  /** Whole weeks, and 14 days on each side of the period. Planned shifts may be among them. */
  log: Log;
  period: DateRange;
  /** Several add up. */
  stubs: readonly Paystub[];
  /** Their rates, past and present, are the ones that payroll may have used by mistake. */
  roles: readonly Role[];
  tolerance: Decimal;
  /** The phone's, as an ISO 3166 code: `US`. */
  country: string;
  answers: Answers;
  /** Whether a shift that began in the period is still being clocked. */
  clockRunning: boolean;
  /** The employer's record of the period. */
  timecard?: readonly ShiftTimes[];
}
