import {LIMITS} from '../../../domain/common/limits';
import type {
  PrivateCollectionName,
  TeamCollectionName,
} from '../../../domain/paths';
import {
  deleteDocument,
  writeDocuments,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildMessage} from '../../support/chatFactories';
import {createJoinableTeam} from '../../support/createJoinableTeam';
import {buildMembership} from '../../support/factories';
import {getErrorCode} from '../../support/getErrorCode';
import {
  createCoaches,
  createPopulatedTeam,
  type PopulatedTeam,
} from '../../support/populatedTeam';
import {scanDatabase} from '../../support/scanDatabase';
import {writeMessages} from '../../support/writeMessages';

/** A delivered job is deleted, and codes and revocations belong to no team. */
type StoredCollectionName = Exclude<
  | TeamCollectionName
  | PrivateCollectionName
  | 'teams'
  | 'teamPreferences'
  | 'notifications',
  'notificationJobs' | 'signInCodes' | 'tokenRevocations'
>;

/** Its type makes a new collection a compile error, until the populated team has a record in it. */
const STORED_COLLECTIONS: Record<StoredCollectionName, true> = {
  announcements: true,
  availability: true,
  broadcastHeartbeats: true,
  broadcasts: true,
  calendarFeeds: true,
  calendarTokens: true,
  destinationSecrets: true,
  destinations: true,
  events: true,
  gameStates: true,
  inviteCodes: true,
  mediaItems: true,
  memberships: true,
  messageReports: true,
  messages: true,
  notifications: true,
  oauthStates: true,
  playerLinkRequests: true,
  playerPhotos: true,
  playerStatistics: true,
  players: true,
  rateLimits: true,
  scoreEvents: true,
  teamPreferences: true,
  teams: true,
};

describe('deleting one of two populated teams', () => {
  let team: PopulatedTeam;
  let otherTeam: PopulatedTeam;
  let initialPaths: string[];
  let otherTeamPaths: string[];

  beforeAll(async () => {
    team = await createPopulatedTeam(await createCoaches());
    otherTeam = await createPopulatedTeam(team);
    initialPaths = await scanDatabase(team.teamId);
    otherTeamPaths = await scanDatabase(otherTeam.teamId);

    await team.coach.callFunction('deleteTeam', {teamId: team.teamId});
  });

  test('starts from a record in every collection', () => {
    expect(new Set(initialPaths.map(path => path.split('/').at(-2)))).toEqual(
      new Set(Object.keys(STORED_COLLECTIONS)),
    );
  });

  test('leaves no document of that team in the database', async () => {
    const {teamId, inviteCode, playerId, eventId} = team;

    expect(await scanDatabase(teamId, inviteCode, playerId, eventId)).toEqual(
      [],
    );
  });

  test('keeps every document of the other team', async () => {
    expect(await scanDatabase(otherTeam.teamId)).toEqual(otherTeamPaths);
  });
});

test('deleteTeam handles a full team with more messages than one batch', async () => {
  const {coach, teamId} = await createJoinableTeam();
  await writeTeamDocuments(teamId, {
    memberships: Array.from({length: LIMITS.membersPerTeam - 1}, () =>
      buildMembership({teamId}),
    ),
  });
  await writeMessages(Array.from({length: 501}, () => buildMessage({teamId})));

  await coach.callFunction('deleteTeam', {teamId});

  expect(await scanDatabase(teamId)).toEqual([]);
});

test('deleteTeam completes when it is run again after a failure', async () => {
  const {coach, teamId} = await createPopulatedTeam(await createCoaches());
  // A heartbeat without a broadcastId makes the run fail after it has removed the other members.
  const heartbeatPath = `broadcastHeartbeats/${teamId}`;
  await writeDocuments({[heartbeatPath]: {teamId, broadcastId: ''}});
  const firstErrorCode = await getErrorCode(
    coach.callFunction('deleteTeam', {teamId}),
  );
  await deleteDocument(heartbeatPath);

  await coach.callFunction('deleteTeam', {teamId});

  expect(firstErrorCode).toBe('unexpected');
  expect(await scanDatabase(teamId)).toEqual([]);
});
