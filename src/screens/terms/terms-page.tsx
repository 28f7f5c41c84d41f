import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { fromWhenText, type FromWhenText } from '../../forms/from-when';
import type { TermsForm } from '../../forms/terms-forms';
import { addDays, type IsoDate } from '../../model/calendar';
import { changeTerms, termsOn, type Dated } from '../../model/dated';
import type { Job, JobTerms } from '../../model/job';
import { dotted } from '../../words/names';
import { useReader, useSetup } from '../app/session';
import { useSave } from '../data/use-save';
import { FromWhenFields } from '../forms/field-groups';
import { FormPage, useLeave } from '../forms/form-page';
import { useTextForm, type TextForm } from '../forms/use-text-form';
import { TermsHistory } from './terms-history';

export function useTermsForm<Text extends FieldValues>({
  text,
  read,
}: TermsForm<Text>): TextForm<Text & FromWhenText, Job> {
  const reader = useReader();
  const { job } = useSetup();
  const initial = { ...text(termsOn(job.terms, reader.today), job, reader), ...fromWhenText('always', reader) };
  return useTextForm(initial, (typed) => read(typed, job, reader));
}

interface Props<Text extends FromWhenText> {
  title: string;
  form: TextForm<Text, Job>;
  /** The terms that this page edits. */
  fields: readonly (keyof JobTerms)[];
  /** Says what this page's terms were, for their history. */
  describe: (terms: Dated<JobTerms>) => string;
  children: ReactNode;
}

/** Edits some of the current job's terms, for all shifts or from a date. */
export function TermsPage<Text extends FromWhenText>({ title, form, fields, describe, children }: Props<Text>) {
  const { job, jobs } = useSetup();
  const save = useSave();
  const leave = useLeave(form.formState.isDirty);

  function takeBack(from: IsoDate) {
    const before = termsOn(job.terms, addDays(from, -1));
    const terms = changeTerms(job.terms, Object.fromEntries(fields.map((field) => [field, before[field]])), from);
    return save({ put: { jobs: [{ ...job, terms }] } });
  }

  return (
    <FormPage
      title={dotted(title, jobs.length > 1 && job.name)}
      form={form}
      leave={leave}
      onSave={(changed) => save({ put: { jobs: [changed] } })}
    >
      {children}
      <FromWhenFields control={form.control} />
      <TermsHistory history={job.terms} describe={describe} onRemove={takeBack} leave={leave} />
    </FormPage>
  );
}
