import { plansMetBy } from '../../logging/plans';
import { punchDate } from '../../model/punch';
import { oneDay } from '../../model/range';
import type { Changes } from '../../model/records';
import type { Shift } from '../../model/shift';
import { priceDraft, type PricedShift } from '../../pay/job-pay';
import { shiftLabel } from '../../words/names';
import { useWords } from '../app/session';
import { loadEntries } from '../data/load';
import { useBooks } from '../data/use-live';
import { useSave } from '../data/use-save';
import { useAsk } from '../parts/ask';
import { useMayChange } from './use-checked-periods';

interface Options {
  /** The shift as it was saved before. */
  saved?: Shift;
  /** What goes in the same write. */
  remove?: Changes['remove'];
  done?: string;
  /** Offered when the shift is long, which for a clocked one may mean a forgotten clock-out. */
  enterEnd?: () => void;
}

/** Saves one shift, however it was logged, after the flag checks. Resolves to whether it was committed. */
export function useSaveShift(): (shift: Shift, options?: Options) => Promise<boolean> {
  const books = useBooks();
  const words = useWords();
  const { t } = words;
  const ask = useAsk();
  const save = useSave();
  const mayChange = useMayChange();

  async function acceptsFlags({ flags, overlaps, time }: PricedShift, enterEnd?: () => void): Promise<boolean> {
    if (flags.length === 0) return true;
    const facts = {
      shifts: overlaps.map((other) => shiftLabel(other, words)).join('; '),
      hours: words.hours(time.netMinutes),
      limit: words.hours(books.setup.settings.longShiftHours * 60),
    };
    const answer = await ask.choose<'save' | 'enterEnd'>(
      {
        title: t('editor.warningTitle'),
        text: flags.map((flag) => t(`editor.warning.${flag}`, facts)),
        cancel: t('common.goBack'),
      },
      [
        { value: 'save', label: t('editor.saveAnyway'), kind: 'primary' },
        ...(enterEnd ? [{ value: 'enterEnd', label: t('clock.enterEnd') } as const] : []),
      ],
    );
    if (answer === 'enterEnd') enterEnd?.();
    return answer === 'save';
  }

  return async (shift, { saved, remove, done, enterEnd } = {}) => {
    const entries = await loadEntries(books, oneDay(punchDate(shift.start)));
    const plans = plansMetBy(shift, entries.shifts);
    const priced = priceDraft(shift, books.setup, entries);
    if (priced && !(await acceptsFlags(priced, enterEnd))) return false;
    if (!(await mayChange([shift, saved]))) return false;
    const changes = { put: { shifts: [shift] }, remove: { ...remove, shifts: plans.map(({ id }) => id) } };
    return save(changes, { done: plans.length > 0 ? t('editor.replacedPlan') : done });
  };
}
