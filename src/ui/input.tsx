import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Stack } from './layout';
import { Small, Text, type } from './text';
import { RADIUS, space, TARGET, useColours } from './theme';

/** What goes under a control: how to fix it, or else a hint. */
export function Remark({ error, hint, id }: { error?: string; hint?: string; id?: string }) {
  if (error) {
    return (
      <Small id={id} role="alert" colour="danger">
        {error}
      </Small>
    );
  }
  return hint ? <Small id={id}>{hint}</Small> : null;
}

/** A decimal pad has no colon, slash, minus or letter, so fields that take those get `figures`. */
const KEYPADS = {
  text: {},
  decimal: { keyboardType: 'decimal-pad' },
  figures: {
    // Android has no such keyboard. Its nearest is this one, with the digits on top.
    keyboardType: Platform.select({ android: 'visible-password', default: 'numbers-and-punctuation' } as const),
    autoCorrect: false,
    autoCapitalize: 'none',
  },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends Omit<TextInputProps, 'style' | 'keyboardType'> {
  label: string;
  hint?: string;
  error?: string;
  keypad?: keyof typeof KEYPADS;
  /** A button inside the field's edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hint,
  error,
  keypad = 'text',
  trailing,
  onBlur,
  numberOfLines = 2,
  ...props
}: InputProps) {
  const colours = useColours();
  const remarkId = useId();
  const [focused, setFocused] = useState(false);
  const edge = colours[error ? 'danger' : focused ? 'accent' : 'outline'];
  const box = {
    borderColor: edge,
    backgroundColor: colours.card,
    boxShadow: focused ? `0 0 0 1px ${edge}` : undefined,
  };
  const lines = props.multiline && { minHeight: numberOfLines * 22 + 2 * space.m, verticalAlign: 'top' as const };
  return (
    <Stack gap="xs">
      <Text kind="label">{label}</Text>
      <View style={[styles.box, box]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={(error ?? hint) ? remarkId : undefined}
          autoComplete="off"
          selectTextOnFocus={keypad !== 'text' && !focused && props.value !== ''}
          placeholderTextColor={colours.muted}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[type.body, styles.input, { color: colours.text }, lines]}
          {...KEYPADS[keypad]}
          {...props}
        />
        {trailing}
      </View>
      <Remark id={remarkId} error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: space.m,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontVariant: ['tabular-nums'],
  },
});
