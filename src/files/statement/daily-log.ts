import { punchDate } from '../../model/punch';
import type { Setup } from '../../model/setup';
import type { Shift } from '../../model/shift';
import type { Steps } from '../../model/steps';
import { dateAt } from '../../model/zone';
import type { PricedShift } from '../../pay/job-pay';
import { totalsOf } from '../../pay/totals';
import { breaksLabel, dotted, roleName, spanLabel, stampLabel } from '../../words/names';
import type { Words } from '../../words/words';
import type { Letterhead } from '../message';
import { longTable, markup, type Html } from './html';

/** How an entry came to be in the log, which is what decides its weight as a record. */
export function entryMark({ origin, start, end, zone, createdAt, updatedAt }: Shift, words: Words): string {
  const made = dateAt(new Date(createdAt), zone);
  const typed = made > punchDate(end) ? 'addedLater' : made < punchDate(start) ? 'typedAhead' : 'typedThatDay';
  return dotted(
    words.t(`statement.mark.${origin === 'typed' ? typed : origin}`, { date: words.date(made) }),
    updatedAt > createdAt && words.t('statement.mark.edited', { date: stampLabel(updatedAt, zone, words) }),
  );
}

export function* dailyLog(shifts: readonly PricedShift[], setup: Setup, { words, withNotes }: Letterhead): Steps<Html> {
  const { t } = words;
  const whole = (text: string) => markup`<span class="whole">${text}</span>`;
  return yield* longTable(
    [
      { heading: t('common.date'), cell: ({ shift }) => whole(words.dayAndYear(shift.start)) },
      {
        heading: t('statement.times'),
        cell: ({ shift }) =>
          shift.origin === 'estimated' ? t('statement.notRecorded') : whole(spanLabel(shift, words)),
      },
      {
        heading: t('pay.breaks'),
        cell: ({ shift }) => shift.breaks.map((pause) => markup`<div>${whole(breaksLabel([pause], words))}</div>`),
      },
      { heading: t('role.role'), cell: ({ shift }) => roleName(setup, shift, words) },
      { heading: t('common.rate'), figures: true, cell: ({ shift }) => words.rate(shift.rate) },
      { heading: t('common.hours'), figures: true, cell: ({ time }) => words.hours(time.netMinutes) },
      {
        heading: t('pay.gross'),
        figures: true,
        cell: ({ lines, job }) => words.amount(totalsOf(lines).gross, job.currency),
      },
      {
        heading: t('statement.entry'),
        cell: ({ shift, flags }) => [
          dotted(entryMark(shift, words), flags.includes('overlap') && t('shifts.flag.overlap')),
          withNotes && shift.note && markup`<div class="note">${shift.note}</div>`,
        ],
      },
    ],
    shifts,
  );
}
