import {
  isBroadcastActive,
  MAX_BROADCASTS_PER_GAME,
  type Broadcast,
} from '../../../domain/broadcasts/models';
import {isEventStreamable} from '../../../domain/broadcasts/permissions';
import {HEARTBEAT_TIMEOUT_MS} from '../../../domain/broadcasts/timeline';
import {DomainError} from '../../../domain/common/errors';
import type {ParsedRequest} from '../../../domain/contract';
import {canUseDestination} from '../../../domain/destinations/destinations';
import type {Destination} from '../../../domain/destinations/models';
import type {TeamEvent} from '../../../domain/schedule/models';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';
import {getHeartbeatReference, type Heartbeat} from './heartbeats';

export function readGameBroadcasts(
  {transaction, team}: TeamTransaction,
  eventId: string,
): Promise<Broadcast[]> {
  return readDocuments(
    transaction,
    getTeamCollection(team.id, 'broadcasts').where('eventId', '==', eventId),
  );
}

function assertGameAvailable(event: TeamEvent, broadcasts: Broadcast[]) {
  if (!isEventStreamable(event)) {
    throw new DomainError(
      'eventNotStreamable',
      `eventId ${event.id} has type ${event.type} and status ${event.status}`,
    );
  }
  if (broadcasts.some(isBroadcastActive)) {
    throw new DomainError(
      'alreadyLive',
      `eventId ${event.id} has an active broadcast`,
    );
  }
  if (broadcasts.length >= MAX_BROADCASTS_PER_GAME) {
    throw new DomainError(
      'broadcastLimitReached',
      `eventId ${event.id} has ${broadcasts.length} broadcasts`,
      {
        values: {limit: MAX_BROADCASTS_PER_GAME},
      },
    );
  }
}

function assertDestinationUsable(destination: Destination, userId: string) {
  if (!canUseDestination(destination, userId)) {
    throw new DomainError(
      'destinationNotApproved',
      `destinationId ${destination.id} is not shared and approved`,
    );
  }
  if (destination.status !== 'connected') {
    throw new DomainError(
      'destinationNeedsReconnect',
      `destinationId ${destination.id} has status ${destination.status}`,
    );
  }
}

/** Creates the game's one active broadcast, in state `preparing`. */
export async function reserveBroadcast(
  context: TeamTransaction,
  {
    teamId,
    broadcastId,
    eventId,
    destinationId,
    title,
  }: ParsedRequest<'startBroadcast'>,
): Promise<{destination: Destination; heartbeat: Heartbeat}> {
  const {transaction, membership, now} = context;
  const reference = getTeamCollection(teamId, 'broadcasts').doc(broadcastId);
  const [event, destination, gameBroadcasts, storedBroadcast] =
    await Promise.all([
      readDocument(
        transaction,
        getTeamCollection(teamId, 'events').doc(eventId),
      ),
      readDocument(
        transaction,
        getTeamCollection(teamId, 'destinations').doc(destinationId),
      ),
      readGameBroadcasts(context, eventId),
      readOptionalDocument(transaction, reference),
    ]);
  assertGameAvailable(event, gameBroadcasts);
  assertDestinationUsable(destination, membership.userId);
  if (storedBroadcast) {
    throw new DomainError(
      'invalidRequest',
      `broadcastId ${broadcastId} is already used`,
    );
  }

  transaction.create(reference, {
    id: broadcastId,
    teamId,
    eventId,
    destinationId,
    broadcasterId: membership.userId,
    platform: destination.platform,
    title,
    streamProviderId: null,
    playbackId: null,
    pageUrl:
      destination.platform === 'facebook_page' ? destination.externalId : null,
    isEmbeddable: true,
    isReplayLinkMissing: false,
    state: 'preparing',
    connectionGaps: [],
    highlightMarks: [],
    createdAt: now,
    startedAt: null,
    endedAt: null,
  });
  const heartbeat: Heartbeat = {
    teamId,
    broadcastId,
    destinationId,
    staleAt: now + HEARTBEAT_TIMEOUT_MS,
    lastVideoAt: now,
    youtubeResourceIds: null,
    unconfirmedInsert: null,
  };
  transaction.set(getHeartbeatReference(heartbeat), heartbeat);
  return {destination, heartbeat};
}
