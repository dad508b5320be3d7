import type {UserNotification} from './models';

/** What a press on a notification opens. */
export type NotificationTarget = {teamId: string} & (
  | {screen: 'schedule' | 'chat' | 'members'}
  | {screen: 'event'; eventId: string}
  | {screen: 'broadcast'; broadcastId: string}
  | {screen: 'replay'; mediaItemId: string}
);

export function getNotificationTarget({
  teamId,
  content,
}: Pick<UserNotification, 'teamId' | 'content'>): NotificationTarget {
  switch (content.kind) {
    case 'eventAdded':
    case 'eventMoved':
    case 'eventCancelled':
    case 'eventRestored':
      return content.eventCount > 1 || 'otherChanges' in content
        ? {teamId, screen: 'schedule'}
        : {teamId, screen: 'event', eventId: content.event.id};
    case 'replyNeeded':
    case 'finalScore':
      return {teamId, screen: 'event', eventId: content.event.id};
    case 'announcement':
      return {teamId, screen: 'chat'};
    case 'memberJoined':
      return {teamId, screen: 'members'};
    case 'liveNow':
      return {teamId, screen: 'broadcast', broadcastId: content.broadcastId};
    case 'replayPublished':
      return {teamId, screen: 'replay', mediaItemId: content.mediaItemId};
  }
}
