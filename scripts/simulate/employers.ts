import type { Cause } from '../../src/audit/finding';
import { addUp } from '../../src/model/lists';
import { dayAt, runPayroll, wallAt, type Books, type Worked } from './payroll';
import type { Random } from './random';

/** What an employer does to faultless books. It gives nothing back for a worker whom it cannot affect. */
export type Employer = (books: Books, random: Random) => Partial<Books> | undefined;

export const inPeriod = ({ shifts, first, last }: Books): Worked[] =>
  shifts.filter(({ start }) => first <= dayAt(start) && dayAt(start) <= last);

const regularMinutes = (books: Books): number =>
  addUp(runPayroll(books), ({ band, minutes }) => (band === 'regular' ? minutes : 0));

const ifLessOvertime = (books: Books, change: Partial<Books>) =>
  regularMinutes({ ...books, ...change }) > regularMinutes(books) ? change : undefined;

const each = ({ shifts }: Books, change: (shift: Worked) => Partial<Worked>) => ({
  shifts: shifts.map((shift) => ({ ...shift, ...change(shift) })),
});

const rounding =
  (roundStart: (steps: number) => number, roundEnd: (steps: number) => number): Employer =>
  (books, random) => {
    const step = random.pick([15, 15, 6, 5]);
    return each(books, ({ start, end }) => ({
      start: roundStart(start / step) * step,
      end: roundEnd(end / step) * step,
    }));
  };

export const SHORT_EMPLOYERS = {
  missingShift(books, random) {
    if (inPeriod(books).length === 0) return undefined;
    const lost = random.pick(inPeriod(books));
    return { shifts: books.shifts.filter((shift) => shift !== lost) };
  },
  automaticLunch(books, random) {
    const lunch = random.pick([30, 30, 45, 60]);
    return each(books, ({ start, end, breakMinutes }) => ({
      breakMinutes: 2 * breakMinutes || (end - start > 360 ? lunch : 0),
    }));
  },
  oneWayRounding: rounding(Math.ceil, Math.floor),
  minutesAsDecimals: (_, random) => ({ misreadsMinutes: random.pick(['ofEachShift', 'ofEachLine'] as const) }),
  clockChangeHour(books) {
    const byWallClock = ({ start, end }: Worked) => ({ end: start + wallAt(end) - wallAt(start) });
    return inPeriod(books).some((shift) => byWallClock(shift).end < shift.end) ? each(books, byWallClock) : undefined;
  },
  overtimeAtStraightTime: () => ({ law: { weekly: Infinity } }),
  weeksAveraged(books) {
    const { law, first, last, weekStart } = books;
    if (last - first !== 13 || weekStart !== first || law.weekDays || law.seventhDay) return undefined;
    return ifLessOvertime(books, { law: { ...law, weekly: 2 * law.weekly, weekDays: 14 } });
  },
  rolesCountedApart: (books) =>
    books.shifts.some(({ role }) => role > 0) ? ifLessOvertime(books, { countsRolesApart: true }) : undefined,
  doubleTimeAsOvertime: ({ law }) => (law.double ? { paysDoubleAsOvertime: true } : undefined),
  dailyOvertimeMissing: ({ law: { daily, weekly, weekDays, onShiftRate } }) =>
    daily ? { law: { weekly, weekDays, onShiftRate } } : undefined,
  tippedOvertimeOnCashWage: ({ tipCredit }) => (tipCredit > 0 ? { tipCredit: 0 } : undefined),
  overtimeOnBaseRate({ law, tipCredit, nightRate, extras }) {
    if (tipCredit > 0 || law.onShiftRate || nightRate + extras.length === 0) return undefined;
    return nightRate > 0 ? { law: { ...law, onShiftRate: true } } : { leavesOutBonus: true };
  },
  wrongRate(books, random) {
    const lowest = Math.min(...books.shifts.map(({ rate }) => rate));
    const highest = Math.max(...inPeriod(books).map(({ rate }) => rate));
    const paid = highest > lowest ? lowest : lowest - random.between(5, 100) / 100;
    return each(books, ({ rate }) => ({ rate: rate === highest ? paid : rate }));
  },
  differentialMissing: ({ nightRate }) => (nightRate > 0 ? { nightRate: 0 } : undefined),
  otherPayMissing: ({ extras }) => (extras.length > 0 ? { extras: extras.slice(1) } : undefined),
} satisfies Partial<Record<Cause, Employer>>;

export const CORRECT_EMPLOYERS = {
  exact: () => ({}),
  unloggedPay: ({ extras }, random) => ({
    extras: [
      ...extras,
      { kind: random.pick(['tips', 'leave', 'giftBonus'] as const), amount: random.between(2000, 60_000) / 100 },
    ],
  }),
  evenRounding: rounding(Math.round, Math.round),
  paidMore: (books, random) =>
    random.chance(0.5) ? { overtimeMultiplier: 2 } : each(books, ({ rate }) => ({ rate: rate + 0.5 })),
} satisfies Record<string, Employer>;
