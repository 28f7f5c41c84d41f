import { StyleSheet, View } from 'react-native';
import { isWithin, partsOf } from '../../model/calendar';
import { addUp } from '../../model/lists';
import { covers } from '../../model/range';
import { isHoursLine, type PayLine } from '../../pay/line';
import { weeksOf } from '../../pay/period';
import { Column } from '../../ui/bar';
import { Rows, Section } from '../../ui/layout';
import { Press } from '../../ui/press';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useColours } from '../../ui/theme';
import { useWords } from '../app/session';
import { useShowWorking } from '../working/use-show-working';
import type { PeriodProps } from './use-period';

const minutesIn = (lines: PayLine[]): number => addUp(lines.filter(isHoursLine), ({ minutes }) => minutes);

/** Each whole week's total, over a bar for each day. Days of a neighbouring period are grey. */
export function HoursChart({ period, pay }: PeriodProps) {
  const words = useWords();
  const { t } = words;
  const { outline } = useColours();
  const showWorking = useShowWorking(pay.log.job);
  const weeks = weeksOf(pay.lines.filter(isHoursLine), period);
  const longest = Math.max(...weeks.flatMap(({ days }) => days.map(({ lines }) => minutesIn(lines))));

  return (
    <Section title={t('period.hours')}>
      <Rows>
        {weeks.map(({ week, days }, place) => {
          const all = days.flatMap(({ lines }) => lines);
          const title = t('period.week', { week: words.range(week) });
          return (
            <View key={place}>
              <Row
                title={title}
                detail={covers(period, week) ? undefined : t('period.sharedWeek')}
                value={words.hours(minutesIn(all))}
                onPress={() => showWorking(title, all)}
              />
              <View style={styles.days}>
                {days.map(({ date, lines }, index) => {
                  const minutes = minutesIn(lines);
                  return (
                    <Press
                      key={index}

                      onPress={() => showWorking(words.day(date), lines)}
                      style={styles.day}
                    >
                      <Text
                        kind="tiny"
                        colour="muted"
                        align="center"
                      >{`${words.weekday(index + 1)}\n${partsOf(date).day}`}</Text>
                      <Column value={minutes} max={longest} colour={isWithin(date, period) ? undefined : outline} />
                      <Text
                        kind="tiny"
                        colour={minutes > 0 ? 'text' : 'muted'}
                      >{`${words.shortHours(minutes, 2)} h`}</Text>
                    </Press>
                  );
                })}
              </View>
            </View>
          );
        })}
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs, paddingBottom: space.m },
  day: {
    minWidth: '14.28%',
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
  },
});
