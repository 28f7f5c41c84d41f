import type { Audit } from '../../src/audit/finding';
import { CORRECT_EMPLOYERS, SHORT_EMPLOYERS } from './employers';
import { auditsOf, correctPayday, shortPayday, type Correct, type Mistake, type Payday } from './payday';
import { seeded } from './random';

export const MISTAKES = Object.keys(SHORT_EMPLOYERS) as Mistake[];
export const CORRECT = [...Object.keys(CORRECT_EMPLOYERS), 'workweekUnset', 'rulesUnset'] as Correct[];

export type Moment = keyof ReturnType<typeof auditsOf>;

type Judged = Pick<Audit, 'outcome'> & { causes: string[] };

export type Result = Pick<Payday, 'kind' | 'isWithinNoise'> & Record<Moment, Judged>;

export interface Measure {
  name: string;
  of: 'short' | 'correct';
  holds: (judged: Judged, kind: string) => boolean;
  /** In percent. */
  target: { atLeast: number } | { atMost: number };
}

export const MEASURES: Measure[] = [
  { name: 'true cause first', of: 'short', holds: ({ causes }, kind) => causes[0] === kind, target: { atLeast: 95 } },
  { name: 'among the three', of: 'short', holds: ({ causes }, kind) => causes.includes(kind), target: { atLeast: 99 } },
  {
    name: 'passed as fine',
    of: 'short',
    holds: ({ outcome }) => outcome === 'matches' || outcome === 'ordinaryReason',
    target: { atMost: 0.5 },
  },
  {
    name: 'called worth asking',
    of: 'correct',
    holds: ({ outcome }) => outcome === 'worthAsking',
    target: { atMost: 0.5 },
  },
  {
    name: "left at can't tell",
    of: 'correct',
    holds: ({ outcome }) => outcome === 'cannotTell',
    target: { atMost: 5 },
  },
];

export const percentOf = ({ holds }: Measure, results: Result[], moment: Moment): number =>
  (100 * results.filter((result) => holds(result[moment], result.kind)).length) / results.length;

/** The stubs that can be told from correct ones. A few minutes a shift at the right rates must pass as noise. */
export const beyondNoise = (results: Result[]): Result[] => results.filter(({ isWithinNoise }) => !isWithinNoise);

export const meets = ({ target }: Measure, percent: number): boolean =>
  'atLeast' in target ? percent >= target.atLeast : percent <= target.atMost;

function resultOf(payday: Payday): Result {
  const judged = ({ outcome, findings }: Audit) => ({ outcome, causes: findings.map(({ cause }) => cause) });
  const { atFirst, answered } = auditsOf(payday);
  return {
    kind: payday.kind,
    isWithinNoise: payday.isWithinNoise,
    atFirst: judged(atFirst),
    answered: judged(answered),
  };
}

/** Audits about `count` short stubs and as many correct ones, shared equally among their kinds. */
export function simulate(seed: number, count: number): Record<Measure['of'], Result[]> {
  const random = seeded(seed);
  const repeated = <Kind>(kinds: Kind[]) =>
    kinds.flatMap((kind) => Array<Kind>(Math.ceil(count / kinds.length)).fill(kind));
  return {
    short: repeated(MISTAKES).map((kind) => resultOf(shortPayday(kind, random))),
    correct: repeated(CORRECT).map((kind) => resultOf(correctPayday(kind, random))),
  };
}
