import { useState } from 'react';
import { clockIn } from '../../logging/clock';
import type { Id } from '../../model/fields';
import type { Role } from '../../model/role';
import { activeRoles } from '../../model/setup';
import { Button } from '../../ui/button';
import { Fill, Headline, Inline } from '../../ui/layout';
import { Stat } from '../../ui/stat';
import { roleLabel } from '../../words/names';
import { useDevice, useSetup, useWords } from '../app/session';
import { useSave } from '../data/use-save';
import { useChooseRole } from './use-choose-role';

export function ClockIn({ likely }: { likely: Role }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const device = useDevice();
  const save = useSave();
  const [chosenId, setChosenId] = useState<Id>();
  const role = activeRoles(setup).find(({ id }) => id === chosenId) ?? likely;
  const chooseRole = useChooseRole(({ id }) => setChosenId(id));
  const start = () => save({ put: { clocks: [clockIn(role.id, device.now(), device.locale().zone)] } });
  return (
    <Headline>
      <Inline>
        <Fill atLeast={140}>
          <Stat
            label={t(chooseRole ? 'clock.changeRole' : 'clock.off')}
            value={roleLabel(role, setup, words)}
            choice
            onPress={chooseRole}
          />
        </Fill>
        <Button kind="primaryOnHeadline" icon="play" label={t('clock.in')} onPress={start} />
      </Inline>
    </Headline>
  );
}
