import { dateOf, dayOf, MINUTES_PER_DAY, WEEKDAYS, type DateRange } from '../../src/model/calendar';
import type { Differential } from '../../src/model/differential';
import { newJob, RULE_SET_IDS, type Job, type RuleSetId } from '../../src/model/job';
import type { Log } from '../../src/model/log';
import { newOtherPay } from '../../src/model/other-pay';
import { scheduledPeriod, type PaySchedule } from '../../src/model/pay-period';
import { newShift } from '../../src/model/shift';
import { offsetAt, punchAt } from '../../src/model/zone';
import { termsOfRuleSet } from '../../src/pay/rule-sets';
import { LAWS, ZONE, type Books, type Extra, type Worked } from './payroll';
import type { Random } from './random';

/** One pay period of one worker, with the books that a faultless employer would keep. */
export interface Worker {
  ruleSet: RuleSetId;
  schedule: PaySchedule;
  books: Books;
}

const LOGGED_DAYS_AROUND = 21;

const cents = (random: Random, least: number, most: number): number => random.between(least * 100, most * 100) / 100;

/** Workers clock in up to ten minutes early, and out from five early to a quarter of an hour late. */
function workShifts(random: Random, { first, last, tipCredit }: Omit<Books, 'shifts'>): Worked[] {
  const startsAt = random.between(12, 44) * 30;
  const usualLength = random.pick([7, 8, 8.5, 9, 10, 11, 12]) * 60;
  const share = random.between(55, 85) / 100;
  const breakMinutes = random.pick([0, 30, 30]);
  const rate = tipCredit > 0 ? 2.13 : cents(random, 13, 45);
  const secondRole = tipCredit === 0 && random.chance(0.2) ? random.pick([0, cents(random, 1, 6)]) : null;
  const raise = random.chance(0.15) ? cents(random, 0.1, 2) : 0;
  const raisedOn = random.between(first - 7, last);

  const shifts = [];
  for (let day = first - LOGGED_DAYS_AROUND; day <= last + LOGGED_DAYS_AROUND; day++) {
    if (!random.chance(share)) continue;
    const wall = day * MINUTES_PER_DAY + startsAt;
    const due = wall - offsetAt(wall + 300, ZONE);
    const role = secondRole !== null && random.chance(0.4) ? 1 : 0;
    shifts.push({
      start: due - random.between(0, 10),
      end: due + usualLength + 30 * random.between(-3, 3) + random.between(-5, 15),
      breakMinutes,
      role,
      rate: Number((rate + role * (secondRole ?? 0) + (day >= raisedOn ? raise : 0)).toFixed(2)),
    });
  }
  return shifts;
}

/** The pay period holds a day of `dates`. */
export function hireWorker(random: Random, dates: DateRange): Worker {
  const ruleSet = random.chance(0.5)
    ? random.pick(['us-federal', 'us-federal', 'california'] as const)
    : random.pick(RULE_SET_IDS);
  const law = LAWS[ruleSet];
  const type = law.weekDays ? 'biweekly' : random.pick(['weekly', 'biweekly', 'biweekly', 'semimonthly'] as const);
  const anchor = dateOf(random.between(dayOf(dates.from), dayOf(dates.to)));
  const schedule = { type, anchor, startDays: [1, 16] };
  const { from, to } = scheduledPeriod(schedule, anchor);

  const extras: Extra[] = [];
  if (random.chance(0.1)) extras.push({ kind: 'leave', amount: cents(random, 100, 350) });
  if (type !== 'semimonthly' && random.chance(0.1))
    extras.push({ kind: 'productionBonus', amount: cents(random, 50, 400) });
  const terms = {
    law,
    first: dayOf(from),
    last: dayOf(to),
    weekStart: dayOf(anchor),
    splitsOvernight: random.chance(0.25),
    nightRate: random.chance(0.35) ? cents(random, 1, 6) : 0,
    tipCredit: ruleSet === 'us-federal' && random.chance(0.15) ? 5.12 : 0,
    extras,
    overtimeMultiplier: 1.5,
    countsRolesApart: false,
    paysDoubleAsOvertime: false,
    leavesOutBonus: false,
    misreadsMinutes: null,
  };
  return { ruleSet, schedule, books: { ...terms, shifts: workShifts(random, terms) } };
}

const OWNED = { jobId: 'job', createdAt: '2026-01-01T00:00:00.000Z' };

/** The job with every setting right. */
function jobOf({ ruleSet, schedule, books }: Worker): Job {
  const job = newJob({ id: OWNED.jobId, currency: 'USD', createdAt: OWNED.createdAt });
  const overnight = books.splitsOvernight ? 'split' : 'whole';
  const workweekStart = { date: dateOf(books.weekStart), time: '00:00' };
  return {
    ...job,
    rulesChosen: true,
    terms: [{ ...job.terms[0], ...termsOfRuleSet(ruleSet), schedule, overnight, workweekStart }],
  };
}

function nightDifferential(rate: number): Differential {
  const window = { days: [...WEEKDAYS], dates: [], windowStart: '22:00', windowEnd: '06:00' };
  const terms = {
    from: null,
    kind: 'flatPerHour',
    value: rate.toFixed(2),
    manualOnly: false,
    specialDay: false,
  } as const;
  return { id: 'night', jobId: OWNED.jobId, name: 'Night', terms: [{ ...terms, ...window }], archivedAt: null };
}

/** What the worker typed into the app. `slip` gives the minutes by which each punch is off the time clock. */
export function logOf(worker: Worker, slip: () => number): Log {
  const { shifts, extras, nightRate, tipCredit, last } = worker.books;
  return {
    job: jobOf(worker),
    differentials: nightRate > 0 ? [nightDifferential(nightRate)] : [],
    shifts: shifts.map(({ start, end, breakMinutes, role, rate }, index) =>
      newShift({
        ...OWNED,
        id: `s${index}`,
        roleId: `r${role}`,
        zone: ZONE,
        start: punchAt(start + slip(), ZONE),
        end: punchAt(end + slip(), ZONE),
        breaks: breakMinutes > 0 ? [{ minutes: breakMinutes }] : [],
        rate: rate.toFixed(2),
        tipCredit: tipCredit > 0 ? tipCredit.toFixed(2) : null,
      }),
    ),
    otherPay: extras.map(({ kind, amount }) =>
      newOtherPay({ ...OWNED, id: kind, kind, date: dateOf(last), amount: amount.toFixed(2) }),
    ),
  };
}
