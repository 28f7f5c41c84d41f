import { useMemo } from 'react';
import type { Shift } from '../../model/shift';
import { Notice } from '../../ui/notice';
import { useStore, useWords } from '../app/session';
import { useLive } from '../data/use-live';
import { checkedSentence, watchChecked } from './use-checked-periods';

export function CheckedNotice({ shift }: { shift: Shift }) {
  const store = useStore();
  const words = useWords();
  const checked = useMemo(() => watchChecked(store, [shift]), [store, shift]);
  const comparison = useLive(checked)?.[0];
  return comparison && <Notice tone="warning" text={checkedSentence([comparison], words)} />;
}
