import { useController, useWatch } from 'react-hook-form';
import { addDays } from '../../model/calendar';
import type { ShiftText } from '../../model/draft';
import { clockTimeOf, minutesOf } from '../../model/punch';
import type { Shift } from '../../model/shift';
import { Chip } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { readDate } from '../../words/read-date';
import { readClockTime } from '../../words/read-time';
import { useReader, useWords } from '../app/session';
import { SideBySide } from '../forms/field-groups';
import { ChoiceField, DateField, optionsOf, TimeField } from '../forms/fields';
import { EDITED, type TextForm } from '../forms/use-text-form';

export type ShiftTextForm = TextForm<ShiftText, Shift>;

const HALF_A_DAY = 12 * 60;

interface PunchProps {
  control: ShiftTextForm['control'];
  name: `${'' | `breaks.${number}.`}${'start' | 'end'}`;
  label: string;
  placeholder?: string;
}

/** A time, and the question of which one is meant if the clocks showed it twice. */
export function PunchField({ control, name, ...props }: PunchProps) {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name: `${name}Occurrence` });
  const options = optionsOf(['first', 'second'], (occurrence) => t(`editor.occurrence.${occurrence}`));
  return (
    <Stack gap="s">
      <TimeField control={control} name={name} {...props} />
      {(fieldState.invalid || field.value) && (
        <ChoiceField
          control={control}
          name={`${name}Occurrence`}
          label={t('editor.which', { field: props.label })}
          options={options}
        />
      )}
    </Stack>
  );
}

export function TimeFields({ form: { control, setValue } }: { form: ShiftTextForm }) {
  const { words, today } = useReader();
  const { t } = words;
  const [dateText, startText, endText] = useWatch({ control, name: ['date', 'start', 'end'] });
  const date = readDate(dateText, words.dateOrder, today);
  const [start, end] = [readClockTime(startText), readClockTime(endText)];
  const overnight = start !== undefined && end !== undefined && end < start;
  const endDate = date && addDays(date, overnight ? 1 : 0);

  // "9" to "5" reads as 20 hours, and is almost always meant as 8.
  const isDoubtful =
    overnight && end < '13' && /^[1-9][\d:.]*$/.test(endText) && minutesOf(start) - minutesOf(end) < HALF_A_DAY;
  const suggested = isDoubtful ? words.time(clockTimeOf(minutesOf(end) + HALF_A_DAY)) : undefined;

  return (
    <Stack>
      <SideBySide>
        <DateField control={control} name="date" label={t('editor.startDate')} />
        <PunchField
          control={control}
          name="start"
          label={t('editor.startTime')}
          placeholder={t('editor.startExample')}
        />
      </SideBySide>
      <SideBySide>
        <DateField
          control={control}
          name="endDate"
          label={t('editor.endDate')}
          placeholder={t(overnight ? 'editor.nextDay' : 'editor.sameDay')}
          hint={overnight && endDate ? t('editor.endsNextDay', { day: words.day(endDate) }) : undefined}
        />
        <PunchField control={control} name="end" label={t('editor.endTime')} placeholder={t('editor.endExample')} />
      </SideBySide>
      {suggested && (
        <Chip label={t('editor.didYouMean', { time: suggested })} onPress={() => setValue('end', suggested, EDITED)} />
      )}
    </Stack>
  );
}
