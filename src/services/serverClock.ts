import type {EpochMs} from '../../domain/common/time';
import type {CrashReporter} from './deviceServices';
import type {RecordStorage} from './recordStorage';

const OFFSET_KEY = 'clockOffsetMs';

export interface ServerClock {
  /** The device time, corrected by the last known offset from the server. */
  getTime(): EpochMs;
  /** `serverTime` is from the response that just arrived for a request sent at device time `sentAt`. */
  recordServerTime(serverTime: EpochMs, sentAt: EpochMs): void;
}

export async function loadServerClock(
  storage: RecordStorage,
  crashReporter: CrashReporter,
): Promise<ServerClock> {
  let offsetMs = (await storage.readRecord<number>(OFFSET_KEY)) ?? 0;
  return {
    getTime: () => Date.now() + offsetMs,
    recordServerTime(serverTime, sentAt) {
      // The server read its clock between the request and the response, which bounds the true offset.
      // An offset inside the bounds is kept, so a slow response never moves the clock backwards.
      const minOffsetMs = serverTime - Date.now();
      const maxOffsetMs = serverTime - sentAt;
      if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
        offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
        storage
          .writeRecord(OFFSET_KEY, offsetMs)
          .catch(crashReporter.recordError);
      }
    },
  };
}
