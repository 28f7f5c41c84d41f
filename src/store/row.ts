import { str as crc32 } from 'crc-32';
import type { Collection, RecordOf, Unreadable } from '../model/records';

/** A record as SQLite holds it. */
export interface Row {
  collection: Collection;
  id: string;
  sortKey: string;
  /** The record as JSON. */
  data: string;
  /** Finds damage for far less than checking each record against its schema at each read would cost. */
  checksum: number;
  /** RxDB's revision and time of writing. */
  revision: string;
  writtenAt: number;
}

/** The date that each dated collection is indexed by. The others are small, and are read whole. */
export const DATE_FIELDS = {
  shifts: 'start',
  otherPay: 'date',
  comparisons: 'periodStart',
  timecards: 'periodStart',
} as const satisfies { [Name in Collection]?: keyof RecordOf<Name> };

export type DatedCollection = keyof typeof DATE_FIELDS;

export const sortFieldOf = (collection: Collection): string =>
  collection in DATE_FIELDS ? DATE_FIELDS[collection as DatedCollection] : 'id';

export function rowFor(collection: Collection, record: object, revision = '1-restored', writtenAt = 1): Row {
  const { id, [sortFieldOf(collection)]: sortKey } = record as Record<string, unknown>;
  const data = JSON.stringify(record);
  return { collection, id: String(id), sortKey: String(sortKey), data, checksum: crc32(data), revision, writtenAt };
}

/** Past the range of a CRC-32, so the row stays unreadable. */
const NO_CHECKSUM = 2 ** 32;

/** The sort key of an unreadable record that has been written back, since its date is not known. */
export const UNDATED = '';

export const rowForUnreadable = ({ collection, id, text }: Unreadable): Row => ({
  ...rowFor(collection, { id }),
  sortKey: UNDATED,
  data: text,
  checksum: NO_CHECKSUM,
});

/** An unreadable row under an id that no record can have, so that a save under its own id does not erase it. */
export const movedAside = ({ collection, id, data }: Row): Row =>
  rowForUnreadable({ collection, id: `${id}~${crc32(data) >>> 0}`, text: data });

/** Names a row, and stays the same when it is moved aside. */
export const placeOf = ({ collection, id }: Row): string => `${collection} ${id.replace(/~.*/, '')}`;

export const isReadable = (row: Row): boolean => crc32(row.data) === row.checksum;
