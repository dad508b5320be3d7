import {execFileSync} from 'node:child_process';
import {PROJECT_ID} from '../config';
import {LOOPBACK_ENVIRONMENT} from './emulatorConfiguration';

const LIST_CALLABLES_SCRIPT = `JSON.stringify(
  Object.entries(require('./'))
    .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
    .map(([name]) => name),
)`;

/** Loads the built functions package in a process of its own, and returns the names of its callables. */
export function listDeployedCallables(functionsDirectory: string): string[] {
  const output = execFileSync(
    process.execPath,
    ['--print', LIST_CALLABLES_SCRIPT],
    {
      cwd: functionsDirectory,
      env: {
        ...process.env,
        ...LOOPBACK_ENVIRONMENT,
        GCLOUD_PROJECT: PROJECT_ID,
      },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}
