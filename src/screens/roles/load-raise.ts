import { repricedBy } from '../../logging/raise';
import { ALL_DATES, isWithin } from '../../model/calendar';
import { earned } from '../../model/log';
import { sum } from '../../model/money';
import { punchDate } from '../../model/punch';
import { widened } from '../../model/range';
import type { Role } from '../../model/role';
import { jobOf, logOf, withEntries, type Entries } from '../../model/setup';
import type { OnProgress } from '../../model/steps';
import { price } from '../../pay/price';
import { datedWithin, totalsOf } from '../../pay/totals';
import { sweep, type Books } from '../data/load';

/** A raise in the middle of a workweek lifts the regular rate of its earlier overtime too. */
const LONGEST_WORKWEEK_DAYS = 14;

/** The saved shifts that a change of a role's pay reaches, repriced, and the back pay that it comes to. */
export async function loadRaise(books: Books, before: Role, after: Role, onProgress?: OnProgress) {
  const { setup } = books;
  const changed = [
    ...after.pay.filter((pay) => !before.pay.includes(pay)),
    ...before.pay.filter((pay) => !after.pay.includes(pay)),
  ];
  const from = changed[0]?.from ?? ALL_DATES.from;
  const pieces = await sweep(
    books,
    widened({ ...ALL_DATES, from }, LONGEST_WORKWEEK_DAYS),
    (entries, piece) => {
      const grossOf = (some: Entries) =>
        totalsOf(datedWithin(price(earned(logOf(jobOf(setup, after), setup, some))), piece)).gross;
      const repriced = repricedBy(before, after, entries);
      return {
        shifts: repriced.shifts.filter(({ start }) => isWithin(punchDate(start), piece)),
        otherPay: repriced.otherPay.filter(({ date }) => isWithin(date, piece)),
        backPay: grossOf(withEntries(entries, repriced)).sub(grossOf(entries)),
      };
    },
    onProgress,
  );
  return {
    shifts: pieces.flatMap(({ shifts }) => shifts),
    otherPay: pieces.flatMap(({ otherPay }) => otherPay),
    backPay: sum(pieces.map(({ backPay }) => backPay)),
  };
}
