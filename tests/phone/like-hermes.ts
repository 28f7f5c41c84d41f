/** Takes away what Node has and Hermes lacks on at least one platform, so that code which needs it fails here too. */
const LACKING: [owner: object, names: string[]][] = [
  [globalThis, ['crypto', 'Temporal', 'FinalizationRegistry']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale', 'Segmenter', 'supportedValuesOf'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
];

for (const [owner, names] of LACKING) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
