import type { DateRange } from '../../model/calendar';
import type { Job } from '../../model/job';
import { provisionalUntil } from '../../pay/period';
import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Small } from '../../ui/text';
import { limitSentences, rulesName, termsDuring } from '../../words/rules';
import { useRoutes } from '../app/routes';
import { useReader } from '../app/session';

export function RulesInForce({ period, job }: { period: DateRange; job: Job }) {
  const { words, today } = useReader();
  const { t } = words;
  const routes = useRoutes();
  const choose = () => routes.navigate('RuleSet');
  const until = provisionalUntil(job, period, today);
  return (
    <Section title={t('period.rules')}>
      <Rows>
        {termsDuring(job, period).map((terms, index) => (
          <Row
            key={index}
            title={rulesName(terms, words)}
            detail={limitSentences(terms, words).join('\n')}
            onPress={choose}
          />
        ))}
        {!job.rulesChosen && (
          <Row
            tone="accent"
            icon="location-outline"
            title={t('rules.question')}
            detail={t('rules.invitation')}
            onPress={choose}
          />
        )}
      </Rows>
      {until && <Small>{t('period.provisional', { day: words.day(until) })}</Small>}
    </Section>
  );
}
