import type { Currency, Money } from '../../model/money';
import { roundingOf } from '../../pay/period';
import { Row } from '../../ui/row';
import { useWords } from '../app/session';

/** Appears only when the rows above, as they are shown, do not add up to the total below. */
export function RoundingRow({ amounts, currency }: { amounts: readonly Money[]; currency: Currency }) {
  const words = useWords();
  const rounding = roundingOf(amounts, currency);
  return rounding.equals(0) ? null : (
    <Row title={words.t('pay.rounding')} value={words.difference(rounding, currency)} />
  );
}
