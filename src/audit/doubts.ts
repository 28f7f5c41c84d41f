import { addDays, dayOf, isWithin, modulo } from '../model/calendar';
import { termsOn } from '../model/dated';
import { onPayroll } from '../model/log';
import { punchDate } from '../model/punch';
import { compareShifts, isPlanned, sharedMinutes, type Shift } from '../model/shift';
import { isHoursLine } from '../pay/line';
import { price } from '../pay/price';
import { rulesOf } from '../pay/rules';
import { datedWithin } from '../pay/totals';
import { caseFileOf, type CaseFile } from './case-file';
import { withTerms } from './causes/suspect';
import { explain } from './explain';
import type { Explanation } from './explanation';
import { fitHours } from './fit-hours';
import type { AuditInput } from './input';
import { clockNoise } from './noise';
import { minutesIn } from './payroll';
import { netMinutesOver } from './reading';
import { ROUNDING_ALONE } from './search';
import { isLongShot } from './trial';
import { bareFinding, cannotTell, verdictOf, type Verdict } from './verdict';

// Reasons to doubt the comparison itself. A setting that fits is only ever proposed: adopting it would learn a mistake.

/** Net pay has lost at least Social Security and Medicare, 7.65%, and seldom more than 40%. */
const NET_SHARE = { least: 0.6, most: 0.925 };
const YEAR_TO_DATE_SHARE = 1.8;

/** An unconfirmed workweek is asked about before any claim, even if it fits somewhat worse than the mistake. */
const WORTH_A_QUESTION = 3;

/** One of four other periods will often come near by chance. */
const DOUBT_OF_OTHER_PERIOD = 5;

export function logIncomplete(file: CaseFile): Verdict | undefined {
  const { log, period, clockRunning, answers } = file.input;
  if (answers.logComplete === 'yes') return undefined;
  const worked = file.estimate.log.shifts;
  const overlapping = file.estimate.shifts.filter((a) => worked.some((b) => a !== b && sharedMinutes(a, b) > 0));
  const planned = log.shifts.filter((shift) => isPlanned(shift) && isWithin(punchDate(shift.start), period));
  const because = (sign: 'overlap' | 'running' | 'unconfirmed', shifts: Shift[]) =>
    verdictOf(file, [{ ...bareFinding({ cause: 'logIncomplete', sign }, file.shortfall), shifts }], {
      code: 'logComplete',
    });

  if (overlapping.length > 0) return because('overlap', overlapping);
  if (planned.length > 0) return because('unconfirmed', planned.sort(compareShifts));
  return clockRunning ? because('running', []) : undefined;
}

/** The choice under which the stub is right, if that is likelier than the `rival` explanation. */
function bestChoice<Choice>(
  choices: Choice[],
  inputWith: (choice: Choice) => AuditInput,
  rival: Explanation | undefined,
  doubt: number,
): Choice | undefined {
  let best: Choice | undefined;
  let leastDoubt = (rival?.doubt ?? Infinity) - doubt;
  for (const choice of choices) {
    const [found] = explain(caseFileOf({ ...inputWith(choice), timecard: undefined }), ROUNDING_ALONE);
    if (found?.isSure && found.steps.length === 0) return choice;
    if (found?.fit.surplus.length === 0 && found.doubt < leastDoubt) [best, leastDoubt] = [choice, found.doubt];
  }
  return best;
}

export function otherWorkweek(file: CaseFile, rival: Explanation | undefined): Verdict | undefined {
  const { input, estimate, readings } = file;
  const { terms, workweekDays, workweekAnchor } = termsOn(rulesOf(input.log.job), input.period.from);
  if (terms.workweekStart !== null || input.answers.workweek === 'no') return undefined;
  // Another workweek moves hours between bands, and leaves their total to noise and rounding.
  const reach = 3 * clockNoise(estimate.shifts.length).reach;
  if (readings.every((reading) => Math.abs(netMinutesOver(reading, estimate)) > reach)) return undefined;

  // Of starts that fit alike, the period's own first day is the likeliest, then the days before it.
  const starts = Array.from({ length: workweekDays }, (_, days) => ({
    date: addDays(input.period.from, -days),
    time: '00:00',
  }));
  const start = bestChoice(
    starts.filter(({ date }) => modulo(dayOf(date) - workweekAnchor, workweekDays) !== 0),
    (workweekStart) => ({ ...input, log: withTerms(input.log, { workweekStart }) }),
    rival,
    rival?.mistakes === 0 ? 1 : -WORTH_A_QUESTION,
  );
  return start && cannotTell(file, { cause: 'otherWorkweek', start }, { code: 'workweek', start });
}

export function otherPeriod(file: CaseFile, rival: Explanation | undefined): Verdict | undefined {
  const { input, estimate, readings } = file;
  if (input.answers.period === 'no') return undefined;
  const hours = price(onPayroll(input.log)).filter(isHoursLine);
  const printed = readings.map((reading) => estimate.netMinutes + netMinutesOver(reading, estimate));
  const periods = [-7, -14, 7, 14]
    .map((days) => ({ from: addDays(input.period.from, days), to: addDays(input.period.to, days) }))
    .filter((other) =>
      printed.some((minutes) => Math.abs(minutesIn(datedWithin(hours, other)) - minutes) < minutes / 40),
    );
  const period = bestChoice(periods, (other) => ({ ...input, period: other }), rival, DOUBT_OF_OTHER_PERIOD);
  return period && cannotTell(file, { cause: 'otherPeriod', period }, { code: 'period', period });
}

/** Lines that add up to the amount show that it is the gross. */
export function notGross(file: CaseFile, rival: Explanation | undefined): Verdict | undefined {
  const { input, estimate, stub, readings } = file;
  if (stub.rows || input.answers.isGross === 'yes') return undefined;
  const isBelowLines = stub.linesMissBy.neg().gt(file.tolerance);
  if (rival?.fit.surplus.length === 0 && !isLongShot(rival) && !isBelowLines) return undefined;
  const noise = clockNoise(estimate.shifts.length);
  if (!isBelowLines && readings.every((reading) => fitHours(reading, estimate, noise).bands === null)) return undefined;

  const share = Number(stub.pay) / Number(estimate.gross);
  const isNet = isBelowLines || (NET_SHARE.least <= share && share <= NET_SHARE.most);
  if (!isNet && share < YEAR_TO_DATE_SHARE) return undefined;
  return cannotTell(file, { cause: 'notGross', looksLike: isNet ? 'net' : 'yearToDate' }, { code: 'isGross' });
}
