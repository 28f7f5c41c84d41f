import { object, type ObjectSchema } from 'yup';
import type { History } from './dated';
import * as field from './fields';
import type { Id, Timestamp } from './fields';
import type { Decimal } from './money';

export interface RolePay {
  /** The cash wage for an hour. */
  rate: Decimal;
  /** What the employer counts of tips toward each hour's wage. It is not cash. */
  tipCredit: Decimal | null;
}

export interface Role {
  id: Id;
  jobId: Id;
  name: string;
  /** The default rate, with each raise. */
  pay: History<RolePay>;
  colour: string;
  archived: boolean;
  createdAt: Timestamp;
}

/** Each stands out from the cards of both themes. */
export const ROLE_COLOURS = {
  teal: '#0E9384',
  orange: '#DD6B20',
  violet: '#8B5CF6',
  pink: '#DB4C8F',
  green: '#4C9A2A',
  blue: '#2E86DE',
  gold: '#A98307',
  grey: '#7A8699',
} as const;

/** The first colour that no role has yet; after that they repeat. */
export function nextRoleColour(roles: readonly Pick<Role, 'colour'>[]): string {
  const colours = Object.values(ROLE_COLOURS);
  const unused = colours.find((colour) => roles.every((role) => role.colour !== colour));
  return unused ?? colours[roles.length % colours.length] ?? ROLE_COLOURS.teal;
}

export const newRole = (
  given: Pick<Role, 'id' | 'jobId' | 'name' | 'createdAt'> & Partial<Role>,
  pay: RolePay,
  others: readonly Role[] = [],
): Role => ({ pay: [{ from: null, ...pay }], colour: nextRoleColour(others), archived: false, ...given });

export const roleSchema: ObjectSchema<Role> = object({
  id: field.id,
  jobId: field.id,
  name: field.name.min(1),
  pay: field.historyOf<RolePay>(object({ rate: field.rate, tipCredit: field.decimal.nullable() })),
  colour: field.textThat('colour', (text) => /^#[\da-f]{6}$/i.test(text)),
  archived: field.flag,
  createdAt: field.timestamp,
});
