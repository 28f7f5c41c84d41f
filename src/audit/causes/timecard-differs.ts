import { addUp } from '../../model/lists';
import { wallTimeOf } from '../../model/punch';
import type { Reason } from '../finding';
import { clockNoise, NOISE_MINUTES_PER_SHIFT } from '../noise';
import { changesIn, pairUp, withChange, type Change, type Pair } from '../timecard-pairs';
import type { TimeCause } from './suspect';

/** Small differences that fall both ways are noise, or rounding when the employer's punches are all on a step. */
function reasonFor(pairs: Pair[], changes: Change[]): Reason {
  const lost = addUp(changes, ({ minutes }) => minutes);
  const areWithin = (limit: number) =>
    changes.every(
      ({ kind, minutes }) => Math.abs(minutes) <= (kind === 'breaks' ? NOISE_MINUTES_PER_SHIFT + 1 : limit),
    );
  const isOn = (step: number) =>
    pairs.every(({ entry }) => entry && wallTimeOf(entry.start) % step === 0 && wallTimeOf(entry.end) % step === 0);

  if (areWithin(NOISE_MINUTES_PER_SHIFT) && lost <= 3 * clockNoise(pairs.length).deviation)
    return { cause: 'clockNoise' };
  const step = [15, 6, 5].find((each) => isOn(each) && areWithin(each / 2 + 2) && lost < (each / 2) * pairs.length);
  return step ? { cause: 'evenRounding', step } : { cause: 'timecardDiffers' };
}

/** Payroll paid the employer's own record. One with more time than the log shows the log to be incomplete instead. */
export const timecardDiffers: TimeCause = ({ log, period }, { input: { timecard = [] } }) => {
  if (timecard.length === 0) return [];
  const pairs = pairUp(log.shifts, timecard, period);
  const changes = pairs.flatMap((pair) => changesIn(pair).map((change) => ({ ...change, pair })));
  if (changes.length === 0) return [];
  return [
    {
      reason: reasonFor(pairs, changes),
      shifts: [...new Set(changes.flatMap(({ pair }) => pair.shift ?? []))],
      minutes: addUp(changes, ({ minutes }) => minutes),
      alter: (given) => ({
        ...given,
        shifts: changes.reduce((shifts, change) => withChange(shifts, change.pair, change), given.shifts),
      }),
    },
  ];
};
