import { dateFrom, monthOf, partsOf, type DateRange } from '../model/calendar';
import type { Job } from '../model/job';
import { earned } from '../model/log';
import type { Entries, Setup } from '../model/setup';
import { federalPremium, isUs } from './federal';
import { doubleCounted, isWorked, priceJob } from './job-pay';
import { datedWithin, totalsOf } from './totals';

export const datesOfYear = (year: number): DateRange => ({ from: dateFrom(year, 1, 1), to: dateFrom(year, 12, 31) });

/** One job's calendar year, by the dates on which the pay was earned. Months with no pay are left out. */
export function yearOf(job: Job, setup: Setup, entries: Entries, year: DateRange) {
  const pay = priceJob(job, setup, entries);
  const lines = datedWithin(pay.lines, year);
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = monthOf(dateFrom(partsOf(year.from).year, index + 1, 1));
    const own = datedWithin(lines, month);
    return { ...month, lines: own, ...totalsOf(own) };
  });
  return {
    lines,
    totals: totalsOf(lines),
    months: months.filter((month) => month.lines.length > 0),
    federal: job.terms.some(isUs) ? federalPremium(earned(pay.log), year) : undefined,
    countedTwice: doubleCounted(datedWithin(pay.shifts, year).filter(isWorked), setup),
  };
}
