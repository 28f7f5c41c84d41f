import type { Backup } from '../../files/backup/read-backup';
import { punchDate } from '../../model/punch';
import { rangeOver } from '../../model/range';
import type { Archive } from '../../model/records';
import { Card } from '../../ui/layout';
import { Small, Text } from '../../ui/text';
import { stampLabel } from '../../words/names';
import { useDevice, useWords } from '../app/session';
import { SideBySide } from '../forms/field-groups';

const COUNTED = ['roles', 'otherPay', 'comparisons', 'timecards'] as const;

function Contents({ title, archive }: { title: string; archive: Archive | undefined }) {
  const words = useWords();
  const { t } = words;
  const dates = rangeOver(archive?.records.shifts.map(({ start }) => punchDate(start)) ?? []);
  return (
    <Card gap="xs" role="group" aria-label={title}>
      <Text kind="section" colour="muted">
        {title}
      </Text>
      <Text kind="heading">
        {archive ? t('common.shifts', { count: archive.records.shifts.length }) : t('restore.cannotRead')}
      </Text>
      {dates && <Small>{words.range(dates)}</Small>}
      {archive &&
        COUNTED.map((name) => (
          <Small key={name}>{`${t(`restore.collection.${name}`)}: ${words.count(archive.records[name].length)}`}</Small>
        ))}
      {archive && archive.unreadable.length > 0 && (
        <Small colour="warning">{t('fault.unreadableTitle', { count: archive.unreadable.length })}</Small>
      )}
    </Card>
  );
}

export function RestorePreview({ backup, current }: { backup: Backup; current: Archive | undefined }) {
  const words = useWords();
  const { t } = words;
  const { zone } = useDevice().locale();
  return (
    <>
      <Text>{t('restore.madeOn', { date: stampLabel(backup.madeAt, zone, words) })}</Text>
      <SideBySide>
        <Contents title={t('restore.inBackup')} archive={backup} />
        <Contents title={t('restore.onPhone')} archive={current} />
      </SideBySide>
      <Small>{t(current ? 'restore.kept' : 'restore.setAside')}</Small>
    </>
  );
}
