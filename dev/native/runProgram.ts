import {execFile} from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with the program's standard output. The error of a failed run holds all its output. */
export function runProgram(
  program: string,
  args: string[],
  signal?: AbortSignal,
): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(
      program,
      args,
      {maxBuffer: MAX_OUTPUT_BYTES, signal},
      (error, stdout) => {
        if (error?.code === 'ENOENT') {
          reject(
            new Error(`${program} is not on PATH; see docs/device-builds.md`),
          );
        } else if (error) {
          reject(new Error(`${error.message}${stdout}`));
        } else {
          resolve(stdout);
        }
      },
    );
  });
}
