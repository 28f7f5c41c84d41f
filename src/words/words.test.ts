import { en } from './en';
import { es } from './es';
import { languageFor, wordsFor } from './words';

const US = { country: 'US', uses24HourClock: false };

const entriesOf = (catalogue: object, prefix = ''): [string, string][] =>
  Object.entries(catalogue).flatMap(([key, value]: [string, string | object]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

const placeholdersOf = (catalogue: object) =>
  Object.fromEntries(
    entriesOf(catalogue).map(([key, text]) => [
      key,
      text
        .replaceAll(', unglossed', '')
        .match(/{{.*?}}/g)
        ?.sort() ?? [],
    ]),
  );

const keysMatching = (catalogue: object, pattern: RegExp) =>
  entriesOf(catalogue).flatMap(([key, text]) => (pattern.test(text) ? key : []));

describe('the catalogues', () => {
  test('have the same keys and placeholders', () => {
    expect(placeholdersOf(es)).toEqual(placeholdersOf(en));
  });

  test('share no text but true twins', () => {
    const english = new Map(entriesOf(en));
    const places = ['california', 'alaska', 'nevada', 'colorado', 'ontario', 'alberta', 'quebec'];
    const twins = [
      'common.no',
      'pay.total',
      'language.en',
      'language.es',
      'working.bonusRate',
      ...places.map((place) => `rules.name.${place}`),
    ];
    expect(
      entriesOf(es)
        .flatMap(([key, text]) => (english.get(key) === text ? key : []))
        .sort(),
    ).toEqual(twins.sort());
  });

  test('accuse nobody and promise no proof', () => {
    expect(keysMatching({ en, es }, /\b(theft|ill?egal|tamper|rob[oaó]|fraud|inalterable)/i)).toEqual([]);
  });

  test('put no full stop after a Spanish time, which may end in its own', () => {
    expect(keysMatching(es, /{{(start|shifts|times|closes)}}\./)).toEqual([]);
  });
});

test('the stub’s English term is in a Spanish label, but not in a sentence', () => {
  const { t } = wordsFor('es', US);
  expect(t('pay.hours.overtime')).toBe('Horas extra (Overtime)');
  const names = `${t('otherPay.kind.tips')}, ${t('otherPay.kind.onCall')}`.toLowerCase();
  expect(t('cause.otherPayMissing.says', { names })).toBe(
    'No veo todo lo que esperaba por concepto de propinas, pago de guardia.',
  );
  expect(t('cause.differentialMissing.says', { names: 'Noche (UCI)' })).toContain('Noche (UCI)');
});

test.each([
  ['es', 'US', '25,000 turnos'],
  ['es', 'ES', '25.000 turnos'],
  ['en', 'US', '25,000 shifts'],
  ['en', 'DE', '25.000 shifts'],
] as const)('a count in a sentence follows the region: %s-%s', (language, country, text) => {
  expect(wordsFor(language, { ...US, country }).t('common.shifts', { count: 25_000 })).toBe(text);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
  });
  afterAll(() => {
    Object.assign(Intl, { PluralRules });
  });

  test.each([
    ['en', ['0 shifts', '1 shift', '2 shifts']],
    ['es', ['0 turnos', '1 turno', '2 turnos']],
  ] as const)('plurals work in %s', (language, texts) => {
    // A fresh copy, since i18next remembers the rules that it has made.
    jest.resetModules();
    const { t } = jest.requireActual<{ wordsFor: typeof wordsFor }>('./words').wordsFor(language, US);
    expect('PluralRules' in Intl).toBe(false);
    expect([0, 1, 2].map((count) => t('common.shifts', { count }))).toEqual(texts);
  });
});

test.each(['$t(common.add)', '{{x}}', '{{goal}}', '{{- goal}}', '$& $1', '<b>A & B</b>'])(
  'a user’s %s stays text',
  (text) => {
    expect(wordsFor('en', US).t('common.deleteNamed', { name: text })).toBe(`Delete “${text}”?`);
    expect(wordsFor('es', US).t('goal.earnedOf', { earned: text, goal: '5' })).toBe(`${text} de 5`);
  },
);

test.each(['UN', '419', '', 'us', 'USA', 'en_US', '4'])('the country code “%s” still gives words', (country) => {
  const [english, spanish] = [wordsFor('en', { ...US, country }), wordsFor('es', { ...US, country })];
  expect([english.t('common.shifts', { count: 2 }), english.month('2027-01-04')]).toEqual(['2 shifts', 'January 2027']);
  expect([spanish.t('common.shifts', { count: 2 }), spanish.month('2027-01-04')]).toEqual([
    '2 turnos',
    'enero de 2027',
  ]);
});

test('the language follows the phone unless it is set', () => {
  expect(languageFor(null, ['fr', 'es', 'en'])).toBe('es');
  expect(languageFor(null, ['fr'])).toBe('en');
  expect(languageFor('en', ['es'])).toBe('en');
});
