import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { fieldsFor } from '../../forms/fields';
import { ALL_DATES, type IsoDate } from '../../model/calendar';
import { toggled } from '../../model/lists';
import type { OnProgress } from '../../model/steps';
import { FLAGS } from '../../pay/job-pay';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/choice';
import { Input } from '../../ui/input';
import { Inline, Rows } from '../../ui/layout';
import { Text } from '../../ui/text';
import { jobName, roleLabel } from '../../words/names';
import { useReader } from '../app/session';
import { useBooks } from '../data/use-live';
import { useReport } from '../data/use-work';
import { ValueRow } from '../forms/value-row';
import { Progress } from '../parts/progress';
import { EntryList } from './entry-list';
import { itemsToSearch, matching, type Filter } from './filter';

interface Props {
  start: Filter;
  onClear: () => void;
  onJump: (date: IsoDate) => void;
}

export function FindView({ start, onClear, onJump }: Props) {
  const reader = useReader();
  const { words } = reader;
  const { t } = words;
  const books = useBooks();
  const { jobs, roles } = books.setup;
  const [filter, setFilter] = useState(start);
  const change = (part: Partial<Filter>) => setFilter({ ...filter, ...part });

  const { range } = filter;
  const load = useCallback(
    (onProgress: OnProgress) => itemsToSearch(books, range ?? ALL_DATES, onProgress),
    [books, range],
  );
  const { result: all, percent } = useReport(load, books.store.changed);
  const settled = useDeferredValue(filter);
  const found = useMemo(() => matching(all ?? [], settled), [all, settled]);

  const pick = (key: 'roleId' | 'jobId', id: string) => ({
    checked: filter[key] === id,
    onPress: () => change({ [key]: filter[key] === id ? undefined : id }),
  });

  return (
    <EntryList items={found}>
      <Input label={t('find.text')} value={filter.text} onChangeText={(text) => change({ text })} />
      <ChipGroup hideLabel label={t('find.filters')}>
        {range && (
          <Chip role="checkbox" checked label={words.range(range)} onPress={() => change({ range: undefined })} />
        )}
        {FLAGS.map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            label={t(`shifts.flag.${flag}`)}
            checked={filter.flags.includes(flag)}
            onPress={() => change({ flags: toggled(filter.flags, flag) })}
          />
        ))}
        {jobs.length > 1 &&
          jobs.map((job) => (
            <Chip key={job.id} role="checkbox" label={jobName(job, words)} {...pick('jobId', job.id)} />
          ))}
        {roles.length > 1 &&
          roles.map((role) => (
            <Chip
              key={role.id}
              role="checkbox"
              label={roleLabel(role, books.setup, words)}
              swatch={role.colour}
              {...pick('roleId', role.id)}
            />
          ))}
      </ChipGroup>
      <Rows>
        <ValueRow
          row={{ icon: 'calendar-outline', title: t('find.jump') }}
          keypad="figures"
          text={words.typedDate(reader.today)}
          schema={fieldsFor(reader).date}
          saveLabel={t('find.go')}
          onSave={onJump}
        />
      </Rows>
      {all ? (
        <Inline spread>
          <Text kind="strong" aria-live="polite">
            {t('find.count', { found: words.count(found.length), all: words.count(all.length) })}
          </Text>
          <Button kind="quiet" label={t('find.clear')} onPress={onClear} />
        </Inline>
      ) : (
        <Progress percent={percent} />
      )}
    </EntryList>
  );
}
