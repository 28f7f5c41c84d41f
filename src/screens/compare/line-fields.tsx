import { useMemo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { blankLine, type Entered, type StubsText } from '../../forms/paystub-form';
import { addDays, ALL_DATES, type DateRange } from '../../model/calendar';
import { STUB_LINE_KINDS, type StubLineKind } from '../../model/paystub';
import { Button, IconButton } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/choice';
import { Card, Fill, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { stubLineName } from '../../words/names';
import { useWords } from '../app/session';
import { useBooks, useLive } from '../data/use-live';
import { SideBySide } from '../forms/field-groups';
import { HoursField, TextField } from '../forms/fields';
import type { TextForm } from '../forms/use-text-form';

export type StubsForm = TextForm<StubsText, Entered>;

/** The lines of the job's latest earlier stub. */
function useLastLines({ from }: DateRange) {
  const { store, setup } = useBooks();
  const jobId = setup.job.id;
  const earlier = useMemo(
    () =>
      store.within(
        'comparisons',
        { ...ALL_DATES, to: addDays(from, -1) },
        { order: 'desc', limit: 1, where: { jobId } },
      ),
    [store, jobId, from],
  );
  return useLive(earlier)?.[0]?.stubs[0]?.lines ?? [];
}

export function LineFields({
  form: { control, setValue },
  stub,
  period,
}: {
  form: StubsForm;
  stub: number;
  period: DateRange;
}) {
  const words = useWords();
  const { t } = words;
  const { fields, append, remove } = useFieldArray({ control, name: `stubs.${stub}.lines` });
  const lastLines = useLastLines(period);

  function addLine(kind: StubLineKind) {
    append(blankLine({ kind, label: '' }));
    // Back pay on a period's second stub most likely corrects its first.
    if (kind === 'backPay' && stub > 0) setValue('backPayFor', period.from);
  }

  return (
    <>
      {fields.length === 0 && lastLines.length > 0 && (
        <Button
          label={t('compare.sameLines')}
          onPress={() => append(lastLines.map(blankLine), { shouldFocus: false })}
        />
      )}
      {fields.map(({ id, kind }, index) => {
        const line = `stubs.${stub}.lines.${index}` as const;
        const name = stubLineName(kind, words);
        return (
          <Card key={id} gap="s" role="group" aria-label={name}>
            <Inline>
              <Fill>
                <Text kind="heading">{name}</Text>
              </Fill>
              <IconButton
                icon="close"
                colour="muted"
                label={t('compare.removeLine', { name })}
                onPress={() => remove(index)}
              />
            </Inline>
            <SideBySide atLeast={96}>
              <HoursField control={control} name={`${line}.hours`} label={t('common.hours')} />
              <TextField control={control} name={`${line}.rate`} keypad="decimal" label={t('common.rate')} />
              <TextField control={control} name={`${line}.amount`} keypad="figures" label={t('common.amount')} />
            </SideBySide>
            <TextField control={control} name={`${line}.label`} label={t('compare.lineLabel')} />
          </Card>
        );
      })}
      <ChipGroup label={t('compare.addLine')}>
        {STUB_LINE_KINDS.map((kind) => (
          <Chip key={kind} label={stubLineName(kind, words)} onPress={() => addLine(kind)} />
        ))}
      </ChipGroup>
    </>
  );
}
