const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  'standard-navigation',
];

const modulePathIgnorePatterns = [
  '<rootDir>/build/',
  '<rootDir>/functions/lib/',
];

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  testSequencer: './tests/support/jestSequencer.js',
  workerIdleMemoryLimit: '1500MB',
  // Each project has its own transform cache, so all React Native suites share one project.
  projects: [
    {
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{domain,src,functions/src,modules,dev,bench,tests/project}/**/*.test.ts',
      ],
      modulePathIgnorePatterns,
    },
    {
      displayName: 'backend',
      testMatch: ['<rootDir>/tests/{rules,functions,offline}/**/*.test.ts'],
      modulePathIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpFirebase.ts'],
    },
    {
      displayName: 'app',
      testMatch: ['<rootDir>/{src,modules,tests}/**/*.test.tsx'],
      modulePathIgnorePatterns,
      preset: '@react-native/jest-preset',
      // A retried test must not see the spies and recorded calls of its failed attempt.
      clearMocks: true,
      restoreMocks: true,
      resolver: '<rootDir>/tests/support/jestResolver.js',
      // react-native-nodemediaclient ships .jsx files, which the preset does not transform.
      transform: {'\\.jsx$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/setUpReactNative.ts',
        '<rootDir>/tests/support/setUpFirebase.ts',
        '<rootDir>/tests/support/retryListenerTests.ts',
      ],
    },
  ],
};
