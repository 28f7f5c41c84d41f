import type { DateRange } from '../../model/calendar';
import type { Id } from '../../model/fields';
import type { OnProgress } from '../../model/steps';
import type { Flag } from '../../pay/job-pay';
import { sweep, type Books } from '../data/load';
import { entryItems, type EntryItem } from './items';

export interface Filter {
  text: string;
  roleId?: Id;
  jobId?: Id;
  /** Shifts with any of these. */
  flags: readonly Flag[];
  /** Pay dates to look in. Without it, all of them. */
  range?: DateRange;
}

export const NO_FILTER: Filter = { text: '', flags: [] };

/** Newest first. */
export async function itemsToSearch(books: Books, range: DateRange, onProgress?: OnProgress): Promise<EntryItem[]> {
  const pieces = await sweep(
    books,
    range,
    (entries, piece) => entryItems(books.setup, entries, piece, 'workday'),
    onProgress,
  );
  return pieces.reverse().flat();
}

/** "cafe" finds "Café". */
const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function matching(items: readonly EntryItem[], { text, roleId, jobId, flags }: Filter): EntryItem[] {
  const sought = folded(text.trim());
  return items.filter((item) => {
    const entry = item.type === 'shift' ? item.priced.shift : item.pay;
    return (
      (roleId ?? entry.roleId) === entry.roleId &&
      (jobId ?? entry.jobId) === entry.jobId &&
      (flags.length === 0 || (item.type === 'shift' && item.priced.flags.some((flag) => flags.includes(flag)))) &&
      (sought === '' || (entry.note !== '' && folded(entry.note).includes(sought)))
    );
  });
}
