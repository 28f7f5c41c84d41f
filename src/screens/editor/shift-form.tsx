import { useMemo, useState } from 'react';
import { shiftReader } from '../../forms/shift-form';
import { copyText, shiftText } from '../../forms/shift-text';
import { confirmed } from '../../logging/plans';
import type { Clock } from '../../model/clock';
import { isSame } from '../../model/dated';
import type { ShiftText } from '../../model/draft';
import type { Id } from '../../model/fields';
import { isPlanned, type Shift } from '../../model/shift';
import { IconButton } from '../../ui/button';
import { Toggle } from '../../ui/choice';
import { Notice } from '../../ui/notice';
import { shiftLabel } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useDevice, useReader, useSetup, useStamper } from '../app/session';
import { useSave } from '../data/use-save';
import { TextField } from '../forms/fields';
import { FormPage, useLeave } from '../forms/form-page';
import { useConfirmRate } from '../forms/use-confirm-rate';
import { useTextForm } from '../forms/use-text-form';
import { useAsk } from '../parts/ask';
import { BreakFields } from './break-fields';
import { CheckedNotice } from './checked-notice';
import { LiveFigures } from './live-figures';
import { PayFields } from './pay-fields';
import { TimeFields } from './time-fields';
import { useKeptDraft } from './use-kept-draft';
import { useSaveShift } from './use-save-shift';

interface Props {
  id: Id;
  saved: Shift | undefined;
  /** The running shift whose real end is being entered. */
  clock: Clock | undefined;
  draftId: Id;
  /** Whether `initial` is a draft, and so is unsaved already. */
  resumed: boolean;
  initial: ShiftText;
}

export function ShiftForm({ id, saved, clock, draftId, resumed, initial }: Props) {
  const reader = useReader();
  const { words, today } = reader;
  const { t } = words;
  const setup = useSetup();
  const stamper = useStamper();
  const routes = useRoutes();
  const ask = useAsk();
  const save = useSave();
  const saveShift = useSaveShift();
  const confirmRate = useConfirmRate();
  const device = useDevice();
  const { zone } = saved ?? clock ?? device.locale();

  const readShift = useMemo(() => shiftReader(reader), [reader]);
  const read = (text: ShiftText) => readShift(text, { setup, saved, id, zone, now: stamper.now });
  const form = useTextForm(initial, read);
  const [unchanged] = useState(resumed ? undefined : initial);
  const wasResumed = !unchanged;
  const [staysPlanned, setStaysPlanned] = useState(false);
  const stopKeeping = useKeptDraft(draftId, form, unchanged);
  const remove = { drafts: [draftId], clocks: clock ? [clock.id] : [] };

  function dropDraft() {
    stopKeeping();
    return save({ remove: { drafts: [draftId] } });
  }
  const leave = useLeave(form.formState.isDirty || wasResumed, dropDraft);

  async function onSave(shift: Shift) {
    stopKeeping();
    // Saving without a change must not mark the shift as edited.
    if (saved && !isPlanned(saved) && isSame({ ...shift, updatedAt: saved.updatedAt }, saved)) return dropDraft();
    if (shift.rateTyped && shift.rate !== saved?.rate && !(await confirmRate(shift.rate))) return false;
    return saveShift(isPlanned(shift) && !staysPlanned ? confirmed(shift, stamper.now) : shift, { saved, remove });
  }

  async function onDelete() {
    const question = {
      title: t('editor.deleteTitle'),
      text: saved && shiftLabel(saved, words),
      content: saved && <CheckedNotice shift={saved} />,
    };
    if (!(await ask.confirm(question, t('common.delete'), 'danger'))) return;
    stopKeeping();
    if (await save({ remove: { ...remove, shifts: [id] } }, { done: t('editor.deleted') })) leave();
  }

  const duplicate = (shift: Shift) =>
    routes.replace('ShiftEditor', { copy: copyText(shiftText(shift, words), today, words) });
  const actions = saved && (
    <IconButton icon="copy-outline" label={t('editor.duplicate')} onPress={() => duplicate(saved)} />
  );
  return (
    <FormPage
      title={t(saved ? 'editor.edit' : clock ? 'clock.enterEnd' : 'editor.add')}
      form={form}
      leave={leave}
      onSave={onSave}
      onDelete={(saved ?? clock) && onDelete}
      actions={actions}
    >
      {saved && <CheckedNotice shift={saved} />}
      {wasResumed && <Notice text={t('editor.resumed')} />}
      {saved && isPlanned(saved) && (
        <Toggle
          label={t('editor.keepPlanned')}
          hint={t('editor.planned')}
          value={staysPlanned}
          onChange={setStaysPlanned}
        />
      )}
      <LiveFigures control={form.control} read={read} />
      <TimeFields form={form} />
      <BreakFields form={form} />
      <PayFields form={form} saved={saved} startsBlank={draftId === 'new' && !wasResumed} />
      <TextField control={form.control} name="note" label={t('common.note')} multiline />
    </FormPage>
  );
}
