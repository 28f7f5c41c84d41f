/** Random logs that crowd the awkward cases together: clock changes, edges of days, overlaps and long strings of work. */
import fc from 'fast-check';
import { addDays, dayOf, MINUTES_PER_DAY, WEEKDAYS } from '../../src/model/calendar';
import { newJob, ROUNDING_STEPS } from '../../src/model/job';
import { newOtherPay, OTHER_PAY_KINDS } from '../../src/model/other-pay';
import { clockTimeOf, punchFrom } from '../../src/model/punch';
import { newShift } from '../../src/model/shift';
import { termsOfRuleSet } from '../../src/pay/rule-sets';
import { zoneOffset } from './naive-pay';

const JOB = newJob({ id: 'job', currency: 'USD', createdAt: '2024-01-01T00:00:00.000Z' });

/** A zone, and a date on which its clocks change if they ever do. */
const PLACES = [
  ['America/Los_Angeles', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/St_Johns', '2027-03-14'],
  ['America/St_Johns', '2027-11-07'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-04-04'],
  ['Asia/Kathmandu', '2028-02-29'],
];
const DIFFERENTIAL_IDS = ['d0', 'd1', 'd2'];

/** Shrinking a failing log takes minutes, and the difference already names the shift and the rule. */
export const UNSHRUNK = { endOnFailure: true };

const between = (min, max) => fc.integer({ min, max });
const weighted = (...choices) => fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const seldom = (arbitrary, usual = null) => weighted([4, fc.constant(usual)], [1, arbitrary]);
const listOf = (arbitrary, minLength, maxLength) => fc.array(arbitrary, { minLength, maxLength, size: 'max' });
const cents = (min, max) => between(min, max).map((amount) => (amount / 100).toFixed(2));
const createdAt = (order) => new Date(Date.UTC(2026, 0, 1) + order).toISOString();

/** Clocks change between 23:00 and 04:00, so edges are often put there. */
const clockTime = fc
  .oneof(
    between(-2, 8).map((halves) => halves * 30),
    between(0, 1439),
  )
  .map(clockTimeOf);

const limit = (min, max) => fc.option(between(min * 4, max * 4).map((quarters) => quarters / 4));

const CONTRACT = {
  weeklyOtHours: limit(10, 60),
  dailyOtHours: limit(4, 12),
  dailyDoubleHours: limit(6, 16),
  otMultiplier: fc.constantFrom('1.5', '1.25', '1.75', '1'),
  doubleMultiplier: fc.constantFrom('2', '2.5'),
  base: fc.constantFrom('shiftRate', 'regularRate'),
};

/** A rule set, and what its user has said or changed. */
export const arbitraryChoice = (ruleSet) =>
  fc
    .tuple(
      fc.record({
        roundingMinutes: fc.constantFrom(...ROUNDING_STEPS),
        workweekStart: fc.option(
          fc.record({ date: between(0, 13).map((day) => addDays('2027-06-07', day)), time: clockTime }),
        ),
      }),
      fc.constantFrom({}, {}, { overnight: 'whole' }, { overnight: 'split' }),
      ruleSet === 'basic'
        ? fc.record({ ...CONTRACT, dailyPer: fc.constantFrom('shift', 'day') })
        : seldom(fc.record(CONTRACT, { requiredKeys: [] }), {}),
    )
    .map((parts) => Object.assign({ ruleSet }, ...parts));

const shiftPlan = fc.record({
  follows: weighted(
    [6, fc.record({ edge: fc.constant('start'), minutes: between(1200, 1500) })],
    [1, fc.record({ edge: fc.constant('start'), minutes: fc.constantFrom(0, 1440) })],
    [2, fc.record({ edge: fc.constant('end'), minutes: seldom(between(-7, 7), 0) })],
    [2, fc.record({ edge: fc.constant('end'), minutes: between(-600, 600) })],
    [1, fc.record({ edge: fc.constant('end'), minutes: between(1400, 4000) })],
  ),
  length: weighted(
    [6, between(240, 800)],
    [2, fc.constantFrom(480, 720, 1440)],
    [1, between(1, 1440)],
    [1, between(1, 20)],
  ),
  /** Where timed breaks start and end, in tenths of the shift. */
  breakEdges: listOf(between(0, 10), 0, 4),
  untimedBreaks: listOf(between(1, 60), 0, 2),
  created: between(0, 9),
  given: fc.record({
    rate: weighted([4, fc.constantFrom('16.15', '17.99', '18.00', '2.13', '21.3375')], [1, cents(725, 6000)]),
    tipCredit: seldom(cents(1, 512)),
    mealDenied: seldom(fc.constant(true), false),
    differentialsOn: seldom(fc.subarray(DIFFERENTIAL_IDS), []),
    differentialsOff: seldom(fc.subarray(DIFFERENTIAL_IDS), []),
  }),
});

/** No rest is long enough to close a rolling 24 hours for certain, so the first shift can still decide the last. */
const unrestedPlan = fc
  .tuple(shiftPlan, between(900, 1430), between(300, 600))
  .map(([plan, minutes, length]) => ({ ...plan, follows: { edge: 'start', minutes }, length, breakEdges: [] }));

function shiftsFrom(plans, firstStart, zone) {
  const punch = (instant) => punchFrom(instant + zoneOffset(instant, zone), zoneOffset(instant, zone));
  let previous = { start: firstStart, end: firstStart };
  return plans.map(({ follows, length, breakEdges, untimedBreaks, created, given }, index) => {
    const start = previous[follows.edge] + follows.minutes;
    previous = { start, end: start + length };
    const edges = [...breakEdges]
      .sort((a, b) => a - b)
      .map((tenths) => punch(start + Math.round((length * tenths) / 10)));
    const timedBreaks = edges.flatMap((end, at) => (at % 2 === 1 ? [{ start: edges[at - 1], end }] : []));
    return newShift({
      ...given,
      id: `s${index}`,
      jobId: JOB.id,
      roleId: 'role',
      start: punch(start),
      end: punch(start + length),
      zone,
      breaks: [...untimedBreaks.map((minutes) => ({ minutes })), ...timedBreaks.reverse()],
      createdAt: createdAt(created * 1000 + index),
    });
  });
}

function arbitraryDifferential(id, date) {
  const terms = fc
    .tuple(
      fc.oneof(
        fc.record({ kind: fc.constant('flatPerHour'), value: cents(25, 1200) }),
        fc.record({ kind: fc.constant('percent'), value: fc.constantFrom('10', '12.5', '49.99', '50', '100') }),
      ),
      weighted([3, fc.tuple(clockTime, clockTime)], [1, fc.option(clockTime, { freq: 2 }).map((time) => [time, time])]),
      fc.record({
        days: fc.subarray([...WEEKDAYS], { minLength: 1 }),
        dates: seldom(listOf(date, 1, 4), []),
        manualOnly: seldom(fc.constant(true), false),
        specialDay: fc.boolean(),
      }),
    )
    .map(([pay, [windowStart, windowEnd], rest]) => ({ ...pay, windowStart, windowEnd, ...rest }));
  const starts = fc
    .tuple(date, between(0, 3))
    .map(([from, pick]) => [[null], [null], [null, from], [from, addDays(from, 3)]][pick]);
  return fc.record({
    id: fc.constant(id),
    jobId: fc.constant(JOB.id),
    name: fc.constant(id),
    terms: fc
      .tuple(starts, terms, terms)
      .map(([froms, ...each]) => froms.map((from, index) => ({ ...each[index], from }))),
    archivedAt: seldom(fc.tuple(date, clockTime).map(([day, time]) => `${day}T${time}+00:00`)),
  });
}

const arbitraryOtherPay = (date) =>
  fc
    .tuple(
      fc.record({
        kind: fc.constantFrom('leave', 'promisedBonus', ...OTHER_PAY_KINDS),
        date,
        sick: seldom(fc.constant(true), false),
      }),
      fc.oneof(
        fc.record({ amount: cents(1, 90_000) }),
        fc.record({ hours: fc.constantFrom('8', '7.5', '7:20', '3.333', '48'), rate: cents(725, 4000) }),
      ),
      fc.option(between(0, 30), { freq: 2 }),
    )
    .map(([pay, worth, days]) => ({ ...pay, ...worth, earnedFrom: days === null ? null : addDays(pay.date, -days) }));

/** Up to `most` shifts and what goes with them, around a clock change. `more` adds fields, given an arbitrary date among them. */
export function arbitraryRecords({ most, unrested = false }, more) {
  return fc.tuple(fc.constantFrom(...PLACES), between(0, most * 600)).chain(([[zone, change], lead]) => {
    const firstStart = (dayOf(change) - 1) * MINUTES_PER_DAY - lead;
    const date = between(0, Math.ceil(most * 0.75)).map((day) =>
      addDays(change, day - Math.ceil(lead / MINUTES_PER_DAY)),
    );
    return fc.record({
      shifts: listOf(unrested ? unrestedPlan : shiftPlan, most / 2, most).chain((plans) =>
        fc.shuffledSubarray(shiftsFrom(plans, firstStart, zone), { minLength: plans.length }),
      ),
      differentials: fc.tuple(...DIFFERENTIAL_IDS.map((id) => arbitraryDifferential(id, date))),
      otherPay: listOf(arbitraryOtherPay(date), 0, Math.ceil(most / 4)).map((pays) =>
        pays.map((pay, index) => newOtherPay({ ...pay, id: `p${index}`, jobId: JOB.id, createdAt: createdAt(index) })),
      ),
      ...more(date),
    });
  });
}

/** The job of a user who made each choice from its date. */
export const jobWith = (...choices) => ({
  ...JOB,
  terms: choices.map((chosen) => ({ ...JOB.terms[0], ...termsOfRuleSet(chosen.ruleSet), ...chosen })),
});

/** A job on some of these rule sets, whose terms change on that many dates. */
export function arbitraryJob(ruleSets, date, changes) {
  const choice = fc.oneof(...ruleSets.map(arbitraryChoice));
  return fc
    .uniqueArray(date, { minLength: changes, maxLength: changes })
    .chain((dates) => fc.tuple(...[null, ...dates.sort()].map((from) => choice.map((chosen) => ({ ...chosen, from })))))
    .map((choices) => jobWith(...choices));
}
