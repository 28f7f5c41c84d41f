import { timesProblem, type TimesProblem } from '../../logging/times';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../model/fields';
import { addUp } from '../../model/lists';
import { instantOf, isPunch, offsetOf, punchDate } from '../../model/punch';
import { breakLength, elapsedMinutes, type Span } from '../../model/shift';
import type { Steps } from '../../model/steps';
import { isZone, offsetAt, type Zone } from '../../model/zone';
import { cutTo, excerptOf } from './cells/text';
import { agrees, isFault, type Entries, type Entry, type Fault } from './entry';
import { forEachInSteps } from './in-steps';
import type { Caution, Here, Reading, ReadShift, SkipReason } from './reading';

const REASONS: Record<TimesProblem['code'], SkipReason> = {
  endNotAfterStart: 'endBeforeStart',
  overADay: 'overADay',
  nothingPaid: 'breakMisfit',
  breakEmpty: 'breakMisfit',
  breakOutside: 'breakMisfit',
  breaksOverlap: 'breakMisfit',
};

/** The app's own export keeps the clock of wherever a shift was worked, though not that zone's name. */
function zoneShowing({ start, end }: Span, home: Zone): Zone {
  const offset = offsetOf(start);
  if (offset === offsetAt(instantOf(start), home) || offset !== offsetOf(end)) return home;
  // These names count hours west of Greenwich.
  const fixed = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset) / 60}`;
  return isZone(fixed) ? fixed : home;
}

function shiftFrom(entry: Entry, { zone, today }: Here): ReadShift | Fault {
  const { start, end, timedBreaks, untimedMinutes, statedMinutes, role, job, note } = entry;
  if (!isPunch(start) || !isPunch(end)) return { reason: 'badDate' };
  const elapsed = elapsedMinutes(entry);
  if (elapsed === 0) return { reason: 'zeroLength' };
  const breaks = untimedMinutes > 0 ? [...timedBreaks, { minutes: untimedMinutes }] : timedBreaks;
  const times = { start, end, zone: zoneShowing(entry, zone), breaks };
  const problem = timesProblem(times);
  if (problem) return { reason: REASONS[problem.code] };

  const cautions: Caution[] = [];
  const net = elapsed - addUp(breaks, breakLength);
  if (statedMinutes && !agrees(net, statedMinutes) && !agrees(elapsed, statedMinutes)) cautions.push('hoursDiffer');
  if (Math.max(role.length, job.length) > MAX_NAME_LENGTH) cautions.push('nameCut');
  if (note.length > MAX_NOTE_LENGTH) cautions.push('noteCut');
  return {
    start,
    end,
    zone: times.zone,
    breaks,
    role: cutTo(role, MAX_NAME_LENGTH),
    job: cutTo(job, MAX_NAME_LENGTH),
    rate: entry.rate,
    note: cutTo(note, MAX_NOTE_LENGTH),
    origin: punchDate(start) > today ? 'planned' : entry.origin,
    row: entry.row,
    cautions,
  };
}

/** Turns entries, oldest first, into shifts that can be saved as they are. */
export function* checkedShifts(found: Entries, here: Here): Steps<Pick<Reading, 'shifts' | 'skipped'>> {
  const shifts: ReadShift[] = [];
  const skipped = [...found.skipped];
  yield* forEachInSteps(found.entries, [0.85, 1], (entry) => {
    const shift = shiftFrom(entry, here);
    if (isFault(shift)) skipped.push({ row: entry.row, reason: shift.reason, text: excerptOf(entry.cells) });
    else shifts.push(shift);
  });
  return { shifts, skipped: skipped.sort((a, b) => a.row - b.row) };
}
