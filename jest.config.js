const ACCEPTANCE_TESTS = ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'];
const PLATFORM_TESTS = ['<rootDir>/tests/{specification,platform}/**/*.test.{ts,tsx}'];
const UNIT_TESTS = [
  '<rootDir>/{src,dev}/**/*.test.{ts,tsx}',
  '<rootDir>/tests/{content,integrity}/**/*.test.ts',
];

/**
 * @param {string} displayName
 * @param {'ios' | 'android'} platform
 * @param {string[]} testMatch
 */
function createProject(displayName, platform, testMatch) {
  // Compiles components with React Compiler, as the app's builds do.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
    moduleNameMapper: {
      // Metro loads this from source. In the compiled copy, Babel cannot find the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    createProject('unit', 'ios', UNIT_TESTS),
    createProject('acceptance', 'ios', ACCEPTANCE_TESTS),
    createProject('ios', 'ios', PLATFORM_TESTS),
    createProject('android', 'android', PLATFORM_TESTS),
  ],
};
