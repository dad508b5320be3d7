import {DAY_MS, MINUTE_MS} from '../../../domain/common/time';
import type {CallableRequest} from '../../../domain/contract';
import {
  readTeamCollection,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {readNotificationContents} from '../../support/scheduleFixture';
import {createTeamFixture, type TeamFixture} from '../../support/teamFixture';

let fixture: TeamFixture;

beforeEach(async () => {
  fixture = await createTeamFixture();
});

function setAvailability(
  fields: Partial<CallableRequest<'setAvailability'>> = {},
) {
  const {family, teamId, game, linkedPlayer} = fixture;
  return family.callFunction('setAvailability', {
    teamId,
    eventId: game.id,
    playerId: linkedPlayer.id,
    status: 'going',
    changedAt: Date.now(),
    ...fields,
  });
}

describe('setAvailability', () => {
  const readAnswers = () => readTeamCollection(fixture.teamId, 'availability');

  test('keeps one record per event and player', async () => {
    await setAvailability({status: 'going'});

    await setAvailability({status: 'maybe', note: 'Dentist'});

    expect(await readAnswers()).toMatchObject([
      {status: 'maybe', note: 'Dentist', updatedBy: fixture.family.id},
    ]);
  });

  test('keeps the stored note when the request has none', async () => {
    await setAvailability({note: 'Dentist'});

    await setAvailability({status: 'maybe'});

    expect(await readAnswers()).toMatchObject([
      {status: 'maybe', note: 'Dentist'},
    ]);
  });

  test('erases the stored note for a blank one', async () => {
    await setAvailability({note: 'Dentist'});

    await setAvailability({note: ''});

    expect(await readAnswers()).toMatchObject([{note: null}]);
  });

  test('ignores an earlier tap that arrives later', async () => {
    await setAvailability({status: 'going'});

    await setAvailability({
      status: 'cant_go',
      changedAt: Date.now() - 10 * MINUTE_MS,
    });

    expect(await readAnswers()).toMatchObject([{status: 'going'}]);
  });

  test('accepts a change after one from a clock that runs ahead', async () => {
    await setAvailability({status: 'going', changedAt: Date.now() + DAY_MS});

    await setAvailability({status: 'maybe'});

    expect(await readAnswers()).toMatchObject([{status: 'maybe'}]);
  });

  test('refuses a player who is not linked to the caller', async () => {
    expect(
      await getErrorCode(setAvailability({playerId: fixture.otherPlayer.id})),
    ).toBe('notPermitted');
  });

  test.each(['final', 'cancelled'] as const)(
    'is locked for a %s event',
    async status => {
      await writeTeamDocuments(fixture.teamId, {
        events: [{id: fixture.game.id, status}],
      });

      expect(await getErrorCode(setAvailability())).toBe('availabilityLocked');
    },
  );
});

describe('remindFamilies', () => {
  const remindFamilies = () =>
    fixture.coach.callFunction('remindFamilies', {
      teamId: fixture.teamId,
      eventId: fixture.game.id,
    });

  test('reaches only the families that have not replied', async () => {
    const {teamId, family, scorekeeper, otherPlayer} = fixture;
    await writeTeamDocuments(teamId, {
      players: [{id: otherPlayer.id, familyUserIds: [scorekeeper.id]}],
    });
    await setAvailability();

    await remindFamilies();

    expect(
      await readNotificationContents(teamId, scorekeeper.id),
    ).toMatchObject([{kind: 'replyNeeded'}]);
    expect(await readNotificationContents(teamId, family.id)).toEqual([]);
  });

  test('counts a parent of two players once', async () => {
    const {teamId, family, otherPlayer} = fixture;
    await writeTeamDocuments(teamId, {
      players: [{id: otherPlayer.id, familyUserIds: [family.id]}],
    });

    expect(await remindFamilies()).toEqual({recipientCount: 1});
  });

  test('refuses a fourth reminder within an hour', async () => {
    await remindFamilies();
    await remindFamilies();
    await remindFamilies();

    expect(await getErrorCode(remindFamilies())).toBe('rateLimited');
  });
});
