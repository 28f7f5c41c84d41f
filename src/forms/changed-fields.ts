import { isSame } from '../model/dated';

/**
 * The fields that the user changed, so that a correction leaves the history of the others alone. A form that is saved
 * with none changed means all of them, from another date.
 */
export function changedFields<Terms extends object>(
  before: Terms,
  after: Partial<Terms>,
  together: readonly (readonly (keyof Terms)[])[] = [],
): Partial<Terms> {
  const changed = (Object.keys(after) as (keyof Terms)[]).filter((field) => !isSame(before[field], after[field]));
  if (changed.length === 0) return after;
  const fields = changed.flatMap((field) => together.find((group) => group.includes(field)) ?? [field]);
  return Object.fromEntries(fields.map((field) => [field, after[field]])) as Partial<Terms>;
}
