import { array, object, type ObjectSchema } from 'yup';
import * as field from './fields';
import type { Id } from './fields';
import type { Punch } from './punch';
import type { Span } from './shift';
import { isZone, type Zone } from './zone';

/** The shift that is running. There is at most one, and it is stored at each tap. */
export interface Clock {
  id: 'clock';
  roleId: Id;
  zone: Zone;
  start: Punch;
  breaks: Span[];
  onBreakSince: Punch | null;
}

export const clockSchema: ObjectSchema<Clock> = object({
  id: field.oneOf(['clock']),
  roleId: field.id,
  zone: field.textThat('zone', isZone),
  start: field.punch,
  breaks: array(object({ start: field.punch, end: field.punch })).defined(),
  onBreakSince: field.punch.nullable(),
});
