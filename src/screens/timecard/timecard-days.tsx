import { useMemo } from 'react';
import type { PayrollPeriod } from '../../audit/payroll-period';
import { checkTimecard, type ComparedShift } from '../../audit/timecard';
import { timesOf } from '../../audit/timecard-pairs';
import type { ShiftTimes } from '../../model/shift';
import type { Timecard } from '../../model/timecard';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Headline, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Small, Text } from '../../ui/text';
import { patternSentence } from '../../words/findings';
import { useWords } from '../app/session';
import { useSave } from '../data/use-save';
import { EntryForm } from './entry-form';
import { PairCard } from './pair-card';

interface Props {
  payroll: PayrollPeriod;
  timecard: Timecard;
  onChange: (entries: ShiftTimes[]) => Promise<boolean>;
}

export function TimecardDays({ payroll: { log, period }, timecard, onChange }: Props) {
  const words = useWords();
  const { t } = words;
  const open = useDialog();
  const save = useSave();
  const { days, patterns, minutes, worth } = useMemo(
    () => checkTimecard(log, period, timecard.entries),
    [log, period, timecard],
  );
  const pairs = days.flatMap(({ shifts }) => shifts);
  const verdict = pairs.every(({ differences }) => differences.length === 0)
    ? 'same'
    : minutes > 0
      ? 'fewer'
      : minutes < 0
        ? 'more'
        : 'even';

  /** Changes, adds or removes the employer's side of one shift. */
  function edit(pair?: ComparedShift) {
    const others = pairs.filter((other) => other !== pair).flatMap(({ entry }) => entry ?? []);
    return open(t('timecard.employer'), (close) => (
      <EntryForm
        times={pair && (pair.entry ?? timesOf(pair))}
        date={period.from}
        removable={Boolean(pair?.entry)}
        close={close}
        onSave={(entry) => onChange(entry ? [...others, entry] : others)}
      />
    ));
  }

  return (
    <>
      <Headline gap="s">
        <Small colour="onHeadlineMuted">{words.range(period)}</Small>
        <Text kind="heading" colour="onHeadline">
          {t(`timecard.verdict.${verdict}`, {
            time: words.duration(minutes),
            amount: words.money(worth.abs(), log.job.currency),
          })}
        </Text>
      </Headline>
      {patterns.map((pattern) => (
        <Notice key={pattern.kind} tone="warning" title={patternSentence(pattern, words)} />
      ))}
      {days.map(({ date, shifts }) => (
        <Section key={date} title={words.day(date)}>
          {shifts.map((pair, index) => (
            <PairCard key={index} pair={pair} log={log} onEdit={() => edit(pair)} />
          ))}
        </Section>
      ))}
      <Button icon="add" label={t('timecard.addEntry')} onPress={() => edit()} />
      <Button
        kind="danger"
        label={t('timecard.remove')}
        onPress={() => save({ remove: { timecards: [timecard.id] } }, { done: t('timecard.removed') })}
      />
    </>
  );
}
