import {randomUUID} from 'node:crypto';
import {MAX_BROADCASTS_PER_GAME} from '../../../domain/broadcasts/models';
import {isTrialStream} from '../../../domain/broadcasts/trialStream';
import {DomainError} from '../../../domain/common/errors';
import type {TeamEvent} from '../../../domain/schedule/models';
import {createInitialGameState} from '../../../domain/scoring/gameState';
import type {GameSnapshot, GameState} from '../../../domain/scoring/models';
import {isScorableGame} from '../../../domain/scoring/results';
import {
  undoLastScoreEvent,
  type ChangeContext,
} from '../../../domain/scoring/scoreChanges';
import {getTeamSide} from '../../../domain/scoring/sides';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

/** Throws `gameNotScorable` for an event that is cancelled or is not a game. */
export async function readGame(
  {transaction, team}: TeamTransaction,
  eventId: string,
) {
  const [event, storedGameState] = await Promise.all([
    readDocument(
      transaction,
      getTeamCollection(team.id, 'events').doc(eventId),
    ),
    readOptionalDocument(
      transaction,
      getTeamCollection(team.id, 'gameStates').doc(eventId),
    ),
  ]);
  if (!isScorableGame(event)) {
    throw new DomainError(
      'gameNotScorable',
      `eventId ${eventId} has type ${event.type} and status ${event.status}`,
    );
  }
  return {
    event,
    gameState: storedGameState ?? createInitialGameState(eventId, team),
  };
}

/** The status of a game that is not final. Undone changes and trial streams do not make it live. */
export async function readUnfinishedStatus(
  {transaction, team}: TeamTransaction,
  event: TeamEvent,
  {lastScoreEventId}: GameState,
): Promise<'scheduled' | 'live'> {
  if (lastScoreEventId) {
    return 'live';
  }
  const broadcasts = await readDocuments(
    transaction,
    getTeamCollection(team.id, 'broadcasts')
      .where('eventId', '==', event.id)
      .limit(MAX_BROADCASTS_PER_GAME),
  );
  return broadcasts.every(broadcast => isTrialStream(broadcast, event))
    ? 'scheduled'
    : 'live';
}

export function createChangeContext(
  {team, membership, now}: TeamTransaction,
  event: TeamEvent,
): ChangeContext {
  return {
    format: team,
    teamSide: getTeamSide(event),
    changeId: randomUUID(),
    userId: membership.userId,
    changedAt: now,
  };
}

/** Returns the game with its `final` event undone, or unchanged if it has none. It makes no write. */
export async function readReopenedGame(
  context: TeamTransaction,
  event: TeamEvent,
  gameState: GameState,
): Promise<GameSnapshot> {
  if (!gameState.isFinal || !gameState.lastScoreEventId) {
    return {gameState, scoreEvents: []};
  }
  const finalEvent = await readDocument(
    context.transaction,
    getTeamCollection(context.team.id, 'scoreEvents').doc(
      gameState.lastScoreEventId,
    ),
  );
  return undoLastScoreEvent(
    {gameState, scoreEvents: [finalEvent]},
    createChangeContext(context, event),
  );
}

export function writeGame(
  {transaction, team}: TeamTransaction,
  {gameState, scoreEvents}: GameSnapshot,
): void {
  transaction.set(
    getTeamCollection(team.id, 'gameStates').doc(gameState.id),
    gameState,
  );
  for (const scoreEvent of scoreEvents) {
    transaction.set(
      getTeamCollection(team.id, 'scoreEvents').doc(scoreEvent.id),
      scoreEvent,
    );
  }
}

export function writeEventStatus(
  {transaction, team, now}: TeamTransaction,
  eventId: string,
  fields: Pick<TeamEvent, 'status' | 'result'>,
): void {
  transaction.update(getTeamCollection(team.id, 'events').doc(eventId), {
    ...fields,
    updatedAt: now,
  });
}
