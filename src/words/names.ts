import type { Pattern } from '../logging/usual';
import { dayOf, weekdayOf, type IsoDate, type Weekday } from '../model/calendar';
import type { DifferentialTerms } from '../model/differential';
import type { Id, Timestamp } from '../model/fields';
import type { Job, JobTerms } from '../model/job';
import { addUp } from '../model/lists';
import type { StubLineKind } from '../model/paystub';
import { clockTimeOf, punchTime, type ClockTime, type WallTime } from '../model/punch';
import { MAX_BACKUP_BYTES, MAX_SHIFTS } from '../model/records';
import type { Role, RolePay } from '../model/role';
import { jobOf, roleOf, type Setup } from '../model/setup';
import { breakLength, isTimed, type Break, type Span } from '../model/shift';
import { dateAt, type Zone } from '../model/zone';
import { RULE_SETS } from '../pay/rule-sets';
import type { Words } from './words';

/** Short facts on one line. Any that is absent is left out. */
export const dotted = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

export const jobName = (job: Job, { t }: Words): string => job.name || t('jobs.unnamed');

export const roleName = (setup: Pick<Setup, 'roles'>, owner: { roleId: Id | null }, { t }: Words): string =>
  roleOf(setup, owner)?.name ?? t('role.unreadable');

/** With its job, once there is more than one. */
export const roleLabel = (role: Role, setup: Setup, words: Words): string =>
  dotted(role.name, setup.jobs.length > 1 && jobName(jobOf(setup, role), words));

export const spanLabel = ({ start, end }: Span, { time }: Words): string =>
  `${time(punchTime(start))}–${time(punchTime(end))}`;

export const wallSpanLabel = (start: WallTime, end: WallTime, { time }: Words): string =>
  `${time(clockTimeOf(start))}–${time(clockTimeOf(end))}`;

export const shiftLabel = (span: Span, words: Words): string => `${words.day(span.start)}, ${spanLabel(span, words)}`;

export const breaksLabel = (breaks: readonly Break[], words: Words): string =>
  breaks.map((pause) => (isTimed(pause) ? spanLabel(pause, words) : words.duration(pause.minutes))).join(', ');

export const stampLabel = (stamp: Timestamp, zone: Zone, words: Words): string =>
  words.date(dateAt(new Date(stamp), zone));

/** `+10% · Fri 22:00–06:00` */
export function differentialLabel(terms: DifferentialTerms, words: Words): string {
  const { t } = words;
  const { kind, value, days, dates, windowStart, windowEnd } = terms;
  const adds =
    kind === 'percent' ? `+${words.typedNumber(value)}%` : `+${t('common.perHour', { rate: words.rate(value) })}`;
  if (terms.manualOnly) return dotted(adds, t('differential.when.manual'));
  const weekdays = days.length === 7 ? t('differential.everyDay') : days.map((day) => words.weekday(day)).join(', ');
  const window = windowStart && windowEnd && `${words.time(windowStart)}–${words.time(windowEnd)}`;
  return dotted(adds, dates.length > 0 ? dates.map(words.date).join('; ') : weekdays, window);
}

/** `Monday at 00:00` */
const weekdayAt = (weekday: Weekday, time: ClockTime, words: Words): string =>
  words.t('workweek.start', { weekday: words.weekday(weekday, 'long'), time: words.time(time) });

export const startLabel = ({ date, time }: { date: IsoDate; time: ClockTime }, words: Words): string =>
  weekdayAt(weekdayOf(dayOf(date)), time, words);

export const workweekLabel = ({ workweekStart, ruleSet }: JobTerms, words: Words): string =>
  workweekStart ? startLabel(workweekStart, words) : weekdayAt(RULE_SETS[ruleSet].firstWeekday ?? 1, '00:00', words);

/** All of a pattern but its times: `Barista · Break 30 min · Lead` */
export const patternLabel = ({ shift, role }: Pattern, setup: Setup, words: Words): string =>
  dotted(
    roleLabel(role, setup, words),
    shift.breaks.length > 0 && words.t('shifts.break', { breaks: words.duration(addUp(shift.breaks, breakLength)) }),
    ...setup.differentials.map(({ id, name }) => shift.differentialsOn.includes(id) && name),
    ...setup.differentials.map(
      ({ id, name }) => shift.differentialsOff.includes(id) && words.t('shifts.without', { name }),
    ),
  );

export const payLabel = ({ rate, tipCredit }: RolePay, words: Words): string =>
  dotted(
    words.t('common.perHour', { rate: words.rate(rate) }),
    tipCredit && words.t('role.withTipCredit', { credit: words.rate(tipCredit) }),
  );

export function stubLineName(kind: StubLineKind, { t }: Words): string {
  switch (kind) {
    case 'regular':
    case 'overtime':
    case 'double':
    case 'premium':
      return t(`pay.row.${kind}`);
    case 'backPay':
      return t('compare.backPay');
    default:
      return t(`otherPay.kind.${kind}`);
  }
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** The most that the app holds, for the sentences that say so. */
export const storeLimits = ({ count }: Words) => ({ shifts: count(MAX_SHIFTS), megabytes: MAX_BACKUP_BYTES / 1e6 });
