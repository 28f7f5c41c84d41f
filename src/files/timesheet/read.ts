import type { Steps } from '../../model/steps';
import { readCalendar } from './calendar/read-calendar';
import type { Choices, Here, Reading } from './reading';
import type { Source } from './source';
import { readSheets } from './table/read-sheets';

export function* readTimesheet(source: Source, choices: Choices, here: Here): Steps<Reading> {
  const findings = yield* 'sheets' in source ? readSheets(source.sheets, choices, here) : readCalendar(source, here);
  return {
    sheets: [],
    sheet: null,
    columns: [],
    people: [],
    person: null,
    dateOrder: null,
    question: null,
    shifts: [],
    skipped: [],
    ...findings,
  };
}
