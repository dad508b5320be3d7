import {
  AWAY_POINT,
  createLocalGame,
  HOME_POINT,
  NEXT_PERIOD,
} from '../../tests/support/localGame';
import {findDeductiblePlay, listPlays} from './plays';

describe('listPlays', () => {
  test('gives each play its running score and period label', () => {
    const game = createLocalGame();
    game.applyChanges(HOME_POINT, NEXT_PERIOD, AWAY_POINT);

    expect(listPlays(game.scoreEvents, game.format)).toMatchObject([
      {homeScore: 1, awayScore: 0, periodLabel: '1st half'},
      {kind: 'period', periodLabel: '2nd half'},
      {homeScore: 1, awayScore: 1, periodLabel: '2nd half'},
    ]);
  });

  test('omits an undone event', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(HOME_POINT);
    game.applyChanges({type: 'undo', scoreEventId});

    expect(listPlays(game.scoreEvents, game.format)).toEqual([]);
  });

  test('merges a later credit into the score and keeps the time of the score', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(HOME_POINT);
    const createdAt = game.gameState.updatedAt;
    game.applyChanges({type: 'credit', scoreEventId, playerId: 'maya'});

    expect(listPlays(game.scoreEvents, game.format)).toMatchObject([
      {id: scoreEventId, playerId: 'maya', actionType: 'goal', createdAt},
    ]);
  });

  test('leaves a deducted score out of the plays and of later running scores', () => {
    const game = createLocalGame();
    const scoreEventId = game.applyChanges(HOME_POINT);
    game.applyChanges(AWAY_POINT, {type: 'deduct', scoreEventId});

    expect(listPlays(game.scoreEvents, game.format)).toMatchObject([
      {side: 'away', homeScore: 0, awayScore: 1},
    ]);
  });

  test('reduces a partly deducted score', () => {
    const game = createLocalGame('basketball');
    const scoreEventId = game.applyChanges({
      type: 'score',
      side: 'home',
      points: 3,
    });
    game.applyChanges({type: 'deduct', scoreEventId});

    expect(listPlays(game.scoreEvents, game.format)).toMatchObject([
      {delta: 2, homeScore: 2},
    ]);
  });
});

describe('findDeductiblePlay', () => {
  test("finds the side's latest score, also in an earlier period", () => {
    const game = createLocalGame();
    const latestScoreId = game.applyChanges(HOME_POINT, HOME_POINT);
    game.applyChanges(NEXT_PERIOD, AWAY_POINT);

    expect(findDeductiblePlay(game, 'home', game.format)?.id).toBe(
      latestScoreId,
    );
  });

  test('finds nothing for a side at 0', () => {
    const game = createLocalGame();
    game.applyChanges(HOME_POINT);

    expect(findDeductiblePlay(game, 'away', game.format)).toBeUndefined();
  });

  test('ignores the earlier sets of a volleyball game', () => {
    const game = createLocalGame('volleyball');
    game.applyChanges(HOME_POINT, NEXT_PERIOD);

    expect(findDeductiblePlay(game, 'home', game.format)).toBeUndefined();
  });
});
