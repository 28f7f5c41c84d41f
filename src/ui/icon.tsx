import Ionicons from '@expo/vector-icons/Ionicons';
import { useColours, type Colour } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons only repeat what words say, so screen readers skip them. */
export function Icon({ name, colour = 'muted', size = 22 }: { name: IconName; colour?: Colour; size?: number }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[colour]} />;
}
