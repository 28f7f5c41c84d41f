import { datesIn, type DateRange } from '../model/calendar';
import { isSame, termsOn, type Dated } from '../model/dated';
import type { Job, JobTerms, OvertimeTerms, RuleSetId } from '../model/job';
import { RULE_SETS } from '../pay/rule-sets';
import type { Words } from './words';

type Ruled = OvertimeTerms & { ruleSet: RuleSetId };

/** A rule set's name, which says so when the user has changed its numbers. */
export function rulesName(terms: Ruled, { t }: Words): string {
  const name = t(`rules.name.${terms.ruleSet}`);
  const isChanged = !isSame(terms, { ...terms, ...RULE_SETS[terms.ruleSet].terms, overnight: terms.overnight });
  return isChanged && terms.ruleSet !== 'basic' ? t('rules.changed', { name }) : name;
}

/** Each of a job's terms that is in force at some time in a range. */
export const termsDuring = (job: Job, range: DateRange): Dated<JobTerms>[] => [
  ...new Set(datesIn(range).map((date) => termsOn(job.terms, date))),
];

/** What a limit counts over. */
export type LimitSpan = 'shift' | 'day' | 'rollingDay' | 'consecutive' | 'week' | 'fortnight';

export const dailySpanOf = (terms: Ruled): LimitSpan =>
  terms.dailyPer === 'day' && RULE_SETS[terms.ruleSet].rollingDay ? 'rollingDay' : terms.dailyPer;

export const limitLabel = (span: LimitSpan, minutes: number, words: Words): string =>
  words.t(`rules.span.${span}`, { hours: words.shortHours(minutes, 2) });

/** The limits alone: `1.5× after 40 h a week`. */
export function limitSentences(terms: Ruled, words: Words): string[] {
  const { t } = words;
  const set = RULE_SETS[terms.ruleSet];
  const daily = dailySpanOf(terms);
  const after = (multiplier: string, hours: number | null | undefined, span: LimitSpan) =>
    hours
      ? [t('rules.after', { multiplier: words.typedNumber(multiplier), limit: limitLabel(span, hours * 60, words) })]
      : [];
  const limits = [
    ...after(terms.otMultiplier, terms.dailyOtHours, daily),
    ...after(terms.otMultiplier, set.consecutiveHours, 'consecutive'),
    ...after(terms.otMultiplier, terms.weeklyOtHours, set.workweekDays ? 'fortnight' : 'week'),
    ...after(terms.doubleMultiplier, terms.dailyDoubleHours, daily),
  ];
  return limits.length > 0 ? limits : [t('rules.noOvertime')];
}

/** What some terms do, in plain words. They are made from the same table that the engine reads. */
export function ruleSentences(terms: Ruled, words: Words): string[] {
  const { t } = words;
  const set = RULE_SETS[terms.ruleSet];
  return [
    `${limitSentences(terms, words).join('; ')}.`,
    set.dailyOnlyBelowRate && t('rules.belowRate', { rate: words.rate(set.dailyOnlyBelowRate) }),
    set.seventhDayDoubleHours && t('rules.seventhDay', { hours: set.seventhDayDoubleHours }),
    set.leaveCounts && t('rules.leaveCounts'),
    t(`rules.base.${terms.base}`),
    t(`rules.overnight.${terms.overnight}`),
    set.mealPremium && t('rules.mealPremium'),
  ].filter((sentence) => typeof sentence === 'string');
}

/** What a rule set leaves out, and where it comes from. */
export function ruleFootnotes(ruleSet: RuleSetId, words: Words): string[] {
  const { t } = words;
  const { leavesOut, source } = RULE_SETS[ruleSet];
  if (!source) return [t('rules.notLaw')];
  return [
    t('rules.leavesOut', { list: leavesOut.map((omission) => t(`rules.omission.${omission}`)).join('; ') }),
    t('rules.source', { citation: source.citation, date: words.date(source.checkedOn) }),
  ];
}

export const roundingLabel = (minutes: number, { t }: Words): string =>
  minutes > 0 ? t('rounding.nearest', { minutes }) : t('rounding.none');
