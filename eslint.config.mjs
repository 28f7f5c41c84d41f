import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

/** Each folder of src/, and the others that it may import. */
const LAYERS = {
  model: [],
  pay: ['model'],
  logging: ['model', 'pay'],
  audit: ['model', 'pay'],
  words: ['model', 'pay', 'logging', 'audit'],
  forms: ['model', 'pay', 'logging', 'words'],
  files: ['model', 'pay', 'logging', 'audit', 'words'],
  device: [],
  store: ['model', 'device'],
  ui: [],
  screens: ['model', 'pay', 'logging', 'audit', 'words', 'forms', 'files', 'device', 'store', 'ui'],
};

const importRule = (layer) => ({
  files: [`src/${layer}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...Object.keys(LAYERS)
            .filter((other) => other !== layer && !LAYERS[layer].includes(other))
            .map((other) => ({ regex: `^(\\.\\./)+${other}/`, message: `${layer} may not import ${other}.` })),
          { regex: '^(\\.\\./)+(dev|phone|scripts|tests)/|^node:', message: 'src/ stands alone.' },
          { regex: '^expo(-|$)(?!status-bar)|^react-native-localize', message: 'Only an entry knows a device module.' },
          ...(layer === 'store' ? [] : [{ regex: '^rxdb', message: 'Only the store knows RxDB.' }]),
          ...(['ui', 'screens'].includes(layer) ? [] : [{ regex: '^react', message: `${layer} has no React.` }]),
        ],
      },
    ],
  },
});

const onHermes = 'Hermes, which runs the phone app, lacks this on at least one platform.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [ts.configs.strictTypeChecked, ts.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['{src,phone,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['**/*.test.*', 'tests/**', '*.config.ts'], extends: [ts.configs.disableTypeChecked] },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
  },
  Object.keys(LAYERS).map(importRule),
  {
    files: ['{src,phone}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto'].map((name) => ({ name, message: onHermes })),
        ...['window', 'document', 'navigator', 'Buffer'].map((name) => ({ name, message: 'A phone has none.' })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app is offline.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'formatRange', 'groupBy'].map((property) => ({ property, message: onHermes })),
        ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale', 'supportedValuesOf'].map(
          (property) => ({ object: 'Intl', property, message: onHermes }),
        ),
        { object: 'Alert', message: 'It does nothing in a browser. Use the dialog.' },
      ],
      'no-restricted-syntax': ['error', { selector: 'Property[key.name="signDisplay"]', message: onHermes }],
    },
  },
);
