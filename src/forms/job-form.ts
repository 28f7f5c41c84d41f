import { object } from 'yup';
import { newJob, type Job } from '../model/job';
import type { Changes } from '../model/records';
import { newRole } from '../model/role';
import type { Setup, Stamper } from '../model/setup';
import { fieldsFor, onlyIf, type Reader } from './fields';
import { parse, type Parsed } from './parse';

/** A new job comes with its first role. `firstName` names the job that was made silently, now that it needs a name. */
export type JobText = Record<'name' | 'firstName' | 'role' | 'rate', string>;

export function readJob(
  text: JobText,
  saved: Job | undefined,
  setup: Setup,
  stamper: Stamper,
  reader: Reader,
): Parsed<Changes> {
  const field = fieldsFor(reader);
  const others = setup.jobs.filter(({ id }) => id !== saved?.id);
  const unnamed = others.find(({ name }) => name === '');
  const schema = object({
    name: field.name([...others, { name: text.firstName }]),
    firstName: onlyIf(unnamed !== undefined, field.name()),
    role: onlyIf(!saved, field.name()),
    rate: onlyIf(!saved, field.rate()),
  });
  return parse(schema, text, ({ name, firstName, role, rate }) => {
    const job = {
      ...(saved ?? newJob({ id: stamper.newId(), currency: setup.job.currency, createdAt: stamper.now })),
      name,
    };
    const roles =
      role && rate
        ? [
            newRole(
              { id: stamper.newId(), jobId: job.id, name: role, createdAt: stamper.now },
              { rate, tipCredit: null },
              setup.roles,
            ),
          ]
        : [];
    const settings = saved ? [] : [{ ...setup.settings, currentJobId: job.id }];
    return { put: { settings, roles, jobs: unnamed && firstName ? [{ ...unnamed, name: firstName }, job] : [job] } };
  });
}
