import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { Press } from './press';
import { Text } from './text';
import { space } from './theme';

/** Keeps rare things out of the way. It opens by itself when they become `inUse`, or need fixing. */
export function Fold({ label, inUse = false, children }: { label: string; inUse?: boolean; children: ReactNode }) {
  const [open, setOpen] = useState(inUse);
  const [wasInUse, setWasInUse] = useState(inUse);
  if (inUse !== wasInUse) {
    setWasInUse(inUse);
    setOpen(open || inUse);
  }
  return (
    <Stack gap="s">
      <Press aria-expanded={open} onPress={() => setOpen(!open)} style={styles.handle}>
        <Text kind="strong" colour="accent">
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="accent" size={18} />
      </Press>
      {open && <Stack gap="l">{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({ handle: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
