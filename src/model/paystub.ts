import { array, object, type ObjectSchema } from 'yup';
import * as field from './fields';
import type { Hours } from './hours';
import type { Decimal } from './money';
import { OTHER_PAY_KINDS } from './other-pay';

/** `backPay` is money for an earlier period, so it is never compared with this one. */
export const STUB_LINE_KINDS = ['regular', 'overtime', 'double', 'premium', ...OTHER_PAY_KINDS, 'backPay'] as const;
export type StubLineKind = (typeof STUB_LINE_KINDS)[number];

/** An earnings line, as printed. `null` is "not entered", never 0. */
export interface StubLine {
  kind: StubLineKind;
  label: string;
  hours: Hours | null;
  rate: Decimal | null;
  amount: Decimal | null;
}

/** One paystub, as printed. `null` is "not entered", never 0. */
export interface Paystub {
  regularHours: Hours | null;
  overtimeHours: Hours | null;
  doubleHours: Hours | null;
  gross: Decimal;
  lines: StubLine[];
}

const lineSchema: ObjectSchema<StubLine> = object({
  kind: field.oneOf(STUB_LINE_KINDS),
  label: field.name,
  hours: field.hours.nullable(),
  rate: field.decimal.nullable(),
  amount: field.signedDecimal.nullable(),
});

export const paystubSchema: ObjectSchema<Paystub> = object({
  regularHours: field.hours.nullable(),
  overtimeHours: field.hours.nullable(),
  doubleHours: field.hours.nullable(),
  gross: field.decimal,
  lines: array(lineSchema).defined(),
});
