import { nearestMinutes } from '../model/hours';
import { addUp } from '../model/lists';
import { sum } from '../model/money';
import { otherPayAmount } from '../model/other-pay';
import { BANDS, type Band } from '../pay/line';
import { otherPayIn, type Payroll } from './payroll';
import { printedRates, type Stub } from './stub';

/** One way to read a stub's hours. Here the bands are exclusive, as the engine's are. */
export interface Reading extends Stub {
  /** The regular row pays every hour, and the overtime rows only the extra: 45 h, and 5 h at 0.5×. */
  isHalfTime: boolean;
}

/** How many more minutes the stub has in a band. Hours that were not entered are taken to agree. */
export const minutesOver = (reading: Reading, payroll: Payroll, band: Band): number =>
  (reading.minutes[band] ?? payroll.minutes[band]) - payroll.minutes[band];

export const netMinutesOver = (reading: Reading, payroll: Payroll): number =>
  addUp(BANDS, (band) => minutesOver(reading, payroll, band));

function asHalfTime(reading: Reading): Reading[] {
  const { regular, overtime, double } = reading.minutes;
  const past = (overtime ?? 0) + (double ?? 0);
  if (past === 0 || regular === null || regular < past) return [];
  return [{ ...reading, isHalfTime: true, minutes: { regular: regular - past, overtime, double } }];
}

/** Some stubs count paid leave among the regular hours. */
function withLeaveApart(reading: Reading, estimate: Payroll): Reading[] {
  const { minutes, rows, otherPaid } = reading;
  const leave = otherPayIn(estimate.lines).filter(({ kind }) => kind === 'leave');
  const regular = (minutes.regular ?? 0) - addUp(leave, ({ hours }) => nearestMinutes(hours ?? '0'));
  if (regular < 0 || regular === minutes.regular || !otherPaid.get('leave')?.equals(0)) return [];
  const amount = sum(leave.map(otherPayAmount));
  const moved = rows && { ...rows, regular: rows.regular.sub(amount), other: rows.other.add(amount) };
  return [
    { ...reading, minutes: { ...minutes, regular }, rows: moved, otherPaid: new Map(otherPaid).set('leave', amount) },
  ];
}

/** Whether the money is about what the hours come to when none of them is counted twice. */
function paysWholeOvertime({ minutes, pay }: Stub, estimate: Payroll): boolean {
  const weighted = ({ regular, overtime, double }: Stub['minutes']) =>
    Number(regular) + 1.5 * Number(overtime) + 2 * Number(double);
  const paidFor =
    (weighted(estimate.minutes) * Number(pay.sub(estimate.pay.other))) / Number(estimate.gross.sub(estimate.pay.other));
  return Math.abs(paidFor - weighted(minutes)) < (Number(minutes.overtime) + Number(minutes.double)) / 10;
}

/** What the rates or the money say of the layout, if anything. A tipped worker's half time can exceed the cash wage. */
function showsHalfTime(stub: Stub, estimate: Payroll): boolean | undefined {
  const overtime = stub.earnings.find(({ kind }) => kind === 'overtime')?.rate?.valueOf();
  const regular = printedRates(stub);
  if (overtime === undefined || regular.length === 0) return paysWholeOvertime(stub, estimate) ? false : undefined;
  if (overtime < Math.min(...regular) * 0.75) return true;
  const isTipped = estimate.shifts.some(({ tipCredit }) => tipCredit !== null);
  return overtime > Math.max(...regular) * 1.4 && !isTipped ? false : undefined;
}

/** Every way that the stub can be read, the nearest to the log's hours first. */
export function readingsOf(stub: Stub, estimate: Payroll): [Reading, ...Reading[]] {
  const { regular, overtime, double } = stub.minutes;
  const plain: Reading = {
    ...stub,
    isHalfTime: false,
    minutes: { regular, overtime: overtime ?? 0, double: double ?? 0 },
  };
  const halfTime = asHalfTime(plain);
  const isHalfTime = halfTime.length > 0 && showsHalfTime(stub, estimate);
  const readings = [...(isHalfTime === true ? [] : [plain]), ...(isHalfTime === false ? [] : halfTime)];
  readings.push(...readings.flatMap((reading) => withLeaveApart(reading, estimate)));
  if (double === null && estimate.minutes.double > 0)
    readings.push({ ...plain, minutes: { ...plain.minutes, double } });

  const distance = (reading: Reading) => Math.abs(netMinutesOver(reading, estimate));
  const [nearest = plain, ...others] = readings.sort((a, b) => distance(a) - distance(b));
  return [nearest, ...others];
}
