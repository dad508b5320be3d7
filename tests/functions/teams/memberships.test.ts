import {dirname} from 'node:path/posix';
import {connectDevYouTubeChannel} from '../../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../../dev/servers/streaming/startDevBroadcast';
import {
  getNotificationsPath,
  getTeamCollectionPath,
  getUserPath,
} from '../../../domain/paths';
import {readTeamDocument} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {
  createCoaches,
  createPopulatedTeam,
  type PopulatedTeam,
} from '../../support/populatedTeam';
import {scanDatabase} from '../../support/scanDatabase';
import {
  createTeamFixture,
  createTeamUsers,
  type TeamUsers,
} from '../../support/teamFixture';

const SHARED_HISTORY_COLLECTIONS = [
  'announcements',
  'availability',
  'broadcasts',
  'messageReports',
  'messages',
  'scoreEvents',
  'destinations',
] as const;

let users: TeamUsers;
beforeAll(async () => {
  users = await createTeamUsers();
});

describe('updateMembership', () => {
  test.each([
    ['manager', 'family', 'coach', 'notPermitted'],
    ['manager', 'manager', 'coach', 'notPermitted'],
    ['manager', 'coach', 'family', 'notPermitted'],
    ['coach', 'coach', 'manager', 'lastCoach'],
    ['coach', 'family', 'coach', null],
  ] as const)(
    'by the %s, making the %s a %s, gives %s',
    async (actorName, memberName, role, expected) => {
      const {teamId} = await createTeamFixture({}, users);

      const call = users[actorName].callFunction('updateMembership', {
        teamId,
        userId: users[memberName].id,
        role,
      });

      expect(await getErrorCode(call)).toBe(expected);
    },
  );

  test('ends the broadcast of a member who loses the broadcaster flag', async () => {
    const {coach, broadcaster, teamId, game} = await createTeamFixture(
      {},
      users,
    );
    const destinationId = await connectDevYouTubeChannel(broadcaster, teamId);
    const broadcastId = await startDevBroadcast(broadcaster, {
      teamId,
      eventId: game.id,
      destinationId,
    });

    await coach.callFunction('updateMembership', {
      teamId,
      userId: broadcaster.id,
      isBroadcaster: false,
    });

    expect(
      await readTeamDocument(teamId, 'broadcasts', broadcastId),
    ).toMatchObject({state: 'ended'});
  });
});

test('leaveTeam refuses the last coach', async () => {
  const {coach, teamId} = await createTeamFixture({}, users);

  expect(await getErrorCode(coach.callFunction('leaveTeam', {teamId}))).toBe(
    'lastCoach',
  );
});

test('removeMember refuses a manager who removes a coach', async () => {
  const {coach, manager, teamId} = await createTeamFixture({}, users);

  expect(
    await getErrorCode(
      manager.callFunction('removeMember', {teamId, userId: coach.id}),
    ),
  ).toBe('notPermitted');
});

test('a removed member cannot rejoin with the invite code that they knew', async () => {
  const {coach, family, teamId} = await createTeamFixture({}, users);
  const {inviteCode} = await coach.callFunction('regenerateInviteCode', {
    teamId,
  });

  await coach.callFunction('removeMember', {teamId, userId: family.id});

  expect(
    await getErrorCode(family.callFunction('joinTeam', {inviteCode})),
  ).toBe('inviteCodeUnknown');
});

test('leaveTeam removes the family links', async () => {
  const {family, teamId, linkedPlayer} = await createTeamFixture({}, users);

  await family.callFunction('leaveTeam', {teamId});

  expect(
    await readTeamDocument(teamId, 'players', linkedPlayer.id),
  ).toMatchObject({familyUserIds: []});
});

describe('removing a member from one of two populated teams', () => {
  let team: PopulatedTeam;
  let otherTeam: PopulatedTeam;
  let otherTeamPaths: string[];

  beforeAll(async () => {
    team = await createPopulatedTeam(await createCoaches());
    otherTeam = await createPopulatedTeam(team);
    otherTeamPaths = await scanDatabase(otherTeam.teamId);

    await team.coach.callFunction('removeMember', {
      teamId: team.teamId,
      userId: team.founder.id,
    });
  });

  test("leaves their ID only in the team's history, other members' records and expiring counters", async () => {
    const teamPaths = await scanDatabase(team.teamId);

    const collectionPaths = (await scanDatabase(team.founder.id))
      .filter(path => teamPaths.includes(path))
      .map(path => dirname(path));

    expect(new Set(collectionPaths)).toEqual(
      new Set([
        'rateLimits',
        'teams',
        `${getUserPath(team.coach.id)}/teamPreferences`,
        getNotificationsPath(team.coach.id),
        ...SHARED_HISTORY_COLLECTIONS.map(collectionName =>
          getTeamCollectionPath(team.teamId, collectionName),
        ),
      ]),
    );
  });

  test('keeps every document of the other team', async () => {
    expect(await scanDatabase(otherTeam.teamId)).toEqual(otherTeamPaths);
  });
});
