import { createInstance, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '../model/settings';
import { en } from './en';
import { es } from './es';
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
  resources: { en: { translation: en }, es: { translation: es } },
  fallbackLng: 'en',
  initAsync: false,
  // Sentences are plain text. Only the statement is HTML, and it escapes all that goes into it.
  interpolation: { escapeValue: false },
});

// A Spanish label carries the stub's English term, as in “Propinas (Tips)”. A running sentence leaves it out.
catalogue.services.formatter?.add('unglossed', (labels: string) => labels.replace(/ \([^()]*\)/g, ''));

/** The user's choice, or else the first of the phone's languages that the app has. */
export const languageFor = (chosen: Language | null, preferred: readonly string[]): Language =>
  chosen ?? preferred.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';

export function wordsFor(language: Language, { country, uses24HourClock }: Region): Words {
  // `Intl` throws unless a region is two letters or three digits (BCP 47), and a phone may have none set.
  const tag = /^([a-z]{2}|\d{3})$/i.test(country) ? `${language}-${country}` : language;
  return { language, t: catalogue.getFixedT(tag), ...formatsFor(tag, uses24HourClock) };
}
