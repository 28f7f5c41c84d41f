import { useState } from 'react';
import { messageToPayroll } from '../../files/message';
import { isSame } from '../../model/dated';
import { Button } from '../../ui/button';
import { Input } from '../../ui/input';
import type { ScreenProps } from '../app/routes';
import { useDevice, useWords } from '../app/session';
import { useSave } from '../data/use-save';
import { useLeave } from '../forms/form-page';
import { useLedger } from '../ledger/use-ledger';
import { Page } from '../parts/page';
import { Progress } from '../parts/progress';
import { ShareButton } from '../parts/share-button';
import { useLetterhead } from './use-letterhead';

export function MessageScreen({ route }: ScreenProps<'Message'>) {
  const { t } = useWords();
  const device = useDevice();
  const save = useSave();
  const { letterhead, controls } = useLetterhead();
  const { ledger, percent } = useLedger(route.params.period);
  const [edited, setEdited] = useState<string>();
  const [shared, setShared] = useState<string>();
  useLeave(edited !== undefined && edited !== shared);

  const entry = ledger?.periods.find(({ period }) => isSame(period, route.params.period));
  const claim = entry?.checked && { ...entry, ...entry.checked };
  const text = edited ?? (claim ? messageToPayroll(claim, letterhead) : '');

  async function share() {
    if (!(await device.shareText(text))) return;
    setShared(text);
    if (claim?.status === 'open')
      await save({ put: { comparisons: [{ ...claim.comparison, followUp: 'asked' }] } }, { done: t('message.marked') });
  }

  return (
    <Page
      modal
      title={t('message.title')}
      footer={
        <ShareButton
          label={t('message.share')}
          failure={t('message.notShared')}
          disabled={!text.trim()}
          share={share}
        />
      }
    >
      <Progress percent={percent} />
      {claim && <Input multiline numberOfLines={20} label={t('message.label')} value={text} onChangeText={setEdited} />}
      {edited === undefined ? controls : <Button label={t('message.startOver')} onPress={() => setEdited(undefined)} />}
    </Page>
  );
}
