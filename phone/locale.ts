import { getCountry, getCurrencies, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../src/device/device';
import { isCurrency } from '../src/model/money';

export const readLocale = (): DeviceLocale => ({
  languages: getLocales().map(({ languageCode }) => languageCode),
  country: getCountry(),
  currency: getCurrencies().find(isCurrency) ?? 'USD',
  zone: getTimeZone(),
  uses24HourClock: uses24HourClock(),
});
