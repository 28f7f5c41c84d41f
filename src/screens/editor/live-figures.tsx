import type { Parsed } from '../../forms/parse';
import type { ShiftText } from '../../model/draft';
import { earned } from '../../model/log';
import { instantAt, instantOf, offsetOf } from '../../model/punch';
import { oneDay } from '../../model/range';
import { logOf } from '../../model/setup';
import { isPlanned, type Shift } from '../../model/shift';
import { breakGuessMatters } from '../../pay/break-guess';
import { priceDraft } from '../../pay/job-pay';
import { isHoursLine, type PayLine } from '../../pay/line';
import { breakMinutesOf } from '../../pay/paid-time';
import { rowOf, totalsOf, type PayRow } from '../../pay/totals';
import { Headline, Inline } from '../../ui/layout';
import { Stat, Stats } from '../../ui/stat';
import { Small } from '../../ui/text';
import { wallSpanLabel } from '../../words/names';
import { readDate } from '../../words/read-date';
import { useDevice, useReader, useSetup } from '../app/session';
import { useEntries } from '../data/use-live';
import { useText } from '../forms/use-text-form';
import { useShowBreaks } from '../working/use-show-breaks';
import { useShowWorking } from '../working/use-show-working';
import type { ShiftTextForm } from './time-fields';

/** The draft's hours and pay, priced inside its week as it is typed. */
export function LiveFigures({
  control,
  read,
}: {
  control: ShiftTextForm['control'];
  read: (text: ShiftText) => Parsed<Shift>;
}) {
  const { words, today } = useReader();
  const { t } = words;
  const setup = useSetup();
  const device = useDevice();
  const text = useText(control);
  const date = readDate(text.date, words.dateOrder, today) ?? today;
  const loaded = useEntries(oneDay(date));

  const { value } = read(text);
  // Saving confirms a plan, so it is priced as worked.
  const draft: Shift | undefined = value && isPlanned(value) ? { ...value, origin: 'confirmed' } : value;
  const entries = loaded?.range.from === date ? loaded.entries : undefined;
  const priced = draft && entries && priceDraft(draft, setup, entries);
  const { job = setup.job, lines = [], time } = priced ?? {};
  const totals = totalsOf(lines);
  const showWorking = useShowWorking(job);
  const showBreaks = useShowBreaks();

  const figure = (label: string, shown: string, behind: PayLine[]) =>
    priced ? { label, value: shown, onPress: () => showWorking(label, behind) } : { label };
  const pay = (row: PayRow, label: string = t(`pay.row.${row}`)) =>
    figure(
      label,
      words.amount(totals.pay[row], job.currency),
      lines.filter((line) => rowOf(line) === row),
    );

  const remarks =
    draft &&
    entries &&
    time &&
    [
      (time.start !== instantOf(draft.start) || time.end !== instantOf(draft.end)) &&
        t('editor.paidAs', {
          times: wallSpanLabel(time.start + offsetOf(draft.start), time.end + offsetOf(draft.end), words),
        }),
      offsetOf(draft.start) !== offsetOf(draft.end) && t('editor.clockChange'),
      breakGuessMatters(earned(logOf(job, setup, entries)), draft) && t('editor.breakGuess'),
      instantOf(draft.start) > instantAt(device.now()) && t('editor.notStarted'),
      draft.zone !== device.locale().zone && t('editor.otherZone', { zone: draft.zone }),
    ]
      .filter(Boolean)
      .join(' ');

  return (
    <Headline gap="s">
      <Inline spread>
        <Stat lead="title" {...figure(t('pay.gross'), words.money(totals.gross, job.currency), lines)} />
        <Stat lead="title" {...figure(t('pay.netHours'), words.hours(totals.netMinutes), lines.filter(isHoursLine))} />
      </Inline>
      <Stats>
        <Stat
          label={t('editor.breaks')}
          value={time && `${breakMinutesOf(time)} min`}
          onPress={priced && (() => showBreaks([priced]))}
        />
        <Stat {...pay('regular', t('editor.basePay'))} />
        {totals.minutes.overtime > 0 && <Stat {...pay('overtime')} />}
        {totals.minutes.double > 0 && <Stat {...pay('double')} />}
        <Stat {...pay('premium', t('editor.premium'))} />
      </Stats>
      {remarks ? <Small colour="onHeadlineMuted">{remarks}</Small> : null}
    </Headline>
  );
}
