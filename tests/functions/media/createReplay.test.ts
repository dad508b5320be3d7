import type {Broadcast} from '../../../domain/broadcasts/models';
import {DAY_MS, SECOND_MS} from '../../../domain/common/time';
import {
  listGameHighlights,
  listReplayParts,
} from '../../../domain/media/mediaItems';
import type {ScoreChange} from '../../../domain/scoring/contract';
import {EMPTY_TIMELINE} from '../../../domain/broadcasts/timeline';
import {
  readTeamCollection,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {UNLINKED_FACEBOOK_FIELDS} from '../../support/mediaFactories';
import {createScoringClient} from '../../support/scoringClient';
import {buildBroadcast} from '../../support/streamingFactories';
import {createTeamFixture} from '../../support/teamFixture';

const HOME_SCORE = {type: 'score', side: 'home', points: 1} as const;

/** A game that kicked off ten minutes ago. */
async function arrangeGame() {
  const fixture = await createTeamFixture();
  const {teamId, game, broadcaster} = fixture;
  const scoringClient = createScoringClient(fixture);
  const kickOffAt = Date.now() - 600 * SECOND_MS;
  const getInstant = (elapsedSec: number) => kickOffAt + elapsedSec * SECOND_MS;
  const readMediaItems = () => readTeamCollection(teamId, 'mediaItems');
  return {
    ...fixture,
    getInstant,
    readReplays: async () => listReplayParts(await readMediaItems()),
    readHighlights: async () => listGameHighlights(await readMediaItems()),
    async sendChangeAt(elapsedSec: number, change: ScoreChange) {
      const request = await scoringClient.buildRequest(change);
      await scoringClient.sendRequest({
        ...request,
        changedAt: getInstant(elapsedSec),
      });
      return request.changeId;
    },
    async endNewBroadcast(overrides: Partial<Broadcast> = {}) {
      const broadcast = buildBroadcast({
        ...UNLINKED_FACEBOOK_FIELDS,
        teamId,
        eventId: game.id,
        broadcasterId: broadcaster.id,
        streamProviderId: null,
        startedAt: kickOffAt,
        ...overrides,
      });
      await writeTeamDocuments(teamId, {broadcasts: [broadcast]});
      await broadcaster.callFunction('endBroadcast', {
        teamId,
        broadcastId: broadcast.id,
        timeline: EMPTY_TIMELINE,
      });
    },
  };
}

test('an ended Facebook broadcast gives a draft replay that expires after 30 days', async () => {
  const {endNewBroadcast, readReplays, getInstant} = await arrangeGame();

  await endNewBroadcast();

  expect(await readReplays()).toMatchObject([
    {
      ...UNLINKED_FACEBOOK_FIELDS,
      published: false,
      availableUntil: getInstant(0) + 30 * DAY_MS,
    },
  ]);
});

test('a restarted broadcast gives numbered parts', async () => {
  const {endNewBroadcast, readReplays} = await arrangeGame();

  await endNewBroadcast();
  await endNewBroadcast();

  expect(await readReplays()).toMatchObject([{partNumber: 1}, {partNumber: 2}]);
});

test('highlight offsets allow for a late start and a dropped connection', async () => {
  const {sendChangeAt, endNewBroadcast, readHighlights, getInstant} =
    await arrangeGame();
  await sendChangeAt(50, HOME_SCORE);
  await sendChangeAt(200, HOME_SCORE);
  await sendChangeAt(400, HOME_SCORE);

  await endNewBroadcast({
    startedAt: getInstant(100),
    connectionGaps: [{start: getInstant(300), end: getInstant(325)}],
  });

  expect(await readHighlights()).toMatchObject([
    {startSec: 80},
    {startSec: 255},
  ]);
});

test('an undo after the broadcast deletes the highlight of that score', async () => {
  const {sendChangeAt, endNewBroadcast, readHighlights} = await arrangeGame();
  await sendChangeAt(100, HOME_SCORE);
  const scoreEventId = await sendChangeAt(200, HOME_SCORE);
  await endNewBroadcast();

  await sendChangeAt(600, {type: 'undo', scoreEventId});

  expect(await readHighlights()).toMatchObject([{startSec: 80}]);
});

test('undoing a deduction after the broadcast restores the highlight of that score', async () => {
  const {sendChangeAt, endNewBroadcast, readHighlights} = await arrangeGame();
  const scoreEventId = await sendChangeAt(200, HOME_SCORE);
  await endNewBroadcast();
  const deductionId = await sendChangeAt(600, {type: 'deduct', scoreEventId});

  await sendChangeAt(600, {type: 'undo', scoreEventId: deductionId});

  expect(await readHighlights()).toMatchObject([
    {startSec: 180, published: false},
  ]);
});

test('a credit after the broadcast adds the player to the highlight', async () => {
  const {sendChangeAt, endNewBroadcast, readHighlights, linkedPlayer} =
    await arrangeGame();
  const scoreEventId = await sendChangeAt(200, HOME_SCORE);
  await endNewBroadcast();

  await sendChangeAt(600, {
    type: 'credit',
    scoreEventId,
    playerId: linkedPlayer.id,
  });

  expect(await readHighlights()).toMatchObject([
    {title: 'Goal · Maya Chen', playerIds: [linkedPlayer.id]},
  ]);
});
