import type {EpochMs} from '../common/time';

/** The longest side of a stored photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 512;
export const MAX_PHOTO_BYTES = 150_000;

/** In base64 characters. It holds an incompressible RGBA PNG of MAX_PHOTO_DIMENSION squared. */
export const MAX_PHOTO_UPLOAD_LENGTH = 1_500_000;

export const MAX_LINK_REQUESTS_PER_MEMBER = 5;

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
