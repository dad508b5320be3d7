import {buildGameState} from '../../tests/support/scoringFactories';
import {findScoringPlay} from './scoringPlay';

const eventId = 'game';
const scorelessState = buildGameState({eventId});
const scoredState = buildGameState({
  eventId,
  awayScore: 3,
  playerTotals: {maya: {point: 3}},
});

test('a higher score is a play by the player whose total rose', () => {
  expect(findScoringPlay(scorelessState, scoredState)).toEqual({
    side: 'away',
    points: 3,
    playerId: 'maya',
  });
});

test('an undone score is no play', () => {
  expect(findScoringPlay(scoredState, scorelessState)).toBeNull();
});

test('returning to the previous volleyball set is no play', () => {
  const firstSet = buildGameState({eventId, homeScore: 25, awayScore: 20});
  const secondSet = {...firstSet, period: 2, homeScore: 0, awayScore: 0};

  expect(findScoringPlay(secondSet, firstSet)).toBeNull();
});
