import {LIMITS} from '../../../domain/common/limits';
import {HOUR_MS} from '../../../domain/common/time';
import {
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildEvent} from '../../support/factories';
import {getErrorCode} from '../../support/getErrorCode';
import {AWAY_POINT, FINAL, HOME_POINT} from '../../support/localGame';
import {createScoringClient} from '../../support/scoringClient';
import {buildGameState} from '../../support/scoringFactories';
import {createScoringFixture} from '../../support/scoringFixture';
import {buildBroadcast} from '../../support/streamingFactories';

describe('event status', () => {
  test('the first change makes a scheduled game live', async () => {
    const {sendChange, readEvent} = await createScoringFixture();

    await sendChange(HOME_POINT);

    expect(await readEvent()).toMatchObject({status: 'live'});
  });

  test('undoing the only change makes the game scheduled again', async () => {
    const {sendChange, readEvent} = await createScoringFixture();
    const scoreEventId = await sendChange(HOME_POINT);

    await sendChange({type: 'undo', scoreEventId});

    expect(await readEvent()).toMatchObject({status: 'scheduled'});
  });

  test('undoing the only change leaves a streamed game live', async () => {
    const {teamId, eventId, sendChange, readEvent} =
      await createScoringFixture();
    await writeTeamDocuments(teamId, {
      broadcasts: [buildBroadcast({teamId, eventId})],
    });
    const scoreEventId = await sendChange(HOME_POINT);

    await sendChange({type: 'undo', scoreEventId});

    expect(await readEvent()).toMatchObject({status: 'live'});
  });
});

describe('score events', () => {
  test('a change writes a ScoreEvent with its author', async () => {
    const {teamId, scorekeeper, sendChange} = await createScoringFixture();

    const changeId = await sendChange(AWAY_POINT);

    expect(
      await readTeamDocument(teamId, 'scoreEvents', changeId),
    ).toMatchObject({
      kind: 'score',
      side: 'away',
      delta: 1,
      period: 1,
      createdBy: scorekeeper.id,
      undone: false,
    });
  });

  test('an undo marks the last ScoreEvent as undone', async () => {
    const {teamId, sendChange} = await createScoringFixture();
    const scoreEventId = await sendChange(HOME_POINT);

    await sendChange({type: 'undo', scoreEventId});

    expect(
      await readTeamDocument(teamId, 'scoreEvents', scoreEventId),
    ).toMatchObject({undone: true});
  });

  test('a changedAt in the future is clamped to the server time', async () => {
    const {teamId, buildRequest, sendRequest} = await createScoringFixture();
    const request = {
      ...(await buildRequest(HOME_POINT)),
      changedAt: Date.now() + HOUR_MS,
    };

    await sendRequest(request);

    const scoreEvent = await readTeamDocument(
      teamId,
      'scoreEvents',
      request.changeId,
    );
    expect(scoreEvent?.createdAt).toBeLessThanOrEqual(Date.now());
  });

  test('a deduction also removes a credit that was given later than the score', async () => {
    const {linkedPlayer, sendChange, readGameState} =
      await createScoringFixture();
    const scoreEventId = await sendChange(HOME_POINT);
    await sendChange({type: 'credit', scoreEventId, playerId: linkedPlayer.id});

    await sendChange({type: 'deduct', scoreEventId});

    expect((await readGameState())?.playerTotals).toEqual({});
  });
});

describe('versions and retries', () => {
  test('a stale expectedVersion is a conflict', async () => {
    const {buildRequest, sendRequest, sendChange} =
      await createScoringFixture();
    const staleRequest = await buildRequest(AWAY_POINT);
    await sendChange(HOME_POINT);

    expect(await getErrorCode(sendRequest(staleRequest))).toBe('scoreConflict');
  });

  test('a retried request scores once', async () => {
    const {buildRequest, sendRequest, readGameState} =
      await createScoringFixture();
    const request = await buildRequest(HOME_POINT);
    await sendRequest(request);

    await sendRequest(request);

    expect(await readGameState()).toMatchObject({homeScore: 1, version: 1});
  });

  test('a retried undo reverses one event', async () => {
    const {buildRequest, sendRequest, sendChange, readGameState} =
      await createScoringFixture();
    await sendChange(HOME_POINT);
    const request = await buildRequest({
      type: 'undo',
      scoreEventId: await sendChange(HOME_POINT),
    });
    await sendRequest(request);

    await sendRequest(request);

    expect(await readGameState()).toMatchObject({homeScore: 1, version: 3});
  });

  test('a second undo of the same event is a conflict', async () => {
    const {buildRequest, sendRequest, sendChange} =
      await createScoringFixture();
    const request = await buildRequest({
      type: 'undo',
      scoreEventId: await sendChange(HOME_POINT),
    });
    await sendRequest(request);

    expect(
      await getErrorCode(sendRequest({...request, changeId: 'second-undo'})),
    ).toBe('scoreConflict');
  });
});

describe('refusals', () => {
  test('a final game is locked', async () => {
    const {sendChange} = await createScoringFixture();
    await sendChange(FINAL);

    expect(await getErrorCode(sendChange(HOME_POINT))).toBe('scoreboardLocked');
  });

  test.each([{status: 'cancelled'}, {type: 'practice'}] as const)(
    'an event with %j cannot be scored',
    async fields => {
      const {teamId, eventId, sendChange} = await createScoringFixture();
      await writeTeamDocuments(teamId, {events: [{id: eventId, ...fields}]});

      expect(await getErrorCode(sendChange(HOME_POINT))).toBe(
        'gameNotScorable',
      );
    },
  );

  test('no change is accepted while scorekeeping is turned off', async () => {
    const {sendChange} = await createScoringFixture({
      features: {chat: true, streaming: true, scorekeeping: false},
    });

    expect(await getErrorCode(sendChange(HOME_POINT))).toBe('featureDisabled');
  });

  test("another team's player cannot score", async () => {
    const {sendChange} = await createScoringFixture();
    const playerId = (await createScoringFixture()).linkedPlayer.id;

    expect(
      await getErrorCode(
        sendChange({type: 'playerScore', playerId, points: 1}),
      ),
    ).toBe('notFound');
  });

  test("another game's score cannot be deducted", async () => {
    const fixture = await createScoringFixture();
    const game = buildEvent({teamId: fixture.teamId});
    await writeTeamDocuments(fixture.teamId, {events: [game]});
    const scoreEventId = await createScoringClient({
      ...fixture,
      game,
    }).sendChange(HOME_POINT);

    expect(
      await getErrorCode(fixture.sendChange({type: 'deduct', scoreEventId})),
    ).toBe('invalidRequest');
  });

  test.each([
    {type: 'score', side: 'away', points: -1},
    {type: 'deduct', scoreEventId: 'one/two/three'},
    {type: 'playerScore', playerId: 'one/two/three', points: 1},
  ] as const)('%j is an invalid request', async change => {
    const {sendChange} = await createScoringFixture();

    expect(await getErrorCode(sendChange(change))).toBe('invalidRequest');
  });

  test('a change beyond the score event limit is refused with the limit', async () => {
    const {teamId, eventId, sendChange} = await createScoringFixture();
    const limit = LIMITS.scoreEventsPerGame;
    await writeTeamDocuments(teamId, {
      gameStates: [buildGameState({eventId, scoreEventCount: limit - 1})],
    });
    await sendChange(HOME_POINT);

    await expect(sendChange(HOME_POINT)).rejects.toMatchObject({
      details: {code: 'scoreEventLimitReached', values: {limit}},
    });
  });
});
