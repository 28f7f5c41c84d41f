import { MINUTES_PER_DAY, modulo } from '../../../model/calendar';
import { HALF_DAY, type TimedMoment, type WrittenTime } from '../cells/moment';
import { excerptOf } from '../cells/text';
import type { Asked, Fault } from '../entry';
import { ANSWERS } from '../reading';
import type { Context } from './habits';
import { valuesIn } from './layout';
import type { Line } from './read-line';

const EARLIEST_START = { daytime: 5 * 60, evening: HALF_DAY };
/** Past this, "9:00 to 5:30" is likelier a slip than a shift. */
const LONGEST_LIKELY = 16 * 60;
/** The readings are 12 hours apart, so stated hours tell them apart whatever the breaks. */
const NEAR = 4 * 60;

const isOpen = ({ clock }: WrittenTime): boolean => clock === 'bare' || clock === 'padded';

/** The first time of day, from `earliest` on, that it could mean. */
export function nextShowing(punch: TimedMoment, earliest: number): TimedMoment {
  if (!isOpen(punch.time)) return punch;
  const minutes = modulo(earliest + modulo(punch.time.minutes - earliest, HALF_DAY), MINUTES_PER_DAY);
  return { ...punch, time: { ...punch.time, minutes } };
}

function startingFrom(earliest: number, punches: readonly TimedMoment[]): TimedMoment[] {
  let next = earliest;
  return punches.map((punch, place) => {
    const settled = nextShowing(punch, next);
    // "7 to 7" is twelve hours, but work may resume in the minute it stopped.
    next = settled.time.minutes + (place % 2 === 0 ? 1 : 0);
    return settled;
  });
}

const lengthOf = (punches: readonly TimedMoment[]): number =>
  punches.reduce(
    (total, { time }, place) =>
      total + modulo(time.minutes - (punches[place - 1]?.time ?? time).minutes, MINUTES_PER_DAY),
    0,
  );

/** Settles the half of the day for each time that does not give it. */
export function settleAmPm(
  { punches, row }: Line,
  stated: number | undefined,
  { habits, choices, layout }: Context,
): TimedMoment[] | Fault | Asked {
  const start = punches[0]?.time;
  if (!start || !punches.some(({ time }) => isOpen(time))) return punches;
  const fitsStated = (reading: TimedMoment[]) => stated !== undefined && Math.abs(lengthOf(reading) - stated) <= NEAR;

  if (punches.some(({ time }) => time.clock === 'amPm')) {
    const [am, pm] = [startingFrom(0, punches), startingFrom(HALF_DAY, punches)];
    const shorter = lengthOf(pm) > 0 && (lengthOf(pm) < lengthOf(am) || lengthOf(am) === 0) ? pm : am;
    return [shorter, am, pm, punches].find(fitsStated) ?? shorter;
  }
  if (habits.clock === 'daytime' || habits.clock === 'evening')
    return startingFrom(EARLIEST_START[habits.clock], punches);
  if (choices.clock) return punches;

  const shortest = startingFrom(start.minutes, punches);
  const wraps = lengthOf(shortest) < lengthOf(punches);
  const isBare = punches.some(({ time }) => time.clock === 'bare' && time.minutes < 10 * 60);
  if (habits.clock === 'twentyFourHour') {
    if (!wraps || fitsStated(punches)) return punches;
    if (fitsStated(shortest)) return shortest;
    return isBare && lengthOf(punches) > LONGEST_LIKELY ? { reason: 'amOrPm' } : punches;
  }
  const isDoubtful =
    wraps ||
    (start.clock === 'bare' &&
      (habits.usesAmPm || start.minutes < EARLIEST_START.daytime || lengthOf(shortest) === HALF_DAY));
  if (!isDoubtful) return punches;
  const text = excerptOf(
    valuesIn(row, [...layout.fields('times'), ...layout.fields('start'), ...layout.fields('end')]),
  );
  return { question: { code: 'clock', options: ANSWERS.clock, text } };
}
