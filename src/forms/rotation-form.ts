import { object } from 'yup';
import { MAX_DAYS_AHEAD, rotationDates } from '../logging/repeat';
import { addDays, type IsoDate } from '../model/calendar';
import { fieldsFor, typed, type Reader } from './fields';
import { parse, refuse, type Parsed } from './parse';
import type { RangeText } from './range-form';

export interface RotationText extends RangeText {
  cycle: string;
}

/** Reads `4-4`, `2 2 3` or `4 on 4 off`. */
function readCycle(text: string): number[] | undefined {
  const counts = (text.match(/\d+/g) ?? []).map(Number);
  return counts.length >= 2 && counts.length <= 60 && counts.every((days) => days >= 1 && days <= 99)
    ? counts
    : undefined;
}

/** The dates that a rotation works. */
export function readRotation(text: RotationText, reader: Reader): Parsed<IsoDate[]> {
  const { t } = reader.words;
  const date = fieldsFor(reader).date();
  return parse(
    object({ cycle: typed(readCycle, t('repeat.problem.cycle')), from: date, to: date }),
    text,
    ({ cycle, from, to }) => {
      if (to < from) refuse('to', t('form.rangeOrder'));
      if (from < addDays(reader.today, -MAX_DAYS_AHEAD)) refuse('from', t('repeat.problem.tooFar'));
      if (to > addDays(reader.today, MAX_DAYS_AHEAD)) refuse('to', t('repeat.problem.tooFar'));
      return rotationDates(cycle, { from, to });
    },
  );
}
