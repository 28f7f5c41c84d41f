import { addUp } from '../model/lists';
import { BANDS } from '../pay/line';
import { surpriseAt, type Noise } from './noise';
import type { Payroll } from './payroll';
import { minutesOver, type Reading } from './reading';

/** Hours printed to two decimals are within this many minutes of the truth. */
export const PRINTING_MINUTES = 0.301;

export interface HoursFit {
  /** How many more minutes the stub has. */
  over: number;
  /** Whether the hours worked agree, and whether their split into bands does. */
  total: 'exact' | 'near' | null;
  bands: 'exact' | 'near' | null;
  /** Minutes that the stub has in another band. */
  moved: number;
  /** For a near fit of the total alone, and of the bands too. */
  surprise: { total: number; bands: number };
}

export function fitHours(reading: Reading, payroll: Payroll, noise: Noise): HoursFit {
  const offs = BANDS.map((band) => minutesOver(reading, payroll, band));
  const over = addUp(offs, Number);
  const moved = (addUp(offs, Math.abs) - Math.abs(over)) / 2;
  const figures = addUp(BANDS, (band) => reading.earnings.filter(({ kind }) => kind === band).length);
  const printing = PRINTING_MINUTES * Math.max(2, figures);

  const { remainder, step, mean } = noise;
  const isExact = remainder === undefined ? Math.abs(over) <= printing : Math.abs(over + remainder) < 0.01;
  const isNear =
    Math.abs(over) <= noise.reach + printing && Math.abs(over - Math.round(over / step) * step) <= printing;
  const total = isExact ? 'exact' : isNear ? 'near' : null;
  const areBandsNear = total !== null && Math.abs(over) + moved <= noise.reach + printing;
  const strayed = Math.abs(over - mean);
  return {
    over,
    total,
    bands: isExact && moved <= printing ? 'exact' : areBandsNear ? 'near' : null,
    moved,
    surprise: { total: surpriseAt(strayed, noise), bands: surpriseAt(strayed + 2 * moved, noise) },
  };
}
