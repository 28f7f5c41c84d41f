import { useEffect, useRef } from 'react';
import { isSame } from '../../model/dated';
import type { ShiftText } from '../../model/draft';
import type { Id } from '../../model/fields';
import type { Changes } from '../../model/records';
import type { Shift } from '../../model/shift';
import { useStore } from '../app/session';
import type { TextForm } from '../forms/use-text-form';

const PAUSE_MS = 300;

/**
 * Stores the editor's text whenever typing pauses, or drops the draft when the text is `unchanged` again. Returns a way
 * to call off a write that is still waiting.
 */
export function useKeptDraft(
  id: Id,
  { subscribe }: TextForm<ShiftText, Shift>,
  unchanged: ShiftText | undefined,
): () => void {
  const store = useStore();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    // A draft that cannot be kept is no reason to interrupt. Save reports the fault, and the form keeps its text.
    const write = (changes: Changes) => void Promise.allSettled([store.apply(changes)]);
    const stop = subscribe({
      formState: { values: true },
      callback({ values }) {
        clearTimeout(timer.current);
        if (isSame(values, unchanged)) write({ remove: { drafts: [id] } });
        else
          timer.current = setTimeout(
            () => write({ put: { drafts: [{ id, text: structuredClone(values) }] } }),
            PAUSE_MS,
          );
      },
    });
    return () => {
      stop();
      clearTimeout(timer.current);
    };
  }, [store, id, subscribe, unchanged]);

  return () => clearTimeout(timer.current);
}
