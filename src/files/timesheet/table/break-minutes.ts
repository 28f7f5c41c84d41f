import { addUp } from '../../../model/lists';
import { minutesIn, type Length, type Unit } from '../cells/length';
import { agrees, LONGEST_GAP, type Asked, type Fault } from '../entry';
import { ANSWERS } from '../reading';
import { SURELY_MINUTES, type Habits } from './habits';
import type { Line } from './read-line';

/** A break's length may be rounded to a quarter of an hour when its punches are not. */
const ROUNDING_SLACK = 7;

/** No break lasts this many minutes. */
const SURELY_SECONDS = 600;

function unitOf({ amount }: Length, whenSmall: Unit, hoursUnit: Unit): Unit {
  if (amount >= SURELY_SECONDS || (hoursUnit === 'seconds' && amount > LONGEST_GAP)) return 'seconds';
  return amount >= SURELY_MINUTES ? 'minutes' : Number.isInteger(amount) ? whenSmall : 'hours';
}

/**
 * The minutes of break that a line gives beyond the `timed` ones. `unexplained` is what the file's hours leave over
 * once those are taken out.
 */
export function untimedMinutes(
  { breaks }: Line,
  timed: number,
  unexplained: number | undefined,
  { breakUnit, hoursUnit }: Habits,
): { minutes: number } | Fault | Asked {
  const lengths = breaks.flatMap((pause) => (Array.isArray(pause) ? [] : pause));
  const totalIn = (whenSmall: Unit) =>
    addUp(lengths, (length) => minutesIn(length, unitOf(length, whenSmall, hoursUnit)));
  const [likely, other = likely] = (breakUnit ? [breakUnit] : ANSWERS.breakUnit).map(totalIn);
  // Hours that leave nothing over may just count the break in, so they can vouch only for the longer reading.
  const total = likely === other || (other && (agrees(other, unexplained) || other === timed)) ? other : undefined;
  if (total === undefined) {
    return {
      question: { code: 'breakUnit', options: ANSWERS.breakUnit, text: lengths.map(({ amount }) => amount).join(', ') },
    };
  }

  if (timed === 0) return { minutes: total };
  if (total === 0) return { minutes: 0 };
  // Beside timed breaks, a length may repeat them, count them in or be a further break.
  const [nearest] = [0, Math.max(0, total - timed), total].filter(
    (minutes) => Math.abs(minutes - (unexplained ?? NaN)) <= ROUNDING_SLACK,
  );
  if (nearest !== undefined) return { minutes: nearest };
  if (Math.abs(total - timed) <= ROUNDING_SLACK) return { minutes: 0 };
  return { reason: 'breakMisfit' };
}
