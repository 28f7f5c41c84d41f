import { useState } from 'react';
import type { IsoDate } from '../../model/calendar';
import { periodOn } from '../../model/pay-period';
import { wholeWeeks } from '../../model/range';
import { useReader, useSetup } from '../app/session';
import { useEntries } from '../data/use-live';

/** The pay period that the user is looking at, once its whole weeks have loaded, and the way to another. */
export function usePeriod() {
  const { job } = useSetup();
  const { today } = useReader();
  const [date, moveTo] = useState<IsoDate>();
  return { loaded: useEntries(periodOn(job, date ?? today), wholeWeeks), moveTo };
}
