import { number, object, string, type ObjectSchema } from 'yup';
import * as field from './fields';
import type { Id, Timestamp } from './fields';
import type { Decimal } from './money';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MAX_WORKER_NAME_LENGTH = 80;

/** What holds for the whole app. Currency, pay periods, overtime and rounding belong to a `Job`. */
export interface Settings {
  id: 'settings';
  longShiftHours: number;
  stubTolerance: Decimal;
  disclaimerSeen: boolean;
  /** `null` follows the phone. */
  language: Language | null;
  /** For the message to payroll and the statement. May be empty. */
  workerName: string;
  /** The job that Period, Tools and Settings show. `null` is the first. */
  currentJobId: Id | null;
  lastBackupAt: Timestamp | null;
  /** When the first change was made that no backup holds. */
  unbackedSince: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  longShiftHours: 12,
  stubTolerance: '1.00',
  disclaimerSeen: false,
  language: null,
  workerName: '',
  currentJobId: null,
  lastBackupAt: null,
  unbackedSince: null,
};

export const settingsSchema: ObjectSchema<Settings> = object({
  id: field.oneOf(['settings']),
  longShiftHours: number().defined().positive().max(24),
  stubTolerance: field.decimal,
  disclaimerSeen: field.flag,
  language: field.oneOf(LANGUAGES).nullable(),
  workerName: string().defined().max(MAX_WORKER_NAME_LENGTH),
  currentJobId: field.id.nullable(),
  lastBackupAt: field.timestamp.nullable(),
  unbackedSince: field.timestamp.nullable(),
});
