import { exact, sum, type Money } from '../model/money';
import { amountOf, extraOf, isPastLimit, type HolidayCreditLine, type Workweek } from './line';
import { addMinutes, hourlyOver, type Tally } from './tally';

export function regularRateOf({ lines, minutes }: Workweek): Money {
  const straightTime: Tally = new Map();
  for (const line of lines) {
    if (line.kind === 'differential') {
      if (!line.creditable) addMinutes(straightTime, line.rate, line.minutes);
    } else {
      addMinutes(straightTime, line.rate, line.minutes);
      if (line.shift.tipCredit !== null) addMinutes(straightTime, exact(line.shift.tipCredit), line.minutes);
    }
  }
  return hourlyOver(straightTime, minutes);
}

const isCreditable = (line: Workweek['lines'][number]): boolean => line.kind === 'differential' && line.creditable;

/** Holiday pay left out of the regular rate counts toward the week's overtime extra. It is dated with the last overtime. */
export function holidayCreditOf(week: Workweek): HolidayCreditLine | undefined {
  if (!week.lines.some(isCreditable)) return undefined;
  const overtime = week.lines.filter(isPastLimit);
  if (overtime.length === 0) return undefined;
  return {
    kind: 'holidayCredit',
    day: Math.max(...overtime.map((line) => line.day)),
    week,
    holidayPay: sum(week.lines.filter(isCreditable).map(amountOf)),
    overtimeExtra: sum(overtime.map((line) => extraOf(line).mul(line.minutes, 60))),
  };
}
