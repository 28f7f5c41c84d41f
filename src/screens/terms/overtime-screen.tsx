import { overtimeForm } from '../../forms/terms-forms';
import { OVERTIME_FIELDS } from '../../model/job';
import { Small } from '../../ui/text';
import { limitSentences } from '../../words/rules';
import { useWords } from '../app/session';
import { SideBySide } from '../forms/field-groups';
import { ChoiceField, HoursField, optionsOf, TextField } from '../forms/fields';
import { useText } from '../forms/use-text-form';
import { TermsPage, useTermsForm } from './terms-page';

export function OvertimeScreen() {
  const words = useWords();
  const { t } = words;
  const form = useTermsForm(overtimeForm);
  const { control } = form;
  const text = useText(control);
  const off = t('overtime.off');
  return (
    <TermsPage
      title={t('overtime.title')}
      form={form}
      fields={OVERTIME_FIELDS}
      describe={(terms) => limitSentences(terms, words).join('; ')}
    >
      <Small>{t('overtime.intro')}</Small>
      <SideBySide>
        <HoursField
          control={control}
          name="weeklyOtHours"
          label={t(text.fortnightly ? 'overtime.fortnightly' : 'overtime.weekly')}
          placeholder={off}
        />
        <HoursField control={control} name="dailyOtHours" label={t('overtime.daily')} placeholder={off} />
      </SideBySide>
      <TextField control={control} name="otMultiplier" keypad="decimal" label={t('overtime.multiplier')} />
      <SideBySide>
        <HoursField control={control} name="dailyDoubleHours" label={t('overtime.double')} placeholder={off} />
        <TextField control={control} name="doubleMultiplier" keypad="decimal" label={t('overtime.doubleMultiplier')} />
      </SideBySide>
      {(text.dailyOtHours + text.dailyDoubleHours).trim() !== '' && (
        <ChoiceField
          control={control}
          name="dailyPer"
          label={t('overtime.dailyPer')}
          options={optionsOf(['shift', 'day'], (per) => t(`overtime.per.${per}`))}
        />
      )}
      <ChoiceField
        control={control}
        name="base"
        label={t('overtime.base')}
        hint={t(`rules.base.${text.base}`)}
        options={optionsOf(['shiftRate', 'regularRate'], (base) => t(`overtime.on.${base}`))}
      />
    </TermsPage>
  );
}
