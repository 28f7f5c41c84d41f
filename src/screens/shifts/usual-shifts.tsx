import { copyText, shiftText } from '../../forms/shift-text';
import { copyTo } from '../../logging/copy';
import { usualPatterns, type Pattern } from '../../logging/usual';
import { addDays, type IsoDate } from '../../model/calendar';
import { punchDate, punchTime } from '../../model/punch';
import { activeRoles } from '../../model/setup';
import type { Shift } from '../../model/shift';
import { Chip } from '../../ui/choice';
import { Card, Fill, Inline, Section } from '../../ui/layout';
import { Small, Text } from '../../ui/text';
import { patternLabel, spanLabel } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useDevice, useReader, useSetup, useStamper } from '../app/session';
import { useSaveShift } from '../editor/use-save-shift';

const MOST_OFFERED = 2;

export function UsualShifts({ recent }: { recent: readonly Shift[] }) {
  const { words, today } = useReader();
  const { t } = words;
  const setup = useSetup();
  const device = useDevice();
  const stamper = useStamper();
  const routes = useRoutes();
  const saveShift = useSaveShift();
  const patterns = usualPatterns(recent, activeRoles(setup)).slice(0, MOST_OFFERED);
  if (patterns.length === 0) return null;

  async function log({ shift, role }: Pattern, date: IsoDate) {
    const copy = copyTo(date, shift, role, device.locale().zone, stamper);
    if (copy) await saveShift(copy, { done: t('shifts.logged', { day: words.day(date) }) });
    else routes.navigate('ShiftEditor', { copy: copyText(shiftText(shift, words), date, words) });
  }

  const isLogged = ({ shift }: Pattern, date: IsoDate) =>
    recent.some(
      ({ start, origin }) =>
        origin !== 'planned' && punchDate(start) === date && punchTime(start) === punchTime(shift.start),
    );

  const days = [
    { label: t('shifts.yesterday'), date: addDays(today, -1) },
    { label: t('shifts.today'), date: today },
  ];
  return (
    <Section title={t('shifts.usual')}>
      <Card>
        {patterns.map((pattern) => {
          const times = spanLabel(pattern.shift, words);
          const detail = patternLabel(pattern, setup, words);
          return (
            <Inline key={pattern.shift.id}>
              <Fill atLeast={150}>
                <Text kind="strong">{times}</Text>
                <Small>{detail}</Small>
              </Fill>
              <Inline>
                {days.map(({ label, date }) => (
                  <Chip
                    key={date}
                    label={label}
                    aria-label={`${label}: ${times}, ${detail}`}
                    disabled={isLogged(pattern, date)}
                    onPress={() => log(pattern, date)}
                  />
                ))}
              </Inline>
            </Inline>
          );
        })}
      </Card>
    </Section>
  );
}
