import type { RoundingMinutes } from '../model/job';
import { breakLength, elapsedMinutes, isOverADay, isTimed, sharedMinutes, type ShiftTimes } from '../model/shift';
import { paidTimeOf } from '../pay/paid-time';

export type TimesProblem =
  | { code: 'endNotAfterStart' | 'overADay' | 'nothingPaid' }
  | { code: 'breakEmpty' | 'breakOutside' | 'breaksOverlap'; breakIndex: number };

/** Why these times cannot be saved as a shift, whether they were typed, clocked, copied or imported. */
export function timesProblem(times: ShiftTimes, rounding: RoundingMinutes = 0): TimesProblem | undefined {
  if (elapsedMinutes(times) <= 0) return { code: 'endNotAfterStart' };
  if (isOverADay(times)) return { code: 'overADay' };
  for (const [breakIndex, pause] of times.breaks.entries()) {
    if (breakLength(pause) <= 0) return { code: 'breakEmpty', breakIndex };
    if (!isTimed(pause)) continue;
    if (sharedMinutes(pause, times) < breakLength(pause)) return { code: 'breakOutside', breakIndex };
    const earlier = times.breaks.slice(0, breakIndex).filter(isTimed);
    if (earlier.some((other) => sharedMinutes(pause, other) > 0)) return { code: 'breaksOverlap', breakIndex };
  }
  return paidTimeOf(times, rounding).netMinutes > 0 ? undefined : { code: 'nothingPaid' };
}
