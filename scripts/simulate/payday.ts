import { audit, type AuditInput } from '../../src/audit/audit';
import type { Audit, Question } from '../../src/audit/finding';
import { NO_ANSWERS, type Answer } from '../../src/model/answers';
import { dateOf } from '../../src/model/calendar';
import { changeTerms } from '../../src/model/dated';
import type { Job, JobTerms } from '../../src/model/job';
import { termsOfRuleSet } from '../../src/pay/rule-sets';
import { CORRECT_EMPLOYERS, SHORT_EMPLOYERS } from './employers';
import type { Books } from './payroll';
import { printStub, type Layout } from './print-stub';
import type { Random } from './random';
import { hireWorker, logOf, type Worker } from './worker';

export type Mistake = keyof typeof SHORT_EMPLOYERS;

/** A correct stub also meets a worker who has yet to give one of two settings. */
export type Correct = keyof typeof CORRECT_EMPLOYERS | 'workweekUnset' | 'rulesUnset';

export interface Payday {
  kind: Mistake | Correct;
  input: AuditInput;
  /** The job as it is once the worker has given every setting. */
  trueJob: Job;
}

const TOLERANCE = '1.00';

const pickLayout = (random: Random): Layout => ({
  isHalfTime: random.chance(0.25),
  paysPrintedHours: random.chance(0.5),
});

function paydayOf(kind: Payday['kind'], worker: Worker, books: Books, layout: Layout, random: Random): Payday {
  const slip = random.chance(0.5) ? 2 : 0;
  const log = logOf(worker, () => random.between(-slip, slip));
  const input = {
    log,
    period: { from: dateOf(books.first), to: dateOf(books.last) },
    stubs: [printStub(books, layout)],
    roles: [],
    tolerance: TOLERANCE,
    country: worker.books.law.onShiftRate ? 'CA' : 'US',
    answers: NO_ANSWERS,
    clockRunning: false,
  };
  return { kind, input, trueJob: log.job };
}

/** Hires workers until the mistake costs one more than the tolerance. Tips lift a quarter of these stubs past the estimate. */
export function shortPayday(kind: Mistake, random: Random): Payday {
  for (;;) {
    const worker = hireWorker(random);
    const change: Partial<Books> | undefined = SHORT_EMPLOYERS[kind](worker.books, random);
    if (!change) continue;
    const books = { ...worker.books, ...change };
    const layout = pickLayout(random);
    const short = Number(printStub(worker.books, layout).gross) - Number(printStub(books, layout).gross);
    if (short < Number(TOLERANCE) + 0.005) continue;
    if (random.chance(0.25))
      books.extras = [...books.extras, { kind: 'tips', amount: short + random.between(20, 400) }];
    return paydayOf(kind, worker, books, layout, random);
  }
}

function withJob(input: AuditInput, change: Partial<JobTerms>, rulesChosen = input.log.job.rulesChosen): AuditInput {
  const { job } = input.log;
  return {
    ...input,
    log: { ...input.log, job: { ...job, rulesChosen, terms: changeTerms<JobTerms>(job.terms, change, null) } },
  };
}

export function correctPayday(kind: Correct, random: Random): Payday {
  const worker = hireWorker(random);
  const change = kind === 'workweekUnset' || kind === 'rulesUnset' ? {} : CORRECT_EMPLOYERS[kind](worker.books, random);
  const payday = paydayOf(kind, worker, { ...worker.books, ...change }, pickLayout(random), random);
  if (kind === 'workweekUnset') payday.input = withJob(payday.input, { workweekStart: null });
  if (kind === 'rulesUnset') payday.input = withJob(payday.input, termsOfRuleSet('basic'), false);
  return payday;
}

/** The worker answers truthfully, from what a worker can know. */
function answer(input: AuditInput, { code }: Question, { kind, trueJob }: Payday): AuditInput {
  if (code === 'rules' || code === 'workweek') return { ...input, log: { ...input.log, job: trueJob } };
  const truth: Record<typeof code, Answer> = {
    period: 'no',
    isGross: 'yes',
    logComplete: 'yes',
    tookLunch: 'no',
    onNextStub: 'no',
    paysOvertime: kind === 'overtimeAtStraightTime' ? 'no' : 'yes',
  };
  return { ...input, answers: { ...input.answers, [code]: truth[code] } };
}

/** The audit as it first shows, and with every question answered. */
export function auditsOf(payday: Payday): { atFirst: Audit; answered: Audit } {
  let { input } = payday;
  const atFirst = audit(input);
  let answered = atFirst;
  while (answered.question) {
    input = answer(input, answered.question, payday);
    answered = audit(input);
  }
  return { atFirst, answered };
}
