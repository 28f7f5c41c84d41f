import { object } from 'yup';
import { addDays, dayOf, modulo, weekdayOf, type IsoDate } from '../model/calendar';
import { changeTerms, termsOn } from '../model/dated';
import type { Job, JobTerms } from '../model/job';
import { workweekOf } from '../pay/period';
import { RULE_SETS, termsOfRuleSet } from '../pay/rule-sets';
import { changedFields } from './changed-fields';
import { fieldsFor, onlyIf, typed, type Reader } from './fields';
import { fromWhenFields, type FromWhenText } from './from-when';
import { parse, refuse, type Parsed } from './parse';

/** A form for some of a job's terms: its text as of today, and the job that its text makes. */
export interface TermsForm<Text> {
  text: (terms: JobTerms, job: Job, reader: Reader) => Text;
  read: (text: Text & FromWhenText, job: Job, reader: Reader) => Parsed<Job>;
}

const termsForm = <Text>(form: TermsForm<Text>) => form;

const changed = (job: Job, terms: Partial<JobTerms>, from: IsoDate | null, { today }: Reader): Job => ({
  ...job,
  terms: changeTerms(job.terms, changedFields<JobTerms>(termsOn(job.terms, today), terms), from),
});

export const overtimeForm = termsForm({
  text: (terms, _job, { words }) => ({
    fortnightly: RULE_SETS[terms.ruleSet].workweekDays !== undefined,
    weeklyOtHours: words.typedHours(terms.weeklyOtHours),
    dailyOtHours: words.typedHours(terms.dailyOtHours),
    dailyDoubleHours: words.typedHours(terms.dailyDoubleHours),
    otMultiplier: words.typedNumber(terms.otMultiplier),
    doubleMultiplier: words.typedNumber(terms.doubleMultiplier),
    dailyPer: terms.dailyPer,
    base: terms.base,
  }),
  read(text, job, reader) {
    const field = fieldsFor(reader);
    const { t } = reader.words;
    const multiplier = field.decimalThat((value) => value >= 1 && value <= 10, t('overtime.problem.multiplier'));
    const schema = object({
      weeklyOtHours: field.limit(24 * (text.fortnightly ? 14 : 7)).nullable(),
      dailyOtHours: field.limit(24).nullable(),
      dailyDoubleHours: field.limit(24).nullable(),
      otMultiplier: multiplier,
      doubleMultiplier: multiplier,
      ...fromWhenFields(text, reader),
    });
    return parse(schema, text, ({ applies, from, ...terms }) => {
      if (terms.dailyDoubleHours !== null) {
        if (terms.dailyDoubleHours <= (terms.dailyOtHours ?? 0))
          refuse('dailyDoubleHours', t('overtime.problem.doubleFirst'));
        if (Number(terms.doubleMultiplier) < Number(terms.otMultiplier))
          refuse('doubleMultiplier', t('overtime.problem.doubleLess'));
      }
      return changed(job, { ...terms, dailyPer: text.dailyPer, base: text.base }, from, reader);
    });
  },
});

export const workweekForm = termsForm({
  text(terms, job, { words, today }) {
    const { from } = workweekOf(job, today);
    const time = words.time(terms.workweekStart?.time ?? '00:00');
    const byDate = RULE_SETS[terms.ruleSet].workweekDays !== undefined;
    return { byDate, weekday: weekdayOf(dayOf(from)), date: words.typedDate(from), time, overnight: terms.overnight };
  },
  read(text, job, reader) {
    const field = fieldsFor(reader);
    const schema = object({
      date: onlyIf(text.byDate, field.date()),
      time: field.time(),
      ...fromWhenFields(text, reader),
    });
    return parse(schema, text, ({ date, time, from }) => {
      const { anchor } = termsOn(job.terms, reader.today).schedule;
      const onWeekday = addDays(anchor, -modulo(weekdayOf(dayOf(anchor)) - text.weekday, 7));
      return changed(
        job,
        { workweekStart: { date: date ?? onWeekday, time }, overnight: text.overnight },
        from,
        reader,
      );
    });
  },
});

export const scheduleForm = termsForm({
  text: ({ schedule: { type, anchor, startDays } }, _job, { words }) => ({
    type,
    anchor: words.typedDate(anchor),
    firstDay: String(startDays[0]),
    secondDay: String(startDays[1]),
  }),
  read(text, job, reader) {
    const { t } = reader.words;
    const { type } = text;
    const inWeeks = type === 'weekly' || type === 'biweekly';
    const day = typed(
      (digits) => (/^\s*(0?[1-9]|[12]\d|3[01])\s*$/.test(digits) ? Number(digits) : undefined),
      t('schedule.problem.day'),
    );
    const schema = object({
      anchor: onlyIf(inWeeks, fieldsFor(reader).date()),
      firstDay: onlyIf(!inWeeks, day),
      secondDay: onlyIf(type === 'semimonthly', day),
      ...fromWhenFields(text, reader),
    });
    return parse(schema, text, ({ anchor, firstDay, secondDay, from }) => {
      if (secondDay !== null && secondDay === firstDay) refuse('secondDay', t('schedule.problem.sameDay'));
      const before = termsOn(job.terms, reader.today).schedule;
      const schedule = { type, anchor: anchor ?? before.anchor, startDays: [firstDay ?? 1, secondDay ?? 16] };
      return changed(job, { schedule }, from, reader);
    });
  },
});

export const roundingForm = termsForm({
  text: ({ roundingMinutes }) => ({ roundingMinutes }),
  read: (text, job, reader) =>
    parse(object(fromWhenFields(text, reader)), text, ({ from }) =>
      changed(job, { roundingMinutes: text.roundingMinutes }, from, reader),
    ),
});

export const ruleSetForm = termsForm({
  text: ({ ruleSet }, job) => ({ ruleSet: job.rulesChosen ? ruleSet : null }),
  read: (text, job, reader) =>
    parse(object(fromWhenFields(text, reader)), text, ({ from }) => {
      const ruleSet = text.ruleSet ?? refuse('ruleSet', reader.words.t('rules.choose'));
      // Choosing the set in force again, "keep my rules" included, leaves the user's own numbers alone.
      const isInForce = job.terms.every((terms) => terms.ruleSet === ruleSet);
      return {
        ...job,
        rulesChosen: true,
        terms: isInForce ? job.terms : changeTerms(job.terms, termsOfRuleSet(ruleSet), from),
      };
    }),
});
