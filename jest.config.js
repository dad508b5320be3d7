const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  'standard-navigation',
];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/lib/'],
};

const emulatorProject = {
  ...nodeProject,
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpFirebase.ts'],
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/tests/support/jestResolver.js',
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  // react-native-nodemediaclient ships .jsx files, which the preset does not transform.
  transform: {'\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpReactNative.ts'],
};

const appProject = {
  ...reactNativeProject,
  setupFilesAfterEnv: [
    ...reactNativeProject.setupFilesAfterEnv,
    ...emulatorProject.setupFilesAfterEnv,
    '<rootDir>/tests/support/retryListenerTests.ts',
  ],
};

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{domain,src,functions/src,modules,dev,bench,tests/project}/**/*.test.ts',
      ],
    },
    {
      ...reactNativeProject,
      displayName: 'components',
      testMatch: ['<rootDir>/{src,modules}/**/*.test.tsx'],
    },
    {
      ...emulatorProject,
      displayName: 'rules',
      testMatch: ['<rootDir>/tests/rules/**/*.test.ts'],
    },
    {
      ...emulatorProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/tests/functions/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.race\\.test\\.ts$'],
    },
    {
      ...emulatorProject,
      displayName: 'races',
      testMatch: ['<rootDir>/tests/functions/**/*.race.test.ts'],
    },
    {
      ...appProject,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.tsx'],
    },
    {
      ...appProject,
      displayName: 'screens',
      testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    },
    {
      ...emulatorProject,
      displayName: 'offline',
      testMatch: ['<rootDir>/tests/offline/**/*.test.ts'],
    },
  ],
};
