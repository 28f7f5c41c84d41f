import { addUp } from '../model/lists';
import { wallTimeOf, type WallTime } from '../model/punch';
import { isTimed, type Shift } from '../model/shift';

/** How a stub's minutes may stray from a payroll's, because the log is a little off the time clock. */
export interface Noise {
  mean: number;
  deviation: number;
  /** The most that a near fit allows. */
  reach: number;
  /** The minutes stray by whole steps. */
  step: number;
  /** The true chance of straying so far in all, where a bell curve is a poor guide. */
  chanceOf?: (minutes: number) => number;
  /** The part of a minute that a cause takes and the engine cannot. An exact fit must show just that. */
  remainder?: number;
  /** The cause already supposes a slip, so no fit of it is exact. */
  isAssumed?: boolean;
}

export const NOISE_MINUTES_PER_SHIFT = 3;

/** How far a logged punch is taken to be from the clock's. Two such punches make a deviation of two minutes. */
const SLIPS = [-2, -1, 0, 1, 2];

export const clockNoise = (shiftCount: number): Noise => ({
  mean: 0,
  deviation: 2 * Math.sqrt(Math.max(1, shiftCount)),
  reach: NOISE_MINUTES_PER_SHIFT * shiftCount + 1,
  step: 1,
});

/** How far some minutes are from a whole number of steps. */
export const offStep = (minutes: number, step: number): number => Math.abs(minutes - Math.round(minutes / step) * step);

export interface Rounding {
  step: number;
  start: (wall: WallTime) => WallTime;
  end: (wall: WallTime) => WallTime;
}

/** The chance that some punches, each as likely to make any of its moves, move this many minutes in all. */
function chanceOfMoving(minutes: number, punches: number[][]): number {
  let chances = new Map([[0, 1]]);
  for (const moves of punches) {
    const next = new Map<number, number>();
    for (const [total, chance] of chances) {
      for (const move of moves) next.set(total + move, (next.get(total + move) ?? 0) + chance / moves.length);
    }
    chances = next;
  }
  return chances.get(minutes) ?? 0;
}

/** A log can be further off than `SLIPS`. */
const LEAST_CHANCE = 0.001;

/** Under rounding, a slip of a minute changes nothing, or else a whole step. */
export function roundingNoise(shifts: readonly Shift[], { step, start, end }: Rounding): Noise {
  const movesOf = (round: Rounding['start'], wall: WallTime, sign: number) =>
    SLIPS.map((slip) => sign * (round(wall + slip) - round(wall)));
  const punches = shifts
    .flatMap((shift) => [movesOf(start, wallTimeOf(shift.start), -1), movesOf(end, wallTimeOf(shift.end), 1)])
    .filter((moves) => moves.some(Boolean));
  const average = (values: number[]) => addUp(values, Number) / values.length;
  const mean = addUp(punches, average);
  const variance = addUp(punches, (moves) => average(moves.map((move) => move ** 2)) - average(moves) ** 2);
  const deviation = Math.max(Math.sqrt(variance), step / 4);
  // Clocked breaks add odd minutes. With no whole steps to vouch for it, rounding gets only the usual allowance.
  if (shifts.some(({ breaks }) => breaks.some(isTimed))) return { ...clockNoise(shifts.length), mean, deviation };
  const chanceOf = (minutes: number) =>
    Math.max(LEAST_CHANCE, chanceOfMoving(Math.round(minutes / step) * step, punches));
  return { mean, deviation, reach: Math.abs(mean) + 3.5 * deviation, step, chanceOf };
}

/** How unlikely it is that noise alone moved this many minutes: the negative logarithm of its probability. */
export const surpriseAt = (minutes: number, { deviation, step }: Noise): number =>
  (minutes / deviation) ** 2 / 2 + Math.max(0, Math.log((Math.sqrt(2 * Math.PI) * deviation) / step));
