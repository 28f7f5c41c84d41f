import { termsOn } from '../../model/dated';
import { periodOn } from '../../model/pay-period';
import { Toggle } from '../../ui/choice';
import { Card, Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { dotted, workweekLabel } from '../../words/names';
import { limitSentences, roundingLabel, rulesName } from '../../words/rules';
import { useRoutes } from '../app/routes';
import { useReader, useSetup } from '../app/session';
import { useSave } from '../data/use-save';

/** The settings that each job has its own of. */
export function JobSettings() {
  const { words, today } = useReader();
  const { t } = words;
  const { job } = useSetup();
  const routes = useRoutes();
  const save = useSave();
  const terms = termsOn(job.terms, today);
  return (
    <>
      <Section title={t('period.pay')}>
        <Rows>
          <Row title={t('role.screen')} detail={t('settings.rolesAre')} onPress={() => routes.navigate('Roles')} />
          <Row
            title={t('schedule.title')}
            detail={dotted(t(`schedule.type.${terms.schedule.type}`), words.range(periodOn(job, today)))}
            onPress={() => routes.navigate('Schedule')}
          />
          <Row title={t('currency.title')} detail={job.currency} onPress={() => routes.navigate('Currency')} />
          <Row
            title={t('rounding.title')}
            detail={roundingLabel(terms.roundingMinutes, words)}
            onPress={() => routes.navigate('Rounding')}
          />
        </Rows>
        {job.tipsThroughPayroll !== null && (
          <Card>
            <Toggle
              label={t('otherPay.tipsQuestion')}
              hint={t('otherPay.tipsHint')}
              value={job.tipsThroughPayroll}
              onChange={(tipsThroughPayroll) => save({ put: { jobs: [{ ...job, tipsThroughPayroll }] } })}
            />
          </Card>
        )}
      </Section>
      <Section title={t('settings.overtime')}>
        <Rows>
          <Row
            title={t('rules.question')}
            detail={job.rulesChosen ? rulesName(terms, words) : t('rules.notChosen')}
            onPress={() => routes.navigate('RuleSet')}
          />
          <Row
            title={t('overtime.title')}
            detail={limitSentences(terms, words).join('\n')}
            onPress={() => routes.navigate('Overtime')}
          />
          <Row
            title={t('workweek.title')}
            detail={t('workweek.starts', { start: workweekLabel(terms, words) })}
            onPress={() => routes.navigate('Workweek')}
          />
        </Rows>
      </Section>
    </>
  );
}
