import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button, IconButton, type ButtonProps } from '../../ui/button';
import type { Action } from '../../ui/press';
import { Small } from '../../ui/text';
import { useRoutes } from '../app/routes';
import { useWords } from '../app/session';
import { useAsk } from '../parts/ask';
import { Page } from '../parts/page';
import { useShowToast } from '../parts/toast';
import type { TextForm } from './use-text-form';

/** Closes a form's screen without a question. */
export type Leave = () => void;

/** Asks before the user leaves unsaved changes behind. */
export function useLeave(changed: boolean, onDiscard?: () => Promise<unknown>): Leave {
  const { t } = useWords();
  const routes = useRoutes();
  const ask = useAsk();
  const finished = useRef(false);

  async function mayLeave() {
    if (finished.current) return true;
    const question = { title: t('form.discardTitle'), text: t('form.discardText'), cancel: t('form.keepEditing') };
    const discard = await ask.confirm(question, t('form.discard'), 'danger');
    if (discard) await onDiscard?.();
    return discard;
  }
  usePreventRemove(changed, ({ data }) => void mayLeave().then((may) => may && routes.dispatch(data.action)));

  return () => {
    if (finished.current) return;
    finished.current = true;
    routes.goBack();
  };
}

interface FinishProps extends Omit<ButtonProps, 'onPress'> {
  finish: () => Promise<boolean | undefined>;
  leave: Leave;
}

/** Does a screen's last work and closes it. It cannot do so twice, though it can be tapped as the screen slides away. */
export function FinishButton({ finish, leave, ...button }: FinishProps) {
  const finished = useRef<boolean>(undefined);
  async function press() {
    if (finished.current) return;
    finished.current = await finish();
    if (finished.current) leave();
  }
  return <Button kind="primary" onPress={press} {...button} />;
}

interface Props<Text extends FieldValues, Value> {
  title: string;
  form: TextForm<Text, Value>;
  leave: Leave;
  /** Resolves to whether the record was committed. Only then does the screen close. */
  onSave: (value: Value) => Promise<boolean>;
  onDelete?: Action;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormPage<Text extends FieldValues, Value>({
  form,
  leave,
  onSave,
  onDelete,
  actions,
  ...page
}: Props<Text, Value>) {
  const { t } = useWords();
  const { errors } = useFormState({ control: form.control });
  const showToast = useShowToast();
  // An Undo from before could take away the very record that the form is for.
  useEffect(() => showToast(undefined), [showToast]);

  async function submit() {
    let saved = false;
    await form.handleSubmit(async (value) => (saved = await onSave(value)))();
    return saved;
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Small colour="danger" align="center">
          {t('form.fixFirst')}
        </Small>
      )}
      <FinishButton label={t('common.save')} finish={submit} leave={leave} />
    </>
  );
  const allActions = (
    <>
      {actions}
      {onDelete && <IconButton icon="trash-outline" colour="danger" label={t('common.delete')} onPress={onDelete} />}
    </>
  );
  return <Page modal actions={allActions} footer={footer} {...page} />;
}
