import { useFieldArray } from 'react-hook-form';
import { breakOf, TIMED_BREAK } from '../../forms/shift-text';
import { IconButton } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/choice';
import { Card, Fill, Inline, Stack } from '../../ui/layout';
import { useWords } from '../app/session';
import { SideBySide } from '../forms/field-groups';
import { TextField } from '../forms/fields';
import { PunchField, type ShiftTextForm } from './time-fields';

const USUAL_MINUTES = [15, 30, 60];

export function BreakFields({ form: { control } }: { form: ShiftTextForm }) {
  const { t } = useWords();
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
  return (
    <Stack gap="s">
      <ChipGroup label={t('editor.addBreak')}>
        {USUAL_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            onPress={() => append(breakOf(minutes), { shouldFocus: false })}
          />
        ))}
        <Chip label={t('editor.timedBreak')} onPress={() => append(TIMED_BREAK)} />
      </ChipGroup>
      {fields.map(({ id, timed }, index) => {
        const number = index + 1;
        return (
          <Card key={id}>
            <Inline>
              <Fill>
                {timed ? (
                  <SideBySide atLeast={110}>
                    <PunchField
                      control={control}
                      name={`breaks.${index}.start`}
                      label={t('editor.breakStart', { number })}
                    />
                    <PunchField
                      control={control}
                      name={`breaks.${index}.end`}
                      label={t('editor.breakEnd', { number })}
                    />
                  </SideBySide>
                ) : (
                  <TextField
                    control={control}
                    name={`breaks.${index}.minutes`}
                    keypad="figures"
                    label={t('editor.breakMinutes', { number })}
                  />
                )}
              </Fill>
              <IconButton
                icon="close"
                colour="muted"
                label={t('editor.removeBreak', { number })}
                onPress={() => remove(index)}
              />
            </Inline>
          </Card>
        );
      })}
    </Stack>
  );
}
