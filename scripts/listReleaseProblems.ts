import {parseReleaseConfiguration} from '../src/services/releaseConfiguration';

interface RequiredFile {
  path: string;
  /** Throws an error that names each missing value. */
  validate(text: string): void;
}

function requireValues(
  path: string,
  keys: string[],
  createValuePattern: (key: string) => RegExp,
): RequiredFile {
  return {
    path,
    validate(text) {
      const missingKeys = keys.filter(
        key => !createValuePattern(key).test(text),
      );
      if (missingKeys.length > 0) {
        throw new Error(`${path} has no value for ${missingKeys.join(', ')}`);
      }
    },
  };
}

const APP_CONFIGURATION_FILE: RequiredFile = {
  path: 'release.config.json',
  validate: text => parseReleaseConfiguration(JSON.parse(text)),
};

const REQUIREMENTS = {
  android: {
    firebaseFile: requireValues(
      'android/app/google-services.json',
      ['project_number', 'project_id', 'mobilesdk_app_id', 'current_key'],
      key => new RegExp(`"${key}"\\s*:\\s*"[^"]`),
    ),
    variableNames: [
      'FIELDLIGHT_KEYSTORE_PATH',
      'FIELDLIGHT_KEYSTORE_PASSWORD',
      'FIELDLIGHT_KEY_ALIAS',
      'FIELDLIGHT_KEY_PASSWORD',
    ],
  },
  ios: {
    firebaseFile: requireValues(
      'ios/GoogleService-Info.plist',
      ['API_KEY', 'GCM_SENDER_ID', 'GOOGLE_APP_ID', 'PROJECT_ID'],
      key => new RegExp(`<key>${key}</key>\\s*<string>[^<]`),
    ),
    variableNames: ['FIELDLIGHT_APPLE_TEAM_ID'],
  },
};

interface ReleaseInputs {
  platform: keyof typeof REQUIREMENTS;
  environment: Record<string, string | undefined>;
  /** Returns `null` if the file does not exist. */
  readFile(path: string): string | null;
}

function listFileProblems(file: RequiredFile, text: string | null): string[] {
  if (text === null) {
    return [`${file.path} is missing`];
  }
  try {
    file.validate(text);
    return [];
  } catch (error) {
    return [(error as Error).message];
  }
}

export function listReleaseProblems({
  platform,
  environment,
  readFile,
}: ReleaseInputs): string[] {
  const {firebaseFile, variableNames} = REQUIREMENTS[platform];
  return [
    ...[APP_CONFIGURATION_FILE, firebaseFile].flatMap(file =>
      listFileProblems(file, readFile(file.path)),
    ),
    ...variableNames
      .filter(variableName => !environment[variableName])
      .map(variableName => `${variableName} is not set`),
  ];
}
