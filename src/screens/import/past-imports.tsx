import type { ImportBatch } from '../../model/import-batch';
import { compareText } from '../../model/lists';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { dotted } from '../../words/names';
import { useWords } from '../app/session';
import { useAll, useBooks } from '../data/use-live';
import { useSave } from '../data/use-save';
import { useTask } from '../data/use-work';
import { useAsk } from '../parts/ask';
import { Progress } from '../parts/progress';
import { loadImportUndo } from './load-import';

const MOST_NAMED = 10;

export function PastImports() {
  const words = useWords();
  const { t } = words;
  const books = useBooks();
  const ask = useAsk();
  const save = useSave();
  const task = useTask();
  const batches = [...(useAll('imports') ?? [])].sort((a, b) => compareText(b.createdAt, a.createdAt));
  if (batches.length === 0) return null;

  async function undo(batch: ImportBatch) {
    const found = await task.run((onProgress) => loadImportUndo(books, batch, onProgress));
    if (!found) return;
    const { count, edited, changes } = found;
    const days = edited
      .slice(0, MOST_NAMED)
      .map(({ start }) => words.date(start))
      .join('; ');
    const removeAll = { value: false, label: t('import.remove', { count }), kind: 'danger' } as const;
    const keepEdited = await (edited.length > 0
      ? ask.choose({ title: t('import.undo'), text: t('import.edited', { count: edited.length, days }) }, [
          { value: true, label: t('import.keepEdited'), kind: 'primary' },
          removeAll,
        ])
      : ask.choose({ title: t('import.undo'), text: words.range(batch) }, [removeAll]));
    if (keepEdited !== undefined)
      await task.run((onProgress) => save(changes(keepEdited), { done: t('import.undone'), onProgress }));
  }

  return (
    <Section title={t('import.past')}>
      <Progress {...task} />
      <Rows>
        {batches.map((batch) => (
          <Row
            key={batch.id}
            title={batch.fileName || t('import.pasted')}
            detail={dotted(t('common.shifts', { count: batch.shiftCount }), words.range(batch))}
          >
            <Button label={t('import.undo')} onPress={() => undo(batch)} />
          </Row>
        ))}
      </Rows>
    </Section>
  );
}
