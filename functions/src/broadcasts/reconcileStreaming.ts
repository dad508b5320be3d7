import {
  ACTIVE_BROADCAST_STATES,
  isBroadcastActive,
  type Broadcast,
} from '../../../domain/broadcasts/models';
import {isEventStreamable} from '../../../domain/broadcasts/permissions';
import {canUseDestination} from '../../../domain/destinations/destinations';
import type {TeamCollectionName} from '../../../domain/paths';
import {hasPermission} from '../../../domain/teams/permissions';
import {getTeamCollection, getTeamReference} from '../common/database';
import {removeDestination} from '../destinations/removeDestination';
import {finishBroadcast} from './finishBroadcast';
import {getHeartbeatCollection} from './heartbeats';

/** A function that calls anything in this file must list these in its `secrets`. */
export {STREAMING_SECRETS} from '../destinations/youtubeClient';

async function findTeamDocument<Name extends TeamCollectionName>(
  teamId: string,
  collectionName: Name,
  documentId: string,
) {
  return (
    await getTeamCollection(teamId, collectionName).doc(documentId).get()
  ).data();
}

async function listDestinations(teamId: string) {
  const {docs} = await getTeamCollection(teamId, 'destinations').get();
  return docs.map(snapshot => snapshot.data());
}

async function isBroadcastPermitted({
  teamId,
  eventId,
  destinationId,
  broadcasterId,
}: Broadcast): Promise<boolean> {
  if (!broadcasterId) {
    return false;
  }
  const [team, membership, event, destination] = await Promise.all([
    getTeamReference(teamId)
      .get()
      .then(snapshot => snapshot.data()),
    findTeamDocument(teamId, 'memberships', broadcasterId),
    findTeamDocument(teamId, 'events', eventId),
    findTeamDocument(teamId, 'destinations', destinationId),
  ]);
  if (!team || !membership || !event || !destination) {
    return false;
  }
  const ownerMembership = await findTeamDocument(
    teamId,
    'memberships',
    destination.ownerUserId,
  );
  return (
    ownerMembership !== undefined &&
    hasPermission({team, membership}, 'broadcast') &&
    isEventStreamable(event) &&
    canUseDestination(destination, broadcasterId)
  );
}

/**
 * Ends each active broadcast for which `shouldEnd` is true. It also releases on YouTube each broadcast
 * that is already finished or was deleted with its game.
 */
export async function endBroadcasts(
  teamId: string,
  shouldEnd: (broadcast: Broadcast) => Promise<boolean>,
): Promise<void> {
  const [activeBroadcasts, heartbeats] = await Promise.all([
    getTeamCollection(teamId, 'broadcasts')
      .where('state', 'in', ACTIVE_BROADCAST_STATES)
      .get(),
    getHeartbeatCollection().where('teamId', '==', teamId).get(),
  ]);
  const broadcastIds = new Set([
    ...activeBroadcasts.docs.map(snapshot => snapshot.id),
    ...heartbeats.docs.map(snapshot => snapshot.data().broadcastId),
  ]);
  for (const broadcastId of broadcastIds) {
    const broadcast = await findTeamDocument(teamId, 'broadcasts', broadcastId);
    if (
      !broadcast ||
      !isBroadcastActive(broadcast) ||
      (await shouldEnd(broadcast))
    ) {
      await finishBroadcast({teamId, broadcastId}, {finalState: 'ended'});
    }
  }
}

/**
 * Ends each active broadcast that is no longer permitted, and disconnects each destination whose owner is
 * no longer a member. Call it after a change of members, flags, features or event status has committed.
 */
export async function reconcileStreaming(teamId: string): Promise<void> {
  await endBroadcasts(
    teamId,
    async broadcast => !(await isBroadcastPermitted(broadcast)),
  );
  for (const destination of await listDestinations(teamId)) {
    if (
      !(await findTeamDocument(teamId, 'memberships', destination.ownerUserId))
    ) {
      await removeDestination(destination);
    }
  }
}

/** Ends all of the team's broadcasts and disconnects all of its destinations, before team deletion. */
export async function removeTeamStreaming(teamId: string): Promise<void> {
  await endBroadcasts(teamId, async () => true);
  await Promise.all((await listDestinations(teamId)).map(removeDestination));
}
