import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { activeRoles } from '../../model/setup';
import { FloatingButton, IconButton } from '../../ui/button';
import { useRoutes, type Tabs } from '../app/routes';
import { useReader, useSetup } from '../app/session';
import { TabPage } from '../parts/page';
import { CalendarView } from './calendar-view';
import { NO_FILTER } from './filter';
import { FindView } from './find-view';
import { LatestView } from './latest-view';

export function ShiftsTab({ route, navigation }: BottomTabScreenProps<Tabs, 'Shifts'>) {
  const { words, today } = useReader();
  const { t } = words;
  const routes = useRoutes();
  const hasRole = activeRoles(useSetup()).length > 0;
  const { filter, day } = route.params ?? {};
  const show = (view: Tabs['Shifts']) => navigation.setParams({ filter: undefined, day: undefined, ...view });

  const actions = (
    <>
      {(filter ?? day) && <IconButton icon="list" label={t('shifts.list')} onPress={() => show({})} />}
      {!day && <IconButton icon="calendar-outline" label={t('calendar.title')} onPress={() => show({ day: today })} />}
      {!filter && <IconButton icon="search" label={t('find.title')} onPress={() => show({ filter: NO_FILTER })} />}
    </>
  );
  return (
    <TabPage fixed title={t('tabs.Shifts')} actions={actions}>
      {filter && (
        <FindView
          key={JSON.stringify(filter)}
          start={filter}
          onClear={() => show({})}
          onJump={(date) => show({ day: date })}
        />
      )}
      {day && <CalendarView key={day} start={day} />}
      {!filter && !day && <LatestView />}
      {hasRole && (
        <FloatingButton icon="add" label={t('editor.add')} onPress={() => routes.navigate('ShiftEditor', {})} />
      )}
    </TabPage>
  );
}
