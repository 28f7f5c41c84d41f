import { ZERO } from '../model/money';
import { PAY_ROWS, type PayRow } from '../pay/totals';
import { isOver, isShort } from './balance';
import type { CaseFile } from './case-file';
import { compare } from './fit';
import { clockNoise } from './noise';
import { minutesOver } from './reading';
import { amountOver, bareFinding, cannotTell, rowFinding, unloggedPay, verdictOf, type Verdict } from './verdict';

/** The rows whose amounts are past the tolerance on one side of the estimate's, whatever their hours. */
function rowsBeyond(side: 1 | -1, { readings: [{ rows }], estimate, tolerance }: CaseFile): PayRow[] {
  return PAY_ROWS.filter((row) => rows?.[row].sub(estimate.pay[row]).mul(side).gt(tolerance));
}

/** The verdict when nothing reproduces the stub. */
export function unexplainedVerdict(file: CaseFile): Verdict {
  const { estimate, stub, shortfall, tolerance, input } = file;
  const [reading] = file.readings;
  const noise = clockNoise(estimate.shifts.length);
  const { hours, parts, whole } = compare(reading, estimate, noise, file.cent);
  const minutes = 0 - Math.round(hours.over);
  const lacksHours = hours.total === null && minutes > 0;
  const lacksOvertime =
    hours.bands === null && hours.moved > noise.reach && minutesOver(reading, estimate, 'regular') > 0;

  if (hours.total === null && minutes < 0 && input.answers.logComplete !== 'yes') {
    const finding = { ...bareFinding({ cause: 'logIncomplete', sign: 'moreHours' }, shortfall), minutes };
    return verdictOf(file, [finding], { code: 'logComplete' });
  }

  const surplus = stub.rows
    ? amountOver(
        parts.filter((part) => part.row && isOver(part, noise.reach)),
        file,
      )
    : ZERO;
  const lowRates = amountOver(
    parts.filter((part) => part.row && isShort(part, noise.reach + Math.abs(minutes))),
    file,
  ).neg();
  if (shortfall.abs().lte(tolerance) && !(lacksHours && surplus.gt(tolerance)))
    return verdictOf(file, unloggedPay(file));
  if (stub.minutes.overtime === null && estimate.minutes.overtime > 0) {
    return cannotTell(file, { cause: 'hoursNeeded', needs: 'hours' });
  }
  if (hours.bands === 'near' && Math.abs(whole.over) <= Number(tolerance)) {
    const finding = { ...bareFinding({ cause: 'clockNoise' }, shortfall), minutes, shifts: estimate.shifts };
    return {
      ...verdictOf(file, [...unloggedPay(file), finding]),
      fit: 'near',
      driftMinutes: 0 - minutes,
      explained: shortfall,
    };
  }

  // Neither a higher rate elsewhere nor extra hours make up for a line that pays too little.
  const short = lowRates.gt(shortfall.add(surplus).add(tolerance)) ? lowRates : shortfall.add(surplus);
  if (short.gt(tolerance)) {
    const finding = { ...rowFinding('unexplained', rowsBeyond(-1, file), short, file), minutes };
    return { ...verdictOf(file, [finding]), surplus: short.sub(shortfall), explained: shortfall.sub(short) };
  }
  if (!stub.rows && (lacksHours || lacksOvertime)) return cannotTell(file, { cause: 'hoursNeeded', needs: 'lines' });
  const finding = { ...rowFinding('paidMore', rowsBeyond(1, file), shortfall, file), minutes };
  return { ...verdictOf(file, [...unloggedPay(file), finding]), explained: shortfall };
}
