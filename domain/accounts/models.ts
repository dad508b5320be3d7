import type {EpochMs} from '../common/time';
import type {NotificationKind} from '../notifications/models';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export interface UserProfile {
  id: string;
  email: string;
  displayName: string;
  createdAt: EpochMs;
}

/** A user's own settings for one team. The stored document holds only the fields that were set. */
export interface TeamPreferences {
  mutedKinds: NotificationKind[];
  blockedUserIds: string[];
  /** `sentAt` of the newest chat message that the user has seen. */
  lastReadAt: EpochMs;
}

export const DEFAULT_TEAM_PREFERENCES: TeamPreferences = {
  mutedKinds: [],
  blockedUserIds: [],
  lastReadAt: 0,
};
