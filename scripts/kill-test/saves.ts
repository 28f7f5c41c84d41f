import { addDays } from '../../src/model/calendar';
import { shiftOn } from '../../tests/support/stored-records';

const DAYS = 1000;

/** More than one statement holds, so that a kill can fall between two statements of a save. */
const BATCH_SIZE = 260;

/** The save with this number. Each deletes a shift and writes one, or every eighth a batch, over the same dates. */
export function saveNumbered(number: number) {
  const note = `Save ${number}. `.repeat(1 + (number % 20));
  const shiftAt = (offset: number) => shiftOn(addDays('2024-01-01', (number * 37 + offset) % DAYS), { note });
  const shifts = Array.from({ length: number % 8 === 0 ? BATCH_SIZE : 1 }, (_, index) => shiftAt(index + 1));
  return { put: { shifts }, remove: { shifts: [shiftAt(0).id] } };
}
