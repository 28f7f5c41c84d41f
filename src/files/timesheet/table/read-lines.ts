import type { Steps } from '../../../model/steps';
import type { WrittenDate } from '../cells/date';
import { saysTotal } from '../cells/labels';
import { cutTo, LONGEST_VALUE, nameKey } from '../cells/text';
import { isFault, type Fault } from '../entry';
import { forEachInSteps } from '../in-steps';
import { hasText, type Row } from '../source';
import type { Table } from './find-table';
import { hintOf } from './header-words';
import { valuesIn, type Layout } from './layout';
import { dateIn, readLine, type Line } from './read-line';

/** A row that gives no shift, though its date may still serve the rows under it. */
export type FaultyLine = Fault & { row: Row; date: WrittenDate | undefined };

export interface Person {
  /** Empty for the rows before any name. */
  name: string;
  lines: (Line | FaultyLine)[];
}

const MOST_BREAKS = 50;

/** The name in a heading such as `Employee: Ana Ruiz` or `Name,Ana Ruiz`. */
function nameInHeading({ cells }: Row): string | undefined {
  const [first = '', second = ''] = cells.filter(hasText);
  const [label = '', after = ''] = first.split(':');
  const name = after.trim() || second.trim();
  return name !== '' && hintOf(label)?.meaning === 'person' && (first.includes(':') || !hintOf(name))
    ? name
    : undefined;
}

const isTotal = ({ cells }: Row, { columns, isOwnExport }: Layout): boolean =>
  !isOwnExport &&
  cells.some((cell, index) => /total|sum/i.test(cell) && columns[index]?.meaning !== 'note' && saysTotal(cell));

/** A second break may have a row to itself, under its shift. */
const continues = (above: Line, line: Line): boolean =>
  line.punches.length + line.hours.length === 0 &&
  above.punches.length > 1 &&
  above.breaks.length < MOST_BREAKS &&
  (!line.date || line.date.text === above.date?.text);

function withDate(fault: Fault, row: Row, layout: Layout): FaultyLine {
  const found = dateIn(row, layout.fields('date'));
  return { ...fault, row, date: isFault(found) ? undefined : found.date };
}

/** Reads each row's cells, and sorts the rows by whose they are. A name holds until the next one. */
export function* readLines({ above, body }: Table, layout: Layout): Steps<Person[]> {
  const people = new Map<string, Person>();
  const hasNames = layout.fields('person').length > 0;
  let name = (hasNames ? undefined : above.map(nameInHeading).findLast(Boolean)) ?? '';

  yield* forEachInSteps(body, [0.05, 0.45], (row) => {
    const read: Line | Fault = isTotal(row, layout) ? { reason: 'total' } : readLine(row, layout);
    const line: Line | Fault = !isFault(read) && read.breaks.length > MOST_BREAKS ? { reason: 'badBreak' } : read;
    const heading = isFault(line) && !hasNames ? nameInHeading(row) : undefined;
    const written = isFault(line) && line.reason === 'total' ? '' : valuesIn(row, layout.fields('person')).join(' ');
    name = cutTo(heading ?? (written || name), LONGEST_VALUE);
    if (heading) return;

    const person = people.get(nameKey(name)) ?? { name, lines: [] };
    people.set(nameKey(name), person);
    const last = person.lines.at(-1);
    if (isFault(line)) person.lines.push(withDate(line, row, layout));
    else if (last && !isFault(last) && continues(last, line)) last.breaks.push(...line.breaks);
    else person.lines.push(line);
  });
  return [...people.values()];
}
