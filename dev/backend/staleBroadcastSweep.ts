import {MINUTE_MS} from '../../domain/common/time';
import {FUNCTIONS_BASE_URL} from '../config';

/** The emulator never fires a scheduled function, but runs it on request. */
export async function runStaleBroadcastSweep(): Promise<void> {
  const response = await fetch(`${FUNCTIONS_BASE_URL}/failStaleBroadcasts-0`, {
    method: 'POST',
  });
  if (!response.ok) {
    throw new Error(`failStaleBroadcasts returned status ${response.status}`);
  }
}

/** Runs the sweep each minute, as Cloud Scheduler does, until this process exits. */
export function scheduleStaleBroadcastSweep(): void {
  setInterval(() => runStaleBroadcastSweep().catch(console.warn), MINUTE_MS);
}
