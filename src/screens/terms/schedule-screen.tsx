import { scheduleForm } from '../../forms/terms-forms';
import { PERIOD_TYPES, periodOn } from '../../model/pay-period';
import { Notice } from '../../ui/notice';
import { useReader, useSetup } from '../app/session';
import { SideBySide } from '../forms/field-groups';
import { ChoiceField, DateField, optionsOf, TextField } from '../forms/fields';
import { useText } from '../forms/use-text-form';
import { TermsPage, useTermsForm } from './terms-page';

export function ScheduleScreen() {
  const reader = useReader();
  const { t, range } = reader.words;
  const form = useTermsForm(scheduleForm);
  const { control } = form;
  const text = useText(control);
  const changed = scheduleForm.read(text, useSetup().job, reader).value;
  return (
    <TermsPage
      title={t('schedule.title')}
      form={form}
      fields={['schedule']}
      describe={({ schedule }) => t(`schedule.type.${schedule.type}`)}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('schedule.typeLabel')}
        hint={t(`schedule.about.${text.type}`)}
        options={optionsOf(PERIOD_TYPES, (type) => t(`schedule.type.${type}`))}
      />
      {text.type === 'weekly' || text.type === 'biweekly' ? (
        <DateField control={control} name="anchor" label={t('schedule.anchor')} />
      ) : (
        <SideBySide>
          <TextField control={control} name="firstDay" keypad="decimal" label={t('schedule.firstDay')} />
          {text.type === 'semimonthly' && (
            <TextField control={control} name="secondDay" keypad="decimal" label={t('schedule.secondDay')} />
          )}
        </SideBySide>
      )}
      {changed && <Notice text={t('schedule.preview', { period: range(periodOn(changed, reader.today)) })} />}
    </TermsPage>
  );
}
