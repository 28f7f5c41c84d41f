import { useWatch } from 'react-hook-form';
import { shortfallOf } from '../../audit/ledger';
import { blankLine } from '../../forms/paystub-form';
import { ALL_DATES, type DateRange } from '../../model/calendar';
import { sum, toAmount, type Money } from '../../model/money';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { dotted } from '../../words/names';
import { useSetup, useWords } from '../app/session';
import { ChoiceField } from '../forms/fields';
import { EDITED } from '../forms/use-text-form';
import { useLedger } from '../ledger/use-ledger';
import type { StubsForm } from './line-fields';

const MOST_OFFERED = 8;

interface Props {
  form: StubsForm;
  period: DateRange;
}

/** The shortfalls of the periods before this one. */
function useEarlierShortfalls(period: DateRange) {
  return (useLedger({ ...ALL_DATES, to: period.from }).ledger?.periods ?? [])
    .flatMap((earlier) =>
      earlier.checked && earlier.period.to < period.from
        ? { ...earlier, shortfall: shortfallOf(earlier.checked.audit) }
        : [],
    )
    .filter(({ shortfall }) => shortfall.gt(0));
}

function WhichPeriod({ form: { control }, period }: Props) {
  const words = useWords();
  const { t } = words;
  const { currency } = useSetup().job;
  const earlier = useEarlierShortfalls(period).map((each) => ({
    value: each.period.from,
    label: dotted(words.range(each.period), words.money(each.shortfall, currency)),
  }));
  const options = [
    { value: period.from, label: t('compare.thisPeriod') },
    { value: null, label: t('compare.earlierPeriod') },
    ...(earlier.length > 1 ? earlier.slice(-MOST_OFFERED) : []),
  ];
  return <ChoiceField control={control} name="backPayFor" label={t('compare.backPayFor')} options={options} />;
}

function IsItBackPay({ form, period, surplus }: Props & { surplus: Money }) {
  const words = useWords();
  const { currency } = useSetup().job;
  const owed = sum(useEarlierShortfalls(period).map((each) => each.owed));
  const amount = surplus.lt(owed) ? surplus : owed;
  if (amount.equals(0)) return null;
  const line = { ...blankLine({ kind: 'backPay', label: '' }), amount: words.typedNumber(toAmount(amount, currency)) };
  return (
    <Notice title={words.t('compare.isBackPay', { amount: words.money(amount, currency) })}>
      <Button
        label={words.t('compare.itIsBackPay')}
        onPress={() => form.setValue('stubs.0.lines', [...form.getValues('stubs.0.lines'), line], EDITED)}
      />
    </Notice>
  );
}

/** Asks which period back pay is for, or whether a `surplus` is back pay, when an earlier stub was short. */
export function BackPayField({ surplus, ...props }: Props & { surplus: Money | undefined }) {
  const stubs = useWatch({ control: props.form.control, name: 'stubs' });
  if (stubs.some(({ lines }) => lines.some(({ kind }) => kind === 'backPay'))) return <WhichPeriod {...props} />;
  return surplus && <IsItBackPay surplus={surplus} {...props} />;
}
