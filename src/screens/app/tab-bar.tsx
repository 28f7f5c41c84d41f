import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { space, useColours } from '../../ui/theme';
import type { Tabs } from './routes';
import { useWords } from './session';

const ICONS = { Shifts: 'time', Period: 'wallet', Tools: 'calculator', Settings: 'settings' } as const;

/** Each tab is as wide as its label needs, so none is cut short in large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const { card, rule, accent } = useColours();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, borderColor: rule, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof Tabs;
        const selected = index === state.index;
        const colour = selected ? 'accent' : 'muted';
        return (
          <Press
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name, route.params)}
            style={[styles.tab, { borderColor: selected ? accent : 'transparent' }]}
          >
            <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} colour={colour} size={24} />
            <Text kind="tiny" colour={colour}>
              {t(`tabs.${name}`)}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, marginTop: -1, paddingVertical: space.s, borderTopWidth: 2 },
});
