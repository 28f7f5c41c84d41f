import { useCallback, useState } from 'react';
import { csvFile, type CsvRow } from '../../files/csv';
import { exact, sum } from '../../model/money';
import type { OnProgress } from '../../model/steps';
import { Toggle } from '../../ui/choice';
import { Card, Headline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Stat } from '../../ui/stat';
import { dotted, jobName } from '../../words/names';
import type { ScreenProps } from '../app/routes';
import { useDevice, useWords } from '../app/session';
import { useBooks } from '../data/use-live';
import { useReport } from '../data/use-work';
import { useRangeFields } from '../forms/field-groups';
import { CountedTwice } from '../parts/disclaimer';
import { Page } from '../parts/page';
import { Progress } from '../parts/progress';
import { ShareButton } from '../parts/share-button';
import { loadExport } from './load-export';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const words = useWords();
  const { t } = words;
  const books = useBooks();
  const { job, jobs } = books.setup;
  const device = useDevice();
  const { range, fields } = useRangeFields(route.params.range);
  const [withFlagged, setWithFlagged] = useState(true);
  const [withNotes, setWithNotes] = useState(true);
  const { result, percent } = useReport(
    useCallback(async (onProgress: OnProgress) => range && loadExport(books, range, onProgress), [books, range]),
  );

  const all = result?.rows ?? [];
  const flagged = all.filter(({ flags }) => flags);
  const rows = withFlagged ? all : all.filter(({ flags }) => !flags);
  const totalOf = (some: CsvRow[]) => words.money(sum(some.map(({ gross }) => exact(gross))), job.currency);
  const share = async () =>
    range && device.shareFile(csvFile(withNotes ? rows : rows.map((row) => ({ ...row, note: '' })), range));

  return (
    <Page
      modal
      title={t('export.title')}
      footer={<ShareButton label={t('export.share')} disabled={rows.length === 0} share={share} />}
    >
      <Headline>
        <Stat
          lead="title"
          label={dotted(jobs.length > 1 && jobName(job, words), t('common.shifts', { count: rows.length }))}
          value={result && totalOf(rows)}
        />
      </Headline>
      {fields}
      <Card>
        <Toggle
          label={t('export.flagged')}
          hint={t('common.shifts', { count: flagged.length })}
          value={withFlagged}
          onChange={setWithFlagged}
        />
        <Toggle
          label={t('export.notes')}
          hint={t('export.noteCount', { count: rows.filter(({ note }) => note).length })}
          value={withNotes}
          onChange={setWithNotes}
        />
      </Card>
      {range && !result && <Progress percent={percent} />}
      {result && all.length === 0 && <Notice title={t('export.empty')} />}
      {!withFlagged && flagged.length > 0 && (
        <Notice
          tone="warning"
          text={t('export.leftOut', {
            count: flagged.length,
            amount: totalOf(flagged),
            dates: [...new Set(flagged.map(({ date }) => words.day(date)))].join('; '),
          })}
        />
      )}
      {withFlagged && <CountedTwice minutes={result?.countedTwice ?? 0} />}
      {result && (result.mismatches.length > 0 || totalOf(all) !== words.money(result.gross, job.currency)) && (
        <Notice
          title={t('export.differs', { rows: totalOf(all), period: words.money(result.gross, job.currency) })}
          text={result.mismatches.map((why) => t(`export.why.${why}`)).join(' ') || t('export.why.rounding')}
        />
      )}
    </Page>
  );
}
