import { hasPassed } from '../../logging/plans';
import { ALL_DATES } from '../../model/calendar';
import { groupBy } from '../../model/lists';
import { isPlanned } from '../../model/shift';
import { dotted, roleName } from '../../words/names';
import { useReader, useSetup, useStamper } from '../app/session';
import { useWithin } from '../data/use-live';
import { useSave } from '../data/use-save';
import { Button } from '../../ui/button';
import { useAsk } from '../parts/ask';

/** Clears a rota that has changed, a role at a time. */
export function RemovePlans() {
  const { words, today } = useReader();
  const { t } = words;
  const setup = useSetup();
  const { now } = useStamper();
  const ask = useAsk();
  const save = useSave();
  const plans = useWithin('shifts', { ...ALL_DATES, from: today })?.filter(
    (shift) => isPlanned(shift) && !hasPassed(shift, now),
  );
  if (!plans?.length) return null;

  const answers = [...groupBy(plans, ({ roleId }) => roleId).values()].map((own) => ({
    value: own.map(({ id }) => id),
    label: dotted(roleName(setup, own[0], words), t('import.remove', { count: own.length })),
    kind: 'danger' as const,
  }));

  async function remove() {
    const shifts = await ask.choose({ title: t('repeat.removePlans') }, answers);
    if (shifts) await save({ remove: { shifts } }, { done: t('repeat.plansRemoved') });
  }

  return <Button kind="quiet" icon="trash-outline" label={t('repeat.removePlans')} onPress={remove} />;
}
