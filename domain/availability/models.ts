import type {EpochMs} from '../common/time';
import type {Player} from '../roster/models';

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

/** The part of an availability record that exists from the tap on, before the server has stored it. */
export type AvailabilityAnswer = Pick<
  Availability,
  'eventId' | 'playerId' | 'status' | 'note' | 'changedAt'
>;

/** A player without a record counts as `no_reply`. */
export const REPLY_STATUSES = [...AVAILABILITY_STATUSES, 'no_reply'] as const;
export type ReplyStatus = (typeof REPLY_STATUSES)[number];

export interface PlayerAnswer {
  player: Player;
  answer?: AvailabilityAnswer;
}
