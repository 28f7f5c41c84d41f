import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { useColours } from './theme';

const COLUMN_HEIGHT = 64;

const lengthFor = (value: number, max: number, full: number): number =>
  max > 0 ? scaleLinear([0, max], [0, full]).clamp(true)(value) : 0;

interface BarProps {
  value: number;
  max: number;
  colour?: string;
}

/** Only a picture: whoever draws it also gives its value as text. */
export function Bar({ value, max, colour }: BarProps) {
  const { rule, accent } = useColours();
  return (
    <View style={[styles.track, { backgroundColor: rule }]}>
      <View style={{ flex: 1, width: `${lengthFor(value, max, 100)}%`, backgroundColor: colour ?? accent }} />
    </View>
  );
}

export function Column({ value, max, colour }: BarProps) {
  const { rule, accent } = useColours();
  const height = Math.max(2, lengthFor(value, max, COLUMN_HEIGHT));
  return <View style={[styles.column, { height, backgroundColor: value > 0 ? (colour ?? accent) : rule }]} />;
}

export function ProgressBar({ label, percent, colour }: { label: string; percent: number; colour?: string }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, percent)}
    >
      <Bar value={percent} max={100} colour={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 2, overflow: 'hidden' },
  column: { width: 24, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
});
