const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const [, androidBabelOptions] = androidPreset.transform[SOURCE_FILE_PATTERN];

/** Every project compiles the source as Metro does for Android. */
const sourceTransform = {
  [SOURCE_FILE_PATTERN]: [
    'babel-jest',
    {
      ...androidBabelOptions,
      plugins: [require.resolve('./tests/support/jest/dynamicImportPlugin')],
    },
  ],
};

const commonOptions = {
  testEnvironment: '<rootDir>/tests/support/jest/environment.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/android/', '<rootDir>/dev/(dist|public)/'],
  transform: sourceTransform,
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
      transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@shopify|'),
      ),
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
