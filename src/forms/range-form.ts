import { object } from 'yup';
import type { DateRange } from '../model/calendar';
import type { Words } from '../words/words';
import { fieldsFor, type Reader } from './fields';
import { parse, refuse, type Parsed } from './parse';

export interface RangeText {
  from: string;
  to: string;
}

export const rangeText = ({ from, to }: DateRange, words: Words): RangeText => ({
  from: words.typedDate(from),
  to: words.typedDate(to),
});

export function readRange(text: RangeText, reader: Reader): Parsed<DateRange> {
  const date = fieldsFor(reader).date();
  return parse(object({ from: date, to: date }), text, (range) =>
    range.from <= range.to ? range : refuse('to', reader.words.t('form.rangeOrder')),
  );
}
