import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange, IsoDate } from '../../model/calendar';
import type { Clock } from '../../model/clock';
import type { Differential } from '../../model/differential';
import type { ShiftText } from '../../model/draft';
import type { Job } from '../../model/job';
import type { OtherPay } from '../../model/other-pay';
import type { Role } from '../../model/role';
import type { Shift } from '../../model/shift';
import type { Filter } from '../shifts/filter';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation's lists must be type aliases. */

export type Tabs = {
  /** The latest weeks, unless there is a search to show, or a day on the calendar. */
  Shifts: { filter?: Filter; day?: IsoDate } | undefined;
  Period: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<Tabs> | undefined;
  /** Edits `saved`, ends a `clock`, or starts a new shift from a `copy` or on a `date`. */
  ShiftEditor: { saved?: Shift; clock?: Clock; copy?: ShiftText; date?: IsoDate; draftId?: string };
  OtherPayEditor: { saved?: OtherPay };
  Repeat: undefined;
  Compare: { period: DateRange };
  Timecard: { period: DateRange };
  Message: { period: DateRange };
  Export: { range: DateRange };
  Ledger: undefined;
  Statement: { range?: DateRange };
  Year: undefined;
  Import: undefined;
  Roles: undefined;
  RoleEditor: { saved?: Role };
  DifferentialEditor: { saved?: Differential };
  Jobs: undefined;
  JobEditor: { saved?: Job };
  RuleSet: undefined;
  Overtime: undefined;
  Workweek: undefined;
  Schedule: undefined;
  Rounding: undefined;
  Currency: undefined;
  Backup: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();
