import {setTimeout as waitMs} from 'node:timers/promises';

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil<Value>(
  getValue: () =>
    | Promise<Value | false | null | undefined>
    | Value
    | false
    | null
    | undefined,
  timeoutMs = 30_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await waitMs(50);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms`);
}
