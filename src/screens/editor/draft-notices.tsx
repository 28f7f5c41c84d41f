import { useIsFocused } from '@react-navigation/native';
import type { Draft } from '../../model/draft';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { dotted } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useStore, useWords } from '../app/session';
import { useAll } from '../data/use-live';
import { useSave } from '../data/use-save';

/** Offers back what was in the editor when the app was killed. */
export function DraftNotices() {
  const { t } = useWords();
  const store = useStore();
  const routes = useRoutes();
  const save = useSave();
  const drafts = useAll('drafts');
  if (!useIsFocused()) return null;

  async function resume({ id }: Draft) {
    const [saved, clock] = await Promise.all([
      store.find('shifts', { id }),
      store.find('clocks', { id: id as 'clock' }),
    ]);
    routes.navigate('ShiftEditor', { saved, clock, draftId: id });
  }

  return drafts?.map((draft) => (
    <Notice
      key={draft.id}
      tone="warning"
      title={t('editor.unsaved')}
      text={dotted(draft.text.date, draft.text.start, draft.text.end)}
    >
      <Button label={t('editor.resume')} onPress={() => resume(draft)} />
      <Button
        kind="quiet"
        label={t('form.discard')}
        onPress={() => save({ remove: { drafts: [draft.id] } }, { done: t('editor.discarded') })}
      />
    </Notice>
  ));
}
