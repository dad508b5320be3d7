import {isDeepStrictEqual} from 'node:util';
import {
  isBroadcastActive,
  type Broadcast,
} from '../../../domain/broadcasts/models';
import {
  getLastVideoTime,
  HEARTBEAT_TIMEOUT_MS,
  mergeTimeline,
} from '../../../domain/broadcasts/timeline';
import {DomainError} from '../../../domain/common/errors';
import {MINUTE_MS} from '../../../domain/common/time';
import {summarizeEvent} from '../../../domain/notifications/models';
import {getTeamCollection, readDocument} from '../common/database';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {getHeartbeatReference} from './heartbeats';
import {readGameBroadcasts} from './reserveBroadcast';

/** A broadcast that follows another within this time is a restart, and members are not notified again. */
const RESTART_WINDOW_MS = 5 * MINUTE_MS;

/** Reads and then writes, so it must precede the transaction's other writes. */
async function announceBroadcast(
  context: TeamTransaction,
  {id, eventId}: Broadcast,
) {
  const {transaction, team, now} = context;
  const eventReference = getTeamCollection(team.id, 'events').doc(eventId);
  const [event, gameBroadcasts] = await Promise.all([
    readDocument(transaction, eventReference),
    readGameBroadcasts(context, eventId),
  ]);
  if (event.status === 'scheduled') {
    transaction.update(eventReference, {status: 'live', updatedAt: now});
  }
  const isRestart = gameBroadcasts.some(
    ({startedAt, endedAt}) =>
      startedAt !== null &&
      endedAt !== null &&
      now - endedAt < RESTART_WINDOW_MS,
  );
  if (!isRestart) {
    enqueueNotification(context, {
      kind: 'liveNow',
      event: summarizeEvent(event),
      broadcastId: id,
    });
  }
}

/** Keeps a broadcast from going stale. The first report that has a `startedAt` makes it live. */
export const sendBroadcastHeartbeat = createTeamCallable(
  'sendBroadcastHeartbeat',
  'broadcast',
  async ({teamId, broadcastId, timeline}, context) => {
    const {transaction, membership, now} = context;
    const reference = getTeamCollection(teamId, 'broadcasts').doc(broadcastId);
    const broadcast = await readDocument(transaction, reference);
    if (broadcast.broadcasterId !== membership.userId) {
      throw new DomainError(
        'notPermitted',
        `userId ${membership.userId} did not start broadcastId ${broadcastId}`,
      );
    }
    if (!isBroadcastActive(broadcast)) {
      return {state: broadcast.state};
    }

    const updatedBroadcast = {
      ...broadcast,
      ...mergeTimeline(broadcast, timeline, now),
    };
    if (
      broadcast.state === 'preparing' &&
      updatedBroadcast.startedAt !== null
    ) {
      await announceBroadcast(context, broadcast);
      updatedBroadcast.state = 'live';
    }
    // Every viewer listens to the broadcast, so it is written only when it changes.
    if (!isDeepStrictEqual(updatedBroadcast, broadcast)) {
      transaction.set(reference, updatedBroadcast);
    }
    transaction.update(getHeartbeatReference({teamId, broadcastId}), {
      staleAt: now + HEARTBEAT_TIMEOUT_MS,
      lastVideoAt: getLastVideoTime(timeline, now),
    });
    return {state: updatedBroadcast.state};
  },
);
