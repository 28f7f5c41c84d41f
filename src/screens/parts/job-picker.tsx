import { Choice } from '../../ui/choice';
import { dotted, jobName } from '../../words/names';
import { useSetup, useWords } from '../app/session';
import { useSaveSettings } from '../data/use-save';

/** Chooses the job in view. Someone with one job never sees it. */
export function JobPicker() {
  const words = useWords();
  const { jobs, job } = useSetup();
  const saveSettings = useSaveSettings();
  if (jobs.length < 2) return null;
  return (
    <Choice
      hideLabel
      label={words.t('jobs.job')}
      options={jobs.map((each) => ({
        value: each.id,
        label: dotted(jobName(each, words), each.archived && words.t('common.archived')),
      }))}
      value={job.id}
      onChange={(currentJobId) => saveSettings({ currentJobId })}
    />
  );
}
