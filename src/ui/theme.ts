import { createContext, use } from 'react';

const light = {
  ground: '#F1F3F6',
  card: '#FFFFFF',
  rule: '#DADEE5',
  outline: '#7C8594',
  text: '#161A22',
  muted: '#545D6C',
  accent: '#1F3FA8',
  accentWash: '#E6EBFA',
  onAccent: '#FFFFFF',
  headline: '#16286B',
  onHeadline: '#FFFFFF',
  onHeadlineMuted: '#C3CDF2',
  good: '#14663F',
  goodWash: '#E1F3E9',
  warning: '#7D4B00',
  warningWash: '#FCF0D6',
  danger: '#AE2117',
  dangerWash: '#FCE9E7',
  scrim: 'rgba(12, 16, 28, 0.55)',
};

export type Colours = typeof light;
export type Colour = keyof Colours;

const dark: Colours = {
  ground: '#101216',
  card: '#1B1E24',
  rule: '#2F343D',
  outline: '#778091',
  text: '#EEF0F4',
  muted: '#A5ADBB',
  accent: '#9DB4FF',
  accentWash: '#212B4A',
  onAccent: '#0D1740',
  headline: '#1D2C66',
  onHeadline: '#FFFFFF',
  onHeadlineMuted: '#C3CDF2',
  good: '#7BD6A4',
  goodWash: '#152F23',
  warning: '#F2C066',
  warningWash: '#352A12',
  danger: '#FF9D94',
  dangerWash: '#3C1D1B',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const THEMES = { light, dark };

/** The colours that say how things stand. Each has a wash to go behind it. */
export type Tone = 'accent' | 'good' | 'warning' | 'danger';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
export const TARGET = 48;
/** The widest phone. */
export const WIDEST = 440;
export const LIFTED = '0 4px 16px rgba(12, 16, 28, 0.28)';

export const ThemeContext = createContext(light);

export const useColours = (): Colours => use(ThemeContext);
