import {randomUUID} from 'node:crypto';
import type {GameState, ScoreEvent} from '../../domain/scoring/models';

export function buildGameState(
  fields: Pick<GameState, 'eventId'> & Partial<GameState>,
): GameState {
  const {eventId, homeScore = 0, awayScore = 0} = fields;
  return {
    id: eventId,
    homeScore,
    awayScore,
    period: 1,
    isBottomHalf: false,
    periodLabel: '1st half',
    periodScores: [{home: homeScore, away: awayScore}],
    playerTotals: {},
    isFinal: false,
    enteredScores: null,
    lastScoreEventId: null,
    scoreEventCount: 0,
    version: 1,
    updatedAt: Date.now(),
    ...fields,
  };
}

export function buildScoreEvent(
  overrides: Partial<ScoreEvent> = {},
): ScoreEvent {
  return {
    id: randomUUID(),
    eventId: 'event',
    kind: 'score',
    side: 'home',
    delta: 1,
    playerId: null,
    actionType: null,
    period: 1,
    amendedScoreEventId: null,
    replacedPlayerId: null,
    enteredScores: null,
    previousScoreEventId: null,
    version: 1,
    createdBy: null,
    createdAt: Date.now(),
    undone: false,
    undoChangeId: null,
    ...overrides,
  };
}
