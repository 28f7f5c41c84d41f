import { placesOf } from '../../forms/fields';
import type { Decimal } from '../../model/money';
import { useWords } from '../app/session';
import { useAsk } from '../parts/ask';

/** A third or fourth decimal in a new rate is more often a slip than a fact, so the user confirms it. */
export function useConfirmRate(): (rate: Decimal) => Promise<boolean> {
  const words = useWords();
  const { t } = words;
  const ask = useAsk();
  return async (rate) =>
    placesOf(rate) <= 2 ||
    ask.confirm(
      {
        title: t('form.longRateTitle'),
        text: t('form.longRate', { rate: words.rate(rate) }),
        cancel: t('common.goBack'),
      },
      t('form.longRateYes'),
    );
}
