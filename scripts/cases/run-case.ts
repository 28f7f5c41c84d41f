import { audit, type AuditInput } from '../../src/audit/audit';
import { NO_ANSWERS } from '../../src/model/answers';
import type { DateRange } from '../../src/model/calendar';
import type { Log } from '../../src/model/log';
import { toAmount } from '../../src/model/money';
import type { Paystub } from '../../src/model/paystub';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { price } from '../../src/pay/price';
import { datedWithin, totalsOf } from '../../src/pay/totals';
import { readCase } from './read-case';

/** A case is audited as on a phone in the US, with the default settings and no question answered. */
export const auditInputOf = (log: Log, period: DateRange, stubs: Paystub[]): AuditInput => ({
  log,
  period,
  stubs,
  roles: [],
  tolerance: DEFAULT_SETTINGS.stubTolerance,
  country: 'US',
  answers: NO_ANSWERS,
  clockRunning: false,
});

function auditOf(log: Log, period: DateRange, stub: Paystub): object {
  const { outcome, findings, shortBy } = audit(auditInputOf(log, period, [stub]));
  return { outcome, causes: findings.map(({ cause }) => cause), shortBy: toAmount(shortBy, log.job.currency) };
}

/** A case's result, or the reason that it cannot be run. */
export function runCase(input: unknown): object {
  const { id = null } = Object(input) as { id?: unknown };
  try {
    const { log, period, stub } = readCase(input);
    const { minutes, gross } = totalsOf(datedWithin(price(log), period));
    return {
      id,
      regularMinutes: minutes.regular,
      overtimeMinutes: minutes.overtime,
      doubleMinutes: minutes.double,
      gross: toAmount(gross, log.job.currency),
      ...(stub && { audit: auditOf(log, period, stub) }),
    };
  } catch (error) {
    return { id, error: error instanceof Error ? error.message : String(error) };
  }
}
