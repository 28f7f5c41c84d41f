import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Remark } from './input';
import { Fill, Inline, Stack } from './layout';
import { Press, type PressProps } from './press';
import { Swatch } from './row';
import { Small, Text } from './text';
import { RADIUS, space, useColours } from './theme';

interface ChipProps extends Omit<PressProps, 'children' | 'style'> {
  label: string;
  checked?: boolean;
  swatch?: string;
}

export function Chip({ label, checked, swatch, ...props }: ChipProps) {
  const colours = useColours();
  const paint = checked
    ? {
        backgroundColor: colours.accentWash,
        borderColor: colours.accent,
        boxShadow: `inset 0 0 0 1px ${colours.accent}`,
      }
    : { backgroundColor: colours.card, borderColor: colours.outline };
  return (
    <Press aria-checked={checked} style={[styles.chip, paint]} {...props}>
      {swatch ? <Swatch colour={swatch} /> : null}
      {checked && props.role === 'checkbox' && <Icon name="checkmark" colour="accent" size={16} />}
      <Text kind="label" colour={checked ? 'accent' : 'text'}>
        {label}
      </Text>
    </Press>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  swatch?: string;
}

export interface GroupProps {
  label: string;
  /** For choices that explain themselves. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function ChipGroup({
  label,
  hideLabel,
  hint,
  error,
  role = 'group',
  children,
}: GroupProps & { role?: 'group' | 'radiogroup'; children: ReactNode }) {
  return (
    <Stack gap="xs">
      {!hideLabel && <Text kind="label">{label}</Text>}
      <Inline role={role} aria-label={label}>
        {children}
      </Inline>
      <Remark error={error} hint={hint} />
    </Stack>
  );
}

interface ChoiceProps<Value> extends GroupProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** One of a few, all in view. */
export function Choice<Value>({ options, value, onChange, ...group }: ChoiceProps<Value>) {
  return (
    <ChipGroup role="radiogroup" {...group}>
      {options.map(({ value: offered, ...option }) => (
        <Chip
          key={String(offered)}
          role="radio"
          checked={offered === value}
          onPress={() => onChange(offered)}
          {...option}
        />
      ))}
    </ChipGroup>
  );
}

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  const colours = useColours();
  return (
    <Press role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.toggle}>
      <Fill>
        <Text>{label}</Text>
        {hint ? <Small>{hint}</Small> : null}
      </Fill>
      <View style={[styles.track, { backgroundColor: value ? colours.accent : colours.outline }]}>
        <View style={[styles.thumb, { backgroundColor: colours.card, alignSelf: value ? 'flex-end' : 'flex-start' }]} />
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
