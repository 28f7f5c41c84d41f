import { roundingForm } from '../../forms/terms-forms';
import { ROUNDING_STEPS } from '../../model/job';
import { roundingLabel } from '../../words/rules';
import { useWords } from '../app/session';
import { ChoiceField, optionsOf } from '../forms/fields';
import { TermsPage, useTermsForm } from './terms-page';

export function RoundingScreen() {
  const words = useWords();
  const { t } = words;
  const form = useTermsForm(roundingForm);
  return (
    <TermsPage
      title={t('rounding.title')}
      form={form}
      fields={['roundingMinutes']}
      describe={({ roundingMinutes }) => roundingLabel(roundingMinutes, words)}
    >
      <ChoiceField
        control={form.control}
        name="roundingMinutes"
        label={t('rounding.question')}
        hint={t('rounding.hint')}
        options={optionsOf(ROUNDING_STEPS, (step) => roundingLabel(step, words))}
      />
    </TermsPage>
  );
}
