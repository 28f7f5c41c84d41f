import { isWithin, type DateRange } from '../model/calendar';
import { mapTerms } from '../model/dated';
import type { JobTerms } from '../model/job';
import type { Log } from '../model/log';
import { exact, sum, type Money } from '../model/money';
import { otherPayAmount } from '../model/other-pay';
import { breakLength, type Break } from '../model/shift';
import { amountOf, isHoursLine, isPastLimit, type HoursLine, type PayLine } from './line';
import { datesOf } from './period';
import { price } from './price';
import { RULE_SETS, termsOfRuleSet } from './rule-sets';
import { datedWithin, totalsOf } from './totals';

/** A rest this short is time worked (29 CFR 785.18). */
export const SHORT_BREAK_MINUTES = 20;

export const isUs = (terms: JobTerms): boolean => RULE_SETS[terms.ruleSet].country === 'US';

const usHours = (lines: readonly PayLine[]): HoursLine[] =>
  lines.filter(isHoursLine).filter((line) => isUs(line.rules.terms));

const isShort = (pause: Break): boolean => breakLength(pause) <= SHORT_BREAK_MINUTES;

/** What a period's short unpaid breaks would be worth, with the overtime that they would bring. */
export function shortBreaks(log: Log, lines: readonly PayLine[], period: DateRange) {
  const worked = new Set(usHours(datedWithin(lines, period)).map(({ shift }) => shift));
  const count = [...worked].flatMap(({ breaks }) => breaks).filter(isShort).length;
  if (count === 0) return undefined;
  const shifts = log.shifts.map((shift) =>
    worked.has(shift) ? { ...shift, breaks: shift.breaks.filter((pause) => !isShort(pause)) } : shift,
  );
  return { count, amount: totalsOf(price({ ...log, shifts })).gross.sub(totalsOf(lines).gross) };
}

/** The period's workweeks whose logged tips are below the tip credit taken. */
export function tipShortfalls(log: Log, lines: readonly PayLine[], period: DateRange) {
  const weeks = new Set(usHours(datedWithin(lines, period)).map(({ week }) => week));
  return [...weeks].flatMap((workweek) => {
    const week = datesOf(workweek);
    const credit = sum(usHours(workweek.lines).map((line) => exact(line.shift.tipCredit ?? '0').mul(line.minutes, 60)));
    const tips = sum(log.otherPay.filter((pay) => pay.kind === 'tips' && isWithin(pay.date, week)).map(otherPayAmount));
    return tips.lt(credit) ? { week, credit, tips, amount: credit.sub(tips) } : [];
  });
}

/** Federal law alone, in the employer's own workweek. A state's daily limits and a contract's extras fall away. */
function federalTerms<Terms extends JobTerms>(terms: Terms): Terms {
  const ruleSet = RULE_SETS[terms.ruleSet].workweekDays ? terms.ruleSet : 'us-federal';
  return isUs(terms) ? { ...terms, ...termsOfRuleSet(ruleSet), overnight: terms.overnight } : terms;
}

/** Half the regular rate, bonuses included, for the hours past the federal limit. */
export function federalPremium(log: Log, range: DateRange): { minutes: number; amount: Money } {
  const lines = datedWithin(
    price({ ...log, job: { ...log.job, terms: mapTerms(log.job.terms, federalTerms) } }),
    range,
  );
  const overtime = usHours(lines).filter(isPastLimit);
  const halves = overtime.map((line) => line.week.regularRate.mul(line.minutes, 2 * 60));
  const onBonuses = lines.filter((line) => line.kind === 'bonus' && usHours(line.week.lines).length > 0);
  return { minutes: totalsOf(overtime).netMinutes, amount: sum([...halves, ...onBonuses.map(amountOf)]) };
}
