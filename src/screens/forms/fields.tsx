import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { IsoDate } from '../../model/calendar';
import { nearestMinutes } from '../../model/hours';
import { IconButton } from '../../ui/button';
import { Choice, Toggle, type GroupProps, type Option } from '../../ui/choice';
import { useDialog } from '../../ui/dialog';
import { Input, type InputProps } from '../../ui/input';
import { readDate } from '../../words/read-date';
import { readHours } from '../../words/read-number';
import { readClockTime } from '../../words/read-time';
import { useReader, useWords } from '../app/session';
import { DatePicker } from '../parts/month-calendar';

interface Bound<Text extends FieldValues, Value> {
  control: Control<Text, unknown, Value>;
  name: FieldPath<Text>;
}

type TextProps<Text extends FieldValues, Value> = Bound<Text, Value> &
  InputProps & {
    /** Says how the text was read, in place of the hint. */
    echo?: (text: string) => string | undefined;
  };

export function TextField<Text extends FieldValues, Value>({
  control,
  name,
  echo,
  hint,
  ...props
}: TextProps<Text, Value>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text = (value as string | null) ?? '';
  return (
    <Input
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={echo?.(text) ?? hint}
      {...props}
    />
  );
}

export function TimeField<Text extends FieldValues, Value>(props: TextProps<Text, Value>) {
  const words = useWords();
  function echo(text: string) {
    const time = readClockTime(text);
    return time && words.time(time) !== text ? words.time(time) : undefined;
  }
  return <TextField keypad="figures" echo={echo} {...props} />;
}

export function HoursField<Text extends FieldValues, Value>(props: TextProps<Text, Value>) {
  const words = useWords();
  function echo(text: string) {
    const hours = readHours(text);
    return hours && words.duration(nearestMinutes(hours));
  }
  return <TextField keypad="figures" echo={echo} {...props} />;
}

/** A date can be typed, or picked from a calendar. */
export function DateField<Text extends FieldValues, Value>(props: TextProps<Text, Value>) {
  const { words, today } = useReader();
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const open = useDialog();
  const date = readDate(value, words.dateOrder, today);

  async function pick() {
    const picked = await open<IsoDate>(props.label, (close) => (
      <DatePicker selected={date ? [date] : []} onPick={close} />
    ));
    if (picked) onChange(words.typedDate(picked));
  }

  const button = (
    <IconButton icon="calendar-outline" label={words.t('calendar.pick', { field: props.label })} onPress={pick} />
  );
  return <TextField keypad="figures" echo={() => date && words.dayAndYear(date)} trailing={button} {...props} />;
}

export function ChoiceField<Text extends FieldValues, Value, Chosen>({
  control,
  name,
  ...props
}: Bound<Text, Value> &
  GroupProps & { options: readonly Option<Chosen>[]; value?: Chosen; onChange?: (chosen: Chosen) => unknown }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <Choice<Chosen> value={value} onChange={onChange} error={fieldState.error?.message} {...props} />;
}

export function ToggleField<Text extends FieldValues, Value>({
  control,
  name,
  ...props
}: Bound<Text, Value> & { label: string; hint?: string }) {
  const { value, onChange } = useController({ control, name }).field;
  return <Toggle value={value} onChange={onChange} {...props} />;
}

/** The options of a choice, each with its label from the catalogue. */
export const optionsOf = <const Value,>(values: readonly Value[], labelOf: (value: Value) => string): Option<Value>[] =>
  values.map((value) => ({ value, label: labelOf(value) }));
