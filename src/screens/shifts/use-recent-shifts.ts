import { useMemo } from 'react';
import { ALL_DATES, type IsoDate } from '../../model/calendar';
import type { Role } from '../../model/role';
import { roleOf } from '../../model/setup';
import type { Shift } from '../../model/shift';
import type { Store } from '../../store/store';
import { useReader, useStore } from '../app/session';
import { useLive } from '../data/use-live';

/** About a month of work: enough to tell what is usual, and to fill the list's first screens. */
export const RECENT = 20;

/** The latest shifts up to today, newest first. */
export const watchRecent = (store: Store, today: IsoDate, limit: number) =>
  store.within('shifts', { ...ALL_DATES, to: today }, { order: 'desc', limit });

export function useRecentShifts(): Shift[] | undefined {
  const store = useStore();
  const { today } = useReader();
  return useLive(useMemo(() => watchRecent(store, today, RECENT), [store, today]));
}

/** The role last worked, if it is among these, or else the first of them. */
export const likelyRole = (recent: readonly Shift[], roles: readonly Role[]): Role | undefined =>
  recent.map((shift) => roleOf({ roles }, shift)).find(Boolean) ?? roles[0];
