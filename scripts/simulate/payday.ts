import { audit, type AuditInput } from '../../src/audit/audit';
import type { Audit, Question } from '../../src/audit/finding';
import { NO_ANSWERS, type Answer } from '../../src/model/answers';
import { dateOf } from '../../src/model/calendar';
import { changeTerms } from '../../src/model/dated';
import type { Job, JobTerms } from '../../src/model/job';
import { addUp } from '../../src/model/lists';
import type { Paystub } from '../../src/model/paystub';
import { termsOfRuleSet } from '../../src/pay/rule-sets';
import { CORRECT_EMPLOYERS, inPeriod, SHORT_EMPLOYERS } from './employers';
import type { Books } from './payroll';
import { printStub, withTips, type Layout } from './print-stub';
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
  /** The log is off the clock, and the mistake takes no more time than the audit must allow for that. */
  isWithinNoise: boolean;
}

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
/** Ends the day before the clocks go back. */
const AUTUMN_WEEK = { from: '2026-10-25', to: '2026-10-31' };
const TOLERANCE = '1.00';
const NOISE_HOURS_PER_SHIFT = 3 / 60;

const pickLayout = (random: Random): Layout => ({
  isHalfTime: random.chance(0.25),
  paysPrintedHours: random.chance(0.5),
});

const hoursOn = ({ lines }: Paystub, { isHalfTime }: Layout): number =>
  addUp(lines, ({ kind, hours }) => (kind === 'regular' || (!isHalfTime && kind !== 'premium') ? Number(hours) : 0));

function paydayOf(kind: Payday['kind'], worker: Worker, stub: Paystub, hoursTaken: number, random: Random): Payday {
  const { books } = worker;
  const slip = random.chance(0.5) ? 2 : 0;
  const log = logOf(worker, () => random.between(-slip, slip));
  const input = {
    log,
    period: { from: dateOf(books.first), to: dateOf(books.last) },
    stubs: [stub],
    roles: [],
    tolerance: TOLERANCE,
    country: books.law.onShiftRate ? 'CA' : 'US',
    answers: NO_ANSWERS,
    clockRunning: false,
  };
  // Up to two hundredths come and go with the printing.
  const isWithinNoise = slip > 0 && hoursTaken > 0.025 && hoursTaken <= NOISE_HOURS_PER_SHIFT * inPeriod(books).length;
  return { kind, input, trueJob: log.job, isWithinNoise };
}

/** Hires until the mistake costs a worker more than the tolerance. Tips lift a quarter of these past the estimate. */
export function shortPayday(kind: Mistake, random: Random): Payday {
  for (;;) {
    const worker = hireWorker(random, kind === 'clockChangeHour' ? AUTUMN_WEEK : YEAR);
    const change: Partial<Books> | undefined = SHORT_EMPLOYERS[kind](worker.books, random);
    if (!change) continue;
    const layout = pickLayout(random);
    const due = printStub(worker.books, layout);
    const paid = printStub({ ...worker.books, ...change }, layout);
    const short = Number(due.gross) - Number(paid.gross);
    if (short < Number(TOLERANCE) + 0.005) continue;
    const stub = random.chance(0.25) ? withTips(paid, short + random.between(20, 400)) : paid;
    return paydayOf(kind, worker, stub, hoursOn(due, layout) - hoursOn(paid, layout), random);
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
  const worker = hireWorker(random, YEAR);
  const change = kind === 'workweekUnset' || kind === 'rulesUnset' ? {} : CORRECT_EMPLOYERS[kind](worker.books, random);
  const payday = paydayOf(kind, worker, printStub({ ...worker.books, ...change }, pickLayout(random)), 0, random);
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
