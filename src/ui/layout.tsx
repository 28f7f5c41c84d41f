import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { RADIUS, space, useColours } from './theme';

type Gapped = ViewProps & { gap?: keyof typeof space };

export const Stack = ({ gap = 'm', style, ...props }: Gapped) => (
  <View style={[{ gap: space[gap] }, style]} {...props} />
);

/** A row that wraps, so that large text pushes things down and never off the screen. */
export const Inline = ({ gap = 's', spread, top, style, ...props }: Gapped & { spread?: boolean; top?: boolean }) => (
  <View style={[styles.inline, { gap: space[gap] }, spread && styles.spread, top && styles.top, style]} {...props} />
);

/** Takes the width that is left in a row, and moves to the next line when that is less than `atLeast`. */
export const Fill = ({ atLeast = 0, style, ...props }: ViewProps & { atLeast?: number }) => (
  <View style={[styles.fill, { flexBasis: atLeast * PixelRatio.getFontScale() }, style]} {...props} />
);

export function Card({ style, ...props }: Gapped) {
  const { card, rule } = useColours();
  return <Stack style={[styles.card, styles.padded, { backgroundColor: card, borderColor: rule }, style]} {...props} />;
}

/** A card of rows. Each row draws the rule above it, and the card's own edge covers the first. */
export function Rows({ children, ...props }: ViewProps) {
  const { card, rule } = useColours();
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: rule }]} {...props}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

/** The ink panel that holds a screen's one headline. */
export function Headline(props: Gapped) {
  return <Stack style={[styles.padded, { borderRadius: RADIUS, backgroundColor: useColours().headline }]} {...props} />;
}

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Stack gap="s" role="group" aria-label={title}>
    <Text kind="section" colour="muted" role="heading" aria-level={2} style={styles.sectionTitle}>
      {title}
    </Text>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  fill: { flexGrow: 1, flexShrink: 1 },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  card: { borderRadius: RADIUS, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.l },
  rows: { marginTop: -1 },
  sectionTitle: { marginTop: space.s },
});
