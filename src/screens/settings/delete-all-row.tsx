import { useState } from 'react';
import { isSameName } from '../../model/fields';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Input } from '../../ui/input';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useSession, useStore, useWords } from '../app/session';
import { useShowToast } from '../parts/toast';

function TypedConfirmation({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const word = t('deleteAll.word');
  return (
    <>
      <Text>{t('deleteAll.warning')}</Text>
      <Input
        label={t('deleteAll.type', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Button kind="danger" label={t('deleteAll.confirm')} disabled={!isSameName(typed, word)} onPress={onConfirm} />
    </>
  );
}

export function DeleteAllRow() {
  const { t } = useWords();
  const store = useStore();
  const { reopen } = useSession();
  const open = useDialog();
  const showToast = useShowToast();

  async function deleteAll() {
    if (!(await open<true>(t('deleteAll.title'), (close) => <TypedConfirmation onConfirm={() => close(true)} />)))
      return;
    try {
      await store.deleteEverything();
      showToast({ text: t('deleteAll.done') });
      reopen();
    } catch {
      showToast({ text: t('deleteAll.failed'), failed: true });
    }
  }

  return (
    <Row leading={<Icon name="trash-outline" colour="danger" />} title={t('deleteAll.title')} onPress={deleteAll} />
  );
}
