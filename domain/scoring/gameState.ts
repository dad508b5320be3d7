import type {GameState, ScoreEvent, SideScores} from './models';
import {getPeriodLabel, shiftPeriod} from './periods';
import {addToPlayerTotals} from './playerTotals';
import {isScoredBySets, type GameFormat} from './sports';

const ZERO_SCORES: SideScores = {home: 0, away: 0};

/** 1 applies an event and -1 reverses it. */
type Direction = 1 | -1;

/** The state of a game that has no document yet. */
export function createInitialGameState(
  eventId: string,
  format: GameFormat,
): GameState {
  const position = {period: 1, isBottomHalf: false};
  return {
    id: eventId,
    eventId,
    homeScore: 0,
    awayScore: 0,
    ...position,
    periodLabel: getPeriodLabel(position, format),
    periodScores: [ZERO_SCORES],
    playerTotals: {},
    isFinal: false,
    enteredScores: null,
    lastScoreEventId: null,
    scoreEventCount: 0,
    version: 0,
    updatedAt: 0,
  };
}

export function getSideScores({
  homeScore,
  awayScore,
}: Pick<GameState, 'homeScore' | 'awayScore'>): SideScores {
  return {home: homeScore, away: awayScore};
}

/** A set goes to its leader when the next set starts or the game becomes final. */
export function countSetsWon({
  periodScores,
  period,
  isFinal,
  enteredScores,
}: GameState): SideScores {
  const completedSets = isFinal
    ? periodScores
    : periodScores.slice(0, period - 1);
  return (
    enteredScores ?? {
      home: completedSets.filter(({home, away}) => home > away).length,
      away: completedSets.filter(({home, away}) => away > home).length,
    }
  );
}

/** The result if the game ended in this state. */
export function computeFinalScores(
  gameState: GameState,
  {sport}: GameFormat,
): SideScores {
  if (isScoredBySets(sport)) {
    return countSetsWon({...gameState, isFinal: true});
  }
  return (
    gameState.enteredScores ??
    gameState.periodScores.reduce(
      (sum, {home, away}) => ({home: sum.home + home, away: sum.away + away}),
      ZERO_SCORES,
    )
  );
}

/** Adds the current period, and drops the scoreless periods after it. */
function resizePeriodScores({periodScores, period}: GameState): SideScores[] {
  const lastScoredPeriod =
    periodScores.map(({home, away}) => home + away > 0).lastIndexOf(true) + 1;
  return Array.from(
    {length: Math.max(period, lastScoredPeriod)},
    (_, index) => periodScores[index] ?? ZERO_SCORES,
  );
}

function updateDerivedFields(
  gameState: GameState,
  format: GameFormat,
): GameState {
  const {home, away} =
    isScoredBySets(format.sport) && !gameState.isFinal
      ? (gameState.periodScores[gameState.period - 1] ?? ZERO_SCORES)
      : computeFinalScores(gameState, format);
  return {
    ...gameState,
    homeScore: home,
    awayScore: away,
    periodLabel: getPeriodLabel(gameState, format),
    periodScores: resizePeriodScores(gameState),
  };
}

function reducePlayerTotals(
  {playerTotals}: GameState,
  {playerId, replacedPlayerId, actionType}: ScoreEvent,
  amount: number,
) {
  if (!playerId || !actionType) {
    return playerTotals;
  }
  const creditedTotals = addToPlayerTotals(playerTotals, playerId, {
    [actionType]: amount,
  });
  return replacedPlayerId
    ? addToPlayerTotals(creditedTotals, replacedPlayerId, {
        [actionType]: -amount,
      })
    : creditedTotals;
}

function computeChangedFields(
  gameState: GameState,
  scoreEvent: ScoreEvent,
  direction: Direction,
  format: GameFormat,
): Partial<GameState> {
  const {kind, side, delta, period, enteredScores} = scoreEvent;
  if (kind === 'final') {
    return direction === 1
      ? {isFinal: true, enteredScores}
      : {isFinal: false, enteredScores: null};
  }
  // An action that scores nothing has no delta and counts once.
  const amount = (delta ?? 1) * direction;
  if (kind === 'period') {
    return shiftPeriod(gameState, amount, format);
  }
  return {
    periodScores: gameState.periodScores.map((scores, index) =>
      side && index === period - 1
        ? {...scores, [side]: scores[side] + amount}
        : scores,
    ),
    playerTotals: reducePlayerTotals(gameState, scoreEvent, amount),
  };
}

/** Applies the event's effect on the score, period and totals. The caller maintains the version. */
export function applyScoreEvent(
  gameState: GameState,
  scoreEvent: ScoreEvent,
  format: GameFormat,
): GameState {
  const changedFields = computeChangedFields(gameState, scoreEvent, 1, format);
  return updateDerivedFields(
    {...gameState, ...changedFields, lastScoreEventId: scoreEvent.id},
    format,
  );
}

/** The inverse of `applyScoreEvent`, for the event that was applied last. */
export function reverseScoreEvent(
  gameState: GameState,
  scoreEvent: ScoreEvent,
  format: GameFormat,
): GameState {
  const changedFields = computeChangedFields(gameState, scoreEvent, -1, format);
  return updateDerivedFields(
    {
      ...gameState,
      ...changedFields,
      lastScoreEventId: scoreEvent.previousScoreEventId,
    },
    format,
  );
}
