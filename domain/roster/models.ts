import type {EpochMs} from '../common/time';

export interface Player {
  id: string;
  teamId: string;
  firstName: string;
  lastName: string;
  /** The jersey number, 0–99 and unique in the team. */
  number: number | null;
  position: string | null;
  /** The ID of the player's document in `playerPhotos`. */
  photoKey: string | null;
  familyUserIds: string[];
  isFilmingDeclined: boolean;
}

export interface PlayerPhoto {
  id: string;
  teamId: string;
  playerId: string;
  jpegBase64: string;
}

/** A family member's request to be linked to a player, which a coach or manager resolves. */
export interface PlayerLinkRequest {
  id: string;
  teamId: string;
  playerId: string;
  submittedBy: string;
  createdAt: EpochMs;
}
