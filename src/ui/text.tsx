import { Text as NativeText, StyleSheet, useWindowDimensions, type TextProps } from 'react-native';
import { space, useColours, WIDEST, type Colour } from './theme';

export const type = StyleSheet.create({
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  section: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
});

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  figure: { fontWeight: '800', letterSpacing: -1 },
});

interface Props extends TextProps {
  kind?: keyof typeof type;
  colour?: Colour;
  align?: 'center' | 'right';
}

export function Text({ kind = 'body', colour = 'text', align, style, ...props }: Props) {
  const colours = useColours();
  return (
    <NativeText style={[styles.text, type[kind], { color: colours[colour], textAlign: align }, style]} {...props} />
  );
}

/** A second line, a hint or a footnote. */
export const Small = (props: Props) => <Text kind="small" colour="muted" {...props} />;

const DIGIT_WIDTH_EM = 0.6;

/** A screen's one big figure. It is as large as fits on one line, up to 2.5 times the body, whatever the text size. */
export function Figure({ children }: { children: string }) {
  const room = Math.min(useWindowDimensions().width, WIDEST) - 4 * space.l;
  const fontSize = Math.min(40, room / (children.length * DIGIT_WIDTH_EM));
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles.text, styles.figure, { fontSize, color: useColours().onHeadline }]}
    >
      {children}
    </NativeText>
  );
}
