import { object } from 'yup';
import { lengthOf } from '../model/calendar';
import { termsOn } from '../model/dated';
import type { Id } from '../model/fields';
import { exactHours } from '../model/hours';
import { newOtherPay, raisesOvertime, type OtherPay, type OtherPayKind } from '../model/other-pay';
import type { Role } from '../model/role';
import { jobOf, ofJob, type Setup, type Stamper } from '../model/setup';
import { fieldsFor, onlyIf, type Reader } from './fields';
import { parse, refuse, type Parsed } from './parse';

const MAX_YEARS_EARNED_OVER = 5;

export interface OtherPayText {
  jobId: Id;
  kind: OtherPayKind;
  date: string;
  by: 'amount' | 'hours';
  amount: string;
  hours: string;
  roleId: Id | null;
  earnedFrom: string;
  sick: boolean;
  tipsThroughPayroll: boolean | null;
  note: string;
}

export const otherPayText = (saved: OtherPay | undefined, setup: Setup, { words, today }: Reader): OtherPayText => ({
  jobId: saved?.jobId ?? setup.job.id,
  kind: saved?.kind ?? 'leave',
  date: words.typedDate(saved?.date ?? today),
  by: saved?.amount === null ? 'hours' : 'amount',
  amount: words.typedNumber(saved?.amount ?? null),
  hours: words.typedNumber(saved?.hours ?? null),
  roleId: saved?.roleId ?? null,
  earnedFrom: saved?.earnedFrom ? words.typedDate(saved.earnedFrom) : '',
  sick: saved?.sick ?? false,
  tipsThroughPayroll: null,
  note: saved?.note ?? '',
});

/** The roles whose rate the hours could be at, and the one that they are at. */
export function rolesFor(text: OtherPayText, setup: Setup): { roles: Role[]; role: Role | undefined } {
  const roles = ofJob(setup.roles, jobOf(setup, text)).filter((role) => !role.archived || role.id === text.roleId);
  return { roles, role: roles.find(({ id }) => id === text.roleId) ?? roles[0] };
}

export const asksAboutTips = (text: OtherPayText, setup: Setup): boolean =>
  text.kind === 'tips' && jobOf(setup, text).tipsThroughPayroll === null;

export function readOtherPay(
  text: OtherPayText,
  saved: OtherPay | undefined,
  setup: Setup,
  stamper: Stamper,
  reader: Reader,
): Parsed<OtherPay> {
  const field = fieldsFor(reader);
  const { t } = reader.words;
  const { jobId, kind } = text;
  const byHours = text.by === 'hours';
  const schema = object({
    date: field.date(),
    amount: onlyIf(!byHours, field.positiveAmount()),
    hours: byHours ? field.hours() : onlyIf(kind === 'leave', field.hours().nullable()),
    earnedFrom: onlyIf(raisesOvertime(kind), field.date().nullable()),
    note: field.note(),
  });

  return parse(schema, text, (read) => {
    const days = lengthOf({ from: read.earnedFrom ?? read.date, to: read.date });
    if (days < 1) refuse('earnedFrom', t('otherPay.problem.earnedLater'));
    if (days > MAX_YEARS_EARNED_OVER * 366)
      refuse('earnedFrom', t('otherPay.problem.earnedTooLong', { years: MAX_YEARS_EARNED_OVER }));
    if (read.hours && exactHours(read.hours).equals(0)) refuse('hours', t('form.hours'));
    if (asksAboutTips(text, setup) && text.tipsThroughPayroll === null) refuse('tipsThroughPayroll', t('form.choose'));

    const role = byHours ? (rolesFor(text, setup).role ?? refuse('by', t('otherPay.problem.noRole'))) : undefined;
    return newOtherPay({
      ...(saved ?? { id: stamper.newId(), createdAt: stamper.now }),
      ...read,
      jobId,
      kind,
      roleId: role?.id ?? null,
      rate: role ? termsOn(role.pay, read.date).rate : null,
      sick: kind === 'leave' && text.sick,
      updatedAt: stamper.now,
    });
  });
}
