import {randomUUID} from 'node:crypto';
import {getNotificationsPath, getTeamPreferencesPath} from '../../domain/paths';
import {writeDocuments, writeTeamDocuments} from './adminDatabase';
import {buildAnnouncement, buildMessageReport} from './chatFactories';
import {buildAvailability} from './factories';
import {buildGameState, buildScoreEvent} from './scoringFactories';
import {buildBroadcast} from './streamingFactories';
import type {TeamFixture} from './teamFixture';
import {createMessage} from './writeMessages';

/** Stores the records that a season of activity by `userId` leaves in and outside the team. */
export async function writeMemberRecords(
  {teamId, game, linkedPlayer, otherPlayer, unlinkedFamily}: TeamFixture,
  userId: string,
): Promise<void> {
  const eventId = game.id;
  const playerId = linkedPlayer.id;
  const id = randomUUID();
  const message = await createMessage({teamId, authorId: userId});
  await writeTeamDocuments(teamId, {
    announcements: [buildAnnouncement({teamId, authorId: userId})],
    availability: [buildAvailability({eventId, playerId, updatedBy: userId})],
    broadcasts: [
      buildBroadcast({teamId, eventId, broadcasterId: userId, state: 'ended'}),
    ],
    gameStates: [buildGameState({eventId})],
    mediaItems: [{id, teamId, eventId}],
    messageReports: [buildMessageReport(message, {submittedBy: userId})],
    playerLinkRequests: [
      {id, teamId, playerId: otherPlayer.id, submittedBy: userId},
    ],
    playerPhotos: [{id, teamId, playerId}],
    playerStatistics: [{id: playerId, playerId}],
    players: [{id: playerId, familyUserIds: [userId]}],
    scoreEvents: [buildScoreEvent({eventId, createdBy: userId})],
  });
  await writeDocuments({
    [`calendarTokens/${id}`]: {teamId, userId},
    [`oauthStates/${id}`]: {teamId, userId},
    [getTeamPreferencesPath(userId, teamId)]: {lastReadAt: 1},
    [getTeamPreferencesPath(unlinkedFamily.id, teamId)]: {
      blockedUserIds: [userId],
    },
    [`${getNotificationsPath(userId)}/${id}`]: {id, teamId, actorUserId: null},
    [`${getNotificationsPath(unlinkedFamily.id)}/${id}`]: {
      id,
      teamId,
      actorUserId: userId,
    },
  });
}
