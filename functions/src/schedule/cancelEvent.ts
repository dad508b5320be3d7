import type {ScopedEventRequest} from '../../../domain/schedule/contract';
import {reviseEvent} from '../../../domain/schedule/eventChanges';
import type {TeamEvent} from '../../../domain/schedule/models';
import {
  reconcileStreaming,
  STREAMING_SECRETS,
} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {readSeasonContext, removeGameFromSeason} from '../scoring/seasonTotals';
import {readGameStates, readScopedEvents, writeEvents} from './eventRecords';
import {notifyOfScheduleChanges} from './notifyOfScheduleChanges';

async function markCancelled(context: TeamTransaction, events: TeamEvent[]) {
  const gameStateByEventId = await readGameStates(
    context,
    events.filter(({result}) => result),
  );
  const seasonContext = await readSeasonContext(
    context,
    gameStateByEventId.values(),
  );
  for (const event of events) {
    const gameState = gameStateByEventId.get(event.id);
    if (gameState) {
      removeGameFromSeason(seasonContext, event, gameState);
    }
  }
  writeEvents(
    context,
    events.map(event =>
      reviseEvent(event, {status: 'cancelled', result: null}, context.now),
    ),
  );
  notifyOfScheduleChanges(context, {cancelledEvents: events});
}

/** Cancels the requested events and ends their broadcasts. Returns them all, even those cancelled before. */
export async function cancelScopedEvents(
  request: ScopedEventRequest,
  userId: string,
): Promise<TeamEvent[]> {
  const {teamId} = request;
  const scopedEvents = await runTeamTransaction(
    {teamId, userId, permission: 'manageTeam'},
    async context => {
      const events = await readScopedEvents(context, request);
      await markCancelled(
        context,
        events.filter(({status}) => status !== 'cancelled'),
      );
      return events;
    },
  );
  if (scopedEvents.some(({type}) => type === 'game')) {
    await reconcileStreaming(teamId);
  }
  return scopedEvents;
}

export const cancelEvent = createUserCallable(
  'cancelEvent',
  async (request, {userId}) => {
    await cancelScopedEvents(request, userId);
  },
  {secrets: STREAMING_SECRETS},
);
