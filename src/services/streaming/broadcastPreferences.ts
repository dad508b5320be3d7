import type {RecordStorage} from '../recordStorage';
import type {Resolution} from './videoSettings';

const STORAGE_KEY = 'broadcastPreferences';

/** The choices of this device's last broadcast. Privacy is not among them, so each stream starts unlisted. */
export interface BroadcastPreferences {
  destinationId: string | null;
  resolution: Resolution;
  isMadeForKids: boolean;
}

const DEFAULT_PREFERENCES: BroadcastPreferences = {
  destinationId: null,
  resolution: '720p',
  isMadeForKids: false,
};

export async function readBroadcastPreferences(
  teamStorage: RecordStorage,
): Promise<BroadcastPreferences> {
  return (
    (await teamStorage.readRecord<BroadcastPreferences>(STORAGE_KEY)) ??
    DEFAULT_PREFERENCES
  );
}

export function writeBroadcastPreferences(
  teamStorage: RecordStorage,
  preferences: BroadcastPreferences,
): Promise<void> {
  return teamStorage.writeRecord(STORAGE_KEY, preferences);
}
