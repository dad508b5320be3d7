import {getTeamPath} from '../../../domain/paths';
import type {SeriesScope} from '../../../domain/schedule/models';
import type {Team} from '../../../domain/teams/models';
import {
  readDocument,
  readTeamCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildAvailability} from '../../support/factories';
import {buildReplay} from '../../support/mediaFactories';
import {
  readNotificationContents,
  writePracticeSeries,
} from '../../support/scheduleFixture';
import {buildGameState, buildScoreEvent} from '../../support/scoringFactories';
import {buildBroadcast} from '../../support/streamingFactories';
import {
  createTeamFixture,
  createTeamUsers,
  type TeamFixture,
  type TeamUsers,
} from '../../support/teamFixture';

let users: TeamUsers;
let fixture: TeamFixture;

beforeAll(async () => {
  users = await createTeamUsers();
});

beforeEach(async () => {
  fixture = await createTeamFixture(
    {record: {wins: 1, losses: 0, draws: 0}},
    users,
  );
});

function callAsCoach(
  name: 'cancelEvent' | 'restoreEvent' | 'deleteEvent',
  eventId = fixture.game.id,
  scope: SeriesScope = 'single',
) {
  return fixture.coach.callFunction(name, {
    teamId: fixture.teamId,
    eventId,
    scope,
  });
}

const readGame = () =>
  readTeamDocument(fixture.teamId, 'events', fixture.game.id);

const readWinCount = async () =>
  (await readDocument<Team>(getTeamPath(fixture.teamId)))?.record.wins;

async function readPracticeStatuses() {
  return (await readTeamCollection(fixture.teamId, 'events'))
    .filter(({type}) => type === 'practice')
    .sort((first, second) => first.start - second.start)
    .map(({status}) => status);
}

function arrangeWonGame() {
  const {teamId, game} = fixture;
  return writeTeamDocuments(teamId, {
    events: [
      {id: game.id, status: 'final', result: {teamScore: 2, opponentScore: 0}},
    ],
    gameStates: [
      buildGameState({eventId: game.id, homeScore: 2, isFinal: true}),
    ],
  });
}

describe('cancelEvent', () => {
  test('cancels this and the following events', async () => {
    const practices = await writePracticeSeries(fixture.teamId);

    await callAsCoach('cancelEvent', practices[1].id, 'following');

    expect(await readPracticeStatuses()).toEqual([
      'scheduled',
      'cancelled',
      'cancelled',
    ]);
  });

  test('notifies once for a series, even when retried', async () => {
    const [{id}] = await writePracticeSeries(fixture.teamId);

    await callAsCoach('cancelEvent', id, 'following');
    await callAsCoach('cancelEvent', id, 'following');

    expect(
      await readNotificationContents(fixture.teamId, fixture.family.id),
    ).toMatchObject([{kind: 'eventCancelled', eventCount: 3}]);
  });

  test('takes a final game out of the record', async () => {
    await arrangeWonGame();

    await callAsCoach('cancelEvent');

    expect(await readWinCount()).toBe(0);
  });

  test("ends the game's broadcast", async () => {
    const {teamId, game} = fixture;
    await writeTeamDocuments(teamId, {
      broadcasts: [buildBroadcast({teamId, eventId: game.id})],
    });

    await callAsCoach('cancelEvent');

    expect(await readTeamCollection(teamId, 'broadcasts')).toMatchObject([
      {state: 'ended'},
    ]);
  });
});

describe('restoreEvent', () => {
  test.each([
    ['scheduled', null],
    ['live', 'goal'],
  ])(
    'gives status %s for lastScoreEventId %s',
    async (status, lastScoreEventId) => {
      const {teamId, game} = fixture;
      await writeTeamDocuments(teamId, {
        events: [{id: game.id, status: 'cancelled'}],
        gameStates: [buildGameState({eventId: game.id, lastScoreEventId})],
      });

      await callAsCoach('restoreEvent');

      expect(await readGame()).toMatchObject({status, sequence: 1});
    },
  );

  test('notifies the team that the event is back on', async () => {
    await writeTeamDocuments(fixture.teamId, {
      events: [{id: fixture.game.id, status: 'cancelled'}],
    });

    await callAsCoach('restoreEvent');

    expect(
      await readNotificationContents(fixture.teamId, fixture.family.id),
    ).toMatchObject([{kind: 'eventRestored'}]);
  });

  test('gives a final game its result back, and counts it once', async () => {
    await arrangeWonGame();
    await callAsCoach('cancelEvent');

    await callAsCoach('restoreEvent');
    await callAsCoach('restoreEvent');

    expect(await readGame()).toMatchObject({
      status: 'final',
      result: {teamScore: 2, opponentScore: 0},
    });
    expect(await readWinCount()).toBe(1);
  });
});

describe('deleteEvent', () => {
  test('removes the event and every record of it', async () => {
    const {teamId, game, linkedPlayer} = fixture;
    const eventId = game.id;
    const records = {
      events: [game],
      availability: [buildAvailability({eventId, playerId: linkedPlayer.id})],
      gameStates: [buildGameState({eventId})],
      scoreEvents: [buildScoreEvent({eventId})],
      broadcasts: [buildBroadcast({teamId, eventId})],
      mediaItems: [buildReplay({teamId, eventId})],
    };
    await writeTeamDocuments(teamId, records);

    await callAsCoach('deleteEvent');

    const collectionNames = Object.keys(records) as (keyof typeof records)[];
    const collections = await Promise.all(
      collectionNames.map(name => readTeamCollection(teamId, name)),
    );
    expect(collections.flat()).toEqual([]);
  });

  test('takes a final game out of the record', async () => {
    await arrangeWonGame();

    await callAsCoach('deleteEvent');

    expect(await readWinCount()).toBe(0);
  });

  test('completes a deletion that stopped after cancelling the game', async () => {
    await arrangeWonGame();
    await callAsCoach('cancelEvent');

    await callAsCoach('deleteEvent');

    expect(await readGame()).toBeUndefined();
    expect(await readWinCount()).toBe(0);
  });

  test('keeps the earlier events of a series', async () => {
    const practices = await writePracticeSeries(fixture.teamId);

    await callAsCoach('deleteEvent', practices[1].id, 'following');

    expect(await readPracticeStatuses()).toEqual(['scheduled']);
  });
});
