import { timesSoFar, toggleBreak } from '../../logging/clock';
import { shiftIn } from '../../logging/copy';
import { timesProblem } from '../../logging/times';
import type { Clock } from '../../model/clock';
import { ZERO } from '../../model/money';
import { instantAt, punchDate, punchTime, type Punch } from '../../model/punch';
import { oneDay } from '../../model/range';
import { jobOf, roleOf } from '../../model/setup';
import { isOverADay } from '../../model/shift';
import { priceDraft } from '../../pay/job-pay';
import { paidTimeOf } from '../../pay/paid-time';
import { totalsOf } from '../../pay/totals';
import { Button } from '../../ui/button';
import { Headline, Inline } from '../../ui/layout';
import { Stat, Stats } from '../../ui/stat';
import { Text } from '../../ui/text';
import { roleName } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useDevice, useSetup, useStamper, useWords } from '../app/session';
import { useClock } from '../app/use-clock';
import { useEntries } from '../data/use-live';
import { useSave } from '../data/use-save';
import { useSaveShift } from '../editor/use-save-shift';
import { useAsk } from '../parts/ask';
import { useChooseRole } from './use-choose-role';

const STOP_CLOCK = { clocks: ['clock'], drafts: ['clock'] };

export function RunningClock({ clock }: { clock: Clock }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const device = useDevice();
  const stamper = useStamper();
  const routes = useRoutes();
  const ask = useAsk();
  const save = useSave();
  const saveShift = useSaveShift();
  const loaded = useEntries(oneDay(punchDate(clock.start)));
  const chooseRole = useChooseRole(({ id }) => save({ put: { clocks: [{ ...clock, roleId: id }] } }));
  const soFar = timesSoFar(clock, new Date(useClock(() => instantAt(device.now())) * 60_000));

  const role = roleOf(setup, clock);
  const isForgotten = isOverADay(soFar);
  const priced =
    role && loaded && !isForgotten ? priceDraft(shiftIn(role, soFar, stamper), setup, loaded.entries) : undefined;
  const enterEnd = () => routes.navigate('ShiftEditor', { clock });

  const since = (punch: Punch) => ({ day: words.day(punch), time: words.time(punchTime(punch)) });

  /** A break that was never ended would leave the rest of the shift unpaid. */
  const endsOnBreak = (start: Punch) =>
    ask.choose({ title: t('clock.onBreak', since(start)), text: t('clock.unpaidSince') }, [
      { value: true, label: t('clock.out'), kind: 'primary' },
      { value: false, label: t('clock.enterEnd') },
    ]);

  async function clockOut() {
    const times = timesSoFar(clock, device.now());
    const problem = timesProblem(times)?.code;
    if (problem === 'endNotAfterStart' || problem === 'nothingPaid') {
      const question = { title: t('clock.nothingTitle'), text: t('clock.nothing'), cancel: t('clock.keepRunning') };
      if (await ask.confirm(question, t('form.discard'), 'danger'))
        await save({ remove: STOP_CLOCK }, { done: t('clock.discarded') });
      return;
    }
    if (problem || !role) {
      enterEnd();
      return;
    }
    const endsNow = !clock.onBreakSince || (await endsOnBreak(clock.onBreakSince));
    if (endsNow === false) enterEnd();
    const shift = { ...shiftIn(role, times, stamper), origin: 'clocked' } as const;
    if (endsNow) await saveShift(shift, { remove: STOP_CLOCK, done: t('clock.saved'), enterEnd });
  }

  const status = clock.onBreakSince
    ? t('clock.onBreak', since(clock.onBreakSince))
    : t('clock.since', since(clock.start));
  return (
    <Headline>
      <Stat label={status} value={roleName(setup, clock, words)} choice onPress={chooseRole} />
      {isForgotten ? (
        <Text colour="onHeadline">{t('clock.forgotten')}</Text>
      ) : (
        <Stats>
          <Stat lead="title" label={t('clock.timeSoFar')} value={words.duration(paidTimeOf(soFar, 0).netMinutes)} />
          <Stat
            lead="title"
            label={t('clock.paySoFar')}
            value={words.money(
              priced ? totalsOf(priced.lines).gross : ZERO,
              (role ? jobOf(setup, role) : setup.job).currency,
            )}
          />
        </Stats>
      )}
      <Inline>
        {!isForgotten && (
          <Button
            grow
            kind="onHeadline"
            icon={clock.onBreakSince ? 'play' : 'pause'}
            label={t(clock.onBreakSince ? 'clock.endBreak' : 'clock.startBreak')}
            onPress={() => save({ put: { clocks: [toggleBreak(clock, device.now())] } })}
          />
        )}
        <Button
          grow
          kind="primaryOnHeadline"
          icon="stop"
          label={t(isForgotten ? 'clock.enterEnd' : 'clock.out')}
          onPress={clockOut}
        />
      </Inline>
    </Headline>
  );
}
