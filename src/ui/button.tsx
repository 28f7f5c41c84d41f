import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';
import { LIFTED, RADIUS, space, useColours, type Colour } from './theme';

const LOOKS = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'card', edge: 'outline' },
  quiet: { ink: 'accent' },
  danger: { ink: 'danger', fill: 'card', edge: 'danger' },
  onHeadline: { ink: 'onHeadline', edge: 'onHeadlineMuted' },
  primaryOnHeadline: { ink: 'headline', fill: 'onHeadline' },
} satisfies Record<string, Look>;

interface Look {
  ink: Colour;
  fill?: Colour;
  edge?: Colour;
}

type ControlProps = Omit<PressProps, 'children' | 'style'> & { label: string };

export interface ButtonProps extends ControlProps {
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

export function Button({ label, kind = 'secondary', icon, grow, ...props }: ButtonProps) {
  const colours = useColours();
  const { ink, fill, edge }: Look = LOOKS[kind];
  const paint = { backgroundColor: fill && colours[fill], borderColor: edge ? colours[edge] : 'transparent' };
  return (
    <Press style={[styles.centred, styles.button, paint, grow && styles.grow]} {...props}>
      {icon && <Icon name={icon} colour={ink} size={20} />}
      <Text kind="strong" colour={ink} align="center">
        {label}
      </Text>
    </Press>
  );
}

export function IconButton({
  label,
  icon,
  colour = 'accent',
  ...props
}: ControlProps & { icon: IconName; colour?: Colour }) {
  return (
    <Press aria-label={label} style={styles.centred} {...props}>
      <Icon name={icon} colour={colour} size={24} />
    </Press>
  );
}

/** How much a list must leave below its last row, to scroll clear of a floating button. */
export const FLOATING_ROOM = 88;

export function FloatingButton({ label, icon, ...props }: ControlProps & { icon: IconName }) {
  const { accent } = useColours();
  return (
    <Press aria-label={label} style={[styles.centred, styles.floating, { backgroundColor: accent }]} {...props}>
      <Icon name={icon} colour="onAccent" size={30} />
    </Press>
  );
}

const styles = StyleSheet.create({
  centred: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  button: {
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  grow: { flexGrow: 1 },
  floating: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: 56,
    height: 56,
    borderRadius: RADIUS * 2,
    boxShadow: LIFTED,
  },
});
