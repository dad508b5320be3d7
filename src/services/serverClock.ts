import {SECOND_MS, type EpochMs} from '../../domain/common/time';
import type {CrashReporter} from './deviceServices';
import type {RecordStorage} from './recordStorage';

const OFFSET_KEY = 'clockOffsetMs';

/** A smaller difference between two measurements is network delay, not a change of the device clock. */
const OFFSET_TOLERANCE_MS = SECOND_MS;

export interface ServerClock {
  /** The device time, corrected by the last known offset from the server. */
  getTime(): EpochMs;
  recordServerTime(serverTime: EpochMs): void;
}

export async function loadServerClock(
  storage: RecordStorage,
  crashReporter: CrashReporter,
): Promise<ServerClock> {
  let offsetMs = (await storage.readRecord<number>(OFFSET_KEY)) ?? 0;
  return {
    getTime: () => Date.now() + offsetMs,
    recordServerTime(serverTime) {
      const measuredOffsetMs = serverTime - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        storage
          .writeRecord(OFFSET_KEY, offsetMs)
          .catch(crashReporter.recordError);
      }
    },
  };
}
