import type { DateRange, IsoDate } from '../model/calendar';
import { addUp, groupBy } from '../model/lists';
import { earned, type Log } from '../model/log';
import { asShown, sum, type Money } from '../model/money';
import { punchDate } from '../model/punch';
import type { ShiftTimes } from '../model/shift';
import { price } from '../pay/price';
import { totalsOf } from '../pay/totals';
import { changesIn, pairUp, timesOf, withChange, type Change, type Pair } from './timecard-pairs';

export interface Difference extends Change {
  /** The pay that it costs, overtime included; negative when it adds pay. */
  worth: Money;
}

export type ComparedShift = Pair & { differences: Difference[] };

/** A difference that keeps falling against the worker: the start is later on `count` of `outOf` shifts. */
export interface Pattern {
  kind: 'startLater' | 'endEarlier' | 'breakAdded';
  count: number;
  outOf: number;
  minutes: number;
}

export interface TimecardCheck {
  /** Each day that either record has, oldest first. */
  days: { date: IsoDate; shifts: ComparedShift[] }[];
  patterns: Pattern[];
  /** The sums of all the differences. */
  minutes: number;
  worth: Money;
}

const PATTERN_OF = { start: 'startLater', end: 'endEarlier', breaks: 'breakAdded' } as const;

/** A pattern touches three shifts or more and at least half of them, and seldom goes the other way. */
function patternsIn(compared: ComparedShift[]): Pattern[] {
  const outOf = compared.filter(({ shift, entry }) => shift && entry).length;
  const differences = compared.flatMap((pair) => pair.differences);
  return (['start', 'end', 'breaks'] as const).flatMap((kind) => {
    const all = differences.filter((difference) => difference.kind === kind);
    const losses = all.filter(({ minutes }) => minutes > 0);
    const count = losses.length;
    if (count < 3 || count * 2 < outOf || count < all.length * 0.85) return [];
    return { kind: PATTERN_OF[kind], count, outOf, minutes: addUp(losses, ({ minutes }) => minutes) };
  });
}

/**
 * Sets the employer's entries against the log, which must hold whole weeks. Each difference is priced on top of the
 * earlier ones, so that no hour of overtime is claimed twice and they add up to the whole.
 */
export function checkTimecard(log: Log, period: DateRange, entries: readonly ShiftTimes[]): TimecardCheck {
  let { shifts } = earned(log);
  const grossNow = () => asShown(totalsOf(price({ ...log, shifts })).gross, log.job.currency);
  let gross = grossNow();

  const compared = pairUp(shifts, entries, period).map((pair) => ({
    ...pair,
    differences: changesIn(pair).map((change) => {
      const before = gross;
      shifts = withChange(shifts, pair, change);
      gross = grossNow();
      return { ...change, worth: before.sub(gross) };
    }),
  }));

  const differences = compared.flatMap((pair) => pair.differences);
  const days = groupBy(compared, (pair) => punchDate(timesOf(pair).start));
  return {
    days: [...days].map(([date, pairs]) => ({ date, shifts: pairs })),
    patterns: patternsIn(compared),
    minutes: addUp(differences, ({ minutes }) => minutes),
    worth: sum(differences.map(({ worth }) => worth)),
  };
}
