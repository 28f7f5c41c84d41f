import { useState } from 'react';
import { rangeText } from '../../forms/range-form';
import { readRotation } from '../../forms/rotation-form';
import { aWeekLater } from '../../logging/repeat';
import { hasKnownTimes, patternsOf, usualPatterns } from '../../logging/usual';
import { addDays, weekOf, type IsoDate } from '../../model/calendar';
import { toggled } from '../../model/lists';
import { activeRoles } from '../../model/setup';
import { Chip, Choice } from '../../ui/choice';
import { Inline } from '../../ui/layout';
import { Small } from '../../ui/text';
import { dotted, patternLabel, spanLabel } from '../../words/names';
import { useReader, useSetup } from '../app/session';
import { useWithin } from '../data/use-live';
import { SideBySide } from '../forms/field-groups';
import { DateField, optionsOf, TextField } from '../forms/fields';
import { useText, useTextForm } from '../forms/use-text-form';
import { DatePicker } from '../parts/month-calendar';
import { useRecentShifts } from '../shifts/use-recent-shifts';
import { BatchPage } from './batch-page';
import { RemovePlans } from './remove-plans';

const WAYS = ['lastWeek', 'dates', 'rotation'] as const;
const USUAL_CYCLES = ['5-2', '4-4', '2-2-3'];
const MOST_PATTERNS = 5;

export function RepeatScreen() {
  const reader = useReader();
  const { words, today } = reader;
  const { t } = words;
  const setup = useSetup();
  const roles = activeRoles(setup);
  const [way, setWay] = useState<(typeof WAYS)[number]>('lastWeek');
  const [chosen, setChosen] = useState(0);
  const [picked, setPicked] = useState<IsoDate[]>([]);
  const { control, setValue } = useTextForm(
    { cycle: '4-4', ...rangeText({ from: addDays(today, 1), to: addDays(today, 28) }, words) },
    (text) => readRotation(text, reader),
  );
  const rotation = readRotation(useText(control), reader);

  const lastWeek = weekOf(addDays(today, -7));
  const lastWeeks = patternsOf(useWithin('shifts', lastWeek)?.filter(hasKnownTimes) ?? [], roles);
  const patterns = usualPatterns(useRecentShifts() ?? [], roles).slice(0, MOST_PATTERNS);
  const pattern = patterns[chosen];
  const dates = way === 'dates' ? picked : (rotation.value ?? []);
  const placements =
    way === 'lastWeek' ? aWeekLater(lastWeeks) : pattern ? dates.map((date) => ({ ...pattern, date })) : [];

  return (
    <BatchPage placements={placements}>
      <Choice
        hideLabel
        label={t('repeat.title')}
        options={optionsOf(WAYS, (each) => t(`repeat.way.${each}`))}
        value={way}
        onChange={setWay}
      />
      {way === 'lastWeek' ? (
        <Small>
          {t(lastWeeks.length > 0 ? 'repeat.lastWeek' : 'repeat.emptyWeek', { week: words.range(lastWeek) })}
        </Small>
      ) : (
        <Choice
          label={t('repeat.pattern')}
          hint={pattern ? undefined : t('repeat.noPattern')}
          options={patterns.map((each, value) => ({
            value,
            label: dotted(spanLabel(each.shift, words), patternLabel(each, setup, words)),
            swatch: each.role.colour,
          }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      {way === 'dates' && <DatePicker selected={picked} onPick={(date) => setPicked(toggled(picked, date))} />}
      {way === 'rotation' && (
        <>
          <TextField
            control={control}
            name="cycle"
            keypad="figures"
            label={t('repeat.cycle')}
            hint={t('repeat.cycleHint')}
            error={rotation.errors?.cycle}
          />
          <Inline>
            {USUAL_CYCLES.map((cycle) => (
              <Chip key={cycle} label={cycle} onPress={() => setValue('cycle', cycle)} />
            ))}
          </Inline>
          <SideBySide>
            <DateField control={control} name="from" label={t('repeat.firstDay')} error={rotation.errors?.from} />
            <DateField control={control} name="to" label={t('repeat.until')} error={rotation.errors?.to} />
          </SideBySide>
        </>
      )}
      <RemovePlans />
    </BatchPage>
  );
}
