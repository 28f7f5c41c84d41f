import { jobOf } from '../../model/setup';
import { isPlanned } from '../../model/shift';
import { paidTimeAt } from '../../pay/job-pay';
import { Headline, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Stat, Stats } from '../../ui/stat';
import { breaksLabel, dotted, jobName, spanLabel } from '../../words/names';
import { useSetup, useWords } from '../app/session';
import { LongList } from '../parts/long-list';
import type { loadImport } from './load-import';

export function ImportPreview({ shifts, totals, changes }: Awaited<ReturnType<typeof loadImport>>) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const batch = changes?.put?.imports?.[0];
  return (
    <Section title={t('common.preview')}>
      <Headline>
        <Stat
          lead="title"
          label={batch ? words.range(batch) : ''}
          value={t('common.shifts', { count: shifts.length })}
        />
        {totals.map(({ job, minutes, basePay }) => (
          <Stats key={job.id}>
            <Stat
              label={dotted(setup.jobs.length > 1 && jobName(job, words), t('pay.netHours'))}
              value={words.hours(minutes)}
            />
            <Stat label={t('import.basePay')} value={words.money(basePay, job.currency)} />
          </Stats>
        ))}
      </Headline>
      {shifts.some(isPlanned) && <Notice text={t('import.planned')} />}
      <LongList items={shifts} atFirst={5}>
        {(shift) => (
          <Row
            key={shift.id}
            title={words.dayAndYear(shift.start)}
            detail={dotted(
              spanLabel(shift, words),
              shift.breaks.length > 0 && t('shifts.break', { breaks: breaksLabel(shift.breaks, words) }),
              shift.origin === 'estimated' && t('shifts.estimated'),
            )}
            value={words.hours(paidTimeAt(jobOf(setup, shift), shift).netMinutes)}
            valueDetail={t('common.perHour', { rate: words.rate(shift.rate) })}
          />
        )}
      </LongList>
    </Section>
  );
}
