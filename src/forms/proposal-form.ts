import { object } from 'yup';
import type { Proposal } from '../pay/rate-model';
import { fieldsFor, type Reader } from './fields';
import { parse, type Parsed } from './parse';

/** The form's text has the proposal's own shape, with `value` as typed. */
export function readProposal(text: Proposal, reader: Reader): Parsed<Proposal> {
  const field = fieldsFor(reader);
  const schema = object({ value: text.kind === 'amount' ? field.rate() : field.percent() });
  return parse(schema, text, ({ value }) => ({ ...text, value }));
}
