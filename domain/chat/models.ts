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

/** A team has at most one. Pinning another replaces it. */
export interface Announcement {
  id: string;
  teamId: string;
  authorId: string;
  body: string;
  createdAt: EpochMs;
}

export const REPORT_REASONS = [
  'inappropriate',
  'bullying',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** It holds no copy of the text, so that deleting the message erases the text everywhere. */
export interface MessageReport {
  id: string;
  teamId: string;
  messageId: string;
  reason: ReportReason;
  submittedBy: string;
  createdAt: EpochMs;
}

/** The only change that a sent message can undergo. */
export const ERASED_MESSAGE_FIELDS = {
  body: '',
  deleted: true,
} satisfies Partial<Message>;
