const NON_PRODUCT_DIRECTORIES = ['dev', 'tests', 'bench'];

const RESTRICTED_PACKAGES = [
  {
    name: 'lucide-react-native',
    message:
      'Import each icon from lucide-react-native/icons/<name>: the root import adds 2.3 MB.',
    allowTypeImports: true,
  },
  {
    name: 'date-fns',
    message:
      'Import each function from date-fns/<name>: Metro does not remove unused exports.',
    allowTypeImports: true,
  },
];

/** Forbids `files` to import from `directories` and `packages`, so that imports go one way. */
function restrictImports(files, directories, packages = []) {
  const directoryPatterns = [...NON_PRODUCT_DIRECTORIES, ...directories].map(
    directory => `**/${directory}/**`,
  );
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_PACKAGES,
          patterns: [
            {
              group: [...directoryPatterns, ...packages],
              message:
                'This import goes against the layer order in docs/architecture.md.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'location',
        'event',
        'name',
        'status',
        'confirm',
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'functions/lib/', 'vendor/', '!.*.js'],
  rules: {
    'no-empty': 'error',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {files: ['*.js'], env: {node: true}},
    restrictImports(
      ['index.js', 'App.tsx', 'src/**', 'modules/**'],
      ['functions/src'],
    ),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      ['functions/src', 'screens'],
    ),
    restrictImports(
      ['src/stores/**'],
      ['functions/src', 'screens', 'components', 'hooks'],
    ),
    restrictImports(
      ['src/services/**'],
      ['functions/src', 'screens', 'components', 'hooks', 'stores'],
    ),
    restrictImports(['functions/src/**'], ['src']),
    restrictImports(
      ['domain/**'],
      ['src'],
      ['react', 'react-native*', 'firebase*'],
    ),
  ],
};
