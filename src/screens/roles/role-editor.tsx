import { changesPay, readRole, roleText } from '../../forms/role-form';
import { withoutEntry } from '../../model/dated';
import { isSameName } from '../../model/fields';
import { ROLE_COLOURS, type Role } from '../../model/role';
import { ofJob } from '../../model/setup';
import { Button } from '../../ui/button';
import { Fold } from '../../ui/fold';
import { payLabel } from '../../words/names';
import type { ScreenProps } from '../app/routes';
import { useReader, useStamper } from '../app/session';
import { isRoleInUse } from '../data/load';
import { useBooks } from '../data/use-live';
import { useSave } from '../data/use-save';
import { useTask } from '../data/use-work';
import { ArchiveOrDelete } from '../forms/archive-or-delete';
import { FromWhenFields } from '../forms/field-groups';
import { ChoiceField, TextField } from '../forms/fields';
import { FormPage, useLeave } from '../forms/form-page';
import { EDITED, useText, useTextForm } from '../forms/use-text-form';
import { useAsk } from '../parts/ask';
import { Progress } from '../parts/progress';
import { TermsHistory } from '../terms/terms-history';
import { useSaveRole } from './use-save-role';

const COLOUR_NAMES = Object.keys(ROLE_COLOURS) as (keyof typeof ROLE_COLOURS)[];

export function RoleEditor({ route }: ScreenProps<'RoleEditor'>) {
  const { saved } = route.params;
  const reader = useReader();
  const { words } = reader;
  const { t } = words;
  const { setup, store } = useBooks();
  const stamper = useStamper();
  const ask = useAsk();
  const save = useSave();
  const task = useTask();
  const saveRole = useSaveRole(saved, task);
  const form = useTextForm(roleText(saved, setup, reader), (typed) => readRole(typed, saved, setup, stamper, reader));
  const leave = useLeave(form.formState.isDirty);
  const { control } = form;
  const text = useText(control);

  async function toggleArchived(role: Role) {
    const hasTwin = ofJob(setup.roles, setup.job).some((other) => !other.archived && isSameName(other.name, role.name));
    if (role.archived && hasTwin) return ask.tell(t('common.unarchive'), t('role.twin'));
    return save(
      { put: { roles: [{ ...role, archived: !role.archived }] } },
      { done: role.archived ? undefined : t('role.archived') },
    );
  }

  async function remove({ id, name }: Role) {
    if (await isRoleInUse(store, id)) return ask.tell(t('role.inUseTitle'), t('role.inUse'));
    return (
      (await ask.confirm({ title: t('common.deleteNamed', { name }) }, t('common.delete'), 'danger')) &&
      save({ remove: { roles: [id] } })
    );
  }

  return (
    <FormPage title={t(saved ? 'role.edit' : 'role.add')} form={form} leave={leave} onSave={saveRole}>
      <TextField
        control={control}
        name="name"
        label={t('role.name')}
        placeholder={t('role.nameExample')}
        autoCapitalize="words"
      />
      <TextField control={control} name="rate" keypad="decimal" label={t('role.rate')} hint={t('role.rateHint')} />
      {changesPay(text, saved, reader) ? (
        <FromWhenFields correcting control={control} />
      ) : (
        saved &&
        saved.pay.length > 1 && (
          <Button label={t('role.redate')} onPress={() => form.setValue('applies', 'fromDate', EDITED)} />
        )
      )}
      <Progress {...task} />
      <ChoiceField
        control={control}
        name="colour"
        label={t('role.colour')}
        options={COLOUR_NAMES.map((name) => ({
          value: ROLE_COLOURS[name],
          label: t(`role.colours.${name}`),
          swatch: ROLE_COLOURS[name],
        }))}
      />
      <Fold label={t('role.tipped')} inUse={text.tipCredit !== ''}>
        <TextField
          control={control}
          name="tipCredit"
          keypad="decimal"
          label={t('role.tipCredit')}
          hint={t('role.tipCreditHint')}
        />
      </Fold>
      {saved && (
        <>
          <TermsHistory
            history={saved.pay}
            describe={(pay) => payLabel(pay, words)}
            onRemove={(from) => saveRole({ ...saved, pay: withoutEntry(saved.pay, from) })}
            leave={leave}
          />
          <ArchiveOrDelete
            archived={saved.archived}
            onArchive={() => toggleArchived(saved)}
            onDelete={() => remove(saved)}
            leave={leave}
          />
        </>
      )}
    </FormPage>
  );
}
