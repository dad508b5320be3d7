import {reviseEvent} from '../../../domain/schedule/eventChanges';
import type {TeamEvent} from '../../../domain/schedule/models';
import {summarizeRestoredEvents} from '../../../domain/schedule/scheduleChanges';
import type {GameState} from '../../../domain/scoring/models';
import {createTeamCallable} from '../common/teamTransaction';
import {
  addGameToSeason,
  readSeasonContext,
  type SeasonContext,
} from '../scoring/seasonTotals';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {readGameStates, readScopedEvents, writeEvents} from './eventRecords';

function restoreStatus(
  context: SeasonContext,
  event: TeamEvent,
  gameState: GameState | undefined,
): TeamEvent {
  if (gameState?.isFinal) {
    const result = addGameToSeason(context, event, gameState);
    return reviseEvent(event, {status: 'final', result}, context.now);
  }
  return reviseEvent(
    event,
    {status: gameState ? 'live' : 'scheduled'},
    context.now,
  );
}

export const restoreEvent = createTeamCallable(
  'restoreEvent',
  'manageTeam',
  async (request, context) => {
    const cancelledEvents = (await readScopedEvents(context, request)).filter(
      ({status}) => status === 'cancelled',
    );
    const gameStateByEventId = await readGameStates(context, cancelledEvents);
    const seasonContext = await readSeasonContext(
      context,
      gameStateByEventId.values(),
    );
    const restoredEvents = cancelledEvents.map(event =>
      restoreStatus(seasonContext, event, gameStateByEventId.get(event.id)),
    );
    writeEvents(context, restoredEvents);
    const content = summarizeRestoredEvents(restoredEvents, context.now);
    if (content) {
      enqueueNotification(context, content);
    }
  },
);
