import type {EpochMs} from '../common/time';

export const MAX_MESSAGE_LENGTH = 2000;

/** `id` equals `clientId`, so a retry cannot create a second message. */
export interface Message {
  id: string;
  teamId: string;
  authorId: string;
  body: string;
  clientId: string;
  /** Stored as a server Timestamp. The app's Firestore reader converts it. */
  sentAt: EpochMs;
  deleted: boolean;
}

export interface Announcement {
  id: string;
  teamId: string;
  authorId: string;
  body: string;
  createdAt: EpochMs;
}

export interface MessageReport {
  id: string;
  teamId: string;
  messageId: string;
  submittedBy: string;
  createdAt: EpochMs;
}
