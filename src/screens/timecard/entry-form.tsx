import { shiftReader } from '../../forms/shift-form';
import { blankShiftText, timesText } from '../../forms/shift-text';
import type { IsoDate } from '../../model/calendar';
import { ofJob } from '../../model/setup';
import type { ShiftTimes } from '../../model/shift';
import { Button } from '../../ui/button';
import { Remark } from '../../ui/input';
import { useDevice, useReader, useSetup, useStamper } from '../app/session';
import { BreakFields } from '../editor/break-fields';
import { TimeFields } from '../editor/time-fields';
import { useTextForm } from '../forms/use-text-form';

interface Props {
  times: ShiftTimes | undefined;
  /** Where a new entry starts. */
  date: IsoDate;
  removable: boolean;
  onSave: (entry: ShiftTimes | undefined) => Promise<boolean>;
  close: () => void;
}

/** The editor's own time fields, for one entry of the employer's record. */
export function EntryForm({ times, date, removable, onSave, close }: Props) {
  const reader = useReader();
  const { words } = reader;
  const setup = useSetup();
  const { now } = useStamper();
  const device = useDevice();
  const { zone } = times ?? device.locale();
  const roleId = ofJob(setup.roles, setup.job)[0]?.id ?? '';
  const initial = times ? timesText(times, roleId, words) : blankShiftText(date, roleId, words);
  const form = useTextForm(initial, (text) =>
    shiftReader(reader)(text, { setup, saved: undefined, id: 'entry', zone, now }),
  );

  async function save(entry?: ShiftTimes) {
    if (await onSave(entry)) close();
    else form.setError('root', { message: words.t('fault.notSaved') });
  }

  const { root, roleId: noRole } = form.formState.errors;
  return (
    <>
      <TimeFields form={form} />
      <BreakFields form={form} />
      <Remark error={(root ?? noRole)?.message} />
      <Button kind="primary" label={words.t('common.save')} onPress={form.handleSubmit(save)} />
      {removable && <Button kind="danger" label={words.t('timecard.removeEntry')} onPress={() => save()} />}
    </>
  );
}
