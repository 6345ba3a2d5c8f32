// A zone with an offset and daylight saving, so that tests can tell local time from UTC.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 30_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    'react-native-unistyles/mocks',
    '<rootDir>/src/constants/unistyles.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    // The caller enables React Compiler, so that the tests run the code that ships.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Metro resolves this package to its source on iOS.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
};
