// Usage: runWithBackend.ts [-- COMMAND...]
// Runs COMMAND while the backend is up. Without one, the backend runs until Ctrl-C.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {parseArgs} from 'node:util';
import {LOOPBACK_ENVIRONMENT} from '../backend/emulatorConfiguration';
import {startBackend} from '../backend/startBackend';
import {BACKEND_LOG_PATH} from '../config';
import {runScript} from './runScript';

runScript(async () => {
  const {positionals} = parseArgs({
    allowPositionals: true,
  });
  const [command, ...commandArguments] = positionals;
  const backend = await startBackend({
    shouldWatch: !command,
    hasScheduler: !command,
  });
  console.log(`Backend ready. Its log is ${BACKEND_LOG_PATH}.`);
  if (!command) {
    await backend.exit;
    return 0;
  }
  try {
    const child = spawn(command, commandArguments, {
      stdio: 'inherit',
      env: {...process.env, ...LOOPBACK_ENVIRONMENT},
    });
    const [exitCode] = await once(child, 'exit');
    return exitCode ?? 1;
  } finally {
    await backend.stop();
  }
});
