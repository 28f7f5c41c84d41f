import { useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Input } from '../../ui/input';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { useWords } from '../app/session';
import { Progress } from '../parts/progress';
import { Guesses } from './guesses';
import type { Timesheet } from './use-timesheet';

/** Takes a file or pasted rows, then shows how they were read. */
export function TimesheetSource({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useWords();
  const [pasted, setPasted] = useState('');
  const { problem, reading } = timesheet;
  return (
    <>
      {problem && (
        <Notice
          tone="danger"
          title={timesheet.fileName}
          text={t(`timesheet.problem.${problem.code}`, { limit: 0, row: 0, ...problem })}
        />
      )}
      {timesheet.isOpen ? (
        <Rows>
          <Row
            icon="document-outline"
            title={timesheet.fileName || t('import.pasted')}
            trailing={
              <IconButton icon="close" colour="muted" label={t('import.startOver')} onPress={timesheet.close} />
            }
          />
        </Rows>
      ) : (
        <>
          <Button kind="primary" icon="folder-open-outline" label={t('import.pick')} onPress={() => timesheet.pick()} />
          <Input
            multiline
            numberOfLines={4}
            autoCorrect={false}
            label={t('import.paste')}
            value={pasted}
            onChangeText={setPasted}
          />
          {pasted.trim() !== '' && <Button label={t('import.read')} onPress={() => timesheet.paste(pasted)} />}
        </>
      )}
      <Progress percent={timesheet.percent} cancel={timesheet.close} />
      {reading && <Guesses reading={reading} timesheet={timesheet} />}
    </>
  );
}
