import { dayOf, MINUTES_PER_DAY, modulo, weekdayOf, type Day } from '../model/calendar';
import { differentialTermsAt, type Differential, type DifferentialTerms } from '../model/differential';
import { exact, type Money } from '../model/money';
import { minutesOf } from '../model/punch';
import { lengthOf, type Stretch } from './paid-time';
import type { Rules } from './rules';
import type { Slice } from './slice';

/** A differential's terms in the engine's units, read once for all the shifts that they cover. */
interface Offer {
  terms: DifferentialTerms;
  /** The window, as minutes after midnight and minutes long. */
  opens: number;
  length: number;
  dates: Day[];
  /** What it adds to each rate. Equal rates give the same object, as a `Tally` needs. */
  hourlyAt: Map<Money, Money>;
}

function offerOf(terms: DifferentialTerms): Offer {
  const opens = minutesOf(terms.windowStart ?? '00:00');
  const length = modulo(minutesOf(terms.windowEnd ?? '00:00') - opens, MINUTES_PER_DAY) || MINUTES_PER_DAY;
  return { terms, opens, length, dates: terms.dates.map(dayOf), hourlyAt: new Map() };
}

const opensOn = ({ terms, dates }: Offer, day: Day): boolean =>
  dates.length > 0 ? dates.includes(day) : terms.days.includes(weekdayOf(day));

function minutesInWindows(offer: Offer, stretches: Stretch[]): number {
  const { opens, length } = offer;
  let covered = 0;
  for (const stretch of stretches) {
    const start = stretch.start + stretch.offset;
    const end = stretch.end + stretch.offset;
    for (let day = Math.floor((start - opens) / MINUTES_PER_DAY); day * MINUTES_PER_DAY + opens < end; day++) {
      const opening = day * MINUTES_PER_DAY + opens;
      const shared = Math.min(end, opening + length) - Math.max(start, opening);
      if (shared > 0 && opensOn(offer, day)) covered += shared;
    }
  }
  return covered;
}

function minutesCovered({ id }: Differential, offer: Offer, { shift, stretches }: Slice): number {
  if (shift.differentialsOn.includes(id)) return lengthOf(stretches);
  return offer.terms.manualOnly || shift.differentialsOff.includes(id) ? 0 : minutesInWindows(offer, stretches);
}

function addedTo(rate: Money, { terms, hourlyAt }: Offer): Money {
  let hourly = hourlyAt.get(rate);
  if (!hourly) {
    hourly = terms.kind === 'percent' ? rate.mul(exact(terms.value)).div(100) : exact(terms.value);
    hourlyAt.set(rate, hourly);
  }
  return hourly;
}

const creditsHolidayRates = ({ terms, set }: Rules): boolean =>
  terms.base === 'regularRate' && !set.holidayRateIsOrdinary;

/** Gives a function that adds what the differential pays on a slice to the lines of its workweek. */
export function differentialPricer(differential: Differential): (slice: Slice) => void {
  let offer: Offer | undefined;
  return (slice) => {
    const { shift, day, week } = slice;
    const terms = differentialTermsAt(differential, shift.start);
    if (!terms) return;
    if (offer?.terms !== terms) offer = offerOf(terms);
    const minutes = minutesCovered(differential, offer, slice);
    if (minutes === 0) return;
    const rate = addedTo(slice.rate, offer);
    const creditable = terms.specialDay && creditsHolidayRates(slice.rules) && rate.mul(2).gte(slice.rate);
    week.lines.push({ kind: 'differential', day, shift, minutes, rate, differential, terms, creditable });
  };
}
