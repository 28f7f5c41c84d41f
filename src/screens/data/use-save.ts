import type { Changes } from '../../model/records';
import type { Settings } from '../../model/settings';
import type { OnProgress } from '../../model/steps';
import { StoreFullError } from '../../store/faults';
import { storeLimits } from '../../words/names';
import { useSetup, useStore, useWords } from '../app/session';
import { useShowToast } from '../parts/toast';
import { Cancelled } from './use-work';

export interface SaveOptions {
  /** Said afterwards, with an Undo. */
  done?: string;
  onProgress?: OnProgress;
}

/** Saves changes, and resolves to whether they were committed. If not, the user has been told. */
export function useSave(): (changes: Changes, options?: SaveOptions) => Promise<boolean> {
  const store = useStore();
  const words = useWords();
  const { t } = words;
  const showToast = useShowToast();

  return async function save(changes, { done, onProgress } = {}): Promise<boolean> {
    try {
      const undo = await store.apply(changes, onProgress);
      // An older Undo goes too, since it could now overwrite this.
      showToast(done ? { text: done, undo: () => save(undo) } : undefined);
      return true;
    } catch (error) {
      if (error instanceof Cancelled) throw error;
      const limits = storeLimits(words);
      showToast({
        text: error instanceof StoreFullError ? t('fault.full', limits) : t('fault.notSaved'),
        failed: true,
      });
      return false;
    }
  };
}

export function useSaveSettings(): (change: Partial<Settings>) => Promise<boolean> {
  const { settings } = useSetup();
  const save = useSave();
  return (change) => save({ put: { settings: [{ ...settings, ...change }] } });
}
