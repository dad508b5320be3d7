export const PROJECT_ID = 'demo-fieldlight';

/** Every dev server binds to loopback. `adb reverse` makes the ports reachable from an Android device. */
export const HOST = '127.0.0.1';

/** Lets several checkouts run at the same time. Use a multiple of 100. */
export const PORT_OFFSET = Number(process.env.FIELDLIGHT_PORT_OFFSET ?? 0);

const BASE_PORT = 9100 + PORT_OFFSET;

export const PORTS = {
  preview: BASE_PORT,
  inbox: BASE_PORT + 1,
  smtp: BASE_PORT + 2,
  auth: BASE_PORT + 3,
  firestore: BASE_PORT + 4,
  firestoreWebSocket: BASE_PORT + 5,
  functions: BASE_PORT + 6,
  video: BASE_PORT + 7,
  hub: BASE_PORT + 8,
  logging: BASE_PORT + 9,
  eventarc: BASE_PORT + 10,
  tasks: BASE_PORT + 11,
  metadata: BASE_PORT + 12,
  youtube: BASE_PORT + 13,
  rtmp: BASE_PORT + 14,
  encoder: BASE_PORT + 15,
};

export type ServerName = keyof typeof PORTS;

export function getServerUrl(serverName: ServerName): string {
  return `http://${HOST}:${PORTS[serverName]}`;
}

export const FUNCTIONS_BASE_URL = `${getServerUrl('functions')}/${PROJECT_ID}/us-central1`;

export const SUPPORT_EMAIL = 'support@fieldlight.example';

/** The RTMP ingest records each stream here as `<videoId>.mp4`. Relative to the repository root. */
export const RECORDINGS_DIRECTORY = 'build/recordings';

/** The output of the emulators, including the functions' logs. Relative to the repository root. */
export const BACKEND_LOG_PATH = 'build/backend.log';
