import { MAX_RATE } from '../../../model/fields';
import type { Decimal } from '../../../model/money';
import { readDecimal } from '../../../words/read-number';
import { fold } from '../cells/text';
import { isAsked, isFault, type Asked, type Details, type Fault } from '../entry';
import { ANSWERS, type Meaning } from '../reading';
import type { Row } from '../source';
import type { Context, Habits } from './habits';
import { valuesIn } from './layout';

const PER_HOUR = / ?(?:\/|per|an|por|la) ?(?:h|hr|hour|hora)\.?$/;
const MARKS = { dot: '.', comma: ',' } as const;

/** With two to four decimals, as a stub prints it. */
function asRate(decimal: Decimal | undefined): Decimal | undefined {
  const [whole, fraction = ''] = decimal?.split('.') ?? [];
  const decimals = fraction.replace(/0+$/, '').padEnd(2, '0');
  return whole && decimals.length <= 4 && Number(decimal) <= MAX_RATE ? `${whole}.${decimals}` : undefined;
}

function readRate(text: string, { decimalMark }: Habits): { rate: Decimal | null } | Fault | Asked {
  if (text === '') return { rate: null };
  const amount = fold(text).replace(PER_HOUR, '');
  const marks = decimalMark ? [decimalMark] : ANSWERS.decimalMark;
  const [rate, other = rate] = marks.flatMap((mark) => asRate(readDecimal(amount, MARKS[mark])) ?? []);
  if (!rate) return { reason: 'badRate', text };
  if (other !== rate) return { question: { code: 'decimalMark', options: ANSWERS.decimalMark, text } };
  // Exports write 0 where no rate is set.
  return { rate: Number(rate) > 0 ? rate : null };
}

export function detailsOf(row: Row, { layout, habits }: Context): Details | Fault | Asked {
  const textOf = (meaning: Meaning, separator: string): string => {
    const fields = layout.fields(meaning);
    // The app's own export guards text with a ' so that no spreadsheet runs it as a formula.
    if (layout.isOwnExport) return fields.map(({ index }) => row.cells[index]?.replace(/^'/, '')).join(separator);
    const text = [...new Set(valuesIn(row, fields))].join(separator);
    return meaning === 'note' ? text : text.replace(/\s+/g, ' ');
  };
  const pay = readRate(valuesIn(row, layout.fields('rate'))[0] ?? '', habits);
  if (isFault(pay) || isAsked(pay)) return pay;
  return {
    role: textOf('role', ' ').trim(),
    job: textOf('job', ' ').trim(),
    rate: pay.rate,
    note: textOf('note', '; '),
    origin: layout.isSchedule ? 'planned' : 'imported',
    row: row.number,
    cells: row.cells,
  };
}
