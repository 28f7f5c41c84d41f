import { COLLECTIONS, type Changes, type Collection } from '../model/records';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';

const PASSING: readonly string[] = ['settings', 'drafts', 'clocks'] satisfies Collection[];

/** Whether a change to this collection is worth a reminder to back up, or working out a report again. */
export const isLasting = (collection: string): boolean => !PASSING.includes(collection);

const touches = ({ put, remove }: Changes, name: Collection): boolean =>
  [put?.[name], remove?.[name]].some((list) => list?.length);

/**
 * Saves changes, noting in the same write when they are the first that no backup holds. The note is left out of their
 * undo, which would otherwise put back settings that have changed since.
 */
export async function notingUnbacked(
  changes: Changes,
  stored: Settings | undefined,
  now: Date,
  save: (changes: Changes) => Promise<Changes>,
): Promise<Changes> {
  const settings = changes.put?.settings?.[0] ?? stored ?? DEFAULT_SETTINGS;
  const lasts = COLLECTIONS.some((name) => isLasting(name) && touches(changes, name));
  if (!lasts || settings.unbackedSince !== null) return save(changes);

  const noted = { ...settings, unbackedSince: now.toISOString() };
  const undo = await save({ ...changes, put: { ...changes.put, settings: [noted] } });
  if (touches(changes, 'settings')) return undo;
  return { put: { ...undo.put, settings: [] }, remove: { ...undo.remove, settings: [] } };
}
