import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Fill } from './layout';
import { Press, type PressProps } from './press';
import { Small, Text } from './text';
import { space, TARGET, useColours, type Tone } from './theme';

export interface RowProps extends Partial<Pick<PressProps, 'onPress' | 'role' | 'aria-checked' | 'aria-label'>> {
  title: string;
  detail?: string;
  value?: string;
  valueDetail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** In place of the chevron that a row with an action has. */
  trailing?: ReactNode;
  /** A total sits under a firm rule. */
  total?: boolean;
  tone?: Tone;
  children?: ReactNode;
}

/** One line of a card of `Rows`, and one stop for a screen reader. */
export function Row({
  title,
  detail,
  value,
  valueDetail,
  icon,
  leading,
  trailing,
  total,
  tone,
  children,
  onPress,
  ...aria
}: RowProps) {
  const colours = useColours();
  const style = [
    styles.row,
    { borderColor: total ? colours.text : colours.rule, backgroundColor: tone && colours[`${tone}Wash`] },
  ];
  const content = (
    <>
      {icon ? <Icon name={icon} colour={tone ?? 'accent'} /> : leading}
      <Fill style={styles.body}>
        <View style={styles.ends}>
          <Fill atLeast={132}>
            <Text kind={total ? 'heading' : 'body'}>{title}</Text>
            {detail ? <Small>{detail}</Small> : null}
          </Fill>
          {value !== undefined && (
            <View style={styles.value}>
              <Text kind={total ? 'heading' : 'strong'} colour={tone} align="right">
                {value}
              </Text>
              {valueDetail ? <Small align="right">{valueDetail}</Small> : null}
            </View>
          )}
        </View>
        {children}
      </Fill>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} />)}
    </>
  );
  return onPress ? (
    <Press onPress={onPress} style={style} {...aria}>
      {content}
    </Press>
  ) : (
    <View accessible={!trailing && !children} style={style}>
      {content}
    </View>
  );
}

/** A role's colour. */
export const Swatch = ({ colour, size = 12 }: { colour: string; size?: number }) => (
  <View style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: colour }} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    paddingLeft: space.l,
    paddingRight: space.m,
    paddingVertical: space.m,
    borderTopWidth: 1,
  },
  body: { gap: 6 },
  ends: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
