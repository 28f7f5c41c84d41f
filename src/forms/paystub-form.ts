import { array, object } from 'yup';
import type { Comparison } from '../model/comparison';
import * as stored from '../model/fields';
import { STUB_LINE_KINDS, type Paystub, type StubLine } from '../model/paystub';
import type { Words } from '../words/words';
import { fieldsFor, type Reader } from './fields';
import { parse, type Parsed } from './parse';

type LineText = Pick<StubLine, 'kind' | 'label'> & Record<'hours' | 'rate' | 'amount', string>;

export type StubText = Record<Exclude<keyof Paystub, 'lines'>, string> & { lines: LineText[] };

/** The part of a comparison that its form edits. */
export type Entered = Pick<Comparison, 'stubs' | 'answers' | 'backPayFor' | 'note'>;

export type StubsText = Omit<Entered, 'stubs'> & { stubs: StubText[] };

export const BLANK_STUB: StubText = { regularHours: '', overtimeHours: '', doubleHours: '', gross: '', lines: [] };

export const blankLine = ({ kind, label }: Pick<StubLine, 'kind' | 'label'>): LineText => ({
  kind,
  label,
  hours: '',
  rate: '',
  amount: '',
});

export const stubText = (stub: Paystub, { typedNumber }: Words): StubText => ({
  regularHours: typedNumber(stub.regularHours),
  overtimeHours: typedNumber(stub.overtimeHours),
  doubleHours: typedNumber(stub.doubleHours),
  gross: typedNumber(stub.gross),
  lines: stub.lines.map((line) => ({
    ...line,
    hours: typedNumber(line.hours),
    rate: typedNumber(line.rate),
    amount: typedNumber(line.amount),
  })),
});

const hasFigures = ({ hours, rate, amount }: StubLine): boolean => (hours ?? rate ?? amount) !== null;

export function readStubs(text: StubsText, reader: Reader): Parsed<Entered> {
  const field = fieldsFor(reader);
  const hours = field.hours().nullable();
  const line = object({
    kind: stored.oneOf(STUB_LINE_KINDS),
    label: field.text(stored.MAX_NAME_LENGTH),
    hours,
    rate: field.amount().nullable(),
    amount: field.signedAmount().nullable(),
  });
  const stub = object({
    regularHours: hours,
    overtimeHours: hours,
    doubleHours: hours,
    gross: field.amount(),
    lines: array(line).defined(),
  });
  return parse(object({ stubs: array(stub).defined(), note: field.note() }), text, ({ stubs, note }) => ({
    ...text,
    // A line with no figures yet says nothing, and must not hold back the comparison.
    stubs: stubs.map((each) => ({ ...each, lines: each.lines.filter(hasFigures) })),
    note,
  }));
}
