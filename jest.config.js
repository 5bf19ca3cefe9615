const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'rn-emoji-keyboard',
  '@shopify/flash-list',
  'marked',
  'emoji-regex',
];

const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/removeMissingBuiltIns.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
  projects: [
    {
      ...sharedOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/__tests__/*.test.ts?(x)'],
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/device/__tests__/*.test.ts?(x)', '**/{allScreens,screenReader}.test.tsx'],
      testPathIgnorePatterns: ['IosDatePicker'],
    },
  ],
  // By default a two-core machine gets one worker.
  maxWorkers: 2,
  // The first render of a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
