import { toNestErrors } from '@hookform/resolvers';
import { useEffect } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { Parsed } from '../../forms/parse';

export type TextForm<Text extends FieldValues, Value> = UseFormReturn<Text, unknown, Value>;

/** A form that holds text, which `read` turns into a record or into errors. Errors show from the first try to save. */
export function useTextForm<Text extends FieldValues, Value>(
  initial: Text,
  read: (text: Text) => Parsed<Value>,
): TextForm<Text, Value> {
  const form = useForm<Text, unknown, Value>({
    defaultValues: initial as DefaultValues<Text>,
    reValidateMode: 'onSubmit',
    resolver(text, _context, options) {
      const parsed = read(text);
      if (!parsed.errors) return { values: parsed.value, errors: {} };
      const errors = Object.entries(parsed.errors).map(
        ([path, message]) => [path, { type: 'parse', message }] as const,
      );
      return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
    },
  });

  // One field's error is often fixed in another, so a change checks them all again.
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(
    () => (isSubmitted ? subscribe({ formState: { values: true }, callback: () => void trigger() }) : undefined),
    [isSubmitted, subscribe, trigger],
  );
  return form;
}

/** All of a form's text as it is typed. It is whole, because every field has an initial value. */
export const useText = <Text extends FieldValues, Value>(control: Control<Text, unknown, Value>): Text =>
  useWatch({ control }) as Text;

/** For `setValue`, when the change is the user's own. */
export const EDITED = { shouldDirty: true };
