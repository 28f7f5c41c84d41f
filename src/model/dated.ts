import type { IsoDate } from './calendar';
import { compareText } from './lists';

/** Terms that hold from a date until the next entry's. `null` is "from the beginning". */
export type Dated<Terms> = Terms & { from: IsoDate | null };

/** Oldest first, and never empty. */
export type History<Terms> = [Dated<Terms>, ...Dated<Terms>[]];

/** The entry in force on a date. Before the first entry, that is the first. A punch will do for the date. */
export function termsOn<Terms>(history: History<Terms>, date: IsoDate): Dated<Terms> {
  for (let index = history.length - 1; index > 0; index--) {
    const entry = history[index];
    if (entry?.from && entry.from <= date) return entry;
  }
  return history[0];
}

export function mapTerms<Terms>(
  [first, ...later]: History<Terms>,
  change: (terms: Dated<Terms>) => Dated<Terms>,
): History<Terms> {
  return [change(first), ...later.map(change)];
}

function withKeysInOrder(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)));
}

/** Whether two stored values are equal. A form or a schema may give the same fields in another order. */
export const isSame = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a, withKeysInOrder) === JSON.stringify(b, withKeysInOrder);

function withEntryOn<Terms>(history: History<Terms>, from: IsoDate): History<Terms> {
  if (history.some((entry) => entry.from === from)) return history;
  const added = { ...termsOn(history, from), from };
  const isEarlier = (entry: Dated<Terms>) => entry.from === null || entry.from < from;
  const [first, ...later] = history;
  if (!isEarlier(first)) return [added, ...history];
  return [first, ...later.filter(isEarlier), added, ...later.filter((entry) => !isEarlier(entry))];
}

/**
 * Changes some fields from a date, or for all time when `from` is null. A dated change of a field holds until the next
 * entry that changed the same field, so a raise backdated to March leaves June's raise alone.
 */
export function changeTerms<Terms extends object>(
  history: History<Terms>,
  change: Partial<NoInfer<Terms>>,
  from: IsoDate | null,
): History<Terms> {
  if (from === null) return mapTerms(history, (entry) => ({ ...entry, ...change, from: entry.from }));
  const replaced = termsOn(history, from);
  let fields = Object.keys(change) as (keyof Terms)[];
  return mapTerms(withEntryOn(history, from), (entry) => {
    if (entry.from === null || entry.from < from) return entry;
    fields = fields.filter((field) => isSame(entry[field], replaced[field]));
    return { ...entry, ...Object.fromEntries(fields.map((field) => [field, change[field]])), from: entry.from };
  });
}

/** Takes back the entry of a date, so that the one before it runs on. The first entry only loses its date. */
export const withoutEntry = <Terms>([first, ...later]: History<Terms>, from: IsoDate): History<Terms> => [
  first.from === from ? { ...first, from: null } : first,
  ...later.filter((entry) => entry.from !== from),
];
