import {randomBytes} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import firebaseJson from '../../firebase.json';
import {FUNCTIONS_BASE_URL, getServerUrl, HOST, PORTS} from '../config';

export const EMULATOR_CONFIGURATION_PATH = 'firebase.emulators.json';

export const DEV_OAUTH_CLIENT = {
  id: 'dev-client-id',
  secret: 'dev-client-secret',
};

/** Keeps the requests that Google's libraries and the Firebase CLI make by default on loopback. */
export const LOOPBACK_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${PORTS.metadata}`,
  // The CLI fetches its message of the day from here. It inserts a subdomain after
  // `//`, which the user name absorbs, so the host stays the loopback address.
  FIREBASE_REALTIME_URL: `http://cli@${HOST}:${PORTS.metadata}`,
  NO_UPDATE_NOTIFIER: '1',
};

function writeEnvironmentFile(
  filePath: string,
  values: Record<string, string>,
) {
  const lines = Object.entries(values).map(
    ([key, value]) => `${key}=${value}\n`,
  );
  writeFileSync(filePath, lines.join(''));
}

export function writeEmulatorConfiguration(): void {
  const emulatorNames = [
    'auth',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ] as const;
  const emulators = {
    ...Object.fromEntries(
      emulatorNames.map(name => [name, {host: HOST, port: PORTS[name]}]),
    ),
    firestore: {
      host: HOST,
      port: PORTS.firestore,
      websocketPort: PORTS.firestoreWebSocket,
    },
    ui: {enabled: false},
    singleProjectMode: false,
  };
  writeFileSync(
    EMULATOR_CONFIGURATION_PATH,
    JSON.stringify({...firebaseJson, emulators}, null, 2),
  );

  writeEnvironmentFile('functions/.env.local', {
    MAIL_SENDER: 'Fieldlight <no-reply@fieldlight.example>',
    FUNCTIONS_BASE_URL,
    YOUTUBE_CLIENT_ID: DEV_OAUTH_CLIENT.id,
    YOUTUBE_API_URL: getServerUrl('youtube'),
    OAUTH_AUTHORIZATION_URL: `${getServerUrl('youtube')}/o/oauth2/v2/auth`,
    OAUTH_API_URL: getServerUrl('youtube'),
    HOT_CALLABLE_MIN_INSTANCES: '0',
  });

  // For a secret without a value here, the CLI would call the real Secret Manager.
  writeEnvironmentFile('functions/.secret.local', {
    SMTP_URL: `smtp://${HOST}:${PORTS.smtp}`,
    SIGN_IN_CODE_KEY: randomBytes(32).toString('base64'),
    SECRET_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    YOUTUBE_CLIENT_SECRET: DEV_OAUTH_CLIENT.secret,
  });
}
