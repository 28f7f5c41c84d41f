import { clockTimeOf, type ClockTime } from '../model/punch';

const TIME = /^(\d\d?)(?:[:.,h]?([0-5]\d)(?::[0-5]\d)?)?\s?(?:h|([ap])\.?(?:\s?m\.?)?)?$/i;

/** Reads `9`, `930`, `1730`, `17.30`, `5:30p` or `5:30 p. m.`. Without "a" or "p" it is the 24-hour clock. */
export function readClockTime(typed: string): ClockTime | undefined {
  const found = TIME.exec(typed.trim());
  if (!found) return undefined;
  const hour = Number(found[1]);
  const minute = Number(found[2] ?? 0);
  const half = found[3]?.toLowerCase();
  if (half)
    return hour >= 1 && hour <= 12 ? clockTimeOf(((hour % 12) + (half === 'p' ? 12 : 0)) * 60 + minute) : undefined;
  return hour * 60 + minute <= 24 * 60 ? clockTimeOf(hour * 60 + minute) : undefined;
}
