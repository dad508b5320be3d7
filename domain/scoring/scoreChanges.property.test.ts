import fc from 'fast-check';
import {createLocalGame, type LocalGame} from '../../tests/support/localGame';
import {hasErrorCode} from '../common/errors';
import {SPORTS, type Sport} from '../teams/models';
import type {ScoreChange} from './contract';
import {applyScoreEvent, createInitialGameState} from './gameState';
import {SIDES, type GameState} from './models';
import {listPlays} from './plays';
import {mergeGameSnapshots, undoLastScoreEvent} from './scoreChanges';
import {SPORT_RULES} from './sports';

const RUN_OPTIONS = {seed: 20270313, numRuns: 40};
const PLAYER_IDS = ['maya', 'noor', 'lena'];

/** Builds a change for the game as it is at that step, since a change can name an earlier event. */
type ChangeFactory = (game: LocalGame) => ScoreChange;

function pickEventId({scoreEvents}: LocalGame, index: number) {
  return scoreEvents[index % scoreEvents.length]?.id ?? 'none';
}

function createSequenceArbitrary(sport: Sport) {
  const {pointValues, nonScoringActions} = SPORT_RULES[sport];
  const stepArbitrary = fc
    .record({
      side: fc.constantFrom(...SIDES),
      points: fc.constantFrom(...pointValues),
      playerId: fc.constantFrom(...PLAYER_IDS),
      actionType: fc.constantFrom(...nonScoringActions),
      index: fc.nat(),
    })
    .chain(({side, points, playerId, actionType, index}) =>
      fc.constantFrom<ChangeFactory>(
        () => ({type: 'score', side, points}),
        () => ({type: 'playerScore', playerId, points}),
        () => ({type: 'playerAction', playerId, actionType}),
        () => ({type: 'period', step: 1}),
        () => ({type: 'period', step: -1}),
        () => ({type: 'final'}),
        game => ({
          type: 'credit',
          scoreEventId: pickEventId(game, index),
          playerId,
        }),
        game => ({type: 'deduct', scoreEventId: pickEventId(game, index)}),
      ),
    );
  const undoArbitrary = fc.constant<ChangeFactory>(({gameState}) => ({
    type: 'undo',
    scoreEventId: gameState.lastScoreEventId ?? 'none',
  }));
  return fc.array(
    fc.oneof(
      {arbitrary: stepArbitrary, weight: 3},
      {arbitrary: undoArbitrary, weight: 1},
    ),
    {
      maxLength: 60,
      size: 'max',
    },
  );
}

function reopenGame(game: LocalGame) {
  const update = undoLastScoreEvent(game, {
    format: game.format,
    teamSide: 'home',
    changeId: 'reopen',
    userId: 'coach',
    changedAt: 0,
  });
  Object.assign(game, mergeGameSnapshots(game, update));
}

/** Runs `checkGame` after each step of random sequences. The reducer refuses the invalid steps. */
function assertAfterEachChange(
  sport: Sport,
  checkGame: (game: LocalGame) => void,
) {
  const property = fc.property(createSequenceArbitrary(sport), sequence => {
    const game = createLocalGame(sport);
    for (const createChange of sequence) {
      if (game.gameState.isFinal) {
        reopenGame(game);
      }
      try {
        game.applyChanges(createChange(game));
      } catch (error) {
        if (!hasErrorCode(error, 'invalidRequest')) {
          throw error;
        }
      }
      checkGame(game);
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

function replayActiveEvents({
  gameState,
  scoreEvents,
  format,
}: LocalGame): GameState {
  const {eventId, version, scoreEventCount, updatedAt} = gameState;
  return scoreEvents
    .filter(({undone}) => !undone)
    .reduce((state, scoreEvent) => applyScoreEvent(state, scoreEvent, format), {
      ...createInitialGameState(eventId, format),
      // These three also count the undone events.
      version,
      scoreEventCount,
      updatedAt,
    });
}

function sumNumbers(numbers: number[]) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

describe.each(SPORTS)('any sequence of changes and undos in %s', sport => {
  test('leaves GameState equal to a replay of the events that are not undone', () => {
    assertAfterEachChange(sport, game => {
      expect(game.gameState).toEqual(replayActiveEvents(game));
    });
  });

  test('leaves no score or player total below 0', () => {
    assertAfterEachChange(
      sport,
      ({gameState: {homeScore, awayScore, periodScores, playerTotals}}) => {
        const amounts = [
          ...periodScores,
          ...Object.values(playerTotals),
        ].flatMap(Object.values);

        expect(
          Math.min(homeScore, awayScore, ...amounts),
        ).toBeGreaterThanOrEqual(0);
      },
    );
  });

  test("leaves each player's scoring total equal to the points of their plays", () => {
    assertAfterEachChange(sport, ({gameState, scoreEvents, format}) => {
      const plays = listPlays(scoreEvents, format);
      const expectedTotals = PLAYER_IDS.map(playerId =>
        sumNumbers(
          plays
            .filter(play => play.playerId === playerId)
            .map(({delta}) => delta ?? 0),
        ),
      );

      expect(
        PLAYER_IDS.map(
          playerId =>
            gameState.playerTotals[playerId]?.[
              SPORT_RULES[sport].scoringAction
            ] ?? 0,
        ),
      ).toEqual(expectedTotals);
    });
  });
});
