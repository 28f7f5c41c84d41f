import { LegendList } from '@legendapp/list/react-native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_ROOM } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, space, useColours } from '../../ui/theme';
import { useWords } from '../app/session';
import { EntryRow } from './entry-rows';
import { inWeeks, type EntryItem, type ListItem, type WeekItem } from './items';

function WeekHeading({ week, minutes }: Pick<WeekItem, 'week' | 'minutes'>) {
  const words = useWords();
  return (
    <Inline spread accessible role="heading" aria-level={2} style={styles.week}>
      <Text kind="section" colour="muted">
        {words.range(week)}
      </Text>
      <Text kind="label" colour="muted">
        {words.hours(minutes)}
      </Text>
    </Inline>
  );
}

function Item({ item }: { item: ListItem }) {
  const { card, rule } = useColours();
  if (item.type === 'week') return <WeekHeading week={item.week} minutes={item.minutes} />;
  return (
    <View
      style={[
        styles.entry,
        item.first && styles.first,
        item.last && styles.last,
        { backgroundColor: card, borderColor: rule },
      ]}
    >
      <EntryRow item={item} />
    </View>
  );
}

const renderItem = ({ item }: { item: ListItem }) => <Item item={item} />;
const keyOf = ({ key }: ListItem) => key;
const typeOf = ({ type }: ListItem) => type;

interface Props {
  items: readonly EntryItem[];
  onEndReached?: () => void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function EntryList({ items, onEndReached, children }: Props) {
  return (
    <LegendList
      data={useMemo(() => inWeeks(items), [items])}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      estimatedItemSize={52}
      recycleItems={false}
      onEndReached={onEndReached}
      ListHeaderComponent={<Stack>{children}</Stack>}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: space.l, paddingRight: space.l, paddingBottom: FLOATING_ROOM },
  week: { paddingTop: space.xl, paddingBottom: space.s },
  entry: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
