import { fold, LONGEST_VALUE } from './text';

export const BREAK_WORDS =
  'breaks?|brk|pauses?|lunch|meals?|descansos?|pausas?|almuerzo|almorzar|comida|comer|colacion|refrigerio|receso';

const says =
  (pattern: RegExp) =>
  (cell: string): boolean =>
    cell !== '' && cell.length <= LONGEST_VALUE && pattern.test(fold(cell).replace(/_/g, ' '));

export const saysUnpaid = says(
  /\b(un-?paid|not paid|non-? ?paid|no (pagad|remunerad|retribuid)|sin (pag|goce|sueldo))/,
);
const mentionsPaid = says(/\b(paid|pagad[oa]s?|remunerad[oa]s?|retribuid[oa]s?)\b/);
export const saysPaid = (cell: string): boolean => mentionsPaid(cell) && !saysUnpaid(cell);

export const saysYes = says(/^(y|yes|true|si|verdadero|x|1)$/);
export const saysNo = says(/^(n|no|false|falso|0)$/);

export const saysMissing = says(
  /^(\?+|(missing|missed|no) ?(punch|clock.?(in|out))?|still clocked in|in progress|open|falta)$/,
);

export const saysNoBreak = says(new RegExp(`^(n|no|none|ningun[oa]|skipped|missed|waived|(no|sin) (${BREAK_WORDS}))$`));

/** Any other word may make it work, as in "Lunch prep" or "Missed break". */
const ABOUT_A_BREAK =
  'period|time|on|unpaid|paid|minutes?|mins?|short|long|auto|automatic|morning|afternoon|coffee|tea|smoke|dinner|' +
  'de|para|cafe|desayuno|cena|(no )?(pagad|remunerad|retribuid)[oa]';

export const saysBreak = says(
  new RegExp(String.raw`^(?=.*\b(${BREAK_WORDS}|rest)\b)(${BREAK_WORDS}|rest|${ABOUT_A_BREAK}|[^a-z])+$`),
);

export const mentionsRest = says(/\brest\b/);
export const namesAMeal = says(/^(lunch|meals?|almuerzo|comida)(\W+(time|dinner|cena))?$/);

export const saysTimeOff = says(
  /^((paid|unpaid|annual|sick|day|time|dia) )*(off|pto|vacation|sick|leave|absent|no show|bereavement|jury duty|libre|vacaciones|baja|permiso|ausente|ausencia|enfermedad|incapacidad)( (day|time|pay|leave|hours))?$/,
);

/** With times beside them, these were worked. */
export const saysHoliday = says(/^((public |bank )?holiday( pay)?|festivo|feriado|descanso)$/);

export const saysAllDay = says(/^(all day event|all day|todo el dia)$/);

export const saysCancelled = says(/^(cancell?ed|deleted|discarded|void(ed)?|(cancelad|anulad|eliminad)[oa])$/);

export const saysTotal = says(
  /(^|\s)(sub-?)?total(s|es)?:?$|^suma?:?$|^((grand|weekly|daily|week) )?(sub-?)?total(s|es)?(:| (for|of|hours|hrs|time|paid|pay|week|de|del|para|horas|general|seman\w+|mes|\d+)\b)/,
);

export type Direction = 'in' | 'out' | 'break';

const FILLER =
  '(clock(ed)?|punch(ed)?|check(ed)?|sign(ed)?|time|shift|work|day|of|for|from|to|de|del|a|al|jornada|turno|[^a-z])';
const IN = 'in|start(ed)?|begin|back|return|resume|entrada|inicio|ingreso|regreso|vuelta';
const OUT = 'out|end(ed)?|stop|finish|salida|fin';
const saysIn = says(new RegExp(`^${FILLER}*(${IN}|i)${FILLER}*$`));
const saysOut = says(new RegExp(`^${FILLER}*(${OUT}|o)${FILLER}*$`));
const mentionsBreak = says(new RegExp(BREAK_WORDS));

/** Clocks disagree on whether "Lunch In" starts a break or ends it, so either is just `break`. */
export function directionOf(cell: string): Direction | undefined {
  if (mentionsBreak(cell)) return 'break';
  if (saysIn(cell)) return 'in';
  return saysOut(cell) ? 'out' : undefined;
}
