import { dateOf, MINUTES_PER_DAY, modulo, weekdayOf, type Day } from '../model/calendar';
import { differentialTermsAt, type Differential, type DifferentialTerms } from '../model/differential';
import { exact, type Money } from '../model/money';
import { minutesOf } from '../model/punch';
import type { DifferentialLine, Workweek } from './line';
import type { Rules } from './rules';
import type { Slice } from './slice';

const opensOn = ({ days, dates }: DifferentialTerms, day: Day): boolean =>
  dates.length > 0 ? dates.includes(dateOf(day)) : days.includes(weekdayOf(day));

function minutesInWindows(terms: DifferentialTerms, { start, minutes }: Slice): number {
  const opens = minutesOf(terms.windowStart ?? '00:00');
  const length = modulo(minutesOf(terms.windowEnd ?? '00:00') - opens, MINUTES_PER_DAY) || MINUTES_PER_DAY;
  const end = start + minutes;
  let covered = 0;
  for (let day = Math.floor((start - opens) / MINUTES_PER_DAY); day * MINUTES_PER_DAY + opens < end; day++) {
    const opening = day * MINUTES_PER_DAY + opens;
    const shared = Math.min(end, opening + length) - Math.max(start, opening);
    if (shared > 0 && opensOn(terms, day)) covered += shared;
  }
  return covered;
}

function minutesCovered({ id }: Differential, terms: DifferentialTerms, slice: Slice): number {
  if (slice.shift.differentialsOn.includes(id)) return slice.minutes;
  return terms.manualOnly || slice.shift.differentialsOff.includes(id) ? 0 : minutesInWindows(terms, slice);
}

const creditsHolidayRates = ({ terms, set }: Rules): boolean =>
  terms.base === 'regularRate' && !set.holidayRateIsOrdinary;

/** Prices one differential over slices that come in time order. */
export class DifferentialPricer {
  private readonly percents = new Map<DifferentialTerms, Map<Money, Money>>();
  private latest: DifferentialLine | undefined;

  constructor(private readonly differential: Differential) {}

  add(slice: Slice, week: Workweek): void {
    const { differential, latest } = this;
    const { shift, day } = slice;
    const terms = differentialTermsAt(differential, shift.start);
    const minutes = terms ? minutesCovered(differential, terms, slice) : 0;
    if (!terms || minutes === 0) return;
    if (latest?.shift === shift && latest.day === day) {
      latest.minutes += minutes;
      return;
    }
    const rate = terms.kind === 'percent' ? this.percentOf(slice.rate, terms) : exact(terms.value);
    const creditable = terms.specialDay && creditsHolidayRates(slice.rules) && rate.mul(2).gte(slice.rate);
    this.latest = { kind: 'differential', day, shift, minutes, rate, differential, terms, creditable };
    week.lines.push(this.latest);
  }

  /** Equal operands give the same object, as a `Tally` needs. */
  private percentOf(rate: Money, terms: DifferentialTerms): Money {
    const known = this.percents.get(terms) ?? new Map<Money, Money>();
    let hourly = known.get(rate);
    if (!hourly) {
      hourly = rate.mul(exact(terms.value)).div(100);
      this.percents.set(terms, known.set(rate, hourly));
    }
    return hourly;
  }
}
