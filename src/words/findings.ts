import type { Audit, Finding, Question } from '../audit/finding';
import type { ComparedShift, Difference, Pattern } from '../audit/timecard';
import { dateOf } from '../model/calendar';
import { addUp, groupBy } from '../model/lists';
import { sum, type Currency } from '../model/money';
import { punchTime } from '../model/punch';
import type { Shift } from '../model/shift';
import { amountOf, hourlyOf, isHoursLine, isPastLimit, type PayLine } from '../pay/line';
import { datesOf } from '../pay/period';
import { rowOf } from '../pay/totals';
import { shiftLabel, startLabel } from './names';
import type { Words } from './words';

/** An estimated shift's times are a guess, so only its day is named. */
const shiftsLabel = (shifts: readonly Shift[], words: Words): string =>
  shifts.map((shift) => (shift.origin === 'estimated' ? words.day(shift.start) : shiftLabel(shift, words))).join('; ');

const daysLabel = (shifts: readonly Shift[], words: Words): string =>
  [...new Set(shifts.map(({ start }) => words.day(start)))].join('; ');

/** A cause whose sentences differ with its facts has a key for each form. */
function keyOf(finding: Finding) {
  switch (finding.cause) {
    case 'periodEdge':
      return finding.what;
    case 'hoursNeeded':
      return finding.needs === 'lines' ? 'linesNeeded' : finding.cause;
    case 'notGross':
      return finding.looksLike;
    case 'logIncomplete':
      return finding.sign;
    case 'missingShift':
      return finding.part === 'whole' ? finding.cause : finding.part;
    case 'differentialMissing':
      return finding.differentials.length > 0 ? finding.cause : 'mealPremiumMissing';
    case 'automaticLunch':
      return finding.each === null ? 'breakTwice' : finding.cause;
    case 'overtimeOnBaseRate':
      return `${finding.leftOut}LeftOut` as const;
    default:
      return finding.cause;
  }
}

function factsOf(finding: Finding, currency: Currency, words: Words) {
  const { t } = words;
  const names = [
    ...('kinds' in finding ? finding.kinds.map((kind) => t(`otherPay.kind.${kind}`).toLowerCase()) : []),
    ...('rows' in finding ? finding.rows.map((row) => t(`pay.row.${row}`).toLowerCase()) : []),
    ...('differentials' in finding ? finding.differentials.map(({ name }) => name) : []),
  ];
  return {
    amount: words.money(finding.amount.abs(), currency),
    time: words.duration(finding.minutes),
    shifts: shiftsLabel(finding.shifts, words),
    days: daysLabel(finding.shifts, words),
    names: names.join(', ') || t('pay.gross').toLowerCase(),
    minutes: 'step' in finding ? finding.step : 'each' in finding ? (finding.each ?? 0) : 0,
    expected: finding.cause === 'wrongRate' ? words.rate(finding.expected) : '',
    paid: finding.cause === 'wrongRate' ? words.rate(finding.paid) : '',
    start: finding.cause === 'otherWorkweek' ? startLabel(finding.start, words) : '',
    period: finding.cause === 'otherPeriod' ? words.range(finding.period) : '',
  };
}

/** `Overtime pay: 8.00 h × 25.4313 = 203.45`. Lines at one rate are added up. */
export function arithmeticOf(lines: readonly PayLine[], currency: Currency, words: Words): string[] {
  const { t } = words;
  const sums = lines.map((line) => {
    const amount = amountOf(line);
    if (line.kind === 'holidayCredit') return { name: t('working.holidayCredit'), amount, minutes: 0, rate: '' };
    if (line.kind === 'otherPay')
      return {
        name: `${t(`otherPay.kind.${line.pay.kind}`)}, ${words.day(dateOf(line.day))}`,
        amount,
        minutes: 0,
        rate: '',
      };
    const name = line.kind === 'differential' ? line.differential.name : t(`pay.row.${rowOf(line)}`);
    return { name, amount, minutes: line.minutes, rate: words.rate(hourlyOf(line)) };
  });
  return [...groupBy(sums, ({ name, rate }) => name + rate).values()].map((same) => {
    const [{ name, rate }] = same;
    const product = rate && `${words.exactHours(addUp(same, ({ minutes }) => minutes))} × ${rate} = `;
    return `${name}: ${product}${words.amount(sum(same.map(({ amount }) => amount)), currency)}`;
  });
}

/** A finding in the worker's own voice: its name, what it says, and the figures that were expected. */
export function describeFinding(finding: Finding, currency: Currency, words: Words) {
  const { t } = words;
  const key = keyOf(finding);
  const facts = factsOf(finding, currency, words);
  const weeks = [
    ...new Set(
      finding.lines
        .filter(isHoursLine)
        .filter(isPastLimit)
        .map(({ week }) => week),
    ),
  ].map((week) => {
    const { from, to } = datesOf(week);
    return t('audit.worked', { from: words.day(from), to: words.day(to), time: words.duration(week.minutes) });
  });
  const others =
    finding.cause === 'missingShift' && finding.orShifts.length > 0
      ? [t('audit.orShifts', { days: daysLabel(finding.orShifts, words) })]
      : [];
  return {
    name: t(`cause.${key}.name`, facts),
    says: [...weeks, t(`cause.${key}.says`, facts), ...others].join(' '),
    expected: arithmeticOf(finding.lines, currency, words),
  };
}

/** The audit's one sentence. */
export function verdictSentence(
  { outcome, findings, relation, shortBy, gap }: Audit,
  currency: Currency,
  words: Words,
): string {
  const leading = relation === 'together' ? findings : findings.slice(0, 1);
  const causes = leading.map((finding) => describeFinding(finding, currency, words).name).join('; ');
  const amount = words.money(outcome === 'worthAsking' ? shortBy : gap.abs(), currency);
  return words.t(`audit.verdict.${leading[0]?.cause === 'unexplained' ? 'unexplained' : outcome}`, { amount, causes });
}

export const questionSentence = (question: Question, words: Words): string =>
  words.t(`audit.question.${question.code}`, {
    start: 'start' in question ? startLabel(question.start, words) : '',
    period: 'period' in question ? words.range(question.period) : '',
    days: 'shifts' in question ? daysLabel(question.shifts, words) : '',
  });

export const patternSentence = ({ kind, count, outOf, minutes }: Pattern, words: Words): string =>
  words.t(`timecard.pattern.${kind}`, { found: count, outOf, time: words.duration(minutes) });

export function differenceSentence(
  { shift, entry }: ComparedShift,
  { kind, minutes }: Difference,
  words: Words,
): string {
  const time = words.duration(minutes);
  if (kind === 'notInLog' || kind === 'notOnTimecard') return words.t(`timecard.difference.${kind}`, { time });
  const sentence = words.t(`timecard.difference.${kind}${minutes > 0 ? 'Costs' : 'Adds'}`, { time });
  if (kind === 'breaks' || !shift || !entry || shift.origin === 'estimated') return sentence;
  return `${sentence} (${words.time(punchTime(shift[kind]))} → ${words.time(punchTime(entry[kind]))})`;
}
