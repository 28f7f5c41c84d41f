import type { DateRange, IsoDate } from '../model/calendar';
import type { Differential } from '../model/differential';
import type { Decimal, Money } from '../model/money';
import type { OtherPayKind } from '../model/other-pay';
import type { ClockTime } from '../model/punch';
import type { Shift } from '../model/shift';
import type { PayLine } from '../pay/line';
import type { PayRow } from '../pay/totals';

export type Outcome = 'matches' | 'ordinaryReason' | 'cannotTell' | 'worthAsking';

export interface WorkweekStart {
  date: IsoDate;
  time: ClockTime;
}

/** A cause, with the facts that only it has. */
export type Reason =
  | { cause: 'unloggedPay' | 'otherPayMissing'; kinds: OtherPayKind[] }
  | { cause: 'evenRounding' | 'oneWayRounding'; step: number }
  | { cause: 'periodEdge'; what: 'overnightShift' | 'splitWeek' }
  /** `rows` are where the stub is higher, or lower. There are none when it has no lines to tell by. */
  | { cause: 'paidMore' | 'unexplained'; rows: PayRow[] }
  /** `lines`: hours are short and the gross is not, so it may hold tips or leave. */
  | { cause: 'hoursNeeded'; needs: 'hours' | 'lines' }
  | { cause: 'otherWorkweek'; start: WorkweekStart }
  | { cause: 'otherPeriod'; period: DateRange }
  | { cause: 'notGross'; looksLike: 'net' | 'yearToDate' }
  | { cause: 'logIncomplete'; sign: 'moreHours' | 'overlap' | 'running' | 'unconfirmed' | 'lunchNotLogged' }
  /** The stub would look the same if one of `orShifts` were missing instead. */
  | { cause: 'missingShift'; part: 'whole' | 'beforeBreak' | 'afterBreak'; orShifts: Shift[] }
  /** `each` is the minutes taken from each shift, or `null` when its own logged break came off twice. */
  | { cause: 'automaticLunch'; each: number | null }
  /** Which totals were misread. */
  | { cause: 'minutesAsDecimals'; per: 'line' | 'week' | 'shift' }
  /** `otherRates`: the week's several rates were not averaged. */
  | { cause: 'overtimeOnBaseRate'; leftOut: 'differentials' | 'bonus' | 'otherRates' }
  | { cause: 'wrongRate'; expected: Decimal; paid: Decimal }
  /** With no `differentials`, it is the meal premium that is missing. */
  | { cause: 'differentialMissing'; differentials: Differential[] }
  | {
      cause:
        | 'clockNoise'
        | 'rulesNeeded'
        | 'clockChangeHour'
        | 'timecardDiffers'
        | 'overtimeAtStraightTime'
        | 'weeksAveraged'
        | 'rolesCountedApart'
        | 'doubleTimeAsOvertime'
        | 'dailyOvertimeMissing'
        | 'tippedOvertimeOnCashWage';
    };

export type Cause = Reason['cause'];

export type Finding = Reason & {
  /** How much lower this makes the stub than the estimate, overtime included. Negative when it makes it higher. */
  amount: Money;
  /** Time worked that this leaves off the stub; negative when the stub has more. 0 when only the pay differs. */
  minutes: number;
  /** The logged shifts concerned, oldest first. For an overtime cause, every shift of the workweeks concerned. */
  shifts: Shift[];
  /** The estimate's lines that are in question. An hours line knows its workweek's dates and hours. */
  lines: PayLine[];
};

/** `code` is the key of its answer in `Answers`. */
export type Question =
  | { code: 'workweek'; start: WorkweekStart }
  | { code: 'period'; period: DateRange }
  | { code: 'tookLunch'; shifts: Shift[] }
  | { code: 'rules' | 'isGross' | 'logComplete' | 'onNextStub' | 'paysOvertime' };

/** `null` is "not known". A stub's minutes may have a fraction, and a rate is the average over them. */
export interface Figures {
  minutes: number | null;
  rate: Money | null;
  amount: Money | null;
}

/** Overtime is shown at its whole rate, however the stub lays it out. */
export interface AuditRow {
  row: PayRow;
  expected: Figures;
  stub: Figures;
}

/** Money on the stub that is kept out of the comparison. */
export interface SetAside {
  kind: OtherPayKind | 'backPay';
  amount: Money;
}

export type NotChecked = 'hours' | 'rates' | 'setAside' | 'rules' | 'workweek' | 'estimatedTimes' | 'deductions';

export interface Audit {
  outcome: Outcome;
  /** Best first, and at most three. None when the stub matches. */
  findings: Finding[];
  /** Whether the findings all hold, or each would explain the stub alone. */
  relation: 'together' | 'alternatives';
  /** `null` when nothing reproduces the stub. */
  fit: 'exact' | 'near' | null;
  /** Never one that has been answered. */
  question: Question | null;
  /** The stub, less what is set aside, minus the shown estimate. */
  gap: Money;
  /** The like-for-like shortfall, which no surplus cancels. Only under `worthAsking` is it money to ask for. */
  shortBy: Money;
  /** What the findings leave of the shortfall, signed like their amounts. In an exact fit it is the stub's rounding. */
  unexplained: Money;
  /** Minutes that clock noise or even rounding added to the stub; negative when they took some away. */
  driftMinutes: number;
  setAside: SetAside[];
  /** The rows that either side has. */
  rows: AuditRow[];
  /** The gross minus the sum of the lines. Zero when they add up, or cannot be added. */
  linesMissBy: Money;
  notChecked: NotChecked[];
}

/** Each cause's outcome. Causes that tie are listed in this order. */
export const OUTCOME_OF: Record<Cause, Exclude<Outcome, 'matches'>> = {
  unloggedPay: 'ordinaryReason',
  clockNoise: 'ordinaryReason',
  evenRounding: 'ordinaryReason',
  periodEdge: 'ordinaryReason',
  paidMore: 'ordinaryReason',
  hoursNeeded: 'cannotTell',
  rulesNeeded: 'cannotTell',
  otherWorkweek: 'cannotTell',
  otherPeriod: 'cannotTell',
  notGross: 'cannotTell',
  logIncomplete: 'cannotTell',
  missingShift: 'worthAsking',
  automaticLunch: 'worthAsking',
  oneWayRounding: 'worthAsking',
  minutesAsDecimals: 'worthAsking',
  clockChangeHour: 'worthAsking',
  timecardDiffers: 'worthAsking',
  overtimeAtStraightTime: 'worthAsking',
  weeksAveraged: 'worthAsking',
  rolesCountedApart: 'worthAsking',
  doubleTimeAsOvertime: 'worthAsking',
  dailyOvertimeMissing: 'worthAsking',
  tippedOvertimeOnCashWage: 'worthAsking',
  overtimeOnBaseRate: 'worthAsking',
  wrongRate: 'worthAsking',
  differentialMissing: 'worthAsking',
  otherPayMissing: 'worthAsking',
  unexplained: 'worthAsking',
};
