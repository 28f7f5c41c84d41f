import { audit, type AuditInput } from '../../src/audit/audit';
import type { Audit } from '../../src/audit/finding';
import { NO_ANSWERS, type Answers } from '../../src/model/answers';
import { addDays } from '../../src/model/calendar';
import { exact, sum, toDecimal } from '../../src/model/money';
import { readCase } from './read-case';
import { auditInputOf } from './run-case';

// Short ways to write a worked case in a test. Days are of January 2027, in New York; the 4th is a Monday.

export const ZONE = 'America/New_York';
export const WEEK = { from: '2027-01-04', to: '2027-01-10' };
export const FORTNIGHT = { from: '2027-01-04', to: '2027-01-17' };
export const MON_TO_FRI = [4, 5, 6, 7, 8];

/** `shift(4, '09:00-17:00')`, at 20.00 unless `more` says otherwise. */
export function shift(day: number, times: string, more: object = {}) {
  const [start = '', end = ''] = times.split('-');
  const punch = (days: number, time: string) => `${addDays('2026-12-31', days)}T${time}-05:00`;
  return { start: punch(day, start), end: punch(day + Number(end < start), end), rate: '20.00', ...more };
}

export const shifts = (days: number[], times: string, more?: object) => days.map((day) => shift(day, times, more));

/** A stub from lines such as `regular 40 20.00 800.00` and `tips 55.00`. */
export function stubOf(...printed: string[]) {
  const lines = printed.map((line) => {
    const [kind, ...figures] = line.split(' ');
    const [amount = '0', rate = null, hours = null] = figures.reverse();
    return { kind, hours, rate, amount };
  });
  const gross = toDecimal(sum(lines.map(({ amount }) => exact(amount))), 2);
  return { gross, lines };
}

export const threeFields = (regularHours: string, overtimeHours: string, gross: string) => ({
  regularHours,
  overtimeHours,
  gross,
});

export interface Example extends Partial<
  Pick<AuditInput, 'period' | 'roles' | 'tolerance' | 'country' | 'clockRunning' | 'timecard'>
> {
  job?: object;
  differentials?: object[];
  shifts: object[];
  otherPay?: object[];
  answers?: Partial<Answers>;
}

/** One week under US federal rules, with every setting confirmed, unless the example says otherwise. */
export function inputOf(
  { job, differentials, shifts: worked, otherPay, answers, ...more }: Example,
  ...stubs: object[]
): AuditInput {
  const given = {
    job: { timeZone: ZONE, rules: 'us-federal', workweekStart: '2027-01-04T00:00', ...job },
    differentials,
    shifts: worked,
    otherPay,
    period: WEEK,
  };
  const paystubs = stubs.flatMap((stub) => readCase({ ...given, stub }).stub ?? []);
  return { ...auditInputOf(readCase(given).log, WEEK, paystubs), answers: { ...NO_ANSWERS, ...answers }, ...more };
}

/** The audit, and its gist: `worthAsking: missingShift 160.00; short by 160.00`. */
export function audited(example: Example, ...stubs: object[]): Audit & { gist: string } {
  const result = audit(inputOf(example, ...stubs));
  const { outcome, findings, relation, shortBy } = result;
  const causes = findings
    .map(({ cause, amount }) => `${cause} ${toDecimal(amount, 2)}`)
    .join(relation === 'together' ? ' and ' : ' or ');
  const short = outcome === 'worthAsking' ? `; short by ${toDecimal(shortBy, 2)}` : '';
  return { ...result, gist: causes ? `${outcome}: ${causes}${short}` : outcome };
}
