import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { useColours } from '../../ui/theme';
import { BackupScreen } from '../backup/backup-screen';
import { CompareScreen } from '../compare/compare-screen';
import { ShiftEditor } from '../editor/shift-editor';
import { ExportScreen } from '../export/export-screen';
import { ImportScreen } from '../import/import-screen';
import { JobEditor } from '../jobs/job-editor';
import { JobsScreen } from '../jobs/jobs-screen';
import { LedgerScreen } from '../ledger/ledger-screen';
import { MessageScreen } from '../message/message-screen';
import { OtherPayEditor } from '../other-pay/other-pay-editor';
import { PeriodTab } from '../period/period-tab';
import { RepeatScreen } from '../repeat/repeat-screen';
import { DifferentialEditor } from '../roles/differential-editor';
import { RoleEditor } from '../roles/role-editor';
import { RolesScreen } from '../roles/roles-screen';
import { CurrencyScreen } from '../settings/currency-screen';
import { SettingsTab } from '../settings/settings-tab';
import { ShiftsTab } from '../shifts/shifts-tab';
import { StatementScreen } from '../statement/statement-screen';
import { OvertimeScreen } from '../terms/overtime-screen';
import { RoundingScreen } from '../terms/rounding-screen';
import { RuleSetScreen } from '../terms/rule-set-screen';
import { ScheduleScreen } from '../terms/schedule-screen';
import { WorkweekScreen } from '../terms/workweek-screen';
import { TimecardScreen } from '../timecard/timecard-screen';
import { ToolsTab } from '../tools/tools-tab';
import { YearScreen } from '../year/year-screen';
import { guarded } from './guarded';
import type { Routes, Tabs } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<Tabs>();
const Stack = createNativeStackNavigator<Routes>();

const TabScreens = () => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenLayout={guarded}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Shifts" component={ShiftsTab} />
    <Tab.Screen name="Period" component={PeriodTab} />
    <Tab.Screen name="Tools" component={ToolsTab} />
    <Tab.Screen name="Settings" component={SettingsTab} />
  </Tab.Navigator>
);

export const Navigation = memo(function Navigation() {
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: useColours().ground } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={guarded} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Timecard" component={TimecardScreen} />
        <Stack.Screen name="Ledger" component={LedgerScreen} />
        <Stack.Screen name="Year" component={YearScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Roles" component={RolesScreen} />
        <Stack.Screen name="Jobs" component={JobsScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <Stack.Screen name="ShiftEditor" component={ShiftEditor} />
          <Stack.Screen name="OtherPayEditor" component={OtherPayEditor} />
          <Stack.Screen name="Repeat" component={RepeatScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Message" component={MessageScreen} />
          <Stack.Screen name="Statement" component={StatementScreen} />
          <Stack.Screen name="RoleEditor" component={RoleEditor} />
          <Stack.Screen name="DifferentialEditor" component={DifferentialEditor} />
          <Stack.Screen name="JobEditor" component={JobEditor} />
          <Stack.Screen name="RuleSet" component={RuleSetScreen} />
          <Stack.Screen name="Overtime" component={OvertimeScreen} />
          <Stack.Screen name="Workweek" component={WorkweekScreen} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} />
          <Stack.Screen name="Rounding" component={RoundingScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
});
