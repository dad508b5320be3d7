import {buildEvent} from '../../tests/support/factories';
import {
  AWAY_POINT,
  createLocalGame,
  FINAL,
  HOME_POINT,
  NEXT_PERIOD,
} from '../../tests/support/localGame';
import {LIMITS} from '../common/limits';
import type {ScoreChange} from './contract';
import {countSetsWon} from './gameState';

const PLAYER_GOAL: ScoreChange = {
  type: 'playerScore',
  playerId: 'maya',
  points: 1,
};

describe('scores', () => {
  test("a player's goal in an away game scores for the away side and credits the player", () => {
    const game = createLocalGame('soccer', buildEvent({isHome: false}));

    game.applyChanges(PLAYER_GOAL);

    expect(game.gameState).toMatchObject({
      homeScore: 0,
      awayScore: 1,
      playerTotals: {maya: {goal: 1}},
    });
  });

  test("a basketball player's total adds up points", () => {
    const game = createLocalGame('basketball');

    game.applyChanges(
      {type: 'playerScore', playerId: 'maya', points: 3},
      {type: 'playerScore', playerId: 'maya', points: 2},
    );

    expect(game.gameState.playerTotals).toEqual({maya: {point: 5}});
  });

  test('a save counts for the player and adds no score', () => {
    const game = createLocalGame();

    game.applyChanges({
      type: 'playerAction',
      playerId: 'noor',
      actionType: 'save',
    });

    expect(game.gameState).toMatchObject({
      homeScore: 0,
      playerTotals: {noor: {save: 1}},
    });
  });

  test('a deduction takes the point from its period and from its player', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(PLAYER_GOAL);

    game.applyChanges(NEXT_PERIOD, {type: 'deduct', scoreEventId});

    expect(game.gameState.periodScores.map(({home}) => home)).toEqual([0, 0]);
    expect(game.gameState.playerTotals).toEqual({});
  });

  test('a score cannot lose more points than it has', () => {
    const game = createLocalGame();
    const deduction: ScoreChange = {
      type: 'deduct',
      scoreEventId: game.applyChanges(HOME_POINT),
    };
    game.applyChanges(deduction);

    expect(() => game.applyChanges(deduction)).toThrow(
      'is not a score with points left',
    );
  });

  test('a point value of another sport is refused', () => {
    const game = createLocalGame('soccer');

    expect(() =>
      game.applyChanges({type: 'score', side: 'home', points: 2}),
    ).toThrow('points 2 is not valid');
  });

  test('an action of another sport is refused', () => {
    const game = createLocalGame('basketball');

    expect(() =>
      game.applyChanges({
        type: 'playerAction',
        playerId: 'noor',
        actionType: 'save',
      }),
    ).toThrow('actionType save is not valid');
  });
});

describe('credits', () => {
  test('crediting an earlier score adds no score', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(HOME_POINT);

    game.applyChanges({type: 'credit', scoreEventId, playerId: 'maya'});

    expect(game.gameState).toMatchObject({
      homeScore: 1,
      playerTotals: {maya: {goal: 1}},
    });
  });

  test('crediting another player moves the goal', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(PLAYER_GOAL);

    game.applyChanges({type: 'credit', scoreEventId, playerId: 'lena'});

    expect(game.gameState.playerTotals).toEqual({lena: {goal: 1}});
  });

  test("the opponent's score cannot be credited", () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(AWAY_POINT);

    expect(() =>
      game.applyChanges({type: 'credit', scoreEventId, playerId: 'maya'}),
    ).toThrow("is the opponent's score");
  });
});

describe('volleyball', () => {
  test('the next set starts at 0–0 and counts the previous one', () => {
    const game = createLocalGame('volleyball');

    game.applyChanges(HOME_POINT, HOME_POINT, NEXT_PERIOD, AWAY_POINT);

    expect(game.gameState).toMatchObject({homeScore: 0, awayScore: 1});
    expect(countSetsWon(game.gameState)).toEqual({home: 1, away: 0});
  });

  test('the final score counts sets rather than points', () => {
    const game = createLocalGame('volleyball');
    game.applyChanges(
      AWAY_POINT,
      AWAY_POINT,
      AWAY_POINT,
      NEXT_PERIOD,
      HOME_POINT,
      NEXT_PERIOD,
      HOME_POINT,
    );

    game.applyChanges(FINAL);

    expect(game.gameState).toMatchObject({homeScore: 2, awayScore: 1});
  });
});

describe('refusals', () => {
  test('there is no period before the first', () => {
    expect(() =>
      createLocalGame().applyChanges({type: 'period', step: -1}),
    ).toThrow('step -1 is not valid');
  });

  test('only the last event can be undone', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(HOME_POINT);
    game.applyChanges(AWAY_POINT);

    expect(() => game.applyChanges({type: 'undo', scoreEventId})).toThrow(
      'does not match lastScoreEventId',
    );
  });

  test('Final cannot be undone as a score change', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(FINAL);

    expect(() => game.applyChanges({type: 'undo', scoreEventId})).toThrow(
      'is final',
    );
  });

  test('the score event limit does not refuse Final', () => {
    const game = createLocalGame();
    game.gameState.scoreEventCount = LIMITS.scoreEventsPerGame;

    game.applyChanges(FINAL);

    expect(game.gameState.isFinal).toBe(true);
  });
});
