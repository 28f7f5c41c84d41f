const esModules = 'd3-.*|internmap|mingo|(jest-)?react-native.*|@react-native.*|@react-navigation|@?expo.*';
const transformIgnorePatterns = [
  `/node_modules/(?!(${esModules})/)`,
  '/@react-native/babel-preset/',
  // React's renderer comes compiled, and is the slowest file to transform.
  '/Renderer/implementations/',
];

/** Looking up a global is slow in Jest's sandbox, unless it is handed in. */
const sandboxInjectedGlobals = 'Array BigInt JSON Map Math Number Object Reflect RegExp Set String Symbol'.split(' ');

/** Compiles for Hermes, as Metro does. Left to itself, Babel would take far longer to go all the way down to ES5. */
function transformFor(platform) {
  const babel = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }];
  return { '\\.[jt]sx?$': babel, '\\.mjs$': babel };
}

/** The screens under one of jest-expo's phone presets. */
function onPhone(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/*.test.tsx'],
    setupFiles: ['<rootDir>/tests/phone/like-hermes.ts'],
    transform: transformFor(platform),
    transformIgnorePatterns,
    sandboxInjectedGlobals,
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'Node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts,phone,dev,tests}/**/*.test.ts'],
      transform: transformFor('android'),
      transformIgnorePatterns,
      sandboxInjectedGlobals,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
