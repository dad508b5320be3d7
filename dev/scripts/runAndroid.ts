import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {PORTS} from '../config';
import {runProgram} from '../native/runProgram';
import {runScript} from './runScript';

/** Makes the dev servers reachable at 127.0.0.1 on the device, as soon as one is attached. */
async function forwardPorts(signal: AbortSignal) {
  for (const port of Object.values(PORTS)) {
    await runProgram(
      'adb',
      ['wait-for-device', 'reverse', `tcp:${port}`, `tcp:${port}`],
      signal,
    );
  }
}

/** Also starts an emulator if no device is attached, and forwards Metro's port. */
async function buildAndLaunchApp() {
  const cliProcess = spawn(
    'react-native',
    ['run-android', '--no-packager', ...process.argv.slice(2)],
    {stdio: 'inherit'},
  );
  const [exitCode] = await once(cliProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`react-native run-android exited with code ${exitCode}`);
  }
}

runScript(async () => {
  await runProgram('adb', ['start-server']);
  const abortController = new AbortController();
  try {
    await Promise.all([
      forwardPorts(abortController.signal),
      buildAndLaunchApp(),
    ]);
  } finally {
    abortController.abort();
  }
});
