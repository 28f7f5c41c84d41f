import { useController } from 'react-hook-form';
import { ruleSetForm } from '../../forms/terms-forms';
import { termsOn } from '../../model/dated';
import { OVERTIME_FIELDS, RULE_SET_IDS, type RuleSetId } from '../../model/job';
import { RULE_SETS, termsOfRuleSet } from '../../pay/rule-sets';
import { Icon } from '../../ui/icon';
import { Remark } from '../../ui/input';
import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Small, Text } from '../../ui/text';
import { ruleFootnotes, ruleSentences, rulesName } from '../../words/rules';
import { useReader, useSetup } from '../app/session';
import { TermsPage, useTermsForm } from './terms-page';

const PLACES = ['US', 'CA', undefined] as const;

export function RuleSetScreen() {
  const { words, today } = useReader();
  const { t } = words;
  const inForce = termsOn(useSetup().job.terms, today);
  const form = useTermsForm(ruleSetForm);
  const {
    field: { value: chosen, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'ruleSet' });

  const option = (id: RuleSetId) => (
    <Row
      key={id}
      role="radio"
      aria-checked={id === chosen}
      title={id === 'basic' ? t('rules.keepMine') : t(`rules.name.${id}`)}
      tone={id === chosen ? 'accent' : undefined}
      trailing={<Icon name={id === chosen ? 'radio-button-on' : 'radio-button-off'} colour="accent" />}
      onPress={() => onChange(id)}
    >
      {id === chosen && (
        <>
          <Text kind="small">
            {ruleSentences(id === inForce.ruleSet ? inForce : termsOfRuleSet(id), words).join(' ')}
          </Text>
          <Small>{ruleFootnotes(id, words).join('\n')}</Small>
        </>
      )}
    </Row>
  );

  return (
    <TermsPage
      title={t('rules.question')}
      form={form}
      fields={['ruleSet', ...OVERTIME_FIELDS]}
      describe={(terms) => rulesName(terms, words)}
    >
      <Remark hint={t('rules.invitation')} error={fieldState.error?.message} />
      {PLACES.map((country) => {
        const title = t(`rules.country.${country ?? 'other'}`);
        return (
          <Section key={title} title={title}>
            <Rows role="radiogroup" aria-label={title}>
              {RULE_SET_IDS.filter((id) => RULE_SETS[id].country === country).map(option)}
            </Rows>
          </Section>
        );
      })}
    </TermsPage>
  );
}
