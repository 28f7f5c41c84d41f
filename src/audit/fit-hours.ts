import { dayOf } from '../model/calendar';
import { addUp } from '../model/lists';
import { BANDS, isShiftLine, type Band } from '../pay/line';
import { rowOf } from '../pay/totals';
import { offStep, surpriseAt, type Noise } from './noise';
import { shiftsOf, type Payroll } from './payroll';
import { minutesOver, netMinutesOver, type Reading } from './reading';

/** Hours printed to two decimals are within this many minutes of the truth. */
export const PRINTING_MINUTES = 0.301;

export interface HoursFit {
  /** How many more minutes the stub has. */
  over: number;
  /** Minutes that the stub has in another band. */
  moved: number;
  /** Whether the hours worked agree, and whether their split into bands does. */
  total: 'exact' | 'near' | null;
  bands: 'exact' | 'near' | null;
}

export function fitHours(reading: Reading, payroll: Payroll, { reach, step, remainder, isAssumed }: Noise): HoursFit {
  const offs = BANDS.map((band) => minutesOver(reading, payroll, band));
  const over = addUp(offs, Number);
  const moved = (addUp(offs, Math.abs) - Math.abs(over)) / 2;
  const figures = addUp(BANDS, (band) => reading.earnings.filter(({ kind }) => kind === band).length);
  // Whole minutes print within 0.2 of the truth, and a whole minute's difference must never pass as printing.
  const printing = Math.max(PRINTING_MINUTES, 0.201 * (figures || BANDS.length));
  const isInSteps = (minutes: number) => step === 1 || offStep(minutes, step) <= printing;

  const isExact = !isAssumed && Math.abs(over + (remainder ?? 0)) <= (remainder === undefined ? printing : 0.01);
  const total = isExact ? 'exact' : Math.abs(over) <= reach + printing && isInSteps(over) ? 'near' : null;
  if (isExact && moved <= (remainder === undefined ? printing : 1)) return { over, moved, total, bands: 'exact' };
  const areBandsNear = total !== null && Math.abs(over) + moved <= reach + printing && offs.every(isInSteps);
  return { over, moved, total, bands: areBandsNear ? 'near' : null };
}

/** For each band, how many shifts would change it by being a minute longer. */
function shiftsFeeding({ hours, period }: Payroll): Record<Band, number> {
  const counts = { regular: 0, overtime: 0, double: 0 };
  const fullWeeks = new Set(
    hours.filter(({ limit, kind }) => limit === 'weekly' && kind !== 'regular').map(({ week }) => week),
  );
  for (const [index, { shift, kind, week }] of hours.entries()) {
    if (hours[index + 1]?.shift !== shift) counts[kind === 'regular' && fullWeeks.has(week) ? 'overtime' : kind]++;
  }
  // Shifts before the period decide where its first overtime starts.
  const first = dayOf(period.from);
  const earlier = addUp([...fullWeeks], ({ lines }) => shiftsOf(lines.filter(({ day }) => day < first)).length);
  return { ...counts, regular: counts.regular + earlier, overtime: counts.overtime + earlier };
}

/** Lines that rounding would have left in whole steps, and that are not. */
function linesOutOfStep({ earnings }: Reading, { lines }: Payroll, step: number): number {
  const uneven = new Set<string>(lines.filter((line) => isShiftLine(line) && line.minutes % step !== 0).map(rowOf));
  const even = earnings.filter(({ kind }) => [...BANDS, 'premium'].includes(kind) && !uneven.has(kind));
  return even.filter(({ minutes }) => offStep(minutes ?? 0, step) > PRINTING_MINUTES).length;
}

const SURPRISE_OUT_OF_STEP = 3;

/** How unlikely it is that noise alone made the stub's hours: the negative logarithm of the probability. */
export function surpriseAtBands(reading: Reading, payroll: Payroll, noise: Noise): number {
  const feeding = shiftsFeeding(payroll);
  const shifts = Math.max(1, payroll.shifts.length);
  const atBands = addUp(BANDS, (band) => {
    // A shift that ends near a limit can spill into a band that nothing feeds.
    const deviation = noise.deviation * Math.sqrt((feeding[band] || 2) / shifts);
    const off = minutesOver(reading, payroll, band) - (noise.mean * feeding[band]) / shifts;
    return feeding[band] === 0 && Math.abs(off) < 1 ? 0 : surpriseAt(off, { ...noise, deviation });
  });
  if (!noise.chanceOf) return atBands;
  const over = netMinutesOver(reading, payroll);
  const atSplit = Math.max(0, atBands - surpriseAt(over - noise.mean, noise));
  return atSplit - Math.log(noise.chanceOf(over)) + SURPRISE_OUT_OF_STEP * linesOutOfStep(reading, payroll, noise.step);
}
