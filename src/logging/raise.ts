import { termsOn } from '../model/dated';
import { exact } from '../model/money';
import type { Role, RolePay } from '../model/role';
import type { Shift } from '../model/shift';

export const paysAlike = (a: RolePay, b: RolePay): boolean =>
  exact(a.rate).equals(exact(b.rate)) && exact(a.tipCredit ?? '0').equals(exact(b.tipCredit ?? '0'));

/** The shifts that a change to a role's pay reaches, at their new pay. A rate that the user typed stays. */
export const repricedBy = (before: Role, after: Role, shifts: readonly Shift[]): Shift[] =>
  shifts.flatMap((shift) => {
    const pay = termsOn(after.pay, shift.start);
    if (shift.roleId !== after.id || paysAlike(pay, termsOn(before.pay, shift.start))) return [];
    const repriced = { ...shift, rate: shift.rateTyped ? shift.rate : pay.rate, tipCredit: pay.tipCredit };
    return paysAlike(repriced, shift) ? [] : repriced;
  });
