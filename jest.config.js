const sharedConfig = {
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
  moduleNameMapper: {
    // Metro loads this from source. In the compiled copy, Babel cannot find the worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

const acceptanceTests = ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: [
        '<rootDir>/{src,dev}/**/*.test.{ts,tsx}',
        '<rootDir>/tests/{content,integrity}/**/*.test.ts',
      ],
    },
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo/ios', testMatch: acceptanceTests },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: acceptanceTests,
    },
  ],
};
