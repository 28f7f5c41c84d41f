import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColours, type Colour } from './theme';

export const type = StyleSheet.create({
  figure: { fontSize: 40, lineHeight: 46, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  section: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
});

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' } });

interface Props extends TextProps {
  kind?: keyof typeof type;
  colour?: Colour;
  align?: 'center' | 'right';
}

/** Headline sizes are large already, and would break an amount across lines if they grew as much as the rest. */
const MOST_GROWTH: Partial<Record<keyof typeof type, number>> = { figure: 1.1, title: 1.4, tiny: 1.5 };

export function Text({ kind = 'body', colour = 'text', align, style, ...props }: Props) {
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[kind]}
      style={[styles.text, type[kind], { color: colours[colour], textAlign: align }, style]}
      {...props}
    />
  );
}

/** A second line, a hint or a footnote. */
export const Small = (props: Props) => <Text kind="small" colour="muted" {...props} />;
