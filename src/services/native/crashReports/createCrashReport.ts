import type {StackFrame} from '../../../../modules/crash-reporter/src/NativeCrashReporter';
import {redactMessage} from './redactMessage';

export interface CrashReport {
  name: string;
  message: string;
  frames: StackFrame[];
}

/** `at render (address at /path/main.jsbundle:1:2345)`. The path holds an installation ID on iOS. */
const HERMES_FRAME_PATTERN =
  /^ +at (.+) \(address at (?:.*\/)?(.+):\d+:(\d+)\)$/gm;

function parseStackFrames(stack: string): StackFrame[] {
  return Array.from(
    stack.matchAll(HERMES_FRAME_PATTERN),
    ([, functionName = '', fileName = '', offset]) => ({
      functionName,
      fileName,
      offset: Number(offset),
    }),
  );
}

export function createCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) {
    return {
      name: 'NonError',
      message: `thrown value has type ${typeof error}`,
      frames: [],
    };
  }
  return {
    name: error.name,
    message: redactMessage(error.message),
    frames: parseStackFrames(error.stack ?? ''),
  };
}

/** An error that carries nothing but `report`. */
export function createRedactedError({
  name,
  message,
  frames,
}: CrashReport): Error {
  const frameLines = frames.map(
    ({functionName, fileName, offset}) =>
      `    at ${functionName} (address at ${fileName}:1:${offset})`,
  );
  const stack = [`${name}: ${message}`, ...frameLines].join('\n');
  return Object.assign(new Error(message), {name, stack});
}
