import { string } from 'yup';
import { fieldsFor, onlyIf, type Reader } from './fields';

/** The answer to "From when?", which every change of dated terms asks. `null` is not answered yet. */
export interface FromWhenText {
  applies: 'always' | 'fromDate' | null;
  from: string;
}

export const fromWhenText = (applies: FromWhenText['applies'], { words, today }: Reader): FromWhenText => ({
  applies,
  from: words.typedDate(today),
});

/** `from` reads as `null` for all shifts, and when the question is not `asked`. */
export const fromWhenFields = (text: FromWhenText, reader: Reader, asked = true) => ({
  applies: onlyIf(asked, string().required(reader.words.t('fromWhen.choose'))),
  from: onlyIf(asked && text.applies === 'fromDate', fieldsFor(reader).date()),
});
