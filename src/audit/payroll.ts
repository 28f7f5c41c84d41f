import type { DateRange } from '../model/calendar';
import { addUp } from '../model/lists';
import type { Log } from '../model/log';
import type { OtherPay } from '../model/other-pay';
import type { Shift } from '../model/shift';
import { isHoursLine, isShiftLine, type HoursLine, type PayLine } from '../pay/line';
import { price } from '../pay/price';
import { datedWithin, totalsOf, type Totals } from '../pay/totals';

/** Calls the engine. A cause may wrap it, to price roles apart or to print lines elsewhere; none works out pay. */
export type Run = (log: Log) => PayLine[];

/** A period as one payroll would price it: the estimate, or the estimate with some mistakes made. */
export interface Payroll extends Totals {
  log: Log;
  period: DateRange;
  run: Run;
  /** These three hold only what is dated in the period. */
  lines: PayLine[];
  hours: HoursLine[];
  shifts: Shift[];
}

export const shiftsOf = (lines: readonly PayLine[]): Shift[] => [
  ...new Set(lines.filter(isShiftLine).map(({ shift }) => shift)),
];

export const minutesIn = (lines: readonly HoursLine[]): number => addUp(lines, ({ minutes }) => minutes);

export const otherPayIn = (lines: readonly PayLine[]): OtherPay[] =>
  lines.filter((line) => line.kind === 'otherPay').map(({ pay }) => pay);

export function payrollOf(log: Log, period: DateRange, run: Run = price): Payroll {
  const lines = datedWithin(run(log), period);
  const hours = lines.filter(isHoursLine);
  const { minutes, netMinutes, pay, gross } = totalsOf(lines);
  return { log, period, run, lines, hours, shifts: shiftsOf(hours), minutes, netMinutes, pay, gross };
}
