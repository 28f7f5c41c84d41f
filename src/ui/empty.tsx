import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Card, Stack } from './layout';
import { Small, Text } from './text';
import { RADIUS, space, useColours } from './theme';

/** Says that there is nothing to show, and what to do next. */
export function Empty({
  icon,
  title,
  text,
  children,
}: {
  icon: IconName;
  title: string;
  text?: string;
  children?: ReactNode;
}) {
  const { accentWash } = useColours();
  return (
    <Card>
      <Stack gap="s" style={styles.message}>
        <View style={[styles.tile, { backgroundColor: accentWash }]}>
          <Icon name={icon} colour="accent" size={26} />
        </View>
        <Text kind="heading" align="center">
          {title}
        </Text>
        {text ? <Small align="center">{text}</Small> : null}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center' },
  tile: { padding: space.s, borderRadius: RADIUS },
});
