import { array, boolean, number, object, string, type ObjectSchema, type Schema } from 'yup';
import { isDate } from './calendar';
import type { History } from './dated';
import { isHours } from './hours';
import { isClockTime, isPunch } from './punch';

/** ASCII only, because ids are indexed. */
export type Id = string;

/** When a record was written, in UTC: `2027-01-04T14:00:00.000Z`. */
export type Timestamp = string;

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_RATE = 10_000;

/** Text that passes a check. A failure carries `kind` as its type. */
export const textThat = (kind: string, check: (text: string) => boolean) =>
  string().defined().test({ name: kind, skipAbsent: true, test: check });

export const oneOf = <Choice extends string>(choices: readonly Choice[]) => string<Choice>().defined().oneOf(choices);

const isDecimal = (text: string): boolean => /^\d{1,12}(\.\d{1,6})?$/.test(text);

export const id = textThat('id', (text) => /^[\w:.-]{1,64}$/.test(text));
export const flag = boolean().defined();
export const whole = number().defined().integer();
export const date = textThat('date', isDate);
export const clockTime = textThat('time', isClockTime);
export const punch = textThat('punch', isPunch);
export const timestamp = textThat('timestamp', (text) => /^.{10}T[\d:.]+Z$/.test(text) && !isNaN(Date.parse(text)));
export const decimal = textThat('decimal', isDecimal);
export const signedDecimal = textThat('decimal', (text) => isDecimal(text.replace(/^-/, '')));
export const rate = textThat('rate', (text) => isDecimal(text) && Number(text) > 0 && Number(text) <= MAX_RATE);
export const hours = textThat('hours', isHours);
export const name = string().defined().max(MAX_NAME_LENGTH);
export const note = string().defined().max(MAX_NOTE_LENGTH);

const isInOrder = (starts: unknown[]): boolean =>
  starts.every((from, index) => index === 0 || (from ?? '') > (starts[index - 1] ?? ''));

export function historyOf<Terms extends object>(terms: ObjectSchema<Terms>): Schema<History<Terms>> {
  const entries: Schema = array(object({ from: date.nullable() }).concat(terms))
    .defined()
    .min(1)
    .test('order', (list: unknown[]) => isInOrder(list.map((entry) => (Object(entry) as { from?: unknown }).from)));
  // yup has no type for an array that is never empty.
  return entries as Schema<History<Terms>>;
}

export const isSameName = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();
