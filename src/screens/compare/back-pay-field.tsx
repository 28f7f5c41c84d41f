import { shortfallOf } from '../../audit/ledger';
import type { DateRange } from '../../model/calendar';
import { dotted } from '../../words/names';
import { useSetup, useWords } from '../app/session';
import { ChoiceField } from '../forms/fields';
import { useLedger } from '../ledger/use-ledger';
import type { StubsForm } from './line-fields';

const MOST_OFFERED = 8;

/** Asks which shortfall the back pay is for, when there could be a doubt. */
export function BackPayField({ control, period }: { control: StubsForm['control']; period: DateRange }) {
  const words = useWords();
  const { t } = words;
  const { currency } = useSetup().job;
  const { ledger } = useLedger(period);
  const options = (ledger?.periods ?? []).flatMap((earlier) => {
    const shortfall =
      earlier.checked && earlier.period.to < period.from ? shortfallOf(earlier.checked.audit) : undefined;
    return shortfall?.gt(0)
      ? { value: earlier.period.from, label: dotted(words.range(earlier.period), words.money(shortfall, currency)) }
      : [];
  });
  if (options.length < 2) return null;
  return (
    <ChoiceField
      control={control}
      name="backPayFor"
      label={t('compare.backPayFor')}
      options={[{ value: null, label: t('common.notSure') }, ...options.slice(-MOST_OFFERED)]}
    />
  );
}
