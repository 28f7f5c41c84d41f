import type { CaseFile } from './case-file';
import { automaticLunch } from './causes/automatic-lunch';
import { clockChangeHour } from './causes/clock-change-hour';
import { minutesAsDecimals } from './causes/minutes-as-decimals';
import { differentialMissing, otherPayMissing } from './causes/missing-pay';
import { missingShift } from './causes/missing-shift';
import {
  dailyOvertimeMissing,
  doubleTimeAsOvertime,
  overtimeAtStraightTime,
  rolesCountedApart,
  weeksAveraged,
} from './causes/overtime-bands';
import { overtimeOnBaseRate, tippedOvertimeOnCashWage } from './causes/overtime-rate';
import { extraHeldOver, overnightAtEdge, overtimeHeldOver } from './causes/period-edge';
import { evenRounding, oneWayRounding } from './causes/rounding';
import type { Evidence, PayCause, TimeCause } from './causes/suspect';
import { wrongRate } from './causes/wrong-rate';

/** The causes to try: of the hours worked, then of their split into bands, then of the money. */
export interface Causes {
  /** In the order in which payroll would apply two of them. */
  time: TimeCause[];
  /** These are never paired with another cause of time. */
  timeAlone: TimeCause[];
  bands: PayCause[];
  /** At most one of each group is named. */
  money: PayCause[][];
}

export const ALL_CAUSES: Causes = {
  time: [evenRounding, oneWayRounding, clockChangeHour, automaticLunch, missingShift],
  timeAlone: [overnightAtEdge, overtimeHeldOver, minutesAsDecimals],
  bands: [
    extraHeldOver,
    overtimeAtStraightTime,
    weeksAveraged,
    rolesCountedApart,
    doubleTimeAsOvertime,
    dailyOvertimeMissing,
  ],
  money: [[otherPayMissing], [differentialMissing], [wrongRate], [tippedOvertimeOnCashWage, overtimeOnBaseRate]],
};

/** Enough to tell whether another setting would make the stub right. */
export const ROUNDING_ALONE: Causes = { time: [], timeAlone: [evenRounding], bands: [], money: [] };

export interface Search extends Evidence {
  file: CaseFile;
  causes: Causes;
}
