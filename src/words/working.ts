import { dateOf } from '../model/calendar';
import { addUp, groupBy } from '../model/lists';
import { exact, type Currency, type Money } from '../model/money';
import type { Setup } from '../model/setup';
import {
  amountOf,
  baseOf,
  hourlyOf,
  isPastLimit,
  multiplierOf,
  usesRegularRate,
  type HourlyLine,
  type HoursLine,
  type PayLine,
  type Workweek,
} from '../pay/line';
import { datesOf } from '../pay/period';
import { dotted, roleName, wallSpanLabel } from './names';
import { dailySpanOf, limitLabel, type LimitSpan } from './rules';
import type { Words } from './words';

/** One amount, in enough detail to check it with a calculator. */
export interface Working {
  title: string;
  steps: string[];
  amount: Money;
}

/** `7.50 h (7 h 30 min)` */
export const bothWays = (minutes: number, words: Words): string =>
  minutes % 60 === 0 ? words.hours(minutes) : `${words.exactHours(minutes)} (${words.duration(minutes)})`;

const product = (minutes: number, hourly: Money, words: Words): string =>
  `${bothWays(minutes, words)} × ${words.rate(hourly)}`;

function limitPassed({ kind, limit, rules, week }: HoursLine, words: Words): string {
  const { t } = words;
  const past = (span: LimitSpan, minutes: number) => t('working.past', { limit: limitLabel(span, minutes, words) });
  switch (limit) {
    case 'seventhDay':
      return kind === 'double'
        ? t('working.seventhDayDouble', { hours: rules.seventhDayDoubleLimit / 60 })
        : t('working.seventhDay');
    case 'consecutive':
      return past('consecutive', rules.consecutiveLimit);
    case 'daily':
      return past(dailySpanOf(rules.terms), kind === 'double' ? rules.doubleLimit : rules.dailyLimit);
    default:
      return dotted(
        past(rules.workweekDays === 7 ? 'week' : 'fortnight', rules.weeklyLimit),
        week.leaveMinutes > 0 && t('working.countingLeave', { hours: words.hours(week.leaveMinutes) }),
      );
  }
}

function overtimeSteps(line: HoursLine, words: Words): string[] {
  const extra = words.withUpTo(multiplierOf(line).sub(1), 0, 4);
  const operands = {
    hourly: words.rate(hourlyOf(line)),
    rate: words.rate(line.rate),
    extra,
    base: words.rate(baseOf(line)),
  };
  return [
    words.t(usesRegularRate(line) ? 'working.onRegularRate' : 'working.onShiftRate', operands),
    limitPassed(line, words),
  ];
}

function describeHourly(
  line: HourlyLine,
  setup: Pick<Setup, 'roles'>,
  currency: Currency,
  words: Words,
): [string, ...string[]] {
  const { t } = words;
  switch (line.kind) {
    case 'differential': {
      const { terms, shift, creditable } = line;
      const percent = t('working.percentOf', { percent: words.typedNumber(terms.value), rate: words.rate(shift.rate) });
      return [
        line.differential.name,
        ...(terms.kind === 'percent' ? [percent] : []),
        ...(creditable ? [t('working.holidayRate')] : []),
      ];
    }
    case 'mealPremium':
      return [t('working.mealPremium'), t('working.mealRule')];
    case 'bonus':
      return [
        t(`working.bonusOn.${line.raises}`, { kind: t(`otherPay.kind.${line.pay.kind}`) }),
        t('working.bonusRate', {
          hourly: words.rate(hourlyOf(line)),
          share: words.withUpTo(line.share, 2, 4),
          hours: words.exactHours(line.spreadMinutes),
          factor: words.withUpTo(line.factor, 0, 4),
        }),
        t('working.bonusShare', { share: words.amount(line.share, currency), week: words.range(datesOf(line.week)) }),
      ];
    default: {
      // An estimated shift's times are a guess, and are never shown as a record.
      const times = line.shift.origin !== 'estimated' && wallSpanLabel(line.start, line.end, words);
      return [
        dotted(times, roleName(setup, line.shift, words)),
        ...(line.kind === 'regular' ? [] : overtimeSteps(line, words)),
      ];
    }
  }
}

function describe(line: PayLine, setup: Pick<Setup, 'roles'>, currency: Currency, words: Words): [string, ...string[]] {
  const { t } = words;
  if (line.kind === 'otherPay') {
    const { kind, hours, rate } = line.pay;
    return [
      t(`otherPay.kind.${kind}`),
      hours && rate ? `${words.typedNumber(hours)} h × ${words.rate(rate)}` : t('working.asEntered'),
    ];
  }
  if (line.kind === 'holidayCredit') {
    const amounts = {
      holiday: words.amount(line.holidayPay, currency),
      extra: words.amount(line.overtimeExtra, currency),
    };
    return [t('working.holidayCredit'), t('working.creditRule', amounts)];
  }
  const [title, ...steps] = describeHourly(line, setup, currency, words);
  return [title, product(line.minutes, hourlyOf(line), words), ...steps];
}

export function workingOf(line: PayLine, setup: Pick<Setup, 'roles'>, currency: Currency, words: Words): Working {
  const [title, ...steps] = describe(line, setup, currency, words);
  return { title: dotted(words.day(dateOf(line.day)), title), steps, amount: amountOf(line) };
}

/** The workweeks whose regular rate some of these lines depend on. */
export const regularRateWeeks = (lines: readonly PayLine[]): Workweek[] => [
  ...new Set(
    lines.flatMap((line) =>
      line.kind === 'mealPremium' || (isPastLimit(line) && usesRegularRate(line)) ? line.week : [],
    ),
  ),
];

/** How a regular rate was reached: each part of the straight-time pay, then the division. */
export function regularRateSteps(week: Workweek, words: Words): string[] {
  const { t } = words;
  const parts = week.lines.flatMap((line) => {
    const { minutes, rate, shift } = line;
    if (line.kind === 'differential') return line.creditable ? [] : { name: line.differential.name, minutes, rate };
    const credit = shift.tipCredit ? [{ name: t('working.tipCredit'), minutes, rate: exact(shift.tipCredit) }] : [];
    return [{ name: t('working.hoursWorked'), minutes, rate }, ...credit];
  });
  const sums = [...groupBy(parts, ({ name, rate }) => `${name} ${rate.toFraction()}`).values()].map((same) => {
    const [{ name, rate }] = same;
    const minutes = addUp(same, (part) => part.minutes);
    return `${name}: ${product(minutes, rate, words)} = ${words.rate(rate.mul(minutes, 60))}`;
  });
  const straightTime = words.rate(week.regularRate.mul(week.minutes, 60));
  return [...sums, `${straightTime} ÷ ${words.exactHours(week.minutes)} = ${words.rate(week.regularRate)}`];
}
