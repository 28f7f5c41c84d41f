import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/layout';
import { useWords } from '../app/session';

interface Props<Item> {
  items: readonly Item[];
  atFirst?: number;
  /** For items that are cards themselves. */
  loose?: boolean;
  children: (item: Item, index: number) => ReactNode;
}

/** A card of rows that draws only its first few until the user asks for more. */
export function LongList<Item>({ items, atFirst = 10, loose, children }: Props<Item>) {
  const { t, count } = useWords();
  const [shown, setShown] = useState(atFirst);
  const drawn = items.slice(0, shown).map(children);
  const left = items.length - shown;
  return (
    <>
      {loose ? drawn : <Rows>{drawn}</Rows>}
      {left > 0 && (
        <Button kind="quiet" label={t('common.showMore', { left: count(left) })} onPress={() => setShown(shown + 50)} />
      )}
    </>
  );
}
