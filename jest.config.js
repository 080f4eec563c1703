const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const [, androidBabelOptions] = androidPreset.transform[SOURCE_FILE_PATTERN];

/** Every project compiles the source with Expo's preset for Android. */
function createTransform(callerOptions) {
  const babelOptions = {
    ...androidBabelOptions,
    caller: { ...androidBabelOptions.caller, ...callerOptions },
    plugins: [require.resolve('./tests/support/jest/dynamicImportPlugin')],
  };
  return { [SOURCE_FILE_PATTERN]: ['babel-jest', babelOptions] };
}

const commonOptions = {
  testEnvironment: '<rootDir>/tests/support/jest/environment.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/android/', '<rootDir>/dev/(dist|public)/'],
  transform: createTransform(),
  // A global of the sandbox takes an interceptor call to read, which dominates pixel loops.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/tests/(android|browser|screens|screenshots)/',
      ],
    },
    {
      ...commonOptions,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
      testEnvironment: '<rootDir>/tests/support/jest/screensEnvironment.js',
      // As for the phone. The default also rewrites the syntax that only older engines lack.
      transform: createTransform({ engine: 'hermes' }),
      transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@shopify|'),
      ),
      moduleNameMapper: {
        ...commonOptions.moduleNameMapper,
        '^@expo/ui/jetpack-compose$': '<rootDir>/tests/support/jest/jetpackCompose.js',
      },
      // renderRouter installs fake timers, which the real engines cannot work with: a wait expires
      // before their work is done, and clearing a fake immediate later stops Node's own queue.
      fakeTimers: {
        doNotFake: [
          'Date',
          'nextTick',
          'performance',
          'queueMicrotask',
          'requestAnimationFrame',
          'cancelAnimationFrame',
          'requestIdleCallback',
          'cancelIdleCallback',
          'setImmediate',
          'clearImmediate',
          'setInterval',
          'clearInterval',
          'setTimeout',
          'clearTimeout',
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpScreens.js'],
    },
    {
      ...commonOptions,
      displayName: 'android',
      testMatch: ['<rootDir>/tests/android/**/*.test.ts'],
    },
  ],
};
