import {DomainError} from '../../../domain/common/errors';
import type {ParsedRequest} from '../../../domain/contract';
import {summarizeEvent} from '../../../domain/notifications/models';
import type {TeamEvent} from '../../../domain/schedule/models';
import type {GameState, ScoreEvent} from '../../../domain/scoring/models';
import {reduceScoreChange} from '../../../domain/scoring/scoreChanges';
import {
  getTeamCollection,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {hotCallableMinInstances} from '../common/parameters';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {
  readHighlightCorrections,
  writeHighlightCorrections,
} from '../media/highlightCorrections';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {
  createChangeContext,
  readGame,
  readUnfinishedStatus,
  writeEventStatus,
  writeGame,
} from './gameDocuments';
import {addGameToSeason, readSeasonContext} from './seasonTotals';

type ScoreChangeRequest = ParsedRequest<'applyScoreChange'>;

/** The event of an earlier attempt of this request, the event that it names, and that event's amendments. */
async function readRelatedScoreEvents(
  {transaction, team}: TeamTransaction,
  {eventId, changeId, change}: ScoreChangeRequest,
): Promise<ScoreEvent[]> {
  const collection = getTeamCollection(team.id, 'scoreEvents');
  const results = await Promise.all([
    readOptionalDocument(transaction, collection.doc(changeId)),
    'scoreEventId' in change
      ? readOptionalDocument(transaction, collection.doc(change.scoreEventId))
      : undefined,
    change.type === 'credit' || change.type === 'deduct'
      ? readDocuments(
          transaction,
          collection.where('amendedScoreEventId', '==', change.scoreEventId),
        )
      : undefined,
  ]);
  const scoreEvents = results.flatMap(result => result ?? []);
  const foreignEvent = scoreEvents.find(
    scoreEvent => scoreEvent.eventId !== eventId,
  );
  if (foreignEvent) {
    throw new DomainError(
      'invalidRequest',
      `scoreEventId ${foreignEvent.id} does not belong to eventId ${eventId}`,
    );
  }
  return scoreEvents;
}

/** The `playerId` of the change, if that player is not on the roster. */
async function findUnknownPlayerId(
  {transaction, team}: TeamTransaction,
  {change}: ScoreChangeRequest,
) {
  if (!('playerId' in change)) {
    return null;
  }
  const player = await readOptionalDocument(
    transaction,
    getTeamCollection(team.id, 'players').doc(change.playerId),
  );
  return player ? null : change.playerId;
}

async function updateEventStatus(
  context: TeamTransaction,
  event: TeamEvent,
  gameState: GameState,
) {
  if (gameState.isFinal) {
    const seasonContext = await readSeasonContext(context, [gameState]);
    const result = addGameToSeason(seasonContext, event, gameState);
    writeEventStatus(context, event.id, {status: 'final', result});
    enqueueNotification(context, {
      kind: 'finalScore',
      event: summarizeEvent(event),
      result,
    });
    return;
  }
  const status = await readUnfinishedStatus(context, event, gameState);
  if (status !== event.status) {
    writeEventStatus(context, event.id, {status, result: null});
  }
}

export const applyScoreChange = createTeamCallable(
  'applyScoreChange',
  'keepScore',
  async (request, context) => {
    const {eventId, changeId, expectedVersion, changedAt, change} = request;
    const [{event, gameState}, scoreEvents, unknownPlayerId] =
      await Promise.all([
        readGame(context, eventId),
        readRelatedScoreEvents(context, request),
        findUnknownPlayerId(context, request),
      ]);

    const isAlreadyApplied = scoreEvents.some(
      ({id, undoChangeId}) => id === changeId || undoChangeId === changeId,
    );
    if (isAlreadyApplied) {
      return;
    }
    if (expectedVersion !== gameState.version) {
      throw new DomainError(
        'scoreConflict',
        `expectedVersion ${expectedVersion} does not match gameState.version ${gameState.version}`,
      );
    }
    if (unknownPlayerId) {
      throw new DomainError(
        'notFound',
        `playerId ${unknownPlayerId} does not exist`,
      );
    }

    const update = reduceScoreChange({gameState, scoreEvents}, change, {
      ...createChangeContext(context, event),
      changeId,
      // A device clock that runs ahead must not date a play in the future.
      changedAt: Math.min(changedAt, context.now),
    });
    const highlightCorrections = await readHighlightCorrections(
      context,
      event,
      update.scoreEvents,
    );
    // This can read, so it comes before the transaction's other writes.
    await updateEventStatus(context, event, update.gameState);
    writeGame(context, update);
    writeHighlightCorrections(context, highlightCorrections);
  },
  {minInstances: hotCallableMinInstances},
);
