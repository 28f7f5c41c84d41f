import { Children, useMemo, type ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import type { FromWhenText } from '../../forms/from-when';
import { rangeText, readRange } from '../../forms/range-form';
import type { DateRange } from '../../model/calendar';
import { Fill, Inline } from '../../ui/layout';
import { useReader, useWords } from '../app/session';
import { ChoiceField, DateField, optionsOf } from './fields';
import { useText, useTextForm } from './use-text-form';

/** Fields side by side, or one above another where there is less than `atLeast` for each. */
export function SideBySide({ atLeast = 150, children }: { atLeast?: number; children: ReactNode }) {
  return (
    <Inline top gap="m">
      {Children.map(children, (child) => child && <Fill atLeast={atLeast}>{child}</Fill>)}
    </Inline>
  );
}

/** `correcting` is for saved terms, where "all shifts" rewrites the past. */
export function FromWhenFields<Text extends FromWhenText, Value>({
  control,
  correcting,
}: {
  control: Control<Text, unknown, Value>;
  correcting?: boolean;
}) {
  const { t } = useWords();
  const { applies } = useText(control);
  const options = optionsOf(['always', 'fromDate'], (choice) =>
    t(correcting && choice === 'always' ? 'fromWhen.correct' : `fromWhen.${choice}`),
  );
  return (
    <>
      <ChoiceField
        control={control}
        name={'applies' as FieldPath<Text>}
        label={t('fromWhen.question')}
        options={options}
      />
      {applies === 'fromDate' && (
        <DateField control={control} name={'from' as FieldPath<Text>} label={t('fromWhen.date')} />
      )}
    </>
  );
}

/** Two date fields, and the range that they hold when both are right. Errors show as they are typed. */
export function useRangeFields(initial: DateRange): { range: DateRange | undefined; fields: ReactNode } {
  const reader = useReader();
  const { control } = useTextForm(rangeText(initial, reader.words), (text) => readRange(text, reader));
  const { from, to } = useText(control);
  const { value, errors } = useMemo(() => readRange({ from, to }, reader), [from, to, reader]);
  const fields = (
    <SideBySide>
      <DateField control={control} name="from" label={reader.words.t('common.from')} error={errors?.from} />
      <DateField control={control} name="to" label={reader.words.t('common.to')} error={errors?.to} />
    </SideBySide>
  );
  return { range: value, fields };
}
