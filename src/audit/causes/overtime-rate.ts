import type { Log } from '../../model/log';
import { raisesOvertime } from '../../model/other-pay';
import { isPastLimit, usesRegularRate, type PayLine } from '../../pay/line';
import { shiftsOf } from '../payroll';
import { overtimeWhere } from './overtime-bands';
import { withShifts, withTerms, type PayCause, type Suspect } from './suspect';

const isOnRegularRate = (line: PayLine): boolean =>
  isPastLimit(line) && usesRegularRate(line) && !line.rate.equals(line.week.regularRate);

const onShiftRate = (log: Log): Log => withTerms(log, { base: 'shiftRate' });

export const tippedOvertimeOnCashWage: PayCause = (payroll) => {
  const concerned = overtimeWhere(payroll, isOnRegularRate);
  if (concerned.shifts.every(({ tipCredit }) => tipCredit === null)) return [];
  const withoutCredit = (log: Log) => withShifts(log, (shift) => ({ ...shift, tipCredit: null }));
  return [withoutCredit, onShiftRate].map((alter) => ({
    ...concerned,
    reason: { cause: 'tippedOvertimeOnCashWage' },
    alter,
  }));
};

const withBonusesAsGifts = (log: Log): Log => ({
  ...log,
  otherPay: log.otherPay.map((pay) => (raisesOvertime(pay.kind) ? { ...pay, kind: 'giftBonus' } : pay)),
});

export const overtimeOnBaseRate: PayCause = (payroll) => {
  const suspects: Suspect[] = [];
  const bonuses = payroll.lines.filter((line) => line.kind === 'bonus');
  if (bonuses.length > 0) {
    suspects.push({
      reason: { cause: 'overtimeOnBaseRate', leftOut: 'bonus' },
      shifts: shiftsOf(bonuses.flatMap(({ week }) => week.lines)),
      concerns: ({ kind }) => kind === 'bonus',
      alter: withBonusesAsGifts,
    });
  }
  const { shifts } = overtimeWhere(payroll, isOnRegularRate);
  if (shifts.length > 0 && shifts.every(({ tipCredit }) => tipCredit === null)) {
    const hasDifferentials = payroll.hours.some(
      (line) => isOnRegularRate(line) && line.week.lines.some(({ kind }) => kind === 'differential'),
    );
    suspects.push({
      reason: { cause: 'overtimeOnBaseRate', leftOut: hasDifferentials ? 'differentials' : 'otherRates' },
      shifts,
      concerns: (line) => line.kind === 'bonus' || isOnRegularRate(line),
      alter: onShiftRate,
      isUnusual: !hasDifferentials,
    });
  }
  return suspects;
};
