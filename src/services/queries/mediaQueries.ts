import type {EpochMs} from '../../../domain/common/time';
import {MAX_GAME_MEDIA_ITEM_COUNT} from '../../../domain/media/contract';
import {
  MAX_REPLAYS_PER_GAME,
  type Highlight,
  type MediaItem,
  type Replay,
} from '../../../domain/media/models';
import {
  createTeamDocumentQuery,
  createTeamQuery,
  type QueryDescriptor,
} from '../firebase/queryDescriptor';

const REPLAY_PAGE_SIZE = 16;
const HIGHLIGHT_PAGE_SIZE = 36;
const GAME_PAGE_SIZE = 20;
const MAX_PLAYER_HIGHLIGHT_COUNT = 200;
const MAX_MISSING_LINK_COUNT = 5;

/** One more than the badge shows, so that it can read "99+". */
const MAX_DRAFT_COUNT = 100;

const IS_PUBLISHED = ['published', '==', true] as const;
const IS_REPLAY = ['kind', '==', 'replay'] as const;
const NEWEST_FIRST = ['createdAt', 'desc'] as const;

// A query that can return a draft is transient, so that no draft stays on the device after a role change.

export function createPublishedReplaysQuery(teamId: string) {
  return createTeamQuery(teamId, 'mediaItems', 'publishedReplays', {
    filters: [IS_REPLAY, IS_PUBLISHED],
    order: NEWEST_FIRST,
    limit: REPLAY_PAGE_SIZE,
  }) as QueryDescriptor<Replay>;
}

export function createPublishedHighlightsQuery(teamId: string) {
  return createTeamQuery(teamId, 'mediaItems', 'publishedHighlights', {
    filters: [['kind', '==', 'highlight'], IS_PUBLISHED],
    order: NEWEST_FIRST,
    limit: HIGHLIGHT_PAGE_SIZE,
  }) as QueryDescriptor<Highlight>;
}

export function createPlayerHighlightsQuery(teamId: string, playerId: string) {
  return createTeamQuery(teamId, 'mediaItems', `player=${playerId}`, {
    filters: [['playerIds', 'array-contains', playerId], IS_PUBLISHED],
    order: NEWEST_FIRST,
    limit: MAX_PLAYER_HIGHLIGHT_COUNT,
    isTransient: true,
  }) as QueryDescriptor<Highlight>;
}

export function createGameReplaysQuery(teamId: string, eventId: string) {
  return createTeamQuery(teamId, 'mediaItems', `replays,event=${eventId}`, {
    filters: [['eventId', '==', eventId], IS_REPLAY, IS_PUBLISHED],
    limit: MAX_REPLAYS_PER_GAME,
  });
}

export function createGameMediaQuery(
  teamId: string,
  eventId: string,
  scope: 'published' | 'all',
) {
  const eventFilter = ['eventId', '==', eventId] as const;
  return createTeamQuery(teamId, 'mediaItems', `${scope},event=${eventId}`, {
    filters: scope === 'all' ? [eventFilter] : [eventFilter, IS_PUBLISHED],
    limit: MAX_GAME_MEDIA_ITEM_COUNT,
    isTransient: true,
  });
}

export function createAllReplaysQuery(teamId: string) {
  return createTeamQuery(teamId, 'mediaItems', 'allReplays', {
    filters: [IS_REPLAY],
    order: NEWEST_FIRST,
    limit: REPLAY_PAGE_SIZE,
    isTransient: true,
  }) as QueryDescriptor<Replay>;
}

export function createDraftsQuery(teamId: string) {
  return createTeamQuery(teamId, 'mediaItems', 'drafts', {
    filters: [['published', '==', false]],
    order: NEWEST_FIRST,
    limit: MAX_DRAFT_COUNT,
    isTransient: true,
  });
}

export function createMediaItemQuery(
  teamId: string,
  mediaItemId: string,
): QueryDescriptor<MediaItem> {
  return {
    ...createTeamDocumentQuery(teamId, 'mediaItems', mediaItemId),
    isTransient: true,
  };
}

export function createMissingLinkBroadcastsQuery(
  teamId: string,
  userId: string,
) {
  return createTeamQuery(teamId, 'broadcasts', 'ownWithMissingLink', {
    filters: [
      ['broadcasterId', '==', userId],
      ['isReplayLinkMissing', '==', true],
    ],
    order: NEWEST_FIRST,
    limit: MAX_MISSING_LINK_COUNT,
    isTransient: true,
  });
}

export function createGamesBeforeQuery(teamId: string, instant: EpochMs) {
  return createTeamQuery(teamId, 'events', 'gamesForVideo', {
    filters: [
      ['type', '==', 'game'],
      ['start', '<', instant],
    ],
    order: ['start', 'desc'],
    limit: GAME_PAGE_SIZE,
    isTransient: true,
  });
}
