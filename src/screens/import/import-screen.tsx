import { useCallback, useMemo, useState } from 'react';
import { groupsOf, type Destination } from '../../files/import-plan';
import type { OnProgress } from '../../model/steps';
import { Toggle } from '../../ui/choice';
import { Notice } from '../../ui/notice';
import { Small } from '../../ui/text';
import { useStamper, useWords } from '../app/session';
import { useBooks } from '../data/use-live';
import { useSave } from '../data/use-save';
import { useReport, useTask } from '../data/use-work';
import { useMayChange } from '../editor/use-checked-periods';
import { FinishButton, useLeave } from '../forms/form-page';
import { LongList } from '../parts/long-list';
import { Page } from '../parts/page';
import { Progress } from '../parts/progress';
import { DestinationCard } from './destination-card';
import { ImportPreview } from './import-preview';
import { loadImport } from './load-import';
import { PastImports } from './past-imports';
import { RemarkedRows, SkippedRows } from './skipped-rows';
import { TimesheetSource } from './timesheet-source';
import { useTimesheet } from './use-timesheet';

export function ImportScreen() {
  const { t } = useWords();
  const books = useBooks();
  const stamper = useStamper();
  const save = useSave();
  const mayChange = useMayChange();
  const leave = useLeave(false);
  const saving = useTask();
  const timesheet = useTimesheet();
  const { reading, fileName } = timesheet;
  const [chosen, setChosen] = useState<Record<string, Destination>>({});
  const [skipOverlaps, setSkipOverlaps] = useState(true);
  const [fileRates, setFileRates] = useState(true);

  const groups = useMemo(
    () =>
      groupsOf(reading?.shifts ?? [], books.setup).map((group) => ({
        ...group,
        destination: chosen[group.key] ?? group.destination,
      })),
    [reading, books, chosen],
  );
  const load = useCallback(
    (onProgress: OnProgress) => loadImport(books, { groups, fileName, skipOverlaps, fileRates }, stamper, onProgress),
    [books, groups, fileName, skipOverlaps, fileRates, stamper],
  );
  const { result: plan, percent } = useReport(load);
  const { changes, shifts = [], overlapping = [] } = plan ?? {};
  const count = shifts.length;

  const finish = async () =>
    changes &&
    (await mayChange(shifts)) &&
    saving.run((onProgress) => save(changes, { done: t('import.done', { count }), onProgress }));

  const footer = groups.length > 0 && (
    <>
      <Progress {...(plan ? saving : { percent })} />
      <FinishButton label={t('import.confirm', { count })} disabled={!changes} finish={finish} leave={leave} />
    </>
  );
  return (
    <Page title={t('import.title')} footer={footer}>
      {!timesheet.isOpen && <Small>{t('import.intro')}</Small>}
      <TimesheetSource timesheet={timesheet} />
      {reading && !reading.question && groups.length === 0 && <Notice tone="warning" text={t('import.nothing')} />}
      <LongList loose items={groups}>
        {(group) => (
          <DestinationCard
            key={group.key}
            group={group}
            onChange={(destination) => setChosen({ ...chosen, [group.key]: destination })}
          />
        )}
      </LongList>
      {reading?.shifts.some(({ rate }) => rate) && (
        <Toggle
          label={t('import.fileRates')}
          hint={t('import.fileRatesHint')}
          value={fileRates}
          onChange={setFileRates}
        />
      )}
      {overlapping.length > 0 && (
        <Toggle
          label={t('repeat.skip', { count: overlapping.length })}
          value={skipOverlaps}
          onChange={setSkipOverlaps}
        />
      )}
      {plan && count > 0 && <ImportPreview {...plan} />}
      <RemarkedRows title={t('import.overlapping')} shifts={overlapping} remarkOn={() => t('import.overlaps')} />
      {reading && <SkippedRows reading={reading} />}
      {!timesheet.isOpen && <PastImports />}
    </Page>
  );
}
