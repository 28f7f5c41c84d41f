import { NO_RECORDS, type Records } from './records';

/** Records of any format, by collection. An empty collection may be left out. */
export type LooseRecords = Readonly<Record<string, readonly unknown[]>>;

/** A pure step from one format to the next. */
export type Upgrade = (records: LooseRecords) => LooseRecords;

/** The first step takes format 1 to 2, and so on. Stored records and backup files both pass through them. */
export const UPGRADES: readonly Upgrade[] = [];

export const formatAfter = (upgrades: readonly Upgrade[]): number => upgrades.length + 1;

/** A collection that the older format lacked starts empty. */
export const upgrade = (records: LooseRecords, format: number, upgrades: readonly Upgrade[]): Records => ({
  ...NO_RECORDS,
  ...upgrades.slice(format - 1).reduce((older, step) => step(older), records),
});
