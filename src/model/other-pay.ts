import { object, type ObjectSchema } from 'yup';
import type { IsoDate } from './calendar';
import * as field from './fields';
import type { Id, Timestamp } from './fields';
import { exactHours, type Hours } from './hours';
import { exact, type Decimal, type Money } from './money';

export const OTHER_PAY_KINDS = [
  'leave',
  'tips',
  'promisedBonus',
  'productionBonus',
  'giftBonus',
  'onCall',
  'other',
] as const;
export type OtherPayKind = (typeof OTHER_PAY_KINDS)[number];

/** Pay that is not for time worked: an `amount`, or else `hours` at a role's `rate`. */
export interface OtherPay {
  id: Id;
  jobId: Id;
  kind: OtherPayKind;
  date: IsoDate;
  /** The first day that it was earned over. `null` is the workweek of `date` alone. */
  earnedFrom: IsoDate | null;
  amount: Decimal | null;
  hours: Hours | null;
  roleId: Id | null;
  rate: Decimal | null;
  /** Sick leave, unlike holidays and vacation, never counts toward an overtime limit. */
  sick: boolean;
  note: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

type Essential = 'id' | 'jobId' | 'kind' | 'date' | 'createdAt';

export const newOtherPay = (given: Pick<OtherPay, Essential> & Partial<OtherPay>): OtherPay => ({
  earnedFrom: null,
  amount: null,
  hours: null,
  roleId: null,
  rate: null,
  sick: false,
  note: '',
  updatedAt: given.createdAt,
  ...given,
});

export const otherPayAmount = ({ amount, hours, rate }: OtherPay): Money =>
  amount === null ? exactHours(hours ?? '0').mul(exact(rate ?? '0')) : exact(amount);

/** Whether pay of this kind belongs in a regular rate (29 CFR 778.208, 778.223). */
export const raisesOvertime = (kind: OtherPayKind): boolean =>
  kind === 'promisedBonus' || kind === 'productionBonus' || kind === 'onCall';

export const otherPaySchema: ObjectSchema<OtherPay> = object({
  id: field.id,
  jobId: field.id,
  kind: field.oneOf(OTHER_PAY_KINDS),
  date: field.date,
  earnedFrom: field.date.nullable(),
  amount: field.decimal.nullable(),
  hours: field.hours.nullable(),
  roleId: field.id.nullable(),
  rate: field.rate.nullable(),
  sick: field.flag,
  note: field.note,
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
});
