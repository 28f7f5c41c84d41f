import { object } from 'yup';
import { WEEKDAYS } from '../model/calendar';
import { changeTerms, isSame, termsOn } from '../model/dated';
import type { Differential, DifferentialTerms } from '../model/differential';
import { ofJob, type Setup, type Stamper } from '../model/setup';
import { changedFields } from './changed-fields';
import { fieldsFor, onlyIf, type Reader } from './fields';
import { fromWhenFields, fromWhenText, type FromWhenText } from './from-when';
import { parse, refuse, type Parsed } from './parse';

interface TermsText extends Pick<DifferentialTerms, 'kind' | 'days' | 'dates' | 'specialDay'> {
  value: string;
  when: 'weekdays' | 'dates' | 'manual';
  windowStart: string;
  windowEnd: string;
}

export interface DifferentialText extends TermsText, FromWhenText {
  name: string;
}

function termsText(saved: Differential | undefined, { words, today }: Reader): TermsText {
  const terms = saved && termsOn(saved.terms, today);
  return {
    kind: terms?.kind ?? 'flatPerHour',
    value: words.typedNumber(terms?.value ?? null),
    when: terms?.manualOnly ? 'manual' : terms?.dates.length ? 'dates' : 'weekdays',
    days: [...(terms?.days ?? WEEKDAYS)],
    dates: terms?.dates ?? [],
    windowStart: terms?.windowStart ? words.time(terms.windowStart) : '',
    windowEnd: terms?.windowEnd ? words.time(terms.windowEnd) : '',
    specialDay: terms?.specialDay ?? false,
  };
}

export const differentialText = (saved: Differential | undefined, reader: Reader): DifferentialText => ({
  name: saved?.name ?? '',
  ...termsText(saved, reader),
  ...fromWhenText(saved ? null : 'always', reader),
});

/** A new differential may have a start date, and a change of terms must say from when. A new name needs neither. */
export const asksFromWhen = (text: DifferentialText, saved: Differential | undefined, reader: Reader): boolean =>
  !saved || !isSame(text, { ...text, ...termsText(saved, reader) });

export function readDifferential(
  text: DifferentialText,
  saved: Differential | undefined,
  setup: Setup,
  stamper: Stamper,
  reader: Reader,
): Parsed<Differential> {
  const field = fieldsFor(reader);
  const { t } = reader.words;
  const jobId = saved?.jobId ?? setup.job.id;
  const others = ofJob(setup.differentials, { id: jobId }).filter(
    (other) => !other.archivedAt && other.id !== saved?.id,
  );
  const hasWindow = text.when !== 'manual' && (text.windowStart + text.windowEnd).trim() !== '';
  const schema = object({
    name: field.name(others),
    value: text.kind === 'percent' ? field.percent() : field.rate(),
    windowStart: onlyIf(hasWindow, field.time()),
    windowEnd: onlyIf(hasWindow, field.time()),
    ...fromWhenFields(text, reader, asksFromWhen(text, saved, reader)),
  });

  return parse(schema, text, ({ name, value, windowStart, windowEnd, from }): Differential => {
    const { kind, when, days, dates, specialDay } = text;
    if (when === 'weekdays' && days.length === 0) refuse('days', t('differential.needsDay'));
    if (when === 'dates' && dates.length === 0) refuse('dates', t('differential.needsDate'));
    const manualOnly = when === 'manual';
    const terms = {
      kind,
      value,
      days,
      dates: when === 'dates' ? dates : [],
      windowStart,
      windowEnd,
      manualOnly,
      specialDay,
    };
    if (!saved) return { id: stamper.newId(), jobId, name, terms: [{ from, ...terms }], archivedAt: null };
    if (!asksFromWhen(text, saved, reader)) return { ...saved, name };

    // A value means nothing without its kind, nor one end of a window without the other.
    const pairs = [
      ['kind', 'value'],
      ['windowStart', 'windowEnd'],
    ] as const;
    const change = changedFields<DifferentialTerms>(termsOn(saved.terms, reader.today), terms, pairs);
    return { ...saved, name, terms: changeTerms(saved.terms, change, from) };
  });
}
