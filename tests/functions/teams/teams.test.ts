import {createApiUser} from '../../../dev/apiClient';
import {LIMITS} from '../../../domain/common/limits';
import {getNotificationsPath, getTeamPath} from '../../../domain/paths';
import {formatInviteCode} from '../../../domain/teams/inviteCode';
import {
  readCollection,
  readDocument,
  readTeamCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {
  buildCreateTeamRequest,
  createJoinableTeam,
} from '../../support/createJoinableTeam';
import {buildEvent, buildMembership} from '../../support/factories';
import {getErrorCode} from '../../support/getErrorCode';
import {buildGameState} from '../../support/scoringFactories';
import {waitForNotificationDelivery} from '../../support/waitForNotificationDelivery';

describe('createTeam', () => {
  test('makes the caller a coach with both flags', async () => {
    const {coach, teamId} = await createJoinableTeam();

    expect(await readTeamCollection(teamId, 'memberships')).toMatchObject([
      {
        userId: coach.id,
        displayName: coach.displayName,
        role: 'coach',
        isScorekeeper: true,
        isBroadcaster: true,
      },
    ]);
  });

  test("uses the sport's default period count", async () => {
    const {teamId} = await createJoinableTeam();

    expect(await readDocument(getTeamPath(teamId))).toMatchObject({
      sport: 'hockey',
      periodsPerGame: 3,
    });
  });

  test('gives a retried request the same invite code', async () => {
    const user = await createApiUser();
    const request = buildCreateTeamRequest();
    const firstResponse = await user.callFunction('createTeam', request);

    expect(await user.callFunction('createTeam', request)).toEqual(
      firstResponse,
    );
  });

  test.each([
    {name: ' '},
    {name: 'a'.repeat(61)},
    {seasonLabel: 'a'.repeat(41)},
    {periodsPerGame: 0},
    {periodsPerGame: 10},
    {timeZone: 'Mars/Olympus'},
    {timeZone: '+02:00'},
  ])('rejects %j', async overrides => {
    const user = await createApiUser();

    expect(
      await getErrorCode(
        user.callFunction('createTeam', buildCreateTeamRequest(overrides)),
      ),
    ).toBe('invalidRequest');
  });
});

describe('updateTeam', () => {
  test('keeps the features that the request omits', async () => {
    const {coach, teamId} = await createJoinableTeam();

    await coach.callFunction('updateTeam', {teamId, features: {chat: false}});

    expect(await readDocument(getTeamPath(teamId))).toMatchObject({
      features: {chat: false, streaming: true, scorekeeping: true},
    });
  });

  test('refuses a new sport after a game was scored', async () => {
    const {coach, teamId} = await createJoinableTeam();
    await writeTeamDocuments(teamId, {
      gameStates: [buildGameState({eventId: 'game'})],
    });

    expect(
      await getErrorCode(
        coach.callFunction('updateTeam', {teamId, sport: 'baseball'}),
      ),
    ).toBe('sportLocked');
  });

  test('keeps the date of an all-day event in a new time zone', async () => {
    const {coach, teamId} = await createJoinableTeam();
    const event = buildEvent({
      teamId,
      timing: 'allDay',
      start: Date.parse('2027-06-05T00:00-07:00'),
      end: Date.parse('2027-06-06T00:00-07:00'),
    });
    await writeTeamDocuments(teamId, {events: [event]});

    await coach.callFunction('updateTeam', {
      teamId,
      timeZone: 'Pacific/Honolulu',
    });

    expect(await readTeamDocument(teamId, 'events', event.id)).toMatchObject({
      start: Date.parse('2027-06-05T00:00-10:00'),
      end: Date.parse('2027-06-06T00:00-10:00'),
    });
  });
});

describe('joinTeam', () => {
  test('adds the caller as a family member, from a code in lower case with a hyphen', async () => {
    const {teamId, inviteCode} = await createJoinableTeam();
    const user = await createApiUser({isEmailVerified: false});

    await user.callFunction('joinTeam', {
      inviteCode: formatInviteCode(inviteCode).toLowerCase(),
    });

    expect(
      await readTeamDocument(teamId, 'memberships', user.id),
    ).toMatchObject({
      role: 'family',
      isScorekeeper: false,
      isBroadcaster: false,
      isEmailVerified: false,
    });
  });

  test('keeps the role of a caller who is already a member', async () => {
    const {coach, teamId, inviteCode} = await createJoinableTeam();

    await coach.callFunction('joinTeam', {inviteCode});

    expect(
      await readTeamDocument(teamId, 'memberships', coach.id),
    ).toMatchObject({role: 'coach'});
  });

  test('notifies the coach once of a retried join', async () => {
    const {coach, teamId, inviteCode} = await createJoinableTeam();
    const user = await createApiUser();

    await user.callFunction('joinTeam', {inviteCode});
    await user.callFunction('joinTeam', {inviteCode});

    await waitForNotificationDelivery(teamId);
    expect(await readCollection(getNotificationsPath(coach.id))).toMatchObject([
      {content: {kind: 'memberJoined', displayName: user.displayName}},
    ]);
  });

  test('refuses a code that was regenerated', async () => {
    const {coach, teamId, inviteCode} = await createJoinableTeam();
    await coach.callFunction('regenerateInviteCode', {teamId});
    const user = await createApiUser();

    expect(
      await getErrorCode(user.callFunction('joinTeam', {inviteCode})),
    ).toBe('inviteCodeUnknown');
  });

  test('refuses the correct code after 10 attempts', async () => {
    const {inviteCode} = await createJoinableTeam();
    const user = await createApiUser();
    for (let index = 0; index < 10; index++) {
      await getErrorCode(
        user.callFunction('joinTeam', {inviteCode: '00000000'}),
      );
    }

    expect(
      await getErrorCode(user.callFunction('joinTeam', {inviteCode})),
    ).toBe('rateLimited');
  });

  test('names the limit when the team is full', async () => {
    const {teamId, inviteCode} = await createJoinableTeam();
    await writeTeamDocuments(teamId, {
      memberships: Array.from({length: LIMITS.membersPerTeam - 1}, () =>
        buildMembership({teamId}),
      ),
    });
    const user = await createApiUser();

    await expect(
      user.callFunction('joinTeam', {inviteCode}),
    ).rejects.toMatchObject({
      details: {code: 'memberLimitReached', values: {limit: 500}},
    });
  });
});
