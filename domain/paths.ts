import type {Availability} from './availability/models';
import type {Broadcast} from './broadcasts/models';
import type {Announcement, Message, MessageReport} from './chat/models';
import type {Destination} from './destinations/models';
import type {MediaItem} from './media/models';
import type {NotificationJob} from './notifications/models';
import type {Player, PlayerLinkRequest, PlayerPhoto} from './roster/models';
import type {TeamEvent} from './schedule/models';
import type {GameState, PlayerStatistics, ScoreEvent} from './scoring/models';
import type {Membership} from './teams/models';

/** The document type of each subcollection of `teams/{teamId}`. */
export interface TeamDocuments {
  announcements: Announcement;
  availability: Availability;
  broadcasts: Broadcast;
  destinations: Destination;
  events: TeamEvent;
  gameStates: GameState;
  mediaItems: MediaItem;
  memberships: Membership;
  messageReports: MessageReport;
  messages: Message;
  notificationJobs: NotificationJob;
  playerLinkRequests: PlayerLinkRequest;
  playerPhotos: PlayerPhoto;
  playerStatistics: PlayerStatistics;
  players: Player;
  scoreEvents: ScoreEvent;
}

export type TeamCollectionName = keyof TeamDocuments;

/**
 * Top-level collections that no client can read. A document that belongs to a team or to a user has a
 * `teamId` or `userId` field, by which team deletion and account deletion find it.
 */
export const PRIVATE_COLLECTION_NAMES = [
  'broadcastHeartbeats',
  'calendarFeeds',
  'calendarTokens',
  'destinationSecrets',
  'inviteCodes',
  'oauthStates',
  'rateLimits',
  'signInCodes',
  'tokenRevocations',
] as const;

export type PrivateCollectionName = (typeof PRIVATE_COLLECTION_NAMES)[number];

export function getTeamPath(teamId: string): string {
  return `teams/${teamId}`;
}

export function getTeamCollectionPath(
  teamId: string,
  collectionName: TeamCollectionName,
): string {
  return `${getTeamPath(teamId)}/${collectionName}`;
}

export function getTeamDocumentPath(
  teamId: string,
  collectionName: TeamCollectionName,
  documentId: string,
): string {
  return `${getTeamCollectionPath(teamId, collectionName)}/${documentId}`;
}

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getTeamPreferencesPath(userId: string, teamId: string): string {
  return `${getUserPath(userId)}/teamPreferences/${teamId}`;
}

export function getNotificationsPath(userId: string): string {
  return `${getUserPath(userId)}/notifications`;
}
