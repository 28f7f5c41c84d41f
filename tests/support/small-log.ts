import { shiftIn } from '../../src/logging/copy';
import { addDays } from '../../src/model/calendar';
import { changeTerms } from '../../src/model/dated';
import { newJob } from '../../src/model/job';
import { wallTimeAt } from '../../src/model/punch';
import { NO_RECORDS } from '../../src/model/records';
import { newRole } from '../../src/model/role';
import { setupFrom } from '../../src/model/setup';
import { punchesShowing } from '../../src/model/zone';
import { termsOfRuleSet } from '../../src/pay/rule-sets';
import { wordsFor } from '../../src/words/words';

// A barista in New York at 20.00 an hour, on the evening of Friday 8 January 2027.

export const ZONE = 'America/New_York';
export const WEEK = { from: '2027-01-04', to: '2027-01-10' };
export const WEEKDAYS = [0, 1, 2, 3, 4].map((day) => addDays(WEEK.from, day));

let made = 0;
export const stamper = { newId: () => `id-${++made}`, now: '2027-01-08T23:00:00.000Z' };

export const words = wordsFor('en', { country: 'US', uses24HourClock: true });
export const reader = { words, today: '2027-01-08' };

export const role = newRole(
  { id: 'barista', jobId: 'job', name: 'Barista', createdAt: stamper.now },
  { rate: '20.00', tipCredit: null },
);

export function setupUnder(ruleSet = 'basic', terms = {}, records = {}) {
  const job = newJob({ id: 'job', currency: 'USD', createdAt: stamper.now });
  const ruled = {
    ...job,
    rulesChosen: true,
    terms: changeTerms(job.terms, { ...termsOfRuleSet(ruleSet), ...terms }, null),
  };
  return setupFrom({ ...NO_RECORDS, jobs: [ruled], roles: [role], ...records }, 'USD');
}

/** `spanOn('2027-01-04', '22:00-06:00')` */
export function spanOn(date, times) {
  const [start, end] = times.split('-');
  const punch = (day, time) => punchesShowing(wallTimeAt(day, time), ZONE)[0];
  return { start: punch(date, start), end: punch(addDays(date, end <= start ? 1 : 0), end) };
}

export const shiftOn = (date, times, more = {}) => ({
  ...shiftIn(role, { ...spanOn(date, times), zone: ZONE, breaks: [] }, stamper),
  ...more,
});

export const entriesOf = (shifts, otherPay = []) => ({ shifts, otherPay });
