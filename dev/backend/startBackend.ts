import {execFileSync} from 'node:child_process';
import {createWriteStream, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {setTimeout as waitMs} from 'node:timers/promises';
import {concurrently} from 'concurrently';
import {
  BACKEND_LOG_PATH,
  PORTS,
  PROJECT_ID,
  RECORDINGS_DIRECTORY,
} from '../config';
import {
  EMULATOR_CONFIGURATION_PATH,
  LOOPBACK_ENVIRONMENT,
  writeEmulatorConfiguration,
} from './emulatorConfiguration';
import {listMissingPrerequisites} from './prerequisites';
import {scheduleStaleBroadcastSweep} from './staleBroadcastSweep';

const STARTUP_TIMEOUT_MS = 240_000;
const READY_LOG_LINES = ['All emulators ready', 'Dev servers ready'];
const FUNCTIONS_FAILURE_LOG_LINE = 'Failed to load function definition';

interface BackendOptions {
  /** Rebuilds the functions and restarts the dev servers when their source changes. */
  shouldWatch?: boolean;
  /** Runs the scheduled functions. Tests run them on request instead. */
  hasScheduler?: boolean;
  additionalPorts?: Record<string, number>;
}

export interface Backend {
  /** Resolves when every backend process has exited. */
  exit: Promise<unknown>;
  stop(): Promise<unknown>;
}

async function waitUntilReady(hasExited: () => boolean): Promise<boolean> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline && !hasExited()) {
    await waitMs(250);
    const log = readFileSync(BACKEND_LOG_PATH, 'utf8');
    if (READY_LOG_LINES.every(line => log.includes(line))) {
      return !log.includes(FUNCTIONS_FAILURE_LOG_LINE);
    }
  }
  return false;
}

/** Starts the Firebase emulators and the dev servers. A signal to this process stops them. */
export async function startBackend({
  shouldWatch,
  hasScheduler,
  additionalPorts,
}: BackendOptions = {}): Promise<Backend> {
  const missingPrerequisites = await listMissingPrerequisites({
    ...PORTS,
    ...additionalPorts,
  });
  if (missingPrerequisites.length > 0) {
    throw new Error(missingPrerequisites.join('\n'));
  }
  rmSync(RECORDINGS_DIRECTORY, {recursive: true, force: true});
  mkdirSync(RECORDINGS_DIRECTORY, {recursive: true});
  writeEmulatorConfiguration();
  execFileSync(process.execPath, ['functions/build.js'], {stdio: 'inherit'});

  const emulatorCommand = [
    'firebase emulators:start --non-interactive --only auth,firestore,functions',
    `--project ${PROJECT_ID} --config ${EMULATOR_CONFIGURATION_PATH}`,
  ].join(' ');
  const {commands, result} = concurrently(
    [
      {
        name: 'emulators',
        command: emulatorCommand,
        env: {
          ...LOOPBACK_ENVIRONMENT,
          FUNCTIONS_DISCOVERY_TIMEOUT: '90',
          // The optimizing compiler and parallel collector cost a short-lived emulator more than they save.
          JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        },
      },
      {
        name: 'servers',
        command: `tsx ${shouldWatch ? 'watch --clear-screen=false' : ''} dev/servers/startServers.ts`,
      },
      ...(shouldWatch
        ? [{name: 'functions', command: 'node functions/build.js --watch'}]
        : []),
    ],
    {
      outputStream: createWriteStream(BACKEND_LOG_PATH),
      killOthersOn: ['failure', 'success'],
    },
  );

  const exit = Promise.allSettled([result]);
  function stop() {
    commands.forEach(command => command.kill('SIGTERM'));
    return exit;
  }

  if (!(await waitUntilReady(() => commands.some(command => command.exited)))) {
    await stop();
    throw new Error(
      `The backend did not start:\n${readFileSync(BACKEND_LOG_PATH, 'utf8')}`,
    );
  }
  if (hasScheduler) {
    scheduleStaleBroadcastSweep();
  }
  return {exit, stop};
}
