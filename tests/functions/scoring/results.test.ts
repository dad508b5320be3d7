import {DAY_MS} from '../../../domain/common/time';
import type {UserNotification} from '../../../domain/notifications/models';
import {getNotificationsPath} from '../../../domain/paths';
import {
  readCollection,
  readTeamCollection,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {
  AWAY_POINT,
  FINAL,
  HOME_POINT,
  NEXT_PERIOD,
} from '../../support/localGame';
import {createScoringFixture} from '../../support/scoringFixture';
import type {TeamFixture} from '../../support/teamFixture';
import {waitForNotificationDelivery} from '../../support/waitForNotificationDelivery';

const EMPTY_RECORD = {wins: 0, losses: 0, draws: 0};

/** A game that `linkedPlayer`'s goal won 1–0. */
async function createFinalGameFixture() {
  const fixture = await createScoringFixture();
  await fixture.sendChanges(
    {type: 'playerScore', playerId: fixture.linkedPlayer.id, points: 1},
    FINAL,
  );
  return fixture;
}

function reopenGame({manager, teamId, game}: TeamFixture) {
  return manager.callFunction('reopenGame', {teamId, eventId: game.id});
}

function enterResult(
  {manager, teamId, game}: TeamFixture,
  teamScore: number,
  opponentScore: number,
) {
  return manager.callFunction('enterGameResult', {
    teamId,
    eventId: game.id,
    teamScore,
    opponentScore,
  });
}

function removeScorekeeperFlag({teamId, manager}: TeamFixture) {
  return writeTeamDocuments(teamId, {
    memberships: [{id: manager.id, isScorekeeper: false}],
  });
}

async function readFamilyNotifications({teamId, family}: TeamFixture) {
  await waitForNotificationDelivery(teamId);
  const notifications = await readCollection<UserNotification>(
    getNotificationsPath(family.id),
  );
  return notifications
    .filter(notification => notification.teamId === teamId)
    .map(({content}) => content);
}

describe('Final', () => {
  test('gives the event its status and result', async () => {
    const {readEvent} = await createFinalGameFixture();

    expect(await readEvent()).toMatchObject({
      status: 'final',
      result: {teamScore: 1, opponentScore: 0},
    });
  });

  test('counts the game in the season record and the player statistics', async () => {
    const {eventId, linkedPlayer, readSeasonRecord, readSeasonTotals} =
      await createFinalGameFixture();

    expect(await readSeasonRecord()).toEqual({...EMPTY_RECORD, wins: 1});
    expect(await readSeasonTotals(linkedPlayer.id)).toEqual({
      [eventId]: {goal: 1},
    });
  });

  test('notifies the team of the final score', async () => {
    const fixture = await createFinalGameFixture();

    expect(await readFamilyNotifications(fixture)).toMatchObject([
      {
        kind: 'finalScore',
        event: {id: fixture.eventId},
        result: {teamScore: 1, opponentScore: 0},
      },
    ]);
  });

  test('gives a volleyball game its result in sets', async () => {
    const {sendChanges, readEvent} = await createScoringFixture({
      sport: 'volleyball',
      periodsPerGame: 3,
    });

    await sendChanges(
      HOME_POINT,
      HOME_POINT,
      AWAY_POINT,
      NEXT_PERIOD,
      HOME_POINT,
      FINAL,
    );

    expect((await readEvent())?.result).toEqual({
      teamScore: 2,
      opponentScore: 0,
    });
  });
});

describe.each(['reopenGame', 'cancelEvent', 'deleteEvent'] as const)(
  '%s of a final game',
  name => {
    test('removes it from the season record and the player statistics', async () => {
      const {
        manager,
        teamId,
        eventId,
        linkedPlayer,
        readSeasonRecord,
        readSeasonTotals,
      } = await createFinalGameFixture();

      await manager.callFunction(name, {teamId, eventId});

      expect(await readSeasonRecord()).toEqual(EMPTY_RECORD);
      expect(await readSeasonTotals(linkedPlayer.id)).toEqual({});
    });
  },
);

describe('reopenGame', () => {
  test('makes the game live and keeps its score', async () => {
    const fixture = await createFinalGameFixture();

    await reopenGame(fixture);

    expect(await fixture.readEvent()).toMatchObject({
      status: 'live',
      result: null,
    });
    expect(await fixture.readGameState()).toMatchObject({
      isFinal: false,
      homeScore: 1,
    });
  });

  test('and a second Final create no statistics for a removed player', async () => {
    const fixture = await createFinalGameFixture();
    const {teamId, manager, linkedPlayer} = fixture;
    await manager.callFunction('removePlayer', {
      teamId,
      playerId: linkedPlayer.id,
    });

    await reopenGame(fixture);
    await fixture.sendChange(FINAL);

    expect(await readTeamCollection(teamId, 'playerStatistics')).toEqual([]);
  });

  test('has no effect when it is retried', async () => {
    const fixture = await createFinalGameFixture();
    await reopenGame(fixture);

    await reopenGame(fixture);

    expect(await fixture.readSeasonRecord()).toEqual(EMPTY_RECORD);
  });

  test('lets a corrected game count once, with its new outcome', async () => {
    const fixture = await createFinalGameFixture();
    await reopenGame(fixture);

    await fixture.sendChanges(AWAY_POINT, FINAL);

    expect(await fixture.readSeasonRecord()).toEqual({
      ...EMPTY_RECORD,
      draws: 1,
    });
  });

  test('needs no scorekeeper flag', async () => {
    const fixture = await createFinalGameFixture();
    await removeScorekeeperFlag(fixture);

    expect(await getErrorCode(reopenGame(fixture))).toBeNull();
  });

  test('removes an entered result', async () => {
    const fixture = await createScoringFixture();
    await enterResult(fixture, 3, 1);

    await reopenGame(fixture);

    expect(await fixture.readEvent()).toMatchObject({
      status: 'scheduled',
      result: null,
    });
    expect(await fixture.readGameState()).toMatchObject({
      homeScore: 0,
      awayScore: 0,
    });
  });
});

describe('enterGameResult', () => {
  test("puts the team's score on its side of an away game", async () => {
    const fixture = await createScoringFixture();
    await writeTeamDocuments(fixture.teamId, {
      events: [{id: fixture.eventId, isHome: false}],
    });

    await enterResult(fixture, 3, 1);

    expect(await fixture.readGameState()).toMatchObject({
      isFinal: true,
      homeScore: 1,
      awayScore: 3,
    });
    expect((await fixture.readEvent())?.result).toEqual({
      teamScore: 3,
      opponentScore: 1,
    });
  });

  test('replaces an entered result in the season record', async () => {
    const fixture = await createScoringFixture();
    await enterResult(fixture, 3, 1);

    await enterResult(fixture, 1, 3);

    expect(await fixture.readSeasonRecord()).toEqual({
      ...EMPTY_RECORD,
      losses: 1,
    });
  });

  test('notifies once when it is retried', async () => {
    const fixture = await createScoringFixture();
    await enterResult(fixture, 3, 1);

    await enterResult(fixture, 3, 1);

    expect(await readFamilyNotifications(fixture)).toHaveLength(1);
  });

  test('sends no notification for a game of last week', async () => {
    const fixture = await createScoringFixture();
    await writeTeamDocuments(fixture.teamId, {
      events: [{id: fixture.eventId, end: Date.now() - 7 * DAY_MS}],
    });

    await enterResult(fixture, 3, 1);

    expect(await readFamilyNotifications(fixture)).toEqual([]);
  });

  test('refuses a game that someone has scored', async () => {
    const fixture = await createScoringFixture();
    await fixture.sendChange(HOME_POINT);

    expect(await getErrorCode(enterResult(fixture, 3, 1))).toBe(
      'gameAlreadyScored',
    );
  });

  test('needs no scorekeeper flag', async () => {
    const fixture = await createScoringFixture();
    await removeScorekeeperFlag(fixture);

    expect(await getErrorCode(enterResult(fixture, 3, 1))).toBeNull();
  });

  test.each([-1, 1.5, 1000])('refuses a teamScore of %d', async teamScore => {
    const fixture = await createScoringFixture();

    expect(await getErrorCode(enterResult(fixture, teamScore, 0))).toBe(
      'invalidRequest',
    );
  });
});
