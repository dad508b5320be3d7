import {readFileSync} from 'node:fs';
import {listReleaseProblems} from '../../scripts/listReleaseProblems';

const environment = {
  FIELDLIGHT_KEYSTORE_PATH: '/keys/upload.keystore',
  FIELDLIGHT_KEYSTORE_PASSWORD: 'store-password',
  FIELDLIGHT_KEY_ALIAS: 'upload',
  FIELDLIGHT_KEY_PASSWORD: 'key-password',
  FIELDLIGHT_APPLE_TEAM_ID: 'TEAM123456',
};

function readExample(path: string) {
  return readFileSync(path.replace(/\.\w+$/, '.example$&'), 'utf8');
}

function readCompletedExample(path: string) {
  return readExample(path)
    .replaceAll('""', '"value@example.com"')
    .replaceAll('<string></string>', '<string>value</string>');
}

test.each(['android', 'ios'] as const)(
  'accepts the completed examples for %s',
  platform => {
    const problems = listReleaseProblems({
      platform,
      environment,
      readFile: readCompletedExample,
    });

    expect(problems).toEqual([]);
  },
);

test('names each missing file', () => {
  const problems = listReleaseProblems({
    platform: 'ios',
    environment,
    readFile: () => null,
  });

  expect(problems).toEqual([
    'release.config.json is missing',
    'ios/GoogleService-Info.plist is missing',
  ]);
});

test.each([
  ['android', 'firebase.apiKey'],
  ['android', 'mobilesdk_app_id'],
  ['ios', 'supportEmail'],
  ['ios', 'GOOGLE_APP_ID'],
] as const)(
  'rejects the unedited examples for %s and names %s',
  (platform, key) => {
    const problems = listReleaseProblems({
      platform,
      environment,
      readFile: readExample,
    });

    expect(problems.join('\n')).toContain(key);
  },
);

test('names a missing signing variable', () => {
  const problems = listReleaseProblems({
    platform: 'android',
    environment: {...environment, FIELDLIGHT_KEY_ALIAS: undefined},
    readFile: readCompletedExample,
  });

  expect(problems).toEqual(['FIELDLIGHT_KEY_ALIAS is not set']);
});
