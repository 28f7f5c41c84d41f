import { mixed, string, type InferType, type Schema } from 'yup';
import type { IsoDate } from '../model/calendar';
import { isSameName, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RATE } from '../model/fields';
import { nearestMinutes } from '../model/hours';
import type { Decimal } from '../model/money';
import { readDate } from '../words/read-date';
import { readDecimal, readHours, readMinutes, readSignedDecimal } from '../words/read-number';
import { readClockTime } from '../words/read-time';
import type { Words } from '../words/words';

/** What reading typed text depends on. */
export interface Reader {
  words: Words;
  today: IsoDate;
}

const UNREADABLE = Symbol('unreadable');

export const placesOf = (decimal: Decimal): number => decimal.split('.')[1]?.replace(/0+$/, '').length ?? 0;

/** A field that `read` turns into a value. Blank is `null`, which only a `.nullable()` field accepts. */
export const typed = <Value extends object | string | number>(
  read: (text: string) => Value | undefined,
  message: string,
) =>
  mixed((value): value is Value => value !== UNREADABLE)
    .transform((text: string | null) => (text?.trim() ? (read(text) ?? UNREADABLE) : null))
    .typeError(message)
    .required(message);

/** A field that is not shown is `null`, whatever was left in it. */
export const onlyIf = <Field extends Schema>(shown: boolean, schema: Field): Schema<InferType<Field> | null> =>
  shown
    ? schema
    : (mixed()
        .nullable()
        .transform(() => null) as Schema<null>);

/** The yup schema of each kind of field, with its message in the user's language. */
export function fieldsFor({ words, today }: Reader) {
  const { t, decimalMark } = words;

  const decimalThat = (check: (value: number) => boolean, message: string) =>
    typed(
      (text) => [readDecimal(text, decimalMark)].find((read) => read && placesOf(read) <= 4 && check(Number(read))),
      message,
    );

  const text = (max: number) => string().trim().defined().max(max, t('form.tooLong', { max }));

  return {
    decimalThat,
    text,
    note: () => text(MAX_NOTE_LENGTH),
    name: (taken: readonly { name: string }[] = []) =>
      text(MAX_NAME_LENGTH)
        .min(1, t('form.name'))
        .test('unique', t('form.nameTaken'), (name) => !name || taken.every((other) => !isSameName(other.name, name))),
    date: () =>
      typed(
        (typedDate) => readDate(typedDate, words.dateOrder, today),
        t('form.date', { example: words.typedDate(today) }),
      ),
    time: () => typed(readClockTime, t('form.time')),
    minutes: () => typed(readMinutes, t('form.minutes')),
    hours: () => typed(readHours, t('form.hours')),
    /** Hours that something counts up to, to the nearest minute. */
    limit: (max: number) =>
      typed(
        (hours) => [nearestMinutes(readHours(hours) ?? '0') / 60].find((read) => read > 0 && read <= max),
        t('form.limit', { max }),
      ),
    rate: () => decimalThat((rate) => rate > 0 && rate <= MAX_RATE, t('form.rate', { max: words.count(MAX_RATE) })),
    amount: () => decimalThat(() => true, t('form.amount')),
    positiveAmount: () => decimalThat((amount) => amount > 0, t('form.positiveAmount')),
    signedAmount: () => typed((amount) => readSignedDecimal(amount, decimalMark), t('form.amount')),
    percent: () =>
      typed(
        (percent) =>
          [readDecimal(percent.replace(/%\s*$/, ''), decimalMark)].find(
            (read) => Number(read) > 0 && Number(read) <= 1000,
          ),
        t('form.percent'),
      ),
  };
}
