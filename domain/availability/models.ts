import type {EpochMs} from '../common/time';

export const AVAILABILITY_STATUSES = ['going', 'maybe', 'cant_go'] as const;
export type AvailabilityStatus = (typeof AVAILABILITY_STATUSES)[number];

export const MAX_AVAILABILITY_NOTE_LENGTH = 120;

export interface Availability {
  id: string;
  eventId: string;
  playerId: string;
  status: AvailabilityStatus;
  note: string | null;
  /** The time of the user's tap, which orders changes that arrive late from an offline queue. */
  changedAt: EpochMs;
  /** `null` after that user's account is deleted. */
  updatedBy: string | null;
  updatedAt: EpochMs;
}
