import type {ScopedEventRequest} from '../../../domain/schedule/contract';
import type {TeamEvent} from '../../../domain/schedule/models';
import type {GameState} from '../../../domain/scoring/models';
import {invalidateFeedCache} from '../calendar/feedCache';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

/** The requested event first, then for scope `following` the later occurrences of its series. */
export async function readScopedEvents(
  {transaction, team}: TeamTransaction,
  {eventId, scope}: Omit<ScopedEventRequest, 'teamId'>,
): Promise<[TeamEvent, ...TeamEvent[]]> {
  const collection = getTeamCollection(team.id, 'events');
  const event = await readDocument(transaction, collection.doc(eventId));
  if (scope === 'single' || !event.seriesId) {
    return [event];
  }
  const series = await readDocuments(
    transaction,
    collection.where('seriesId', '==', event.seriesId),
  );
  return [
    event,
    ...series.filter(({id, start}) => id !== eventId && start >= event.start),
  ];
}

/** The game state of each of `events` that has a result or a change that is not undone, by event ID. */
export async function readGameStates(
  {transaction, team}: TeamTransaction,
  events: readonly TeamEvent[],
): Promise<Map<string, GameState>> {
  const collection = getTeamCollection(team.id, 'gameStates');
  const gameStates = await Promise.all(
    events
      .filter(({type}) => type === 'game')
      .map(({id}) => readOptionalDocument(transaction, collection.doc(id))),
  );
  return new Map(
    gameStates
      .filter(gameState => gameState !== undefined)
      .filter(({isFinal, lastScoreEventId}) => isFinal || lastScoreEventId)
      .map(gameState => [gameState.eventId, gameState]),
  );
}

export function writeEvents(
  context: TeamTransaction,
  events: readonly TeamEvent[],
): void {
  const {transaction, team} = context;
  const collection = getTeamCollection(team.id, 'events');
  events.forEach(event => transaction.set(collection.doc(event.id), event));
  invalidateFeedCache(context);
}
