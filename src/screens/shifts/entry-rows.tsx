import { StyleSheet } from 'react-native';
import { awaitsConfirming, confirmed } from '../../logging/plans';
import type { Job } from '../../model/job';
import type { Money } from '../../model/money';
import { otherPayAmount, type OtherPay } from '../../model/other-pay';
import { ROLE_COLOURS } from '../../model/role';
import { jobOf, roleOf, type Setup } from '../../model/setup';
import { isPlanned, type Shift } from '../../model/shift';
import type { PricedShift } from '../../pay/job-pay';
import { totalsOf } from '../../pay/totals';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Badge } from '../../ui/notice';
import { Row, Swatch } from '../../ui/row';
import { space, useColours } from '../../ui/theme';
import { dotted, jobName, roleName, spanLabel } from '../../words/names';
import type { Words } from '../../words/words';
import { useRoutes } from '../app/routes';
import { useSetup, useStamper, useWords } from '../app/session';
import { useClock } from '../app/use-clock';
import { useSaveShift } from '../editor/use-save-shift';
import type { EntryItem } from './items';

/** Amounts carry their symbol only where jobs differ in currency. */
const amountLabel = (amount: Money, job: Job, { jobs }: Setup, words: Words): string =>
  (jobs.every(({ currency }) => currency === job.currency) ? words.amount : words.money)(amount, job.currency);

/** Appears once a planned shift has passed. */
function ConfirmPlan({ shift, onCorrect }: { shift: Shift; onCorrect: () => void }) {
  const { t, day } = useWords();
  const stamper = useStamper();
  const saveShift = useSaveShift();
  if (!useClock(() => awaitsConfirming(shift, stamper.now))) return null;
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${day(shift.start)}` });
  return (
    <Inline style={styles.confirm}>
      <Button
        grow
        icon="checkmark"
        {...named(t('shifts.confirm'))}
        onPress={() => saveShift(confirmed(shift, stamper.now), { saved: shift, done: t('shifts.confirmed') })}
      />
      <Button grow {...named(t('shifts.correct'))} onPress={onCorrect} />
    </Inline>
  );
}

export function ShiftRow({ priced: { shift, job, time, lines, flags } }: { priced: PricedShift }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const routes = useRoutes();
  const edit = () => routes.navigate('ShiftEditor', { saved: shift });
  const mark = shift.origin === 'planned' || shift.origin === 'estimated' ? shift.origin : undefined;
  return (
    <>
      <Row
        title={dotted(words.day(shift.start), roleName(setup, shift, words))}
        detail={dotted(spanLabel(shift, words), setup.jobs.length > 1 && jobName(job, words))}
        value={amountLabel(totalsOf(lines).gross, job, setup, words)}
        valueDetail={words.hours(time.netMinutes)}
        leading={<Swatch colour={roleOf(setup, shift)?.colour ?? ROLE_COLOURS.grey} />}
        onPress={edit}
      >
        {(mark ?? flags[0]) && (
          <Inline gap="xs">
            {mark && <Badge tone="accent" icon="calendar-outline" label={t(`shifts.${mark}`)} />}
            {flags.map((flag) => (
              <Badge key={flag} tone="warning" label={t(`shifts.flag.${flag}`)} />
            ))}
          </Inline>
        )}
      </Row>
      {isPlanned(shift) && <ConfirmPlan shift={shift} onCorrect={edit} />}
    </>
  );
}

function OtherPayRow({ pay }: { pay: OtherPay }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const routes = useRoutes();
  const job = jobOf(setup, pay);
  return (
    <Row
      title={dotted(words.day(pay.date), t(`otherPay.kind.${pay.kind}`))}
      detail={dotted(t('otherPay.title'), setup.jobs.length > 1 && jobName(job, words))}
      value={amountLabel(otherPayAmount(pay), job, setup, words)}
      leading={<Swatch colour={useColours().rule} />}
      onPress={() => routes.navigate('OtherPayEditor', { saved: pay })}
    />
  );
}

export const EntryRow = ({ item }: { item: EntryItem }) =>
  item.type === 'shift' ? <ShiftRow priced={item.priced} /> : <OtherPayRow pay={item.pay} />;

const styles = StyleSheet.create({ confirm: { paddingHorizontal: space.l, paddingBottom: space.m } });
