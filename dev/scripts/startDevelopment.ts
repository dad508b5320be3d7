import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {isProgramInstalled} from '../backend/prerequisites';
import {startBackend} from '../backend/startBackend';
import {BACKEND_LOG_PATH, getServerUrl, HOST} from '../config';
import {seedTeam} from '../seed/seedTeam';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins';
import {runScript} from './runScript';

const METRO_PORT = 8081;

function printInstructions() {
  const logins = Object.entries(TEST_LOGINS).map(
    ([loginName, {email}]) => `  ${loginName.padEnd(17)}${email}`,
  );
  console.log(`
Fieldlight is running. Ctrl-C stops everything.

  Android          npm run android (in a second terminal)
  iOS Simulator    npm run ios (in a second terminal)
  Browser preview  ${getServerUrl('preview')}
  E-mail inbox     ${getServerUrl('inbox')}
  Backend log      ${BACKEND_LOG_PATH}

Test logins, all with the password ${TEST_PASSWORD}:

${logins.join('\n')}
`);
}

runScript(async () => {
  console.log('Starting the emulators and the dev servers…');
  const backend = await startBackend({
    shouldWatch: true,
    hasScheduler: true,
    additionalPorts: {metro: METRO_PORT},
  });
  const metro = spawn(
    'react-native',
    ['start', '--host', HOST, '--port', String(METRO_PORT), '--no-interactive'],
    {stdio: 'inherit'},
  );
  const metroExit = once(metro, 'exit');
  try {
    const hasFfmpeg = isProgramInstalled('ffmpeg');
    await seedTeam({hasFfmpeg});
    printInstructions();
    if (!hasFfmpeg) {
      console.log(
        'ffmpeg is not on PATH. Streaming and the sample replays need it.',
      );
    }
    await Promise.race([backend.exit, metroExit]);
  } finally {
    metro.kill();
    await backend.stop();
  }
});
