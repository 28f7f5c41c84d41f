import { useMemo, useState } from 'react';
import { addDays, ALL_DATES } from '../../model/calendar';
import { isWorked } from '../../pay/job-pay';
import { Button } from '../../ui/button';
import { useReader } from '../app/session';
import { useBooks, useLive } from '../data/use-live';
import { EntryList } from './entry-list';
import { FirstSteps } from './first-steps';
import { entryItems, type EntryItem } from './items';
import { RECENT, watchLatest } from './latest';
import { Prompts } from './prompts';
import { QuickLog } from './quick-log';

/** The Shifts tab as it opens: the ways to log a shift, then the latest weeks. */
export function LatestView() {
  const { words, today } = useReader();
  const [count, setCount] = useState(RECENT);
  const [showLater, setShowLater] = useState(false);
  const { store, setup } = useBooks();
  const { jobs } = setup;
  const loaded = useLive(useMemo(() => watchLatest(store, jobs, today, count), [store, jobs, today, count]));
  const items = useMemo(() => loaded && entryItems(setup, loaded.entries, loaded.range, 'date'), [setup, loaded]);
  const hasOlder = loaded?.range.from !== ALL_DATES.from;

  // A year of plans on top would bury this week.
  const shown = useMemo(() => {
    const horizon = addDays(today, 7);
    const isLater = (item: EntryItem) => item.type === 'shift' && !isWorked(item.priced) && item.date > horizon;
    return showLater ? items : items?.filter((item) => !isLater(item));
  }, [items, showLater, today]);
  if (!items || !shown) return null;

  const hidden = items.length - shown.length;
  return (
    <EntryList items={shown} onEndReached={() => hasOlder && setCount(count * 2)}>
      <Prompts />
      {items.length === 0 && <FirstSteps />}
      <QuickLog />
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={words.t('shifts.showLater', { count: hidden })}
          onPress={() => setShowLater(true)}
        />
      )}
    </EntryList>
  );
}
