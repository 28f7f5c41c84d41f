import { readJob } from '../../forms/job-form';
import type { Job } from '../../model/job';
import type { Changes } from '../../model/records';
import { ofJob } from '../../model/setup';
import { Small } from '../../ui/text';
import type { ScreenProps } from '../app/routes';
import { useReader, useStamper } from '../app/session';
import { isRoleInUse } from '../data/load';
import { useBooks } from '../data/use-live';
import { useSave } from '../data/use-save';
import { ArchiveOrDelete } from '../forms/archive-or-delete';
import { SideBySide } from '../forms/field-groups';
import { TextField } from '../forms/fields';
import { FormPage, useLeave } from '../forms/form-page';
import { useConfirmRate } from '../forms/use-confirm-rate';
import { useTextForm } from '../forms/use-text-form';
import { useAsk } from '../parts/ask';

export function JobEditor({ route }: ScreenProps<'JobEditor'>) {
  const { saved } = route.params;
  const reader = useReader();
  const { t } = reader.words;
  const { setup, store } = useBooks();
  const stamper = useStamper();
  const ask = useAsk();
  const save = useSave();
  const confirmRate = useConfirmRate();
  const hasOther = setup.jobs.some(({ id, archived }) => !archived && id !== saved?.id);
  const namesFirst = setup.jobs.some(({ id, name }) => name === '' && id !== saved?.id);
  const initial = { name: saved?.name ?? '', firstName: namesFirst ? t('jobs.unnamed') : '', role: '', rate: '' };
  const form = useTextForm(initial, (text) => readJob(text, saved, setup, stamper, reader));
  const leave = useLeave(form.formState.isDirty);
  const { control } = form;

  async function onSave(changes: Changes) {
    const rate = changes.put?.roles?.[0]?.pay[0].rate;
    return (!rate || (await confirmRate(rate))) && save(changes);
  }

  async function remove(job: Job) {
    const idsOf = (owned: readonly { id: string; jobId: string }[]) => ofJob(owned, job).map(({ id }) => id);
    const uses = await Promise.all([
      ...(['otherPay', 'comparisons', 'timecards'] as const).map((name) => store.find(name, { jobId: job.id })),
      ...idsOf(setup.roles).map((id) => isRoleInUse(store, id)),
    ]);
    if (uses.some(Boolean)) return ask.tell(t('jobs.inUseTitle'), t('jobs.inUse'));
    const owned = {
      jobs: [job.id],
      roles: idsOf(setup.roles),
      differentials: idsOf(setup.differentials),
      goals: idsOf(setup.goals),
    };
    return (
      (await ask.confirm({ title: t('common.deleteNamed', { name: job.name }) }, t('common.delete'), 'danger')) &&
      save({ remove: owned })
    );
  }

  return (
    <FormPage title={t(saved ? 'jobs.edit' : 'jobs.add')} form={form} leave={leave} onSave={onSave}>
      <Small>{t('jobs.about')}</Small>
      <TextField control={control} name="name" label={t('jobs.name')} autoCapitalize="words" />
      {!saved && (
        <SideBySide>
          <TextField control={control} name="role" label={t('role.name')} autoCapitalize="words" />
          <TextField control={control} name="rate" keypad="decimal" label={t('role.rate')} />
        </SideBySide>
      )}
      {namesFirst && (
        <TextField control={control} name="firstName" label={t('jobs.firstName')} autoCapitalize="words" />
      )}
      {saved && (
        <ArchiveOrDelete
          archived={saved.archived}
          onArchive={hasOther && (() => save({ put: { jobs: [{ ...saved, archived: !saved.archived }] } }))}
          onDelete={hasOther && (() => remove(saved))}
          leave={leave}
        />
      )}
    </FormPage>
  );
}
