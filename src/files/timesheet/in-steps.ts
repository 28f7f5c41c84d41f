import type { Steps } from '../../model/steps';

const ITEMS_PER_STEP = 250;

/** A part of the whole work, from 0 to 1. */
export type Share = readonly [from: number, to: number];

export function* forEachInSteps<Item>(
  items: readonly Item[],
  [from, to]: Share,
  visit: (item: Item) => void,
): Steps<void> {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield from + ((to - from) * index) / items.length;
    visit(item);
  }
}
