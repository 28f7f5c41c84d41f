import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isWithin, monthOf, type IsoDate } from '../../model/calendar';
import { addUp, groupBy } from '../../model/lists';
import { activeRoles, roleOf } from '../../model/setup';
import { Button, FLOATING_ROOM } from '../../ui/button';
import { Rows } from '../../ui/layout';
import { Small } from '../../ui/text';
import { space } from '../../ui/theme';
import { roleName } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useSetup, useWords } from '../app/session';
import { useEntries } from '../data/use-live';
import { MonthCalendar } from '../parts/month-calendar';
import { EntryRow } from './entry-rows';
import { entryItems, shiftsAmong } from './items';

const distinct = <Item,>(items: Item[]): Item[] => [...new Set(items)];

export function CalendarView({ start }: { start: IsoDate }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const routes = useRoutes();
  const [day, setDay] = useState(start);
  const [month, setMonth] = useState(monthOf(start));
  const loaded = useEntries(month);
  const byDate = useMemo(
    () => groupBy(loaded ? entryItems(setup, loaded.entries, loaded.range, 'date') : [], ({ date }) => date),
    [setup, loaded],
  );
  const items = byDate.get(day);
  if (!loaded) return null;

  function marksOn(date: IsoDate) {
    const shifts = shiftsAmong(byDate.get(date) ?? []);
    if (shifts.length === 0) return { swatches: [] };
    const minutes = addUp(shifts, ({ time }) => time.netMinutes);
    const flags = distinct(shifts.flatMap((priced) => priced.flags));
    const roles = distinct(shifts.map(({ shift }) => roleName(setup, shift, words)));
    return {
      label: [
        words.longDate(date),
        words.hours(minutes),
        ...roles,
        ...flags.map((flag) => t(`shifts.flag.${flag}`)),
      ].join(', '),
      caption: words.shortHours(minutes),
      swatches: distinct(shifts.flatMap(({ shift }) => roleOf(setup, shift)?.colour ?? [])),
      flagged: flags.length > 0,
    };
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MonthCalendar month={loaded.range} onMonth={setMonth} selected={[day]} onPick={setDay} marksOn={marksOn} />
      {items && (
        <Rows>
          {items.map((item) => (
            <EntryRow key={item.key} item={item} />
          ))}
        </Rows>
      )}
      {isWithin(day, loaded.range) ? (
        <Button
          icon="add"
          label={t('calendar.addOn', { day: words.day(day) })}
          disabled={activeRoles(setup).length === 0}
          onPress={() => routes.navigate('ShiftEditor', { date: day })}
        />
      ) : (
        <Small align="center">{t('calendar.tapADay')}</Small>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: FLOATING_ROOM },
});
