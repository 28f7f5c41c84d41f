import { termsOn } from '../../model/dated';
import { ofJob } from '../../model/setup';
import { Rows, Section } from '../../ui/layout';
import { Row, Swatch } from '../../ui/row';
import { differentialLabel, dotted, payLabel } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useReader, useSetup } from '../app/session';
import { JobPicker } from '../parts/job-picker';
import { Page } from '../parts/page';

export function RolesScreen() {
  const { words, today } = useReader();
  const { t } = words;
  const { job, roles, differentials } = useSetup();
  const routes = useRoutes();
  return (
    <Page title={t('role.screen')}>
      <JobPicker />
      <Section title={t('role.many')}>
        <Rows>
          {ofJob(roles, job).map((role) => (
            <Row
              key={role.id}
              leading={<Swatch colour={role.colour} size={22} />}
              title={role.name}
              detail={dotted(role.archived && t('common.archived'), payLabel(termsOn(role.pay, today), words))}
              onPress={() => routes.navigate('RoleEditor', { saved: role })}
            />
          ))}
          <Row icon="add" title={t('role.add')} onPress={() => routes.navigate('RoleEditor', {})} />
        </Rows>
      </Section>
      <Section title={t('differential.many')}>
        <Rows>
          {ofJob(differentials, job).map((differential) => (
            <Row
              key={differential.id}
              title={differential.name}
              detail={dotted(
                differential.archivedAt && t('common.archived'),
                differentialLabel(termsOn(differential.terms, today), words),
              )}
              onPress={() => routes.navigate('DifferentialEditor', { saved: differential })}
            />
          ))}
          <Row
            icon="add"
            title={t('differential.add')}
            detail={t('differential.about')}
            onPress={() => routes.navigate('DifferentialEditor', {})}
          />
        </Rows>
      </Section>
    </Page>
  );
}
