import { useCallback } from 'react';
import type { DateRange } from '../../model/calendar';
import type { OnProgress } from '../../model/steps';
import { useDevice } from '../app/session';
import { useBooks } from '../data/use-live';
import { useReport } from '../data/use-work';
import { loadLedger } from './load-ledger';

export function useLedger({ from, to }: DateRange) {
  const books = useBooks();
  const { country } = useDevice().locale();
  const load = useCallback(
    (onProgress: OnProgress) => loadLedger(books, { from, to }, country, onProgress),
    [books, from, to, country],
  );
  const { result: ledger, percent } = useReport(load, books.store.changed);
  return { ledger, percent: ledger ? undefined : percent };
}
