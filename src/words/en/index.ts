import { audit } from './audit';
import { claims } from './claims';
import { common } from './common';
import { logging } from './logging';
import { records } from './records';
import { review } from './review';
import { setup } from './setup';
import { timesheet } from './timesheet';

export const en = { ...common, ...logging, ...setup, ...review, ...audit, ...claims, ...records, timesheet };
