import type {TeamEvent} from '../../../domain/schedule/models';
import {getPrivateCollection} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

/** A Firestore document holds at most 1 MiB. */
const MAX_CACHED_BYTE_COUNT = 1_000_000;

/** The notes are left out, because they often name players and calendar providers store the feed. */
export const FEED_EVENT_FIELDS = [
  'id',
  'title',
  'opponent',
  'start',
  'end',
  'timing',
  'location',
  'arrivalMinutes',
  'uniform',
  'status',
  'sequence',
  'updatedAt',
] as const;

export type FeedEvent = Pick<TeamEvent, (typeof FEED_EVENT_FIELDS)[number]>;

/** A team's feed events in one document, so that a refresh need not read each event and player. */
interface FeedCache {
  teamId: string;
  /** A `FeedEvent[]`. As an array field, it would have one index entry per event. */
  eventsJson: string;
}

export function getFeedCacheReference(teamId: string) {
  return getPrivateCollection<FeedCache>('calendarFeeds').doc(teamId);
}

export async function readFeedCache(
  teamId: string,
): Promise<FeedEvent[] | undefined> {
  const cache = (await getFeedCacheReference(teamId).get()).data();
  return cache && JSON.parse(cache.eventsJson);
}

/** Stores `events` if they fit in one document. */
export function writeFeedCache(
  {transaction, team}: TeamTransaction,
  events: readonly FeedEvent[],
): void {
  const eventsJson = JSON.stringify(events);
  if (Buffer.byteLength(eventsJson) <= MAX_CACHED_BYTE_COUNT) {
    transaction.set(getFeedCacheReference(team.id), {
      teamId: team.id,
      eventsJson,
    });
  }
}

/** Call it in each transaction that adds or revises an event, or that adds or renames a player. */
export function invalidateFeedCache({
  transaction,
  team,
}: TeamTransaction): void {
  transaction.delete(getFeedCacheReference(team.id));
}
