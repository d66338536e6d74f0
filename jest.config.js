// Worker processes inherit TZ. Unit tests change it with setTimeZone (test/timeZone.ts).
process.env.TZ = 'Europe/Berlin';

const pathAliases = {
  '^~/(.*)$': '<rootDir>/src/$1',
  '^~test/(.*)$': '<rootDir>/test/$1',
};
const esmOnlyPackages = 'memoize-one|p-queue|p-timeout';

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: [`/node_modules/(?!(${esmOnlyPackages}|expo/virtual))`],
      moduleNameMapper: pathAliases,
    },
    {
      displayName: 'ui',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/ui/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/ui/setup.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!(${esmOnlyPackages}|@?react-native|@?expo|@react-navigation|standard-navigation))`,
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      ],
      moduleNameMapper: {
        ...pathAliases,
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
