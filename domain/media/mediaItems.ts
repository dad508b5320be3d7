import {DAY_MS, type EpochMs} from '../common/time';
import type {StreamPlatform} from '../destinations/models';
import type {Player} from '../roster/models';
import type {Highlight, MediaItem, Replay} from './models';

const FACEBOOK_LIVE_RETENTION_MS = 30 * DAY_MS;

export function isReplay(item: MediaItem): item is Replay {
  return item.kind === 'replay';
}

export function isHighlight(item: MediaItem): item is Highlight {
  return item.kind === 'highlight';
}

/** The replays among one game's `items`, from part 1. */
export function listReplayParts(items: readonly MediaItem[]): Replay[] {
  return items
    .filter(isReplay)
    .sort((first, second) => first.partNumber - second.partNumber);
}

/** Keeps the games in the order of `replays`, and lists each game's parts together from part 1. */
export function groupReplayParts(replays: readonly Replay[]): Replay[] {
  const eventIds = new Set(replays.map(({eventId}) => eventId));
  return [...eventIds].flatMap(eventId =>
    listReplayParts(replays.filter(replay => replay.eventId === eventId)),
  );
}

export function getNextPartNumber(gameReplays: readonly Replay[]): number {
  return Math.max(0, ...gameReplays.map(({partNumber}) => partNumber)) + 1;
}

/** Whether `replay` is one of several parts, as far as `knownReplays` shows. */
export function hasOtherParts(
  replay: Replay,
  knownReplays: readonly Replay[],
): boolean {
  return (
    replay.partNumber > 1 ||
    knownReplays.some(
      ({id, eventId}) => eventId === replay.eventId && id !== replay.id,
    )
  );
}

/** The highlights among one game's `items`, in the order in which they happened. */
export function listGameHighlights(items: readonly MediaItem[]): Highlight[] {
  const highlights = items
    .filter(isHighlight)
    .sort((first, second) => first.startSec - second.startSec);
  return listReplayParts(items).flatMap(replay =>
    highlights.filter(({replayId}) => replayId === replay.id),
  );
}

export function sortOldestFirst(highlights: readonly Highlight[]): Highlight[] {
  return [...highlights].sort(
    (first, second) =>
      first.createdAt - second.createdAt || first.startSec - second.startSec,
  );
}

/** When the platform deletes a live video that started at `startedAt`, if it does. */
export function getLiveVideoExpiry(
  platform: StreamPlatform,
  startedAt: EpochMs,
): EpochMs | null {
  return platform === 'facebook_page'
    ? startedAt + FACEBOOK_LIVE_RETENTION_MS
    : null;
}

/** The first of `playerIds` whose family chose "Don't film". */
export function findDeclinedPlayer(
  playerIds: readonly string[],
  players: readonly Player[],
): Player | undefined {
  return players.find(
    ({id, isFilmingDeclined}) => isFilmingDeclined && playerIds.includes(id),
  );
}

/** The unpublished `items`, without the highlights of "Don't film" players. */
export function listPublishableDrafts(
  items: readonly MediaItem[],
  players: readonly Player[],
): MediaItem[] {
  return items.filter(
    item =>
      !item.published &&
      (isReplay(item) || !findDeclinedPlayer(item.playerIds, players)),
  );
}

/** The fields that a new, unpublished highlight takes from its replay. */
export function getInheritedFields(replay: Replay) {
  const {id, teamId, eventId, platform, playbackId, pageUrl, availableUntil} =
    replay;
  return {
    kind: 'highlight',
    replayId: id,
    teamId,
    eventId,
    platform,
    playbackId,
    pageUrl,
    availableUntil,
    published: false,
  } satisfies Partial<Highlight>;
}
