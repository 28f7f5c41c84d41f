import { isHours, type Hours } from '../model/hours';
import { isCurrency, type Decimal } from '../model/money';

export type DecimalMark = '.' | ',';

const LONGEST = 40;
const CURRENCY_SIGN = /^(?:[a-z]{0,3}\$|[¢-¥₠-₿])\s?|\s?[$¢-¥₠-₿]$/i;
const CURRENCY_CODE = /^([a-z]{3})\s?|\s?([a-z]{3})$/i;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or India's of two, then perhaps decimals after the other mark. */
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

const withoutCurrency = (text: string): string =>
  text
    .replace(CURRENCY_SIGN, '')
    .replace(CURRENCY_CODE, (found) => (isCurrency(found.trim().toUpperCase()) ? '' : found));

function decimalFrom(whole = '', fraction = ''): Decimal | undefined {
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '');
  if (whole + fraction === '' || digits.length > 12 || fraction.length > 6) return undefined;
  return `${digits || '0'}${fraction && '.'}${fraction}`;
}

/**
 * Reads `20,50`, `1,234.50` or `$20`. Either mark can start the decimals. Only a text such as `1,234` could mean two
 * things, and there `decimalMark` decides.
 */
export function readDecimal(typed: string, decimalMark: DecimalMark = '.'): Decimal | undefined {
  if (typed.length > LONGEST) return undefined;
  const text = withoutCurrency(typed.trim());
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  if (grouped && !(plain && grouped[2] === decimalMark)) return decimalFrom(grouped[1], grouped[3]);
  return plain ? decimalFrom(plain[1], plain[2]) : undefined;
}

/** Also reads a deduction as stubs print it: `-12.50`, `12.50-` or `(12.50)`. */
export function readSignedDecimal(typed: string, decimalMark?: DecimalMark): Decimal | undefined {
  const negative = /^[-−](.*)$|^(.*)[-−]$|^\((.*)\)$/.exec(withoutCurrency(typed.trim()));
  const size = readDecimal(negative ? negative.slice(1).join('') : typed, decimalMark);
  return size && negative ? `-${size}` : size;
}

/** Reads `37.5`, `37,5`, `37:30` or `37 h 30 min`. Nobody groups the digits of hours, so a mark starts decimals. */
export function readHours(typed: string): Hours | undefined {
  if (typed.length > LONGEST) return undefined;
  const text = typed.trim().toLowerCase();
  const clock = /^(\d+)(?::(\d\d)|\s?h\s?(\d\d?)(?:\s?m(?:in)?)?)$/.exec(text);
  const plain = PLAIN.exec(text.replace(/\s?(?:h|hrs?|hours?|horas?)$/, ''));
  const hours = clock
    ? `${Number(clock[1])}:${(clock[2] ?? clock[3] ?? '').padStart(2, '0')}`
    : plain && decimalFrom(plain[1], plain[2]);
  return hours && isHours(hours) ? hours : undefined;
}

/** Reads a break's length: `30`, `30 min` or `1:15`. */
export function readMinutes(typed: string): number | undefined {
  const found = /^(?:(\d{1,4})(?:\s?m(?:in)?s?)?|(\d\d?):([0-5]\d))$/i.exec(typed.trim());
  if (!found) return undefined;
  return found[1] ? Number(found[1]) : Number(found[2]) * 60 + Number(found[3]);
}
