import { MAX_NOTE_LENGTH } from '../../model/fields';
import { addUp } from '../../model/lists';
import { instantOf } from '../../model/punch';
import { elapsedMinutes, isOverADay, sharedMinutes, type Span } from '../../model/shift';
import type { Steps } from '../../model/steps';
import { excerptOf, nameKey } from './cells/text';
import { LONGEST_GAP, type Entries, type Entry } from './entry';
import { forEachInSteps } from './in-steps';
import type { SkipReason } from './reading';

/** Dropping seconds can leave a minute between a break and the work beside it. */
const TOUCHING = 1;

export const oldestFirst = (entries: readonly Entry[]): Entry[] =>
  entries
    .map((entry) => ({ entry, start: instantOf(entry.start), end: instantOf(entry.end) }))
    .sort((a, b) => a.start - b.start || b.end - a.end || a.entry.row - b.entry.row)
    .map(({ entry }) => entry);

function follows(earlier: Span, later: Span, longestGap: number): boolean {
  const gap = elapsedMinutes({ start: earlier.end, end: later.start });
  return gap >= 0 && gap <= longestGap && !isOverADay({ start: earlier.start, end: later.end });
}

const isSameSpan = (a: Span, b: Span): boolean => a.start === b.start && a.end === b.end;

const isSameWork = (a: Entry, b: Entry): boolean =>
  a.rate === b.rate &&
  a.origin === b.origin &&
  nameKey(a.role) === nameKey(b.role) &&
  nameKey(a.job) === nameKey(b.job);

function extend(shift: Entry, piece: Entry): void {
  if (shift.end !== piece.start) shift.timedBreaks.push({ start: shift.end, end: piece.start });
  shift.timedBreaks.push(...piece.timedBreaks);
  shift.untimedMinutes += piece.untimedMinutes;
  shift.statedMinutes = shift.statedMinutes && piece.statedMinutes && shift.statedMinutes + piece.statedMinutes;
  shift.end = piece.end;
  const isNew = shift.note.length <= MAX_NOTE_LENGTH && !shift.note.includes(piece.note);
  if (isNew) shift.note = shift.note === '' ? piece.note : `${shift.note}; ${piece.note}`;
}

/** Whether any was new. The shift's own row may already count their minutes. */
function addBreaks(shift: Entry, breaks: readonly Span[]): boolean {
  const added = breaks.filter((pause) => !shift.timedBreaks.some((known) => sharedMinutes(known, pause) > 0));
  shift.timedBreaks.push(...added.map(({ start, end }) => ({ start, end })));
  shift.untimedMinutes = Math.max(0, shift.untimedMinutes - addUp(added, elapsedMinutes));
  return added.length > 0;
}

/**
 * Folds break rows and repeated rows into their shifts. Where the file records no breaks, it also joins pieces of the
 * same work, with each gap as a break. The entries come back oldest first.
 */
export function* rejoin(found: Entries, recordsBreaks: boolean): Steps<Entries> {
  const joinsGaps = !recordsBreaks && found.entries.every(({ kind }) => kind !== 'unpaidBreak');
  const entries: Entry[] = [];
  const skipped = [...found.skipped];
  const skip = ({ row, cells }: Entry, reason: SkipReason) => skipped.push({ row, reason, text: excerptOf(cells) });
  let shift: Entry | undefined;
  /** A break row at the end of `shift`, after which the same work may go on. */
  let lastBreak: Entry | undefined;

  function dropLastBreak() {
    if (lastBreak?.kind === 'unpaidBreak') skip(lastBreak, 'strayBreak');
    lastBreak = undefined;
  }

  function takeBreak(pause: Entry) {
    if (shift && sharedMinutes(shift, pause) === elapsedMinutes(pause)) {
      if (pause.kind === 'unpaidBreak' && !addBreaks(shift, [pause])) skip(pause, 'duplicate');
    } else if (shift && follows(lastBreak ?? shift, pause, TOUCHING)) {
      if (pause.kind === 'paidBreak') extend(shift, { ...pause, note: '' });
      dropLastBreak();
      lastBreak = pause;
    } else skip(pause, 'strayBreak');
  }

  function takeWork(work: Entry) {
    const resumes = lastBreak && follows(lastBreak, work, TOUCHING);
    const longestGap = resumes ? Infinity : joinsGaps ? LONGEST_GAP : -1;
    if (shift && isSameSpan(shift, work)) {
      // Some exports repeat a shift's row for each of its breaks.
      if (!addBreaks(shift, work.timedBreaks)) skip(work, 'duplicate');
    } else if (shift && follows(shift, work, longestGap) && isSameWork(shift, work)) {
      extend(shift, work);
      lastBreak = undefined;
    } else {
      dropLastBreak();
      shift = { ...work, timedBreaks: [...work.timedBreaks] };
      entries.push(shift);
    }
  }

  yield* forEachInSteps(oldestFirst(found.entries), [0.75, 0.85], (entry) => {
    // An impossible row goes on alone, to be skipped without taking a good one with it.
    if (elapsedMinutes(entry) <= 0 || isOverADay(entry)) entries.push(entry);
    else if (entry.kind === 'work') takeWork(entry);
    else takeBreak(entry);
  });
  dropLastBreak();
  return { entries, skipped };
}
