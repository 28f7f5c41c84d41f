import type { IsoDate } from '../model/calendar';
import { termsOn } from '../model/dated';
import type { Id } from '../model/fields';
import { exact, type Decimal } from '../model/money';
import type { Role, RolePay } from '../model/role';
import type { Entries } from '../model/setup';

const differ = (a: Decimal | null, b: Decimal | null): boolean => !exact(a ?? '0').equals(exact(b ?? '0'));

/** The entries that a change to a role's pay reaches, at their new pay. A rate that the user typed stays. */
export function repricedBy(before: Role, after: Role, { shifts, otherPay }: Entries): Entries {
  function newPayOn(date: IsoDate, roleId: Id | null): RolePay[] {
    const pay = termsOn(after.pay, date);
    return roleId === after.id && pay !== termsOn(before.pay, date) ? [pay] : [];
  }
  return {
    shifts: shifts.flatMap((shift) =>
      newPayOn(shift.start, shift.roleId)
        .map(({ rate, tipCredit }) => ({ ...shift, rate: shift.rateTyped ? shift.rate : rate, tipCredit }))
        .filter(({ rate, tipCredit }) => differ(rate, shift.rate) || differ(tipCredit, shift.tipCredit)),
    ),
    otherPay: otherPay.flatMap((pay) =>
      newPayOn(pay.date, pay.roleId)
        .filter(({ rate }) => differ(rate, pay.rate))
        .map(({ rate }) => ({ ...pay, rate })),
    ),
  };
}
