import { addDays, type IsoDate } from '../model/calendar';
import type { Occurrence } from '../model/draft';
import { instantOf, punchDate, wallTimeAt, wallTimeOf, type ClockTime, type Punch } from '../model/punch';
import { punchesShowing, type Zone } from '../model/zone';
import type { Words } from '../words/words';
import { refuse } from './parse';

/** A time field: its path in the form, how it was read, and the answer to "which one?" if there was one. */
interface TypedTime {
  path: string;
  time: ClockTime;
  occurrence: Occurrence;
}

/** Turns typed times into punches. A time that the clocks skipped is refused, and one that they repeated is asked about. */
export function punchReader(zone: Zone, { t }: Words) {
  function oneOf([first, second]: Punch[], { path, occurrence }: TypedTime): Punch {
    if (!first) return refuse(path, t('editor.problem.skippedTime'));
    if (!second) return first;
    if (!occurrence) return refuse(`${path}Occurrence`, t('editor.problem.repeatedTime'));
    return occurrence === 'first' ? first : second;
  }

  const on = (date: IsoDate, typed: TypedTime): Punch =>
    oneOf(punchesShowing(wallTimeAt(date, typed.time), zone), typed);

  /** The first time that the clock shows this, at or after another punch. */
  function after(earlier: Punch, typed: TypedTime): Punch {
    const wall = wallTimeAt(punchDate(earlier), typed.time);
    const sameDay = punchesShowing(wall, zone).filter((punch) => instantOf(punch) >= instantOf(earlier));
    return sameDay.length > 0 || wall > wallTimeOf(earlier) ? oneOf(sameDay, typed) : on(addDays(earlier, 1), typed);
  }

  return { on, after };
}
