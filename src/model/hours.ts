import Fraction from 'fraction.js';

/** Hours in the form that the user gave them, `37.5` or `37:20`, since neither form can hold the other exactly. */
export type Hours = string;

export const isHours = (text: string): boolean => /^\d{1,4}(\.\d{1,6}|:[0-5]\d)?$/.test(text);

export function exactHours(hours: Hours): Fraction {
  const [whole = '0', minutes = '0'] = hours.split(':');
  return new Fraction(whole).add(Number(minutes), 60);
}

export const nearestMinutes = (hours: Hours): number => exactHours(hours).mul(60).round().valueOf();
