import { termsOn } from '../../model/dated';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Small } from '../../ui/text';
import { dotted, jobName } from '../../words/names';
import { rulesName } from '../../words/rules';
import { useRoutes } from '../app/routes';
import { useReader, useSetup } from '../app/session';
import { Page } from '../parts/page';

export function JobsScreen() {
  const { words, today } = useReader();
  const { t } = words;
  const { jobs } = useSetup();
  const routes = useRoutes();
  return (
    <Page title={t('jobs.many')}>
      <Rows>
        {jobs.map((job) => (
          <Row
            key={job.id}
            title={jobName(job, words)}
            detail={dotted(
              job.archived && t('common.archived'),
              rulesName(termsOn(job.terms, today), words),
              job.currency,
            )}
            onPress={() => routes.navigate('JobEditor', { saved: job })}
          />
        ))}
        <Row icon="add" title={t('jobs.add')} onPress={() => routes.navigate('JobEditor', {})} />
      </Rows>
      <Small>{t('jobs.about')}</Small>
    </Page>
  );
}
