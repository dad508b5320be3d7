import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins';
import {listBundleProblems, MAX_BYTECODE_BYTES} from './listBundleProblems';

const validBundle = {
  modulePaths: ['index.js', 'node_modules/library/dev/warnings.js'],
  code: 'registerComponent();',
  bytecodeByteCount: MAX_BYTECODE_BYTES,
};

test('accepts a bundle of product code at the size limit', () => {
  expect(listBundleProblems(validBundle)).toEqual([]);
});

test.each([
  'dev/config.ts',
  'tests/support/factories.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports the module %s', modulePath => {
  const problems = listBundleProblems({
    ...validBundle,
    modulePaths: [modulePath],
  });

  expect(problems).toEqual([`contains the module ${modulePath}`]);
});

test.each([TEST_PASSWORD, TEST_LOGINS.coach.email])(
  'reports the test login value %s',
  value => {
    const problems = listBundleProblems({
      ...validBundle,
      code: `signIn("${value}");`,
    });

    expect(problems).toEqual([`contains the string "${value}"`]);
  },
);

test('reports bytecode over the size limit', () => {
  const problems = listBundleProblems({
    ...validBundle,
    bytecodeByteCount: MAX_BYTECODE_BYTES + 1,
  });

  expect(problems).toEqual(['bytecode size 7300001 exceeds 7300000 bytes']);
});
