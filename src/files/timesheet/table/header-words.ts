import { BREAK_WORDS, mentionsRest, saysPaid, saysUnpaid } from '../cells/labels';
import type { Unit } from '../cells/length';
import { fold, LONGEST_VALUE } from '../cells/text';
import type { Meaning } from '../reading';

/** What a header suggests. Among columns of one meaning, the highest rank wins. */
export interface Hint {
  meaning: Meaning;
  rank: number;
}

/** The ranks that carry a meaning beyond their order. */
export const RANK = {
  scheduled: 0,
  derived: 1,
  original: 1.5,
  plain: 2,
  punched: 3,
  actual: 4,
  partOfHours: 2,
  plainRate: 1,
};

const OF_NO_USE: Hint = { meaning: 'ignored', rank: 0 };

/** Finds the words of `STARTTIME` or `clockindate`, which have no case to go by. */
const GLUED =
  /(clocked|clock|punch|check|sign|time|date|break|lunch|meal|shift|start|end|stop|total|hourly|pay|first|last|full|employee|job|work|unpaid|scheduled|actual|hora|fecha|in|out)(?=(?:in|out|punch|time|date|start|end|break|hours|minutes|rate|name|code|title|type|entrada|salida|inicio|fin){1,3}\b)/g;

export const wordsOf = (header: string): string =>
  fold(header.slice(0, LONGEST_VALUE).replace(/([a-z]{2})(?=[A-Z][a-z]|ID)/g, '$1 '))
    .replace(/#/g, ' id ')
    .replace(/(\d+)|[^a-z\d]+/g, ' $1 ')
    .replace(GLUED, '$1 ')
    .replace(/ +/g, ' ')
    .trim();

const anyOf = (words: string): RegExp => new RegExp(`\\b(?:${words})\\b`);
/** The whole header, give or take "name" and a number. */
const named = (words: string): RegExp => new RegExp(`^(?:nombre (?:del? )?)?(?:${words})(?: name| s)?(?: \\d)?$`);

const RETURN_WORDS = 'back|return|returned|regreso|vuelta|retorno';
const START = anyOf(
  'in|start|starts|started|starting|begin|began|from|arrival|arrived?|login|on|^entry time$|^call time$|' +
    `entrada|inicio|inicial|desde|ingreso|llegada|comienzo|entro|^de$|^(?:time |hora de )?(?:${RETURN_WORDS})(?: time| work)?$`,
);
const END = anyOf(
  'out|end|ends|ended|ending|stop|stopped|finish|finished|to|until|depart|departure|left|exit|wrap|logout|off|^leave$|' +
    'salida|fin|final|hasta|termino|egreso|salio|finalizacion|^a$',
);
const RETURN = anyOf(RETURN_WORDS);
const BREAK = anyOf(BREAK_WORDS);
const DATE = anyOf('date|fecha');
const SCHEDULED = anyOf(
  'schedule|scheduled|sched|sch|planned|roster|rostered|expected|estimated|(?:estimad|programad|previst|planificad|teoric)[oa]s?',
);
const PUNCHED = anyOf('in|out|clock|clocked|punch|timesheet|entrada|salida');
const ACTUAL = anyOf('actual|real|reales');
const DERIVED = anyOf('rounded|adjusted|edited|approved|utc|gmt|unix|epoch|redondead[oa]|timesheet start date');
const NOT_ABOUT_THE_SHIFT = anyOf(
  'id|ids|number|count|(?:approved|edited) (?:at|on|by|date)|date approved|approval|' +
    'creation|creacion|modificacion|invoice|reminder|show time as|modified|created|updated|submitted|exported|printed|pay period|' +
    'payroll|pay date|week|weekly|semana|hire|birth|vs|variance|difference|diff|diferencia|late|early|adjustment|tips|propinas|' +
    'penalty|premium|violation|cumulative|cum|balance|pto|sick|vacation|holiday|(?!^leave$)leave|^period|^periodo|paid time off|time off hours',
);
const ABOUT_A_PUNCH = anyOf(
  'type|tipo|location|address|gps|ip|device|source|method|photo|exc|exception|status|reason|accuracy|distance|latitude|longitude',
);

/** The first that matches decides. */
const NAMES: [RegExp, Meaning, number][] = [
  [named('job(?: code| description)?|trabajo|empleo'), 'role', 5],
  [
    anyOf(
      'notes?|comments?|memo|remarks?|annotations?|description|details|notas?|comentarios?|observacion(?:es)?|descripcion',
    ),
    'note',
    1,
  ],
  [
    named(
      'employee|employee id name|emp|who|(?:team|crew) member|staff(?: member)?|worker|person|associate|(?:employee )?(?:full|display)|emplead[oa]|trabajadora?|colaboradora?|persona|completo',
    ),
    'person',
    5,
  ],
  [
    /^(?:(?:employee |legal )?(?:(?:first|last|given|family) name ?)+|(?:your )?name|first|last|[fl]name|surname|nombres?|(?:nombres? y )?apellidos?)$/,
    'person',
    4,
  ],
  [named('users?|member|usuario|miembro'), 'person', 3],
  [/^(?:username|e ?mail|correo)$/, 'person', 2],
  [/^(?:(?:employee|emp|staff|user|payroll|badge) (?:id|number|no)|id (?:de )?empleado)$/, 'person', 1],
  [named('roles?|position|(?:job|position) title|job role|rol|puesto(?: de trabajo)?|cargo|funcion'), 'role', 6],
  [named('activity(?: type)?|(?:tipo de )?actividad'), 'role', 4],
  [named('projects?|proyecto'), 'role', 3],
  [named('task|title|subject|employee group|tarea|asunto'), 'role', 2],
  [named('area|(?:worked )?department|dept|departamento'), 'role', 1],
  [named('employer|company|business|workplace|empleador|empresa|patron'), 'job', 3],
  [named('client|customer|cliente'), 'job', 2],
  [named('location|(?:job )?site|store|restaurant|lugar|centro(?: de trabajo)?|tienda|sucursal|ubicacion'), 'job', 1],
  [/^(?:(?:entry|punch|event|record|row|time|shift|pay|earnings?|hours) )?(?:type|code)$/, 'kind', 1],
  [/^(?:in out|kind|status|event|action|category|direction|tipo(?: .*)?|estado|evento|accion|concepto)$/, 'kind', 1],
  [/^(?:is break|(?:is )?(?:all day(?: event)?|deleted|cancell?ed|void(?:ed)?)|todo el dia)$/, 'kind', 1],
];

const AMOUNTS: [RegExp, Meaning, number][] = [
  [
    /\b(?:ot|overtime|double|fixed|internal|cost|extra)\b.*\b(?:rate|wage)\b|\b(?:tarifa|precio|valor)\b.*\bextra|\b(?:rate|wage) (?:type|name|title|code|unit)\b/,
    'ignored',
    0,
  ],
  [/\b(?:billable|billing|bill) rate\b/, 'rate', 2],
  [
    /\b(?:hourly|per (?:hour|hr)|(?:por|precio|valor|tarifa|pago) hora|(?:pay|wage|base) rate|rate of pay|wage)\b/,
    'rate',
    3,
  ],
  [anyOf('rate|tarifa'), 'rate', RANK.plainRate],
  [
    anyOf('amount|pay|earnings|earned|wages|cost|gross|sales|mileage|miles|importe|pago|sueldo|salario|monto|spread'),
    'ignored',
    0,
  ],
  [
    anyOf('regular|reg|ot|overtime|double|doubletime|dt|extras?|ordinarias|normales|regulares|extraordinarias'),
    'hours',
    RANK.partOfHours,
  ],
  [
    /\b(?:net|paid|payable|netas|pagadas|efectivas)\b.*\b(?:hours|hrs|time)\b|^shift hours$|\bhoras (?:netas|pagadas|efectivas)/,
    'hours',
    5,
  ],
  [anyOf('worked|trabajad[oa]s?|total (?:de )?(?:hours|hrs|time|horas)'), 'hours', 4],
  [/^(?:unpaid|deducted)(?: (?:time|mins?|minutes|hours|hrs))+$|^auto deduct/, 'breakLength', 0],
  [anyOf('billable|unpaid|night|nocturnas'), 'ignored', 0],
  [anyOf('hours|hrs|duration|length|horas|duracion'), 'hours', 3],
  [/^(?:(?:daily |shift )?totals?|net|minutes|mins|minutos)$|\btiempo\b/, 'hours', 1],
  [
    anyOf(
      'times?|timestamp|punch(?:es)?|shift|schedule|scheduled|actual|morning|afternoon|evening|manana|tarde|hora|horario|turno|jornada|marcaje|marcacion|fichaje',
    ),
    'times',
    2,
  ],
  [anyOf('role|position|puesto'), 'role', 0],
];

const ABOUT_BREAK_PAY = /\b(?:type|tipo|name)\b|\bis\b.*paid|(?:break|lunch|meal)(?: \d)? paid$/;
const NOT_A_BREAK_TAKEN = [ABOUT_A_PUNCH, SCHEDULED, anyOf('missed|waived|allowed|required|pay|cost')];
/** "Hours less breaks" and "In after lunch" only mention one. */
const BESIDE_A_BREAK = anyOf(
  `(?:\\w+ (?:less|minus)|(?:in|ex)cl\\w*|with|without|net of|before|after|con|sin)\\b.* (?:${BREAK_WORDS})`,
);
/** The small word in "Rate in USD" or "Time on break", unlike that in "Clock in note" or "Lunch in time". */
const PREPOSITION =
  /(?<=[a-z])(?<!(?:clock|punch|check|sign|logg?|time)(?:ed)?) (?:in|on|to)(?= (?!time|date|punch|out|at\b|[ap]m\b|actual|round|utc|local)[a-z])|(?<=time) on(?= )|(?<=apply) to/gi;

function breakHint(words: string): Hint {
  if (ABOUT_BREAK_PAY.test(words)) return { meaning: 'breakPaid', rank: 1 };
  if (NOT_A_BREAK_TAKEN.some((pattern) => pattern.test(words))) return OF_NO_USE;
  const isEnd = /\b(?:end|stop|fin)/.test(words) || RETURN.test(words);
  const isPunch = isEnd || START.test(words) || END.test(words.replace('time off', ''));
  if (saysPaid(words)) return isPunch ? OF_NO_USE : { meaning: 'breakPaid', rank: 1 };
  // Where a file tells rest breaks from others, they are the paid ones.
  const rank = saysUnpaid(words) ? 4 : mentionsRest(words) ? 0 : 2;
  if (isPunch) return { meaning: isEnd ? 'breakEnd' : 'breakStart', rank: Math.sign(rank) };
  return { meaning: 'breakLength', rank: rank + Number(words.includes('total') || ACTUAL.test(words)) };
}

function punchRank(words: string): number {
  if (SCHEDULED.test(words)) return RANK.scheduled;
  if (DERIVED.test(words)) return RANK.derived;
  if (words.includes('original')) return RANK.original;
  if (ACTUAL.test(words)) return RANK.actual;
  return PUNCHED.test(words) ? RANK.punched : RANK.plain;
}

function firstMatch(rules: [RegExp, Meaning, number][], words: string): Hint | undefined {
  const rule = rules.find(([pattern]) => pattern.test(words));
  return rule && { meaning: rule[1], rank: rule[2] };
}

/** Goes by the words alone, and gives nothing for words it does not know. What the column holds may still overrule it. */
export function hintOf(header: string): Hint | undefined {
  const words = wordsOf(
    header
      .slice(0, LONGEST_VALUE)
      .replace(/\s+/g, ' ')
      .replace(PREPOSITION, '')
      .replace(/(?:[$€£]|pay) ?\/ ?h\w*/i, ' hourly'),
  ).replace(/\b(?:in|en) (?=min|hou?r|sec|decimal)/, '');
  const name = firstMatch(NAMES, words);
  if (name || NOT_ABOUT_THE_SHIFT.test(words)) return name ?? OF_NO_USE;
  if (BREAK.test(words) && !BESIDE_A_BREAK.test(words)) return breakHint(words);

  const [starts, ends] = [START.test(words), END.test(words)];
  if (starts || ends) {
    if (ABOUT_A_PUNCH.test(words)) return OF_NO_USE;
    return { meaning: starts && ends ? 'times' : starts ? 'start' : 'end', rank: punchRank(words) };
  }
  if (DATE.test(words) || /^(?:work )?(?:day|dia)$/.test(words)) return { meaning: 'date', rank: punchRank(words) };
  const amount = firstMatch(AMOUNTS, words);
  return amount && SCHEDULED.test(words) ? { ...amount, rank: RANK.scheduled } : amount;
}

export const namesADate = (header: string): boolean => DATE.test(wordsOf(header));
export const namesASchedule = (header: string): boolean => SCHEDULED.test(wordsOf(header));
export const namesUtc = (header: string): boolean => /\b(?:utc|gmt)$/.test(wordsOf(header));

export function unitNamedBy(header: string): Unit | undefined {
  const words = wordsOf(header);
  if (/\b(?:m|mins?|minutes?|minutos?)\b/.test(words)) return 'minutes';
  if (/\b(?:ms|millis\w*)\b/.test(words)) return 'milliseconds';
  if (/\b(?:secs?|seconds?|segundos?)\b/.test(words)) return 'seconds';
  return /\b(?:h|hrs?|hours?|horas|decimal)\b/.test(words) ? 'hours' : undefined;
}
