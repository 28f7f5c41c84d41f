import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const IDENTIFIER = 'app.shiftpayaudit';
const INK = '#16286B';

/** What Expo's template and modules would otherwise ask for. */
const UNWANTED = ['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'];

/** A debug build loads its code from Metro, so it alone may use the network. It must be asked for. */
const allowed = process.env.APP_VARIANT === 'development' ? ['INTERNET'] : [];

export default {
  name: 'Shift Pay Audit',
  slug: 'shift-pay-audit',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleLocalizations: ['en', 'es'] },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: INK },
    blockedPermissions: UNWANTED.filter((name) => !allowed.includes(name)).map((name) => `android.permission.${name}`),
  },
  plugins: [['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: INK }]],
} satisfies ExpoConfig;
