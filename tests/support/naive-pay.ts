/**
 * The pay rules worked one minute at a time, as docs/pay-rules.md words them. The engine is held to this, so it
 * shares no code with the engine: it has its own calendar, its own reading of zones and its own table of rules.
 * It knows one set of job terms, not a history of them.
 */
import Fraction from 'fraction.js';

const ZERO = new Fraction(0);
const DAY = 1440;
/** 1970-01-05, in days since 1970 began. */
const A_MONDAY = 4;

const BASIC = {
  weeklyOtHours: 40,
  dailyOtHours: null,
  dailyDoubleHours: null,
  dailyPer: 'shift',
  otMultiplier: '1.5',
  doubleMultiplier: '2',
  base: 'shiftRate',
  overnight: 'whole',
  weekLength: 7,
  firstDay: '2024-01-01',
};
const US = { ...BASIC, dailyPer: 'day', base: 'regularRate' };
const CANADA = { ...BASIC, dailyPer: 'day' };

const RULES = {
  basic: BASIC,
  'us-federal': US,
  'us-hospital-8-80': { ...US, dailyOtHours: 8, weeklyOtHours: 80, weekLength: 14, overnight: 'split' },
  california: { ...US, dailyOtHours: 8, dailyDoubleHours: 12, overnight: 'split' },
  alaska: { ...US, dailyOtHours: 8 },
  nevada: { ...US, dailyOtHours: 8 },
  colorado: { ...US, dailyOtHours: 12, overnight: 'split' },
  ontario: { ...CANADA, weeklyOtHours: 44 },
  'british-columbia': { ...CANADA, dailyOtHours: 8, dailyDoubleHours: 12, firstDay: '2024-01-07' },
  alberta: { ...CANADA, dailyOtHours: 8, weeklyOtHours: 44 },
  quebec: CANADA,
};

const minuteOf = (text) => Date.parse(text) / 60_000;
const dayNumber = (date) => minuteOf(date) / DAY;
const dateText = (day) => new Date(day * DAY * 60_000).toISOString().slice(0, 10);
const sinceMidnight = (time) => minuteOf(`1970-01-01T${time}Z`);
const typedWall = (punch) => minuteOf(`${punch.slice(0, 16)}Z`);
const total = (items, amountOf) => items.reduce((sum, item) => sum.add(amountOf(item)), ZERO);
const hoursIn = (text) => (text.includes(':') ? new Fraction(`${text.replace(':', ' ')}/60`) : new Fraction(text));

const zones = {};

/** Clocks only ever change on a quarter of an hour, so one reading serves fifteen minutes. */
export function zoneOffset(instant, zone) {
  zones[zone] ??= {
    clock: new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' }),
    read: new Map(),
  };
  const { clock, read } = zones[zone];
  const quarter = Math.floor(instant / 15);
  if (!read.has(quarter)) {
    const [, sign, time = '00:00'] = /GMT(.)?(.+)?/.exec(clock.format(instant * 60_000));
    read.set(quarter, sign === '-' ? -sinceMidnight(time) : sinceMidnight(time));
  }
  return read.get(quarter);
}

function rounded(punch, step) {
  if (step === 0) return minuteOf(punch);
  const past = typedWall(punch) % step;
  return minuteOf(punch) + (past * 2 >= step ? step - past : -past);
}

function paidInstants(shift, step) {
  const timed = shift.breaks.filter((pause) => pause.start).map(({ start, end }) => [minuteOf(start), minuteOf(end)]);
  const instants = [];
  for (let at = rounded(shift.start, step), end = rounded(shift.end, step); at < end; at++) {
    if (!timed.some(([from, to]) => from <= at && at < to)) instants.push(at);
  }
  const untimed = shift.breaks.reduce((sum, pause) => sum + (pause.minutes ?? 0), 0);
  if (untimed >= instants.length) return [];
  instants.splice(Math.floor((instants.length - untimed) / 2), untimed);
  return instants;
}

/** A test of whether a differential's window is open at a wall-clock minute. */
function windowOf({ windowStart, windowEnd, days, dates }) {
  const [opens, closes] = [windowStart, windowEnd].map((time) => sinceMidnight(time ?? '00:00'));
  const holidays = dates.map(dayNumber);
  const opensOn = (day) => (dates.length > 0 ? holidays.includes(day) : days.includes(((day - A_MONDAY) % 7) + 1));
  const holds = (wall, day) =>
    day * DAY + opens <= wall && wall < (closes > opens ? day : day + 1) * DAY + closes && opensOn(day);
  return (wall) => holds(wall, Math.floor(wall / DAY)) || holds(wall, Math.floor(wall / DAY) - 1);
}

/** The differentials that a shift could earn, each with what it adds to an hour and when. */
function offersFor(shift, differentials, rules) {
  return differentials.flatMap(({ id, terms: history, archivedAt }) => {
    const terms = history.findLast(({ from }) => from === null || from <= shift.start.slice(0, 10));
    if (!terms || (archivedAt !== null && typedWall(archivedAt) < typedWall(shift.start))) return [];
    const ticked = shift.differentialsOn.includes(id);
    if (!ticked && (terms.manualOnly || shift.differentialsOff.includes(id))) return [];
    const value = new Fraction(terms.value);
    const hourly = terms.kind === 'percent' ? value.mul(shift.rate).div(100) : value;
    const credited =
      terms.specialDay && rules.base === 'regularRate' && rules.ruleSet !== 'colorado' && hourly.mul(2).gte(shift.rate);
    return [{ hourly, credited, covers: ticked ? () => true : windowOf(terms) }];
  });
}

const inOrder = (a, b) =>
  minuteOf(a.start) - minuteOf(b.start) ||
  minuteOf(a.end) - minuteOf(b.end) ||
  Date.parse(a.createdAt) - Date.parse(b.createdAt);

function minutesWorked(shifts, differentials, rules) {
  let run = 0;
  let runEnd = -Infinity;
  return shifts.flatMap((shift) => {
    if (rounded(shift.start, rules.roundingMinutes) > runEnd) run++;
    runEnd = Math.max(runEnd, rounded(shift.end, rules.roundingMinutes));
    const offers = offersFor(shift, differentials, rules);
    const rate = new Fraction(shift.rate);
    return paidInstants(shift, rules.roundingMinutes).map((at) => {
      const wall = at + zoneOffset(at, shift.zone);
      const day = rules.workdayOf(rules.overnight === 'split' ? wall : typedWall(shift.start));
      const premiums = offers.filter((offer) => offer.covers(wall));
      return { shift, rate, at, wall, run, day, week: rules.weekOf(day), premiums };
    });
  });
}

/** Marks each minute with the start of the 24 hours that it falls in. */
function markRollingDays(minutes) {
  let opened = -Infinity;
  for (const minute of [...minutes].sort((a, b) => a.at - b.at)) {
    if (minute.at >= opened + DAY) opened = minute.at;
    minute.rollingDay = opened;
  }
}

function counter() {
  const counts = new Map();
  return {
    add: (key, minutes = 1) => counts.set(key, (counts.get(key) ?? 0) + minutes),
    isPast: (key, hours) => hours !== null && (counts.get(key) ?? 0) >= hours * 60,
  };
}

/** Gives each minute its band, and the limit that put it there. */
function classify(minutes, otherPay, rules) {
  const [days, straightDays, runs, weeks] = [counter(), counter(), counter(), counter()];
  const worked = new Set(minutes.map((minute) => minute.day));
  const isSeventhDay = ({ day, week }) =>
    [1, 2, 3, 4, 5, 6].every((back) => worked.has(day - back) && rules.weekOf(day - back) === week);

  for (const { kind, sick, hours, date } of rules.ruleSet === 'quebec' ? otherPay : []) {
    if (kind !== 'leave' || sick || hours === null) continue;
    weeks.add(rules.weekOf(dayNumber(date)), hoursIn(hours).mul(60).round().valueOf());
  }
  markRollingDays(minutes);

  const isNevada = rules.ruleSet === 'nevada';
  for (const minute of minutes) {
    const day = rules.dailyPer === 'shift' ? minute.shift : isNevada ? minute.rollingDay : minute.day;
    const onSeventh = rules.ruleSet === 'california' && isSeventhDay(minute);
    const pastDaily = straightDays.isPast(day, rules.dailyOtHours) && !(isNevada && Number(minute.shift.rate) >= 18);
    const pastConsecutive = rules.ruleSet === 'colorado' && runs.isPast(minute.run, 12);
    const pastDouble = days.isPast(day, rules.dailyDoubleHours) || (onSeventh && days.isPast(day, 8));

    if (onSeventh) minute.limit = 'seventhDay';
    else if (pastDaily || pastDouble) minute.limit = 'daily';
    else if (pastConsecutive) minute.limit = 'consecutive';
    else if (weeks.isPast(minute.week, rules.weeklyOtHours)) minute.limit = 'weekly';
    minute.band = pastDouble ? 'double' : minute.limit ? 'overtime' : 'regular';

    days.add(day);
    // Colorado pays the greatest of its counts, not their sum: what one 12-hour rule alone paid, the other skips.
    if (minute.limit !== 'consecutive') straightDays.add(day);
    if (minute.limit !== 'daily') runs.add(minute.run);
    if (minute.band === 'regular') weeks.add(minute.week);
  }
}

/** Adds up a rate for each minute. Counting the minutes at each rate first only saves time. */
function payFor(rates) {
  const minutesAt = new Map();
  for (const rate of rates) minutesAt.set(rate, (minutesAt.get(rate) ?? 0) + 1);
  return total([...minutesAt], ([rate, minutes]) => new Fraction(rate).mul(minutes, 60));
}

const premiumPay = (minutes, counts = () => true) =>
  payFor(minutes.flatMap(({ premiums }) => premiums.filter(counts).map(({ hourly }) => hourly)));

const regularRateOf = (minutes) =>
  payFor(minutes.flatMap(({ rate, shift }) => [rate, shift.tipCredit ?? 0]))
    .add(premiumPay(minutes, ({ credited }) => !credited))
    .div(minutes.length, 60);

function groupsOf(items, keyOf) {
  const groups = {};
  for (const item of items) (groups[keyOf(item)] ??= []).push(item);
  return Object.values(groups);
}

function payWeek(minutes, rules) {
  const regularRate = regularRateOf(minutes);
  const entries = [];
  let extras = ZERO;
  for (const alike of groupsOf(minutes, ({ shift, day, limit, band }) => `${shift.id} ${day} ${limit} ${band}`)) {
    const [{ shift, rate, day, limit, band }] = alike;
    const base = rules.base === 'regularRate' ? regularRate : rate;
    const extra = base.mul(rules.multipliers[band].sub(1)).mul(alike.length, 60);
    const amount = rate.mul(alike.length, 60).add(extra);
    entries.push({
      rule: limit ? `${limit} ${band}` : band,
      day,
      shift,
      band,
      minutes: alike.length,
      start: alike[0].wall,
      end: alike.at(-1).wall + 1,
      amount,
    });
    entries.push({ rule: 'differential', day, shift, amount: premiumPay(alike) });
    extras = extras.add(extra);
  }
  const creditable = premiumPay(minutes, ({ credited }) => credited);
  const day = Math.max(...minutes.filter(({ band }) => band !== 'regular').map((minute) => minute.day));
  return [...entries, { rule: 'holidayCredit', day, amount: (creditable.lt(extras) ? creditable : extras).neg() }];
}

function mealPremiums(shifts, minutes, rules) {
  const paid = new Set(minutes.map((minute) => minute.shift));
  const denied = shifts.filter((shift) => rules.ruleSet === 'california' && shift.mealDenied && paid.has(shift));
  return groupsOf(denied, (shift) => rules.workdayOf(typedWall(shift.start))).map(([shift]) => {
    const day = rules.workdayOf(typedWall(shift.start));
    const week = minutes.filter((minute) => minute.week === rules.weekOf(day));
    // Rounding can move a whole shift into the next workweek, and leave its own with no regular rate.
    const amount = week.length > 0 ? regularRateOf(week) : new Fraction(shift.rate);
    return { rule: 'mealPremium', day, shift, amount };
  });
}

function overtimeOnBonus(pay, amount, minutes, meals, rules) {
  if (!['promisedBonus', 'productionBonus', 'onCall'].includes(pay.kind)) return [];
  const flatSum = rules.ruleSet === 'california' && pay.kind === 'promisedBonus';
  const [first, last] = [pay.earnedFrom ?? pay.date, pay.date].map((date) => rules.weekOf(dayNumber(date)));
  let added = ZERO;
  for (let week = first; week <= last; week++) {
    const worked = minutes.filter((minute) => minute.week === week);
    const hours = (band) => new Fraction(worked.filter((minute) => minute.band === band).length, 60);
    const divisor = flatSum ? hours('regular') : new Fraction(worked.length, 60);
    if (divisor.equals(0)) continue;
    const overtime = total(rules.base === 'regularRate' ? ['overtime', 'double'] : [], (band) =>
      hours(band).mul(rules.multipliers[band].sub(flatSum ? 0 : 1)),
    );
    const mealHours = meals.filter((meal) => rules.weekOf(meal.day) === week).length;
    const share = amount.div(last - first + 1);
    added = added.add(share.div(divisor).mul(overtime.add(mealHours)));
  }
  return [{ rule: 'bonus', day: dayNumber(pay.date), amount: added }];
}

function rulesFor(chosen) {
  const rules = { ...RULES[chosen.ruleSet], ...chosen };
  const { date = rules.firstDay, time = '00:00' } = rules.workweekStart ?? {};
  const [firstDay, dayStart] = [dayNumber(date), sinceMidnight(time)];
  return {
    ...rules,
    multipliers: {
      regular: new Fraction(1),
      overtime: new Fraction(rules.otMultiplier),
      double: new Fraction(rules.doubleMultiplier),
    },
    workdayOf: (wall) => Math.floor((wall - dayStart) / DAY),
    weekOf: (day) => Math.floor((day - firstDay) / rules.weekLength),
  };
}

/**
 * Every amount owed, as `{ rule, date, amount }`, with its `shift` if it has one, and its `band`, `minutes`,
 * `start` and `end` if it is for time worked.
 * `chosen` is a rule set's name, the rounding, the workweek, and any terms that the user changed.
 */
export function naivePay({ chosen, shifts, differentials, otherPay }) {
  const rules = rulesFor(chosen);
  const ordered = [...shifts].sort(inOrder);
  const minutes = minutesWorked(ordered, differentials, rules);
  classify(minutes, otherPay, rules);
  const meals = mealPremiums(ordered, minutes, rules);
  const others = otherPay.flatMap((pay) => {
    const amount = pay.amount === null ? hoursIn(pay.hours).mul(pay.rate) : new Fraction(pay.amount);
    const own = { rule: 'otherPay', day: dayNumber(pay.date), amount };
    return [own, ...overtimeOnBonus(pay, amount, minutes, meals, rules)];
  });
  return [...groupsOf(minutes, ({ week }) => week).flatMap((week) => payWeek(week, rules)), ...meals, ...others]
    .filter(({ amount }) => !amount.equals(0))
    .map(({ day, ...entry }) => ({ ...entry, date: dateText(day) }));
}
