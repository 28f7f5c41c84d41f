import { workweekForm } from '../../forms/terms-forms';
import { WEEKDAYS } from '../../model/calendar';
import { Small } from '../../ui/text';
import { dotted, workweekLabel } from '../../words/names';
import { useWords } from '../app/session';
import { ChoiceField, DateField, optionsOf, TimeField } from '../forms/fields';
import { useText } from '../forms/use-text-form';
import { TermsPage, useTermsForm } from './terms-page';

export function WorkweekScreen() {
  const words = useWords();
  const { t } = words;
  const form = useTermsForm(workweekForm);
  const { control } = form;
  const text = useText(control);
  return (
    <TermsPage
      title={t('workweek.title')}
      form={form}
      fields={['workweekStart', 'overnight']}
      describe={(terms) => dotted(workweekLabel(terms, words), t(`workweek.keep.${terms.overnight}`))}
    >
      <Small>{t('workweek.intro')}</Small>
      {text.byDate ? (
        <DateField control={control} name="date" label={t('workweek.date')} />
      ) : (
        <ChoiceField
          control={control}
          name="weekday"
          label={t('workweek.weekday')}
          options={optionsOf(WEEKDAYS, (day) => words.weekday(day))}
        />
      )}
      <TimeField control={control} name="time" label={t('workweek.time')} hint={t('workweek.timeHint')} />
      <ChoiceField
        control={control}
        name="overnight"
        label={t('workweek.overnight')}
        hint={t(`rules.overnight.${text.overnight}`)}
        options={optionsOf(['whole', 'split'], (way) => t(`workweek.keep.${way}`))}
      />
    </TermsPage>
  );
}
