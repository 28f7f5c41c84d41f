import type { PayrollPeriod } from '../../audit/payroll-period';
import { isWithin } from '../../model/calendar';
import { punchDate } from '../../model/punch';
import { widened } from '../../model/range';
import type { ShiftTimes } from '../../model/shift';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Small, Text } from '../../ui/text';
import { useWords } from '../app/session';
import { RemarkedRows, SkippedRows } from '../import/skipped-rows';
import { TimesheetSource } from '../import/timesheet-source';
import { useTimesheet } from '../import/use-timesheet';

export function LoadTimecard({
  payroll: { period, shifts },
  onLoad,
}: {
  payroll: PayrollPeriod;
  onLoad: (entries: ShiftTimes[]) => unknown;
}) {
  const words = useWords();
  const { t } = words;
  const timesheet = useTimesheet();
  const { reading } = timesheet;
  // A moved punch can cross midnight, so the days next to the period come along.
  const nearby = reading?.shifts.filter(({ start }) => isWithin(punchDate(start), widened(period, 1))) ?? [];
  const punched = nearby.filter(({ origin }) => origin !== 'estimated');
  const count = punched.filter(({ start }) => isWithin(punchDate(start), period)).length;

  return (
    <>
      <Text>{t('timecard.intro', { period: words.range(period) })}</Text>
      <TimesheetSource timesheet={timesheet} />
      {reading && !reading.question && (
        <>
          <Notice
            tone={count > 0 ? 'accent' : 'warning'}
            text={t('timecard.found', { found: count, all: reading.shifts.length })}
          />
          <Button kind="primary" label={t('timecard.use')} disabled={count === 0} onPress={() => onLoad(punched)} />
          <RemarkedRows
            title={t('timecard.noPunchesTitle')}
            shifts={nearby.filter(({ origin }) => origin === 'estimated')}
            remarkOn={() => t('timecard.noPunches')}
          />
          <SkippedRows reading={reading} />
        </>
      )}
      {!timesheet.isOpen && (
        <Section title={t('timecard.paper')}>
          <Small>{t('timecard.paperHint')}</Small>
          <Button label={t('timecard.copyLog')} onPress={() => onLoad(shifts.map(({ shift }) => shift))} />
        </Section>
      )}
    </>
  );
}
