import { firstValueFrom, map, of, type Observable } from 'rxjs';
import { isWithin, type IsoDate } from '../../model/calendar';
import type { Comparison } from '../../model/comparison';
import type { Id } from '../../model/fields';
import { punchDate } from '../../model/punch';
import { periodOf, rangeOver } from '../../model/range';
import type { Shift } from '../../model/shift';
import type { Store } from '../../store/store';
import type { Words } from '../../words/words';
import { useStore, useWords } from '../app/session';
import { useAsk } from '../parts/ask';

type Entry = Shift | { jobId: Id; date: IsoDate };

const dateOfEntry = (entry: Entry): IsoDate => ('date' in entry ? entry.date : punchDate(entry.start));

/** The saved comparisons whose periods hold any of these entries. */
export function watchChecked(store: Store, entries: readonly Entry[]): Observable<Comparison[]> {
  const range = rangeOver(entries.map(dateOfEntry));
  const holdsOne = (saved: Comparison) =>
    entries.some((entry) => entry.jobId === saved.jobId && isWithin(dateOfEntry(entry), periodOf(saved)));
  return range ? store.comparisonsTouching(range).pipe(map((all) => all.filter(holdsOne))) : of([]);
}

export const checkedSentence = ([first, ...others]: [Comparison, ...Comparison[]], words: Words): string =>
  words.t('editor.checked', { count: others.length + 1, period: words.range(periodOf(first)) });

/** Resolves to whether these entries may change. In a period that was checked against a stub, the user is asked first. */
export function useMayChange(): (entries: readonly (Entry | undefined)[]) => Promise<boolean> {
  const store = useStore();
  const words = useWords();
  const { t } = words;
  const ask = useAsk();
  return async (entries) => {
    const [first, ...others] = await firstValueFrom(
      watchChecked(
        store,
        entries.filter((entry) => entry !== undefined),
      ),
    );
    if (!first) return true;
    const question = {
      title: t('editor.checkedTitle'),
      text: checkedSentence([first, ...others], words),
      cancel: t('common.goBack'),
    };
    return ask.confirm(question, t('editor.changeAnyway'));
  };
}
