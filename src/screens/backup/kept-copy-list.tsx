import { useCallback, useState } from 'react';
import { Subject } from 'rxjs';
import { punchTime } from '../../model/punch';
import { punchOf } from '../../model/zone';
import { keptCopies, type KeptCopy } from '../../store/kept-copies';
import { Button } from '../../ui/button';
import { Inline, Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useDevice, useWords } from '../app/session';
import { useReport } from '../data/use-work';
import { useAsk } from '../parts/ask';
import { Progress } from '../parts/progress';
import { useRestore } from './use-restore';

/** What earlier restores replaced. Undoing one is a restore like any other. */
export function KeptCopyList() {
  const words = useWords();
  const { t } = words;
  const device = useDevice();
  const ask = useAsk();
  const { task, restoreFrom } = useRestore();
  const [changed] = useState(() => new Subject<void>());
  const { result: kept = [] } = useReport(
    useCallback(() => keptCopies(device).list(), [device]),
    changed,
  );
  if (kept.length === 0) return null;
  const copies = keptCopies(device);

  async function undo({ id }: KeptCopy) {
    if (await restoreFrom(await copies.textOf(id))) await copies.remove(id);
  }

  async function remove({ id }: KeptCopy) {
    if (
      !(await ask.confirm(
        { title: t('restore.deleteCopy'), text: t('restore.deleteCopyText') },
        t('common.delete'),
        'danger',
      ))
    )
      return;
    await copies.remove(id);
    changed.next();
  }

  return (
    <Section title={t('restore.copies')}>
      <Rows>
        {kept.map((copy) => {
          const moment = punchOf(new Date(copy.keptAt), device.locale().zone);
          return (
            <Row
              key={copy.id}
              title={t('restore.copy', { date: words.date(moment), time: words.time(punchTime(moment)) })}
              detail={t('common.shifts', { count: copy.shiftCount })}
            >
              <Inline>
                <Button label={t('restore.undo')} onPress={() => undo(copy)} />
                <Button kind="quiet" label={t('restore.deleteCopy')} onPress={() => remove(copy)} />
              </Inline>
            </Row>
          );
        })}
      </Rows>
      <Progress {...task} />
    </Section>
  );
}
