import type { Translated } from '../catalogue';
import type { en } from '../en';
import { audit } from './audit';
import { claims } from './claims';
import { common } from './common';
import { logging } from './logging';
import { records } from './records';
import { review } from './review';
import { setup } from './setup';
import { timesheet } from './timesheet';

export const es: Translated<typeof en> = {
  ...common,
  ...logging,
  ...setup,
  ...review,
  ...audit,
  ...claims,
  ...records,
  timesheet,
};
