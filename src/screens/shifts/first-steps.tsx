import { activeRoles } from '../../model/setup';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Headline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useRoutes } from '../app/routes';
import { useSetup, useWords } from '../app/session';
import { RestoreButton } from '../backup/restore-button';

export function NeedsRole() {
  const { t } = useWords();
  const routes = useRoutes();
  return (
    <Headline>
      <Text kind="title" colour="onHeadline">
        {t('shifts.addRoleToStart')}
      </Text>
      <Text colour="onHeadlineMuted">{t('shifts.roleIs')}</Text>
      <Button kind="primaryOnHeadline" label={t('role.add')} onPress={() => routes.navigate('RoleEditor', {})} />
    </Headline>
  );
}

export function FirstSteps() {
  const { t } = useWords();
  const routes = useRoutes();
  const hasRole = activeRoles(useSetup()).length > 0;
  return (
    <Empty icon="time-outline" title={t('shifts.none')} text={t(hasRole ? 'shifts.noneHint' : 'shifts.needsRole')}>
      <Button
        kind="primary"
        label={t('common.add')}
        disabled={!hasRole}
        onPress={() => routes.navigate('ShiftEditor', {})}
      />
      <Button label={t('import.title')} onPress={() => routes.navigate('Import')} />
      <RestoreButton />
    </Empty>
  );
}
