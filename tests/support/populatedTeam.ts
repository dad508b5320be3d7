import {randomUUID} from 'node:crypto';
import {createApiUser, type ApiUser} from '../../dev/apiClient';
import {connectDevYouTubeChannel} from '../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../dev/servers/streaming/startDevBroadcast';
import {getTeamPreferencesPath, getUserPath} from '../../domain/paths';
import {createDatabase} from '../../src/services/firebase/database';
import {writeMessage} from '../../src/services/queuedWrites';
import {buildCreateTeamRequest} from './createJoinableTeam';
import {buildEventDetails} from './scheduleFactories';
import {addFacebookPage} from './streamingFixture';
import {createJpegBase64} from './testImages';
import {waitForNotificationDelivery} from './waitForNotificationDelivery';

/** Both are coaches. `founder` creates the team and uses every feature in it. */
export interface Coaches {
  founder: ApiUser;
  coach: ApiUser;
}

export interface PopulatedTeam extends Coaches {
  teamId: string;
  inviteCode: string;
  playerId: string;
  eventId: string;
}

/** The founder's name is unique, so that a scan of the database can search for it. */
export async function createCoaches(): Promise<Coaches> {
  return {
    founder: await createApiUser({displayName: randomUUID()}),
    coach: await createApiUser(),
  };
}

async function addRoster({founder, coach, teamId, playerId}: PopulatedTeam) {
  const siblingId = randomUUID();
  for (const id of [playerId, siblingId]) {
    await founder.callFunction('savePlayer', {
      teamId,
      playerId: id,
      isNew: true,
      details: {
        firstName: 'Maya',
        lastName: 'Chen',
        number: null,
        position: null,
      },
    });
  }
  await founder.callFunction('setPlayerPhoto', {
    teamId,
    playerId,
    photoKey: randomUUID(),
    imageBase64: await createJpegBase64(),
  });
  await coach.callFunction('linkFamily', {
    teamId,
    playerId,
    userId: founder.id,
  });
  await founder.callFunction('requestPlayerLink', {
    teamId,
    playerId: siblingId,
  });
}

async function addGame({founder, teamId, playerId, eventId}: PopulatedTeam) {
  await founder.callFunction('saveEvent', {
    teamId,
    eventId,
    details: buildEventDetails(),
  });
  const calendarLink = await founder.callFunction('getCalendarLink', {teamId});
  await fetch(calendarLink.url, {method: 'HEAD'});
  await founder.callFunction('setAvailability', {
    teamId,
    eventId,
    playerId,
    status: 'going',
    note: null,
    changedAt: Date.now(),
  });
  const changes = [
    {type: 'playerScore', playerId, points: 1},
    {type: 'final'},
  ] as const;
  for (const [expectedVersion, change] of changes.entries()) {
    await founder.callFunction('applyScoreChange', {
      teamId,
      eventId,
      changeId: randomUUID(),
      expectedVersion,
      changedAt: Date.now(),
      change,
    });
  }
}

/** Leaves a published replay, a live broadcast, an approved Page and an unfinished OAuth flow. */
async function addStreaming({founder, coach, teamId, eventId}: PopulatedTeam) {
  const channelId = await connectDevYouTubeChannel(founder, teamId);
  const startFields = {teamId, eventId, destinationId: channelId};
  const broadcastId = await startDevBroadcast(founder, startFields);
  await founder.callFunction('endBroadcast', {teamId, broadcastId});
  await coach.callFunction('publishMediaItems', {
    teamId,
    mediaItemIds: [broadcastId],
  });
  await startDevBroadcast(founder, startFields);
  await founder.callFunction('startYouTubeConnection', {teamId});

  const destinationId = await addFacebookPage(coach, teamId, {
    streamKey: 'FB-1-0-abc',
  });
  await coach.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: true,
  });
  await founder.callFunction('setDestinationApproval', {
    teamId,
    destinationId,
    isApproved: true,
  });
}

/** Writes a profile, preferences and a message under the rules, and returns the message's ID. */
async function writeOwnedDocuments(
  user: ApiUser,
  teamId: string,
  blockedUser: ApiUser,
) {
  const {id, email, displayName} = user;
  const database = createDatabase(user.openFirestore());
  const clientId = randomUUID();
  await Promise.all([
    database.mergeDocument(getUserPath(id), {
      id,
      email,
      displayName,
      createdAt: Date.now(),
    }),
    database.mergeDocument(getTeamPreferencesPath(id, teamId), {
      blockedUserIds: [blockedUser.id],
    }),
    writeMessage(database, {teamId, authorId: id, clientId, body: 'Hello'}),
  ]);
  await database.close();
  return clientId;
}

async function addChat({founder, coach, teamId}: PopulatedTeam) {
  await writeOwnedDocuments(founder, teamId, coach);
  const messageId = await writeOwnedDocuments(coach, teamId, founder);
  await founder.callFunction('reportMessage', {
    teamId,
    messageId,
    reason: 'spam',
  });
  await founder.callFunction('pinAnnouncement', {
    teamId,
    announcementId: randomUUID(),
    body: 'Photos are on Sunday.',
  });
}

/** A team with a record of every kind, each written by the real callable or under the real rules. */
export async function createPopulatedTeam(
  coaches: Coaches,
): Promise<PopulatedTeam> {
  const {founder, coach} = coaches;
  const request = buildCreateTeamRequest();
  const {teamId} = request;
  const {inviteCode} = await founder.callFunction('createTeam', request);
  await coach.callFunction('joinTeam', {inviteCode});
  await founder.callFunction('updateMembership', {
    teamId,
    userId: coach.id,
    role: 'coach',
  });
  const team = {
    founder,
    coach,
    teamId,
    inviteCode,
    playerId: randomUUID(),
    eventId: randomUUID(),
  };
  await addRoster(team);
  await addGame(team);
  await addStreaming(team);
  await addChat(team);
  await waitForNotificationDelivery(teamId);
  return team;
}
