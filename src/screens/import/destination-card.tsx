import { destinationIn, type Destination, type RowGroup } from '../../files/import-plan';
import { fieldsFor } from '../../forms/fields';
import { jobOf, ofJob } from '../../model/setup';
import { Choice } from '../../ui/choice';
import { Card, Rows } from '../../ui/layout';
import { Text } from '../../ui/text';
import { dotted, jobName } from '../../words/names';
import { useReader, useSetup } from '../app/session';
import { ValueRow } from '../forms/value-row';

/** Where the rows of one of the file's roles will go. */
export function DestinationCard({
  group: { shifts, destination },
  onChange,
}: {
  group: RowGroup;
  onChange: (destination: Destination) => void;
}) {
  const reader = useReader();
  const { words } = reader;
  const { t } = words;
  const setup = useSetup();
  const field = fieldsFor(reader);
  const { name, rate, roleId } = destination;
  const roles = ofJob(setup.roles, jobOf(setup, destination)).filter((role) => !role.archived || role.id === roleId);

  const change = (part: Partial<Destination>) => onChange({ ...destination, ...part });
  const needed = (title: string, value: string) => ({
    title,
    value: value || t('import.needed'),
    tone: value ? undefined : ('warning' as const),
  });

  return (
    <Card>
      <Text kind="strong">{dotted(shifts[0].job, shifts[0].role, t('common.shifts', { count: shifts.length }))}</Text>
      {setup.jobs.length > 1 && (
        <Choice
          label={t('jobs.job')}
          options={setup.jobs.map((job) => ({ value: job.id, label: jobName(job, words) }))}
          value={destination.jobId}
          onChange={(jobId) => onChange(destinationIn(jobOf(setup, { jobId }), shifts, setup))}
        />
      )}
      <Choice
        label={t('role.role')}
        options={[
          ...roles.map((role) => ({ value: role.id, label: role.name, swatch: role.colour })),
          { value: null, label: t('import.newRole') },
        ]}
        value={roleId}
        onChange={(chosen) => change({ roleId: chosen })}
      />
      {roleId === null && (
        <Rows>
          <ValueRow
            row={needed(t('role.name'), name)}
            text={name}
            schema={field.name}
            onSave={(typed) => change({ name: typed })}
          />
          <ValueRow
            row={needed(t('role.rate'), rate ? words.rate(rate) : '')}
            keypad="decimal"
            text={words.typedNumber(rate)}
            schema={field.rate}
            onSave={(typed) => change({ rate: typed })}
          />
        </Rows>
      )}
    </Card>
  );
}
