import { addUp, groupBy } from '../model/lists';
import { BANDS, hourlyOf, type Band, type HoursLine } from '../pay/line';
import type { PayRow } from '../pay/totals';
import { PRINTING_MINUTES } from './fit-hours';
import type { Payroll } from './payroll';
import { minutesOver, netMinutesOver, type Reading } from './reading';
import { printedRates } from './stub';

// The figures here only decide what fits, so they are floats. Every amount that is shown comes from the engine.

/** Some of the stub's money against what a payroll would pay for the stub's own hours, so that only rates differ. */
export interface Balance {
  /** `null` is the whole stub. */
  row: PayRow | null;
  /** How much more the stub pays. */
  over: number;
  /** What the stub's rounding of hours, rates and cents can account for. */
  rounding: number;
  /** What each minute of noise can add to that, by falling under another rate or a differential. */
  perMinute: number;
}

/** A row as it is due, before the stub's money is set against it. */
type Due = Omit<Balance, 'row' | 'over'> & { row: PayRow; due: number };

const HALF_CENT = 0.005001;
const USUAL_MULTIPLIER = { regular: 1, overtime: 1.5, double: 2 };

const spreadOf = (values: number[]): number => (values.length > 0 ? Math.max(...values) - Math.min(...values) : 0);

const isWholeCents = (rate: number): boolean => Math.abs(rate * 100 - Math.round(rate * 100)) < 1e-6;

const isSameRate = (a: number, b: number): boolean => Math.abs(a - b) <= HALF_CENT;

const straightPay = (lines: HoursLine[]): number => addUp(lines, ({ rate, minutes }) => Number(rate) * minutes) / 60;

const ratesIn = ({ shifts }: Payroll): number[] => [...new Set(shifts.map(({ rate }) => Number(rate)))];

const differentialsIn = ({ lines }: Payroll) => lines.filter((line) => line.kind === 'differential');

function duesOf(reading: Reading, payroll: Payroll, cent: number): Due[] {
  const { isHalfTime } = reading;
  const netHours = payroll.netMinutes / 60 || 1;
  const differentials = differentialsIn(payroll);
  const premiumRate = addUp([...groupBy(differentials, (line) => line.differential).values()], ([line]) =>
    Number(line.rate),
  );
  const rateSpread = spreadOf(ratesIn(payroll));
  const tipCredit = Math.max(0, ...payroll.shifts.map((shift) => Number(shift.tipCredit)));
  const printing = (row: PayRow, hourly: number) =>
    (reading.earnings.filter(({ kind }) => kind === row).length || 1) * (cent + (hourly * PRINTING_MINUTES) / 60);

  function bandDue(band: Band): Due {
    const holdsAll = isHalfTime && band === 'regular';
    const isExtraOnly = isHalfTime && band !== 'regular';
    const lines = payroll.hours.filter(({ kind }) => holdsAll || kind === band);
    const hours = (holdsAll ? payroll.netMinutes : payroll.minutes[band]) / 60;
    const hoursOver = (holdsAll ? netMinutesOver(reading, payroll) : minutesOver(reading, payroll, band)) / 60;
    const pay = holdsAll ? straightPay(lines) : Number(payroll.pay[band]) - (isExtraOnly ? straightPay(lines) : 0);
    const usual = (straightPay(payroll.hours) / netHours) * (USUAL_MULTIPLIER[band] - Number(isExtraOnly));
    const hourly = hours > 0 ? pay / hours : usual;
    const due = {
      row: band,
      due: pay + hoursOver * hourly,
      rounding: printing(band, hourly),
      perMinute: rateSpread / 60,
    };
    if (band === 'regular') return isWholeCents(hourly) ? due : { ...due, rounding: due.rounding + HALF_CENT * hours };

    // Noise shifts a week's regular rate a little, and can start overtime whose rate the log does not show.
    const variety = rateSpread + premiumRate;
    const unsure = hours > 0 ? spreadOf(lines.map((line) => Number(hourlyOf(line)))) : variety + tipCredit;
    const bonus = Number(payroll.pay[band]) - addUp(lines, (line) => (Number(hourlyOf(line)) * line.minutes) / 60);
    return {
      ...due,
      // Payroll may round the regular rate, and then its multiple.
      rounding: due.rounding + (isWholeCents(hourly) ? 0 : 2 * HALF_CENT * hours),
      perMinute: (Math.max(rateSpread, unsure) + (variety * hours) / netHours + Math.abs(bonus) / (hours || 1)) / 60,
    };
  }

  const premiumHours = addUp(differentials, ({ rate, minutes }) => (isWholeCents(Number(rate)) ? 0 : minutes / 60));
  return [
    ...BANDS.filter((band) => [payroll.pay[band], reading.minutes[band], reading.rows?.[band]].some(Number)).map(
      bandDue,
    ),
    {
      row: 'premium',
      due: Number(payroll.pay.premium),
      rounding: printing('premium', premiumRate) + HALF_CENT * premiumHours,
      perMinute: premiumRate / 60,
    },
    { row: 'other', due: Number(payroll.pay.other), rounding: 2 * cent, perMinute: 0 },
  ];
}

/** Whether a printed rate is a shift's rate with its differentials in it, so that the stub needs no premium line. */
export function foldsPremiums(reading: Reading, payroll: Payroll): boolean {
  const rates = ratesIn(payroll);
  const strays = printedRates(reading).filter((printed) => !rates.some((rate) => isSameRate(rate, printed)));
  if (strays.length === 0) return false;
  return [...groupBy(differentialsIn(payroll), ({ shift }) => shift)].some(([shift, lines]) => {
    const premiums = [...lines.map(({ rate }) => Number(rate)), addUp(lines, ({ rate }) => Number(rate))];
    return premiums.some((premium) => strays.some((stray) => isSameRate(stray, Number(shift.rate) + premium)));
  });
}

/** Whether the stub itemises a rate that no shift has. A lone rate may be an average, which its amount will test. */
export function hasStrayRate(reading: Reading, payroll: Payroll): boolean {
  const printed = printedRates(reading);
  const rates = ratesIn(payroll);
  const isStray = (candidate: number) => !rates.some((rate) => isSameRate(rate, candidate));
  return printed.length > 1 && printed.some(isStray) && !foldsPremiums(reading, payroll);
}

export interface Balances {
  whole: Balance;
  /** Just `whole`, when the stub's money cannot be told apart by row. */
  parts: Balance[];
}

/** `cent` is the currency's smallest amount. */
export function balancesOf(reading: Reading, payroll: Payroll, cent: number): Balances {
  const { rows } = reading;
  const dues = duesOf(reading, payroll, cent);
  const whole = {
    row: null,
    over: (rows ? addUp(Object.values(rows), Number) : Number(reading.pay)) - addUp(dues, ({ due }) => due),
    rounding: addUp(dues, ({ rounding }) => rounding),
    perMinute: addUp(dues, ({ perMinute }) => perMinute),
  };
  // Noise in hours that were not entered shows only in the money.
  if (reading.minutes.double === null)
    whole.perMinute += Number(payroll.pay.double) / (payroll.minutes.double || 1) / 2;
  if (!rows || foldsPremiums(reading, payroll)) return { whole, parts: [whole] };
  return {
    whole,
    parts: dues.map(({ row, due, rounding, perMinute }) => ({
      row,
      over: Number(rows[row]) - due,
      rounding,
      perMinute,
    })),
  };
}

/** Each of these allows for some minutes of noise. */
export const isShort = ({ over, rounding, perMinute }: Balance, minutes: number): boolean =>
  -over > rounding + perMinute * minutes;

export const isOver = ({ over, rounding, perMinute }: Balance, minutes: number): boolean =>
  over > rounding + perMinute * minutes;

/** The whole agrees, and a row differs only where the same money is printed on another. */
export const isBalanced = ({ whole, parts }: Balances, minutes: number): boolean =>
  !isShort(whole, minutes) &&
  !isOver(whole, minutes) &&
  parts.some((part) => isShort(part, minutes)) === parts.some((part) => isOver(part, minutes));
