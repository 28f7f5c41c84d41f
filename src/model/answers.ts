import { object, type ObjectSchema } from 'yup';
import * as field from './fields';

export const ANSWERS = ['yes', 'no', 'notSure'] as const;
export type Answer = (typeof ANSWERS)[number];

/** What the user has told the audit about one comparison. `null` is "not answered". */
export interface Answers {
  /** "Where do you work?" A choice changes the job, so only "not sure" is kept here. */
  rules: Answer | null;
  /** "Does the workweek start on this day?" A yes changes the job. */
  workweek: Answer | null;
  /** "Is the stub for these dates?" A yes changes the comparison's dates. */
  period: Answer | null;
  /** "Is this the period's gross, before tax?" */
  isGross: Answer | null;
  /** "Is the log right and complete as it stands?" */
  logComplete: Answer | null;
  /** "Did you take a lunch on these days?" */
  tookLunch: Answer | null;
  /** "Is this pay on the next stub?" */
  onNextStub: Answer | null;
  /** "Has this employer paid you overtime before?" */
  paysOvertime: Answer | null;
}

export const NO_ANSWERS: Answers = {
  rules: null,
  workweek: null,
  period: null,
  isGross: null,
  logComplete: null,
  tookLunch: null,
  onNextStub: null,
  paysOvertime: null,
};

const answer = field.oneOf(ANSWERS).nullable();

export const answersSchema: ObjectSchema<Answers> = object({
  rules: answer,
  workweek: answer,
  period: answer,
  isGross: answer,
  logComplete: answer,
  tookLunch: answer,
  onNextStub: answer,
  paysOvertime: answer,
});
