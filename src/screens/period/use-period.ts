import { useState } from 'react';
import type { DateRange, IsoDate } from '../../model/calendar';
import { periodOn } from '../../model/pay-period';
import { wholeWeeks } from '../../model/range';
import type { JobPay } from '../../pay/job-pay';
import { useReader, useSetup } from '../app/session';
import { useEntries } from '../data/use-live';

export interface PeriodProps {
  period: DateRange;
  pay: JobPay;
}

/** The pay period that the user is looking at, once its whole weeks have loaded, and the way to another. */
export function usePeriod() {
  const { job } = useSetup();
  const { today } = useReader();
  const [date, moveTo] = useState<IsoDate>();
  return { loaded: useEntries(periodOn(job, date ?? today), wholeWeeks), moveTo };
}
