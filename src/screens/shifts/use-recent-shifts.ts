import { useMemo } from 'react';
import type { Role } from '../../model/role';
import { roleOf } from '../../model/setup';
import type { Shift } from '../../model/shift';
import { useReader, useStore } from '../app/session';
import { useLive } from '../data/use-live';
import { RECENT, watchRecent } from './latest';

export function useRecentShifts(): Shift[] | undefined {
  const store = useStore();
  const { today } = useReader();
  return useLive(useMemo(() => watchRecent(store, today, RECENT), [store, today]));
}

/** The role last worked, if it is among these, or else the first of them. */
export const likelyRole = (recent: readonly Shift[], roles: readonly Role[]): Role | undefined =>
  recent.map((shift) => roleOf({ roles }, shift)).find(Boolean) ?? roles[0];
