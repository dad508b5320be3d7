import {buildPlayer} from '../../tests/support/factories';
import {buildReplay} from '../../tests/support/mediaFactories';
import {buildScoreEvent} from '../../tests/support/scoringFactories';
import type {ScoreEvent} from '../scoring/models';
import {
  generateHighlights,
  getHighlightCorrections,
  type GameRecords,
} from './highlights';
import {MAX_HIGHLIGHT_DURATION_SEC, MAX_HIGHLIGHTS_PER_REPLAY} from './models';

const SCORER = buildPlayer();
const GOALKEEPER = buildPlayer({firstName: 'Noor', lastName: 'Haddad'});
const DECLINED_PLAYER = buildPlayer({isFilmingDeclined: true});
const REPLAY = buildReplay({recordingStartedAt: 0, durationSec: 3600});

/** A home score by default, tapped `tapSec` after the epoch. */
function buildTap(tapSec: number, overrides: Partial<ScoreEvent> = {}) {
  return buildScoreEvent({
    createdAt: tapSec * 1000,
    version: tapSec,
    ...overrides,
  });
}

function buildGoal(tapSec: number, playerId = SCORER.id) {
  return buildTap(tapSec, {kind: 'action', actionType: 'goal', playerId});
}

function buildAction(tapSec: number, overrides: Partial<ScoreEvent>) {
  return buildTap(tapSec, {
    kind: 'action',
    side: null,
    delta: null,
    playerId: GOALKEEPER.id,
    ...overrides,
  });
}

function buildCredit({id}: ScoreEvent, playerId: string) {
  return buildAction(3000, {
    actionType: 'goal',
    playerId,
    amendedScoreEventId: id,
  });
}

function buildGame(
  scoreEvents: ScoreEvent[],
  overrides: Partial<GameRecords> = {},
): GameRecords {
  return {
    sport: 'soccer',
    teamSide: 'home',
    players: [SCORER, GOALKEEPER, DECLINED_PLAYER],
    scoreEvents,
    ...overrides,
  };
}

describe('generateHighlights', () => {
  const generateFromPlays = (...scoreEvents: ScoreEvent[]) =>
    generateHighlights(REPLAY, [], buildGame(scoreEvents));

  test('a goal gives a draft from 20 seconds before the tap to 5 seconds after it', () => {
    expect(generateFromPlays(buildGoal(100))).toMatchObject([
      {
        title: 'Goal · Maya Chen',
        startSec: 80,
        durationSec: 25,
        playerIds: [SCORER.id],
        published: false,
      },
    ]);
  });

  test('a marked moment gives a draft without a player', () => {
    expect(generateHighlights(REPLAY, [100_000], buildGame([]))).toMatchObject([
      {title: 'Highlight', startSec: 80, playerIds: []},
    ]);
  });

  test.each([
    ["the opponent's score", buildTap(100, {side: 'away'})],
    ['an undone score', buildTap(100, {undone: true})],
    ['a foul', buildAction(100, {actionType: 'foul'})],
    ['a period change', buildTap(100, {kind: 'period', side: null})],
    ['the goal of a "Don\'t film" player', buildGoal(100, DECLINED_PLAYER.id)],
  ])('%s gives no highlight', (_description, scoreEvent) => {
    expect(generateFromPlays(scoreEvent)).toEqual([]);
  });

  test('a marked moment that shows the goal of a "Don\'t film" player gives no highlight', () => {
    expect(
      generateHighlights(
        REPLAY,
        [103_000],
        buildGame([buildGoal(100, DECLINED_PLAYER.id)]),
      ),
    ).toEqual([]);
  });

  test('a score that was deducted gives no highlight', () => {
    const score = buildTap(100);

    expect(
      generateFromPlays(
        score,
        buildTap(110, {delta: -1, amendedScoreEventId: score.id}),
      ),
    ).toEqual([]);
  });

  test('a later credit names the player at the time of the score', () => {
    const score = buildTap(100);

    expect(
      generateFromPlays(score, buildCredit(score, SCORER.id)),
    ).toMatchObject([{startSec: 80, playerIds: [SCORER.id]}]);
  });

  test('overlapping plays merge into one highlight', () => {
    expect(
      generateFromPlays(buildAction(100, {actionType: 'save'}), buildGoal(115)),
    ).toMatchObject([
      {
        title: 'Goal and save · Maya Chen, Noor Haddad',
        startSec: 80,
        durationSec: 40,
      },
    ]);
  });

  test('a chain of overlapping plays is split at the maximum duration', () => {
    const highlights = generateFromPlays(
      ...Array.from({length: 50}, (_, index) => buildTap(100 + index * 20)),
    );

    expect(highlights).toHaveLength(2);
    expect(highlights[0]?.durationSec).toBeLessThanOrEqual(
      MAX_HIGHLIGHT_DURATION_SEC,
    );
  });

  test("the title counts points in the sport's unit", () => {
    const game = buildGame([buildTap(100, {delta: 3, side: 'away'})], {
      sport: 'basketball',
      teamSide: 'away',
    });

    expect(generateHighlights(REPLAY, [], game)).toMatchObject([
      {title: '3 points'},
    ]);
  });

  test('a late start leaves out earlier plays and shortens the first range', () => {
    const replay = {...REPLAY, recordingStartedAt: 300_000};

    expect(
      generateHighlights(
        replay,
        [],
        buildGame([buildGoal(100), buildGoal(308)]),
      ),
    ).toMatchObject([{startSec: 0, durationSec: 13}]);
  });

  test('a connection gap moves later highlights earlier by its length', () => {
    const replay = {
      ...REPLAY,
      connectionGaps: [{start: 200_000, end: 218_000}],
    };

    expect(
      generateHighlights(
        replay,
        [],
        buildGame([buildGoal(100), buildGoal(400)]),
      ),
    ).toMatchObject([{startSec: 80}, {startSec: 362}]);
  });

  test('a replay gets at most MAX_HIGHLIGHTS_PER_REPLAY', () => {
    const taps = Array.from({length: 250}, (_, index) =>
      buildTap(30 + index * 30),
    );

    expect(
      generateHighlights({...REPLAY, durationSec: 9000}, [], buildGame(taps)),
    ).toHaveLength(MAX_HIGHLIGHTS_PER_REPLAY);
  });
});

describe('getHighlightCorrections', () => {
  const score = buildTap(100);
  const highlights = generateHighlights(REPLAY, [], buildGame([score]));

  test('deletes a highlight whose only play is undone', () => {
    expect(
      getHighlightCorrections(highlights, buildGame([{...score, undone: true}]))
        .deletedHighlights,
    ).toEqual(highlights);
  });

  test('names the player of a new credit', () => {
    const {updatedHighlights} = getHighlightCorrections(
      highlights,
      buildGame([score, buildCredit(score, SCORER.id)]),
    );

    expect(updatedHighlights).toMatchObject([
      {title: 'Goal · Maya Chen', playerIds: [SCORER.id]},
    ]);
  });

  test('deletes a highlight that is credited to a "Don\'t film" player', () => {
    const game = buildGame([score, buildCredit(score, DECLINED_PLAYER.id)]);

    expect(getHighlightCorrections(highlights, game).deletedHighlights).toEqual(
      highlights,
    );
  });

  test('keeps a highlight that a coach has renamed', () => {
    const renamedHighlights = highlights.map(highlight => ({
      ...highlight,
      hasCustomDetails: true,
    }));

    expect(getHighlightCorrections(renamedHighlights, buildGame([]))).toEqual({
      updatedHighlights: [],
      deletedHighlights: [],
    });
  });
});
