import { object, type InferType, type Schema } from 'yup';
import { parse } from '../../forms/parse';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import type { InputProps } from '../../ui/input';
import { Row, type RowProps } from '../../ui/row';
import { useWords } from '../app/session';
import { TextField } from './fields';
import { useTextForm } from './use-text-form';

interface ValueProps<Field extends Schema> extends Pick<InputProps, 'keypad' | 'hint'> {
  text: string;
  schema: () => Field;
  saveLabel?: string;
  /** The dialog stays open if this resolves to `false`. */
  onSave: (value: InferType<Field>) => unknown;
}

function ValueForm<Field extends Schema>({
  text,
  schema,
  saveLabel,
  onSave,
  close,
  ...input
}: ValueProps<Field> & { label: string; close: () => void }) {
  const { t } = useWords();
  const form = useTextForm({ value: text }, (typed) =>
    parse(object({ value: schema() }), typed, (read) => read as { value: InferType<Field> }),
  );
  const save = form.handleSubmit(async ({ value }) => {
    if ((await onSave(value)) !== false) close();
    else form.setError('value', { message: t('fault.notSaved') });
  });
  return (
    <>
      <TextField control={form.control} name="value" onSubmitEditing={() => void save()} {...input} />
      <Button kind="primary" label={saveLabel ?? t('common.save')} onPress={save} />
    </>
  );
}

/** A row that shows one value, and edits it in a dialog. */
export function ValueRow<Field extends Schema>({ row, ...props }: ValueProps<Field> & { row: RowProps }) {
  const open = useDialog();
  return (
    <Row
      onPress={() => open(row.title, (close) => <ValueForm label={row.title} close={close} {...props} />)}
      {...row}
    />
  );
}
