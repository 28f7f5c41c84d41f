import { array, lazy, object } from 'yup';
import { timesProblem } from '../logging/times';
import type { IsoDate } from '../model/calendar';
import { termsOn } from '../model/dated';
import type { BreakText, ShiftText, SpanText } from '../model/draft';
import type { Id, Timestamp } from '../model/fields';
import { exact } from '../model/money';
import type { ClockTime } from '../model/punch';
import type { Role, RolePay } from '../model/role';
import { jobOf, roleOf, type Setup } from '../model/setup';
import { newShift, type Break, type Shift } from '../model/shift';
import type { Zone } from '../model/zone';
import { fieldsFor, onlyIf, type Reader } from './fields';
import { parse, refuse, type Parsed } from './parse';
import { punchReader } from './typed-punch';

export interface ShiftContext {
  setup: Setup;
  /** The shift being edited, if it has been saved before. */
  saved: Shift | undefined;
  id: Id;
  zone: Zone;
  now: Timestamp;
}

/** The pay that a shift has unless a rate is typed. A saved shift keeps its copy until it moves past a raise. */
export function inheritedPay(role: Role, date: IsoDate, saved: Shift | undefined): RolePay {
  const pay = termsOn(role.pay, date);
  const keepsCopy = saved?.roleId === role.id && termsOn(role.pay, saved.start) === pay;
  return keepsCopy ? { rate: saved.rateTyped ? pay.rate : saved.rate, tipCredit: saved.tipCredit } : pay;
}

const typedTime = (span: SpanText | undefined, edge: 'start' | 'end', time: ClockTime, prefix = '') => ({
  path: prefix + edge,
  time,
  occurrence: span?.[`${edge}Occurrence`] ?? null,
});

/** Makes the editor's parser. It runs at each keystroke, so its schema is built once. */
export function shiftReader(reader: Reader): (text: ShiftText, context: ShiftContext) => Parsed<Shift> {
  const field = fieldsFor(reader);
  const { t } = reader.words;
  const breakSchema = (timed: boolean) =>
    object({
      minutes: onlyIf(!timed, field.minutes()),
      start: onlyIf(timed, field.time()),
      end: onlyIf(timed, field.time()),
    });
  const [timedBreak, untimedBreak] = [breakSchema(true), breakSchema(false)];
  const schema = object({
    date: field.date(),
    start: field.time(),
    endDate: field.date().nullable(),
    end: field.time(),
    rate: field.rate().nullable(),
    breaks: array(lazy(({ timed, start }: BreakText) => (timed || start ? timedBreak : untimedBreak))).defined(),
    note: field.note(),
  });

  return (text, { setup, saved, id, zone, now }) =>
    parse(schema, text, (read) => {
      const role = roleOf(setup, text) ?? refuse('roleId', t('editor.problem.role'));
      const punch = punchReader(zone, reader.words);
      const start = punch.on(read.date, typedTime(text, 'start', read.start));
      const typedEnd = typedTime(text, 'end', read.end);
      const end = read.endDate ? punch.on(read.endDate, typedEnd) : punch.after(start, typedEnd);
      const breaks = read.breaks.map((pause, index): Break => {
        if (pause.start === null || pause.end === null) return { minutes: pause.minutes ?? 0 };
        const from = punch.after(start, typedTime(text.breaks[index], 'start', pause.start, `breaks.${index}.`));
        return {
          start: from,
          end: punch.after(from, typedTime(text.breaks[index], 'end', pause.end, `breaks.${index}.`)),
        };
      });

      const times = { start, end, zone, breaks };
      const problem = timesProblem(times, termsOn(jobOf(setup, role).terms, start).roundingMinutes);
      if (problem) {
        const index =
          'breakIndex' in problem ? problem.breakIndex : problem.code === 'nothingPaid' ? breaks.length - 1 : -1;
        const path = index < 0 ? 'end' : `breaks.${index}.${text.breaks[index]?.timed ? 'end' : 'minutes'}`;
        refuse(path, t(`editor.problem.${problem.code}`));
      }

      const pay = inheritedPay(role, read.date, saved);
      const rate = read.rate ?? pay.rate;
      const { differentialsOn, differentialsOff, mealDenied } = text;
      return newShift({
        ...(saved ?? { id, createdAt: now }),
        ...times,
        jobId: role.jobId,
        roleId: role.id,
        rate,
        rateTyped: !exact(rate).equals(exact(pay.rate)),
        tipCredit: pay.tipCredit,
        differentialsOn,
        differentialsOff,
        mealDenied,
        note: read.note,
        updatedAt: now,
      });
    });
}
