import { asksFromWhen, differentialText, readDifferential } from '../../forms/differential-form';
import { WEEKDAYS } from '../../model/calendar';
import { withoutEntry } from '../../model/dated';
import type { Differential } from '../../model/differential';
import { toggled } from '../../model/lists';
import { punchOf } from '../../model/zone';
import { Chip, ChipGroup } from '../../ui/choice';
import { Remark } from '../../ui/input';
import { Notice } from '../../ui/notice';
import { differentialLabel } from '../../words/names';
import { readClockTime } from '../../words/read-time';
import type { ScreenProps } from '../app/routes';
import { useDevice, useReader, useSetup, useStamper } from '../app/session';
import { useSave } from '../data/use-save';
import { ArchiveOrDelete } from '../forms/archive-or-delete';
import { FromWhenFields, SideBySide } from '../forms/field-groups';
import { ChoiceField, optionsOf, TextField, TimeField, ToggleField } from '../forms/fields';
import { FormPage, useLeave } from '../forms/form-page';
import { EDITED, useText, useTextForm } from '../forms/use-text-form';
import { useAsk } from '../parts/ask';
import { DatePicker } from '../parts/month-calendar';
import { TermsHistory } from '../terms/terms-history';

export function DifferentialEditor({ route }: ScreenProps<'DifferentialEditor'>) {
  const { saved } = route.params;
  const reader = useReader();
  const { words } = reader;
  const { t } = words;
  const setup = useSetup();
  const device = useDevice();
  const stamper = useStamper();
  const ask = useAsk();
  const save = useSave();
  const form = useTextForm(differentialText(saved, reader), (typed) =>
    readDifferential(typed, saved, setup, stamper, reader),
  );
  const leave = useLeave(form.formState.isDirty);
  const {
    control,
    setValue,
    formState: { errors },
  } = form;
  const text = useText(control);
  const put = (differential: Differential) => save({ put: { differentials: [differential] } });

  async function toggleArchived(differential: Differential) {
    const action = differential.archivedAt ? 'unarchive' : 'archive';
    const archivedAt = differential.archivedAt ? null : punchOf(device.now(), device.locale().zone);
    return (
      (await ask.confirm({ title: differential.name, text: t(`differential.${action}`) }, t(`common.${action}`))) &&
      put({ ...differential, archivedAt })
    );
  }

  async function remove({ id, name }: Differential) {
    const question = { title: t('common.deleteNamed', { name }), text: t('differential.delete') };
    return (
      (await ask.confirm(question, t('common.delete'), 'danger')) &&
      save({ remove: { differentials: [id] } }, { done: t('differential.deleted') })
    );
  }

  /** The last window of the week in full, since one that opens late runs into the next day. */
  function preview() {
    const day = text.days.at(-1);
    const [start, end] = [readClockTime(text.windowStart), readClockTime(text.windowEnd)];
    if (!day || !start || !end || text.when !== 'weekdays') return t('differential.windowHint');
    const moment = (weekday: number, time: string) => `${words.weekday(weekday)} ${words.time(time)}`;
    return t('differential.preview', {
      opens: moment(day, start),
      closes: moment(end <= start ? (day % 7) + 1 : day, end),
    });
  }

  return (
    <FormPage title={t(saved ? 'differential.edit' : 'differential.add')} form={form} leave={leave} onSave={put}>
      <TextField control={control} name="name" label={t('common.name')} placeholder={t('differential.nameExample')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('differential.type')}
        options={optionsOf(['flatPerHour', 'percent'], (kind) => t(`differential.kind.${kind}`))}
      />
      <TextField control={control} name="value" keypad="decimal" label={t(`differential.value.${text.kind}`)} />
      <ChoiceField
        control={control}
        name="when"
        label={t('differential.applies')}
        options={optionsOf(['weekdays', 'dates', 'manual'], (when) => t(`differential.when.${when}`))}
      />
      {text.when === 'weekdays' && (
        <ChipGroup label={t('differential.days')} error={errors.days?.message}>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={words.weekday(day)}
              checked={text.days.includes(day)}
              onPress={() => setValue('days', toggled(text.days, day).sort(), EDITED)}
            />
          ))}
        </ChipGroup>
      )}
      {text.when === 'dates' && (
        <>
          <DatePicker
            selected={text.dates}
            onPick={(date) => setValue('dates', toggled(text.dates, date).sort(), EDITED)}
          />
          <Remark hint={text.dates.map(words.date).join('; ')} error={errors.dates?.message} />
        </>
      )}
      {text.when !== 'manual' && (
        <>
          <SideBySide>
            <TimeField control={control} name="windowStart" label={t('differential.windowStart')} />
            <TimeField control={control} name="windowEnd" label={t('differential.windowEnd')} />
          </SideBySide>
          <Notice text={preview()} />
        </>
      )}
      <ToggleField
        control={control}
        name="specialDay"
        label={t('differential.specialDay')}
        hint={t('differential.specialDayHint')}
      />
      {asksFromWhen(text, saved, reader) && <FromWhenFields correcting={Boolean(saved)} control={control} />}
      {saved && (
        <>
          <TermsHistory
            history={saved.terms}
            describe={(terms) => differentialLabel(terms, words)}
            onRemove={(from) => put({ ...saved, terms: withoutEntry(saved.terms, from) })}
            leave={leave}
          />
          <ArchiveOrDelete
            archived={saved.archivedAt !== null}
            onArchive={() => toggleArchived(saved)}
            onDelete={() => remove(saved)}
            leave={leave}
          />
        </>
      )}
    </FormPage>
  );
}
