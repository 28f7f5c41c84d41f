import type { RoundingMinutes } from '../../model/job';
import { addUp } from '../../model/lists';
import { wallTimeOf } from '../../model/punch';
import type { Shift } from '../../model/shift';
import { roundingNoise, type Rounding } from '../noise';
import type { Payroll } from '../payroll';
import { movedPunch, withShifts, withTerms, type TimeCause } from './suspect';

/** The quarter hour is the usual step. Even rounding to it can look like one-way rounding to a finer one. */
const RARITIES: { step: RoundingMinutes; even: number; oneWay: number }[] = [
  { step: 15, even: 2, oneWay: 0.5 },
  { step: 6, even: 3, oneWay: 1.8 },
  { step: 5, even: 3, oneWay: 1.8 },
];

function toNearest(step: number): Rounding {
  const round = (wall: number) => Math.round(wall / step) * step;
  return { step, start: round, end: round };
}

const inward = (step: number): Rounding => ({
  step,
  start: (wall) => Math.ceil(wall / step) * step,
  end: (wall) => Math.floor(wall / step) * step,
});

function moveOf(shift: Shift, side: 'start' | 'end', rounding: Rounding): number {
  const wall = wallTimeOf(shift[side]);
  return rounding[side](wall) - wall;
}

function effectOf(rounding: Rounding, { shifts, hours }: Payroll) {
  const lostTo = (way: Rounding) => addUp(shifts, (shift) => moveOf(shift, 'start', way) - moveOf(shift, 'end', way));
  const jobStep = hours[0]?.rules.terms.roundingMinutes ?? 0;
  return {
    shifts: shifts.filter((shift) => moveOf(shift, 'start', rounding) !== 0 || moveOf(shift, 'end', rounding) !== 0),
    minutes: lostTo(rounding) - (jobStep === 0 ? 0 : lostTo(toNearest(jobStep))),
    noise: roundingNoise(shifts, rounding),
  };
}

export const evenRounding: TimeCause = (payroll) =>
  RARITIES.flatMap(({ step, even: rarity }) => {
    const effect = effectOf(toNearest(step), payroll);
    if (effect.shifts.length === 0) return [];
    return {
      reason: { cause: 'evenRounding', step },
      rarity,
      alter: (log) => withTerms(log, { roundingMinutes: step }),
      ...effect,
    };
  });

export const oneWayRounding: TimeCause = (payroll) =>
  RARITIES.flatMap(({ step, oneWay: rarity }) => {
    const rounding = inward(step);
    const effect = effectOf(rounding, payroll);
    // Times logged on the step show no loss, and slips alone would then explain any round shortfall.
    if (effect.minutes <= Math.abs(effect.noise.mean)) return [];
    const rounded = (shift: Shift): Shift => ({
      ...shift,
      start: movedPunch(shift, 'start', moveOf(shift, 'start', rounding)),
      end: movedPunch(shift, 'end', moveOf(shift, 'end', rounding)),
    });
    return {
      reason: { cause: 'oneWayRounding', step },
      rarity,
      alter: (log) => withTerms(withShifts(log, rounded), { roundingMinutes: 0 }),
      ...effect,
    };
  });
