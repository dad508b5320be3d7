import {LIMITS} from '../../../domain/common/limits';
import {
  readTeamCollection,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildEvent} from '../../support/factories';
import {getErrorCode} from '../../support/getErrorCode';
import {buildSeasonFeed, previewText} from '../../support/importFixtures';
import {readNotificationContents} from '../../support/scheduleFixture';
import {
  createEmptyTeamFixture,
  type EmptyTeamFixture,
} from '../../support/teamFixture';

describe('importSchedule', () => {
  function importGames(
    {coach, teamId}: EmptyTeamFixture,
    dayOffsets: number[],
    cancelledIndex?: number,
  ) {
    const today = new Date().toISOString().slice(0, 10);
    return coach.callFunction('importSchedule', {
      teamId,
      events: previewText(buildSeasonFeed(dayOffsets), {
        today,
      }).importedEvents.map((event, index) => ({
        ...event,
        isCancelled: index === cancelledIndex,
      })),
    });
  }

  async function readFamilyNotifications({family, teamId}: EmptyTeamFixture) {
    return (await readNotificationContents(teamId, family.id)).sort(
      (first, second) => first.kind.localeCompare(second.kind),
    );
  }

  test('a repeated import changes nothing', async () => {
    const fixture = await createEmptyTeamFixture();
    await importGames(fixture, [7, 14]);
    const expectedEvents = await readTeamCollection(fixture.teamId, 'events');

    await importGames(fixture, [7, 14]);

    expect(await readTeamCollection(fixture.teamId, 'events')).toEqual(
      expectedEvents,
    );
  });

  test('an import sends one notification', async () => {
    const fixture = await createEmptyTeamFixture();

    await importGames(fixture, [7, 14, 21]);

    expect(await readFamilyNotifications(fixture)).toMatchObject([
      {kind: 'eventAdded', eventCount: 3},
    ]);
  });

  test('a moved feed event keeps the ID that its availability refers to', async () => {
    const fixture = await createEmptyTeamFixture();
    await importGames(fixture, [7]);
    const [game] = await readTeamCollection(fixture.teamId, 'events');

    await importGames(fixture, [8]);

    expect(await readTeamCollection(fixture.teamId, 'events')).toMatchObject([
      {id: game?.id, sequence: 1},
    ]);
  });

  test('an import that moves and adds events sends one notification that counts both', async () => {
    const fixture = await createEmptyTeamFixture();
    await importGames(fixture, [7]);

    await importGames(fixture, [8, 14]);

    expect(await readFamilyNotifications(fixture)).toMatchObject([
      {kind: 'eventAdded'},
      {kind: 'eventMoved', eventCount: 1, otherChanges: {addedCount: 1}},
    ]);
  });

  test('a cancelled record cancels the stored event', async () => {
    const fixture = await createEmptyTeamFixture();
    await importGames(fixture, [7]);

    await importGames(fixture, [7], 0);

    expect(await readTeamCollection(fixture.teamId, 'events')).toMatchObject([
      {status: 'cancelled', sequence: 1},
    ]);
  });

  test('a new start restores a cancelled event', async () => {
    const fixture = await createEmptyTeamFixture();
    await importGames(fixture, [7]);
    await importGames(fixture, [7], 0);

    await importGames(fixture, [14]);

    expect(await readTeamCollection(fixture.teamId, 'events')).toMatchObject([
      {status: 'scheduled'},
    ]);
  });

  test('an import that would exceed the event limit is rejected', async () => {
    const fixture = await createEmptyTeamFixture();
    await writeTeamDocuments(fixture.teamId, {
      events: Array.from({length: LIMITS.eventsPerTeam - 1}, () =>
        buildEvent(),
      ),
    });

    expect(await getErrorCode(importGames(fixture, [7, 14]))).toBe(
      'eventLimitReached',
    );
  });

  test.each([
    [LIMITS.importRecords, null],
    [LIMITS.importRecords + 1, 'invalidRequest'],
  ])('%d records give the error code %s', async (length, expectedCode) => {
    const fixture = await createEmptyTeamFixture();

    expect(
      await getErrorCode(
        importGames(
          fixture,
          Array.from({length}, (_, index) => index),
        ),
      ),
    ).toBe(expectedCode);
  });
});

describe('importRoster', () => {
  function importPlayers(
    {coach, teamId}: EmptyTeamFixture,
    numbers: (number | null)[],
  ) {
    const players = numbers.map((number, index) => ({
      firstName: 'Player',
      lastName: String(index),
      number,
      position: null,
    }));
    return coach.callFunction('importRoster', {teamId, players});
  }

  test('a repeated import updates the changed player and adds none', async () => {
    const fixture = await createEmptyTeamFixture();
    await importPlayers(fixture, [1, 2]);

    expect(await importPlayers(fixture, [1, 3])).toEqual({
      addedCount: 0,
      updatedCount: 1,
    });
  });

  test('one repeated number saves no player', async () => {
    const fixture = await createEmptyTeamFixture();

    const errorCode = await getErrorCode(importPlayers(fixture, [1, 7, 7]));

    expect(errorCode).toBe('jerseyNumberTaken');
    expect(await readTeamCollection(fixture.teamId, 'players')).toEqual([]);
  });

  test('an import that would exceed the player limit is rejected', async () => {
    const fixture = await createEmptyTeamFixture();

    expect(
      await getErrorCode(
        importPlayers(fixture, Array(LIMITS.playersPerTeam + 1).fill(null)),
      ),
    ).toBe('playerLimitReached');
  });
});
