import { addUp } from '../model/lists';
import type { Log } from '../model/log';
import { breakLength, isTimed, type Shift } from '../model/shift';
import { punchAt } from '../model/zone';
import { paidTimeAt } from './job-pay';
import { price } from './price';
import { totalsOf } from './totals';

/** Whether the pay would differ if a shift's minutes-only breaks fell at its start or its end, and not in its middle. */
export function breakGuessMatters(log: Log, shift: Shift): boolean {
  const timed = shift.breaks.filter(isTimed);
  const minutes = addUp(shift.breaks, breakLength) - addUp(timed, breakLength);
  if (minutes === 0) return false;

  const others = log.shifts.filter(({ id }) => id !== shift.id);
  const totalsWith = (version: Shift) => totalsOf(price({ ...log, shifts: [...others, version] }));
  const guessed = totalsWith(shift);
  const { start, end } = paidTimeAt(log.job, shift);
  return [start, end - minutes].some((from) => {
    const pause = { start: punchAt(from, shift.zone), end: punchAt(from + minutes, shift.zone) };
    const moved = totalsWith({ ...shift, breaks: [...timed, pause] });
    return moved.netMinutes === guessed.netMinutes && !moved.gross.equals(guessed.gross);
  });
}
