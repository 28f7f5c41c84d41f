import { useEffect, useRef } from 'react';
import type { ShiftText } from '../../model/draft';
import type { Id } from '../../model/fields';
import type { Shift } from '../../model/shift';
import { useStore } from '../app/session';
import type { TextForm } from '../forms/use-text-form';

const PAUSE_MS = 300;

/** Stores the editor's text whenever typing pauses. Returns a way to drop a write that is still waiting. */
export function useKeptDraft(id: Id, { subscribe }: TextForm<ShiftText, Shift>): () => void {
  const store = useStore();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    // A draft that cannot be kept is no reason to interrupt. Save reports the fault, and the form keeps its text.
    const keep = (text: ShiftText) => void Promise.allSettled([store.apply({ put: { drafts: [{ id, text }] } })]);
    const stop = subscribe({
      formState: { values: true, isDirty: true },
      callback({ values, isDirty }) {
        clearTimeout(timer.current);
        if (isDirty) timer.current = setTimeout(() => keep(structuredClone(values)), PAUSE_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer.current);
    };
  }, [store, id, subscribe]);

  return () => clearTimeout(timer.current);
}
