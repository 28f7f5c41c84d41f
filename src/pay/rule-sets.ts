import type { IsoDate, Weekday } from '../model/calendar';
import { BASIC_OVERTIME, type OvertimeTerms, type RuleSetId } from '../model/job';
import type { Decimal } from '../model/money';

/** What a rule set does not work out. */
export type Omission =
  | 'exemptJobs'
  | 'stateRules'
  | 'alternativeSchedules'
  | 'restBreakPremium'
  | 'averagingAgreements'
  | 'bankedTime'
  | 'holidayHours';

/** One place's overtime law. The engine reads these fields, and never a set's name. */
export interface RuleSet {
  country?: 'US' | 'CA';
  /** The numbers that a job starts from. */
  terms: OvertimeTerms;
  /** How many days overtime is counted over, when not seven. */
  workweekDays?: number;
  /** When the workweek starts unless the user says otherwise, when not on Monday. */
  firstWeekday?: Weekday;
  /** When all seven days are worked, the seventh is overtime from its first minute, and double time after this. */
  seventhDayDoubleHours?: number;
  /** Overtime also starts after this many hours in shifts that touch. */
  consecutiveHours?: number;
  /** The daily limit counts over the 24 hours from starting work. */
  rollingDay?: true;
  /** The daily limit only protects shifts paid less than this. */
  dailyOnlyBelowRate?: Decimal;
  /** Holiday and vacation hours count toward the weekly limit. */
  leaveCounts?: true;
  /** A holiday rate stays in the regular rate, and is never credited against overtime. */
  holidayRateIsOrdinary?: true;
  /** A workday with a meal break not provided earns an hour at the regular rate. */
  mealPremium?: true;
  /** A flat bonus is spread over regular hours only, and overtime hours earn their whole multiple of it. */
  flatBonusOverRegularHours?: true;
  source?: { citation: string; checkedOn: IsoDate };
  leavesOut: Omission[];
}

const US: OvertimeTerms = { ...BASIC_OVERTIME, dailyPer: 'day', base: 'regularRate' };
const CANADA: OvertimeTerms = { ...BASIC_OVERTIME, dailyPer: 'day' };
const CANADA_LEAVES_OUT: Omission[] = ['exemptJobs', 'averagingAgreements', 'bankedTime', 'holidayHours'];

export const RULE_SETS: Record<RuleSetId, RuleSet> = {
  basic: { terms: BASIC_OVERTIME, leavesOut: [] },
  'us-federal': {
    country: 'US',
    terms: US,
    source: { citation: '29 CFR Part 778', checkedOn: '2027-01-08' },
    leavesOut: ['exemptJobs', 'stateRules'],
  },
  'us-hospital-8-80': {
    country: 'US',
    terms: { ...US, weeklyOtHours: 80, dailyOtHours: 8, overnight: 'split' },
    workweekDays: 14,
    source: { citation: '29 CFR 778.601', checkedOn: '2027-01-08' },
    leavesOut: ['exemptJobs', 'stateRules'],
  },
  california: {
    country: 'US',
    terms: { ...US, dailyOtHours: 8, dailyDoubleHours: 12, overnight: 'split' },
    seventhDayDoubleHours: 8,
    mealPremium: true,
    flatBonusOverRegularHours: true,
    source: {
      citation: 'California Labor Code 226.7, 500, 510; Alvarado v. Dart; Ferra v. Loews',
      checkedOn: '2027-01-08',
    },
    leavesOut: ['exemptJobs', 'alternativeSchedules', 'restBreakPremium'],
  },
  alaska: {
    country: 'US',
    terms: { ...US, dailyOtHours: 8 },
    source: { citation: 'Alaska Statutes 23.10.060', checkedOn: '2027-01-08' },
    leavesOut: ['exemptJobs', 'alternativeSchedules'],
  },
  nevada: {
    country: 'US',
    terms: { ...US, dailyOtHours: 8 },
    rollingDay: true,
    dailyOnlyBelowRate: '18.00',
    source: { citation: 'NRS 608.018, 608.0126', checkedOn: '2027-01-08' },
    leavesOut: ['exemptJobs', 'alternativeSchedules'],
  },
  colorado: {
    country: 'US',
    terms: { ...US, dailyOtHours: 12, overnight: 'split' },
    consecutiveHours: 12,
    holidayRateIsOrdinary: true,
    source: { citation: 'COMPS Order, 7 CCR 1103-1, rule 4.1; Hamilton v. Amazon', checkedOn: '2027-01-08' },
    leavesOut: ['exemptJobs', 'restBreakPremium'],
  },
  ontario: {
    country: 'CA',
    terms: { ...CANADA, weeklyOtHours: 44 },
    source: { citation: 'Employment Standards Act, 2000, s. 22', checkedOn: '2027-01-08' },
    leavesOut: CANADA_LEAVES_OUT,
  },
  'british-columbia': {
    country: 'CA',
    terms: { ...CANADA, dailyOtHours: 8, dailyDoubleHours: 12 },
    firstWeekday: 7,
    source: { citation: 'Employment Standards Act, s. 40', checkedOn: '2027-01-08' },
    leavesOut: CANADA_LEAVES_OUT,
  },
  alberta: {
    country: 'CA',
    terms: { ...CANADA, weeklyOtHours: 44, dailyOtHours: 8 },
    source: { citation: 'Employment Standards Code', checkedOn: '2027-01-08' },
    leavesOut: CANADA_LEAVES_OUT,
  },
  quebec: {
    country: 'CA',
    terms: CANADA,
    leaveCounts: true,
    source: { citation: 'Act respecting labour standards, ss. 55, 56', checkedOn: '2027-01-08' },
    leavesOut: ['exemptJobs', 'averagingAgreements', 'bankedTime'],
  },
};

/** The change to a job's terms that choosing a rule set makes. */
export const termsOfRuleSet = (ruleSet: RuleSetId): OvertimeTerms & { ruleSet: RuleSetId } => ({
  ruleSet,
  ...RULE_SETS[ruleSet].terms,
});
