import {
  getNotificationsPath,
  getTeamPreferencesPath,
} from '../../../domain/paths';
import {connectDevYouTubeChannel} from '../../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../../dev/servers/streaming/startDevBroadcast';
import {
  readCollection,
  readDocument,
  readTeamCollection,
  readTeamDocument,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {
  createTeamFixture,
  createTeamUsers,
  type TeamFixture,
  type TeamUsers,
} from '../../support/teamFixture';
import {writeMemberRecords} from '../../support/writeMemberRecords';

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

describe.each([
  [
    'leaveTeam',
    ({family, teamId}: TeamFixture) =>
      family.callFunction('leaveTeam', {teamId}),
  ],
  [
    'removeMember',
    ({coach, family, teamId}: TeamFixture) =>
      coach.callFunction('removeMember', {teamId, userId: family.id}),
  ],
])('%s', (_callableName, endMembership) => {
  let fixture: TeamFixture;
  let otherFixture: TeamFixture;

  beforeAll(async () => {
    fixture = await createTeamFixture();
    otherFixture = await createTeamFixture({}, fixture);
    await writeMemberRecords(fixture, fixture.family.id);
    await writeMemberRecords(otherFixture, fixture.family.id);
    await endMembership(fixture);
  });

  test('deletes the membership', async () => {
    expect(
      await readTeamDocument(fixture.teamId, 'memberships', fixture.family.id),
    ).toBeUndefined();
  });

  test('removes the family links', async () => {
    expect(
      await readTeamDocument(
        fixture.teamId,
        'players',
        fixture.linkedPlayer.id,
      ),
    ).toMatchObject({familyUserIds: []});
  });

  test('deletes the link requests', async () => {
    expect(
      await readTeamCollection(fixture.teamId, 'playerLinkRequests'),
    ).toEqual([]);
  });

  test('deletes the team preferences', async () => {
    expect(
      await readDocument(
        getTeamPreferencesPath(fixture.family.id, fixture.teamId),
      ),
    ).toBeUndefined();
  });

  test("deletes only that team's calendar tokens", async () => {
    const tokens = await readCollection<{userId: string}>('calendarTokens');

    expect(
      tokens.filter(({userId}) => userId === fixture.family.id),
    ).toMatchObject([{teamId: otherFixture.teamId}]);
  });

  test("deletes only that team's notifications", async () => {
    expect(
      await readCollection(getNotificationsPath(fixture.family.id)),
    ).toMatchObject([{teamId: otherFixture.teamId}]);
  });
});
