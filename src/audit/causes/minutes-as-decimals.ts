import { groupBy } from '../../model/lists';
import type { Shift } from '../../model/shift';
import type { HoursLine } from '../../pay/line';
import { clockNoise } from '../noise';
import { minutesIn, type Payroll } from '../payroll';
import type { Earning, Stub } from '../stub';
import { endedEarlier, withShifts, type TimeCause, type TimeSuspect } from './suspect';

const TOTALS = {
  line: ({ kind }: HoursLine) => kind,
  week: ({ week }: HoursLine) => week,
  shift: ({ shift }: HoursLine) => shift,
};

/** Read as hundredths, each odd minute is paid as 0.6 of one. */
const LOST_OF_A_MINUTE = 0.4;

/** The shift whose last minutes are among these lines, so that ending it earlier shortens them and no others. */
function shiftEnding(lines: [HoursLine, ...HoursLine[]], all: HoursLine[]): Shift {
  const endsIts = (part: 'week' | 'shift') => (line: HoursLine) => all[all.indexOf(line) + 1]?.[part] !== line[part];
  return (lines.find(endsIts('week')) ?? lines.find(endsIts('shift')) ?? lines[0]).shift;
}

function misreading(per: keyof typeof TOTALS, { hours, shifts }: Payroll): TimeSuspect {
  const cuts = new Map<Shift, number>();
  let lost = 0;
  for (const lines of groupBy<HoursLine, unknown>(hours, TOTALS[per]).values()) {
    const cutSoFar = Math.round(lost);
    lost += (minutesIn(lines) % 60) * LOST_OF_A_MINUTE;
    const shift = shiftEnding(lines, hours);
    cuts.set(shift, (cuts.get(shift) ?? 0) + Math.round(lost) - cutSoFar);
  }
  return {
    reason: { cause: 'minutesAsDecimals', per },
    shifts,
    minutes: lost,
    rarity: 1,
    noise: { ...clockNoise(shifts.length), remainder: lost - Math.round(lost) },
    alter: (log) => withShifts(log, (shift) => endedEarlier(shift, cuts.get(shift) ?? 0)),
  };
}

/** An amount that is not the printed hours times the rate came from true minutes. */
const paysPrintedHours = ({ minutes, rate, amount }: Earning): boolean =>
  minutes === null || !rate || !amount || Math.abs((Number(rate) * minutes) / 60 - Number(amount)) < 0.011;

const couldBeMisread = ({ earnings }: Stub): boolean =>
  earnings.filter(({ kind }) => kind === 'regular').every(paysPrintedHours);

/** 38:45 paid as 38.45 hours. */
export const minutesAsDecimals: TimeCause = (payroll, { reading }) =>
  couldBeMisread(reading)
    ? (['line', 'week', 'shift'] as const).map((per) => misreading(per, payroll)).filter(({ minutes }) => minutes >= 1)
    : [];
