import { createInstance, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '../model/settings';
import { en } from './en';
import { formatsFor, type Formats } from './formats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** One language's sentences, with the way that the user's region writes figures. */
export interface Words extends Formats {
  language: Language;
  t: TFunction;
}

interface Region {
  country: string;
  uses24HourClock: boolean;
}

const catalogue = createInstance();
void catalogue.init({
  resources: { en: { translation: en } },
  fallbackLng: 'en',
  initAsync: false,
  // Sentences are plain text. Only the statement is HTML, and it escapes all that goes into it.
  interpolation: { escapeValue: false },
});

/** The user's choice, or else the first of the phone's languages that the app has. */
export const languageFor = (chosen: Language | null, preferred: readonly string[]): Language =>
  chosen ?? preferred.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';

export const wordsFor = (language: Language, { country, uses24HourClock }: Region): Words => ({
  language,
  t: catalogue.getFixedT(language),
  ...formatsFor(`${language}-${country}`, uses24HourClock),
});
