import {DomainError} from '../common/errors';
import {LIMITS} from '../common/limits';
import type {EpochMs} from '../common/time';
import type {ScoreChange} from './contract';
import {applyScoreEvent, reverseScoreEvent} from './gameState';
import type {GameSnapshot, GameState, ScoreEvent, Side} from './models';
import {hasPreviousPeriod} from './periods';
import {isScoringPlay, listEffectiveEvents} from './plays';
import {SPORT_RULES, type GameFormat} from './sports';

export interface ChangeContext {
  format: GameFormat;
  teamSide: Side;
  changeId: string;
  userId: string;
  changedAt: EpochMs;
}

type ScoreEventFields = Pick<ScoreEvent, 'kind'> & Partial<ScoreEvent>;

function assertValid(isValid: boolean, message: string): asserts isValid {
  if (!isValid) {
    throw new DomainError('invalidRequest', message);
  }
}

function getEffectiveScore(scoreEvents: ScoreEvent[], scoreEventId: string) {
  const score = listEffectiveEvents(scoreEvents)
    .filter(isScoringPlay)
    .find(({id}) => id === scoreEventId);
  assertValid(
    score !== undefined,
    `scoreEventId ${scoreEventId} is not a score with points left`,
  );
  return score;
}

/** Validates `change` against the game and its sport, and returns the fields of its event. */
function convertToEventFields(
  {gameState, scoreEvents}: GameSnapshot,
  change: Exclude<ScoreChange, {type: 'undo'}>,
  {format: {sport}, teamSide}: ChangeContext,
): ScoreEventFields {
  const {pointValues, scoringAction, nonScoringActions} = SPORT_RULES[sport];
  if ('points' in change) {
    assertValid(
      pointValues.includes(change.points),
      `points ${change.points} is not valid in sport ${sport}`,
    );
  }
  switch (change.type) {
    case 'score':
      return {kind: 'score', side: change.side, delta: change.points};
    case 'playerScore':
      return {
        kind: 'action',
        side: teamSide,
        delta: change.points,
        playerId: change.playerId,
        actionType: scoringAction,
      };
    case 'playerAction':
      assertValid(
        nonScoringActions.includes(change.actionType),
        `actionType ${change.actionType} is not valid in sport ${sport}`,
      );
      return {
        kind: 'action',
        playerId: change.playerId,
        actionType: change.actionType,
      };
    case 'credit': {
      const score = getEffectiveScore(scoreEvents, change.scoreEventId);
      assertValid(
        score.side === teamSide,
        `scoreEventId ${score.id} is the opponent's score`,
      );
      return {
        kind: 'action',
        delta: score.delta,
        playerId: change.playerId,
        actionType: scoringAction,
        period: score.period,
        amendedScoreEventId: score.id,
        replacedPlayerId: score.playerId,
      };
    }
    case 'deduct': {
      const {id, side, playerId, actionType, period} = getEffectiveScore(
        scoreEvents,
        change.scoreEventId,
      );
      return {
        kind: 'score',
        side,
        delta: -1,
        playerId,
        actionType,
        period,
        amendedScoreEventId: id,
      };
    }
    case 'period':
      assertValid(
        change.step === 1 || hasPreviousPeriod(gameState),
        'step -1 is not valid in the first period',
      );
      return {kind: 'period', delta: change.step};
    case 'final':
      return {kind: 'final'};
  }
}

/** Returns the next state and the new event. */
export function appendScoreEvent(
  gameState: GameState,
  fields: ScoreEventFields,
  {format, changeId, userId, changedAt}: ChangeContext,
): GameSnapshot {
  const scoreEvent: ScoreEvent = {
    id: changeId,
    eventId: gameState.eventId,
    side: null,
    delta: null,
    playerId: null,
    actionType: null,
    period: gameState.period,
    amendedScoreEventId: null,
    replacedPlayerId: null,
    enteredScores: null,
    previousScoreEventId: gameState.lastScoreEventId,
    version: gameState.version + 1,
    createdBy: userId,
    createdAt: changedAt,
    undone: false,
    undoChangeId: null,
    ...fields,
  };
  return {
    gameState: {
      ...applyScoreEvent(gameState, scoreEvent, format),
      scoreEventCount: gameState.scoreEventCount + 1,
      version: scoreEvent.version,
      updatedAt: changedAt,
    },
    scoreEvents: [scoreEvent],
  };
}

/** Returns the next state and the undone event. `scoreEvents` must hold the game's last event. */
export function undoLastScoreEvent(
  {gameState, scoreEvents}: GameSnapshot,
  {format, changeId, changedAt}: ChangeContext,
): GameSnapshot {
  const lastEvent = scoreEvents.find(
    ({id}) => id === gameState.lastScoreEventId,
  );
  assertValid(
    lastEvent !== undefined,
    `lastScoreEventId ${gameState.lastScoreEventId} is not in scoreEvents`,
  );
  return {
    gameState: {
      ...reverseScoreEvent(gameState, lastEvent, format),
      version: gameState.version + 1,
      updatedAt: changedAt,
    },
    scoreEvents: [{...lastEvent, undone: true, undoChangeId: changeId}],
  };
}

/**
 * The reducer of both the server and the optimistic client. It returns the next state and the one event
 * to write. Of the game's events it needs only the one that `change` names and those that amend it.
 */
export function reduceScoreChange(
  game: GameSnapshot,
  change: ScoreChange,
  context: ChangeContext,
): GameSnapshot {
  const {eventId, isFinal, lastScoreEventId, scoreEventCount} = game.gameState;
  if (isFinal) {
    throw new DomainError('scoreboardLocked', `eventId ${eventId} is final`);
  }
  if (change.type === 'undo') {
    assertValid(
      change.scoreEventId === lastScoreEventId,
      `scoreEventId ${change.scoreEventId} does not match lastScoreEventId ${lastScoreEventId}`,
    );
    return undoLastScoreEvent(game, context);
  }
  // A game at the limit can still be ended.
  if (change.type !== 'final' && scoreEventCount >= LIMITS.scoreEventsPerGame) {
    throw new DomainError(
      'scoreEventLimitReached',
      `eventId ${eventId} has ${scoreEventCount} score events`,
      {
        values: {limit: LIMITS.scoreEventsPerGame},
      },
    );
  }
  return appendScoreEvent(
    game.gameState,
    convertToEventFields(game, change, context),
    context,
  );
}

/** Adds to `game` whatever `update` holds that is newer, so merging an update twice has no effect. */
export function mergeGameSnapshots(
  game: GameSnapshot,
  update: GameSnapshot,
): GameSnapshot {
  const eventById = new Map(
    game.scoreEvents.map(scoreEvent => [scoreEvent.id, scoreEvent]),
  );
  for (const scoreEvent of update.scoreEvents) {
    if (scoreEvent.undone || !eventById.has(scoreEvent.id)) {
      eventById.set(scoreEvent.id, scoreEvent);
    }
  }
  return {
    gameState:
      update.gameState.version > game.gameState.version
        ? update.gameState
        : game.gameState,
    scoreEvents: [...eventById.values()],
  };
}
