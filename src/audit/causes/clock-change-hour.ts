import { offsetOf, punchFrom, wallTimeOf } from '../../model/punch';
import { endedEarlier, withShifts, type TimeCause, type TimeSuspect } from './suspect';

/** The night that the clocks go back is paid by the wall clock, or as if it had ended an hour sooner. */
export const clockChangeHour: TimeCause = ({ shifts }) =>
  shifts.flatMap((shift) => {
    const minutes = offsetOf(shift.start) - offsetOf(shift.end);
    if (minutes <= 0) return [];
    const byWallClock = { ...shift, end: punchFrom(wallTimeOf(shift.end), offsetOf(shift.start)) };
    return [byWallClock, endedEarlier(shift, minutes)].map((paid): TimeSuspect => ({
      reason: { cause: 'clockChangeHour' },
      shifts: [shift],
      minutes,
      alter: (log) => withShifts(log, (other) => (other === shift ? paid : other)),
    }));
  });
