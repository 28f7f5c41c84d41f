import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useRoutes } from '../app/routes';
import { useSetup, useWords } from '../app/session';
import { JobPicker } from '../parts/job-picker';
import { TabPage } from '../parts/page';
import { Goals } from './goals';
import { RateModel } from './rate-model';

export function ToolsTab() {
  const { t } = useWords();
  const { job } = useSetup();
  const routes = useRoutes();
  return (
    <TabPage title={t('tabs.Tools')}>
      <JobPicker />
      <RateModel key={job.id} />
      <Goals />
      <Section title={t('tools.records')}>
        <Rows>
          <Row
            icon="book-outline"
            title={t('ledger.title')}
            detail={t('tools.ledger')}
            onPress={() => routes.navigate('Ledger')}
          />
          <Row
            icon="document-text-outline"
            title={t('statement.title')}
            detail={t('tools.statement')}
            onPress={() => routes.navigate('Statement', {})}
          />
          <Row
            icon="stats-chart-outline"
            title={t('year.title')}
            detail={t('tools.year')}
            onPress={() => routes.navigate('Year')}
          />
          <Row
            icon="download-outline"
            title={t('import.title')}
            detail={t('tools.import')}
            onPress={() => routes.navigate('Import')}
          />
        </Rows>
      </Section>
    </TabPage>
  );
}
