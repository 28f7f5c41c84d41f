import { useMemo, useState } from 'react';
import { partsOf, type DateRange } from '../../model/calendar';
import type { Job } from '../../model/job';
import type { Entries } from '../../model/setup';
import { datesOfYear, yearOf } from '../../pay/year';
import { Headline, Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Stat, Stats } from '../../ui/stat';
import { Stepper } from '../../ui/stepper';
import { Small } from '../../ui/text';
import { dotted, jobName } from '../../words/names';
import { useReader, useSetup, useWords } from '../app/session';
import { useEntries } from '../data/use-live';
import { CountedTwice, Disclaimer } from '../parts/disclaimer';
import { Page } from '../parts/page';
import { RoleChart } from '../period/role-chart';
import { RoundingRow } from '../working/rounding-row';
import { useShowWorking } from '../working/use-show-working';

function JobYear({ job, range, entries }: { job: Job; range: DateRange; entries: Entries }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const showWorking = useShowWorking(job);
  const { lines, totals, months, federal, countedTwice } = useMemo(
    () => yearOf(job, setup, entries, range),
    [job, setup, entries, range],
  );
  return (
    <>
      <Headline>
        <Stat
          lead="figure"
          label={dotted(setup.jobs.length > 1 && jobName(job, words), t('period.gross'))}
          value={words.money(totals.gross, job.currency)}
        />
        <Stats>
          <Stat label={t('pay.netHours')} value={words.hours(totals.netMinutes)} />
          <Stat label={t('pay.hours.overtime')} value={words.hours(totals.minutes.overtime)} />
          {totals.minutes.double > 0 && (
            <Stat label={t('pay.hours.double')} value={words.hours(totals.minutes.double)} />
          )}
        </Stats>
      </Headline>
      <CountedTwice minutes={countedTwice} />
      {federal && (
        <Rows>
          <Row
            title={t('year.federal')}
            value={words.amount(federal.amount, job.currency)}
            valueDetail={words.hours(federal.minutes)}
          >
            <Small>{t('year.federalIs')}</Small>
          </Row>
        </Rows>
      )}
      <Section title={t('year.byMonth')}>
        <Rows>
          {months.length === 0 && <Row title={t('year.empty')} />}
          {months.map((month) => (
            <Row
              key={month.from}
              title={words.month(month.from)}
              detail={words.hours(month.netMinutes)}
              value={words.amount(month.gross, job.currency)}
              onPress={() => showWorking(words.month(month.from), month.lines)}
            />
          ))}
          <RoundingRow amounts={months.map(({ gross }) => gross)} currency={job.currency} />
        </Rows>
      </Section>
      <RoleChart lines={lines} job={job} />
    </>
  );
}

export function YearScreen() {
  const { words, today } = useReader();
  const { t } = words;
  const { jobs } = useSetup();
  const [year, setYear] = useState(partsOf(today).year);
  const loaded = useEntries(datesOfYear(year));
  return (
    <Page title={t('year.title')}>
      <Stepper
        title={String(loaded ? partsOf(loaded.range.from).year : year)}
        previous={{ label: t('year.previous'), onPress: () => setYear(year - 1) }}
        next={{ label: t('year.next'), onPress: () => setYear(year + 1) }}
      />
      {loaded && jobs.map((job) => <JobYear key={job.id} job={job} {...loaded} />)}
      <Disclaimer />
    </Page>
  );
}
