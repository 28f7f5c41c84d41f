import type { Day } from '../../src/model/calendar';
import type { RuleSetId } from '../../src/model/job';
import { addUp, groupBy } from '../../src/model/lists';
import type { Instant } from '../../src/model/punch';
import { offsetAt } from '../../src/model/zone';

// The employers' own payroll. It counts minute by minute in floats, and shares no code with the engine or the audit.

export const ZONE = 'America/New_York';

const MINUTES_PER_DAY = 1440;

/** Limits are in hours. */
export interface Law {
  weekly: number;
  daily?: number;
  double?: number;
  weekDays?: number;
  seventhDay?: boolean;
  perShift?: number;
  rollingBelowRate?: number;
  onShiftRate?: boolean;
}

export const LAWS: Record<RuleSetId, Law> = {
  basic: { weekly: 40, onShiftRate: true },
  'us-federal': { weekly: 40 },
  'us-hospital-8-80': { weekly: 80, daily: 8, weekDays: 14 },
  california: { weekly: 40, daily: 8, double: 12, seventhDay: true },
  alaska: { weekly: 40, daily: 8 },
  nevada: { weekly: 40, daily: 8, rollingBelowRate: 18 },
  colorado: { weekly: 40, daily: 12, perShift: 12 },
  ontario: { weekly: 44, onShiftRate: true },
  'british-columbia': { weekly: 40, daily: 8, double: 12, onShiftRate: true },
  alberta: { weekly: 44, daily: 8, onShiftRate: true },
  quebec: { weekly: 40, onShiftRate: true },
};

export interface Worked {
  start: Instant;
  end: Instant;
  breakMinutes: number;
  role: number;
  rate: number;
}

export interface Extra {
  kind: 'leave' | 'productionBonus' | 'giftBonus' | 'tips';
  amount: number;
}

/** All that a payroll is run from. Extras are dated on the period's last day. */
export interface Books {
  law: Law;
  first: Day;
  last: Day;
  weekStart: Day;
  splitsOvernight: boolean;
  shifts: Worked[];
  /** Paid for each hour from 22:00 to 06:00. */
  nightRate: number;
  tipCredit: number;
  extras: Extra[];
  overtimeMultiplier: number;
  countsRolesApart: boolean;
  paysDoubleAsOvertime: boolean;
  leavesOutBonus: boolean;
  /** Pays 38:45 as 38.45 hours. */
  misreadsMinutes: 'ofEachShift' | 'ofEachLine' | null;
}

export type Band = 'regular' | 'overtime' | 'double';

/** Minutes of one shift, on one day, in one band. */
interface Block {
  day: Day;
  week: number;
  band: Band;
  rate: number;
  minutes: number;
  nightMinutes: number;
}

/** `extra` is what an hour earns beyond its `rate`. */
export type Paid = Block & { extra: number };

export const wallAt = (instant: Instant): number => instant + offsetAt(instant, ZONE);

export const dayAt = (instant: Instant): Day => Math.floor(wallAt(instant) / MINUTES_PER_DAY);

export const misread = (minutes: number): number => minutes - (minutes % 60) + (minutes % 60) * 0.6;

const weekOf = (day: Day, { weekStart, law }: Books): number => Math.floor((day - weekStart) / (law.weekDays ?? 7));

/** The wall time of each paid minute. The break is taken in the middle. */
function paidMinutes({ start, end, breakMinutes }: Worked): number[] {
  const length = end - start - breakMinutes;
  const offset = wallAt(start) - start;
  const clocksChange = wallAt(end) - end !== offset;
  const walls = [];
  for (let minute = 0; minute < length; minute++) {
    const instant = start + minute + (minute < Math.floor(length / 2) ? 0 : breakMinutes);
    walls.push(clocksChange ? wallAt(instant) : instant + offset);
  }
  return walls;
}

/** More than floats can drift, and less than any part of a minute that is counted. */
const SLIVER = 1e-6;

function blocksOf(shifts: Worked[], books: Books): Block[] {
  const { law } = books;
  const isPast = (minutes: number, hours?: number) => hours !== undefined && minutes + SLIVER >= hours * 60;
  // Hundredths of an hour come to whole fifths of a minute.
  const part = books.misreadsMinutes === 'ofEachShift' ? 0.2 : 1;
  const blocks: Block[] = [];
  let today = { day: NaN, minutes: 0 };
  let thisWeek = { week: NaN, regular: 0, days: 0 };
  let rolling = { until: -Infinity, minutes: 0 };

  for (const shift of shifts) {
    const startDay = dayAt(shift.start);
    const daily = shift.rate >= (law.rollingBelowRate ?? Infinity) ? undefined : law.daily;
    let block: Block | undefined;
    const walls = paidMinutes(shift);
    const credited = books.misreadsMinutes === 'ofEachShift' ? misread(walls.length) : walls.length;
    for (let worked = 0; worked + SLIVER < credited; worked += part) {
      const wall = walls[Math.floor(worked + SLIVER)] ?? NaN;
      const day = books.splitsOvernight ? Math.floor(wall / MINUTES_PER_DAY) : startDay;
      if (day !== today.day) {
        today = { day, minutes: 0 };
        if (weekOf(day, books) !== thisWeek.week) thisWeek = { week: weekOf(day, books), regular: 0, days: 0 };
        thisWeek.days++;
      }
      if (wall >= rolling.until) rolling = { until: wall + MINUTES_PER_DAY, minutes: 0 };

      const isSeventh = law.seventhDay === true && thisWeek.days === 7;
      const isDouble = isPast(today.minutes, isSeventh ? 8 : law.double);
      const isOvertime =
        isSeventh ||
        isPast(law.rollingBelowRate ? rolling.minutes : today.minutes, daily) ||
        isPast(worked, law.perShift) ||
        isPast(thisWeek.regular, law.weekly);
      const band = isDouble && !books.paysDoubleAsOvertime ? 'double' : isOvertime ? 'overtime' : 'regular';
      today.minutes += part;
      rolling.minutes += part;
      if (band === 'regular') thisWeek.regular += part;

      if (block?.band !== band || block.day !== day) {
        block = { day, week: thisWeek.week, band, rate: shift.rate, minutes: 0, nightMinutes: 0 };
        blocks.push(block);
      }
      block.minutes += part;
      if ((wall - 22 * 60) % MINUTES_PER_DAY < 8 * 60) block.nightMinutes += part;
    }
  }
  return blocks;
}

export function runPayroll(books: Books): Paid[] {
  if (books.countsRolesApart) {
    return [...groupBy(books.shifts, ({ role }) => role)].flatMap(([role, shifts]) =>
      runPayroll({ ...books, shifts, countsRolesApart: false, leavesOutBonus: role > 0 }),
    );
  }
  const { law, first, last } = books;
  const shifts = books.shifts.filter(({ start }) => {
    const day = dayAt(start);
    return (
      weekOf(day, books) <= weekOf(last, books) &&
      (law.rollingBelowRate ?? weekOf(day + 1, books) >= weekOf(first, books))
    );
  });
  const blocks = blocksOf(shifts, books);
  const bonus = addUp(books.extras, ({ kind, amount }) =>
    kind === 'productionBonus' && !books.leavesOutBonus ? amount : 0,
  );
  const factors = { regular: 0, overtime: books.overtimeMultiplier - 1, double: 1 };

  return [...groupBy(blocks, ({ week }) => week)].flatMap(([week, own]) => {
    const earned = addUp(
      own,
      (block) => (block.rate + books.tipCredit) * block.minutes + books.nightRate * block.nightMinutes,
    );
    const regularRate =
      (earned + (week === weekOf(last, books) ? bonus * 60 : 0)) / addUp(own, ({ minutes }) => minutes);
    return own
      .filter(({ day }) => first <= day && day <= last)
      .map((block) => ({ ...block, extra: factors[block.band] * (law.onShiftRate ? block.rate : regularRate) }));
  });
}
