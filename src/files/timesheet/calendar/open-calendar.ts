import ICAL from 'ical.js';
import { MAX_ROWS, TOO_MANY_ROWS, type CalendarPart, type Opened } from '../source';

export function openCalendar(text: string): Opened {
  if ((text.match(/^BEGIN:VEVENT/gim)?.length ?? 0) > MAX_ROWS) return { problem: TOO_MANY_ROWS };
  try {
    // The wrapper gives one shape to a file of one calendar and a file of several.
    const [, , calendars] = ICAL.parse(`BEGIN:VCALENDAR\n${text.trim()}\nEND:VCALENDAR`) as CalendarPart;
    const named = (wanted: string) =>
      calendars.flatMap(([, , parts]) => parts.filter(([name]) => name.trim() === wanted));
    const events = named('vevent');
    if (events.length === 0) return { problem: { code: 'empty' } };
    return { source: { events, zones: named('vtimezone'), homeZone: /^X-WR-TIMEZONE:(\S+)/im.exec(text)?.[1] } };
  } catch {
    return { problem: { code: 'unreadable' } };
  }
}
