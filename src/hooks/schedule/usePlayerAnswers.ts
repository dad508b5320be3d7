import {
  listPlayerAnswers,
  selectLatestAnswers,
} from '../../../domain/availability/availability';
import type {PlayerAnswer} from '../../../domain/availability/models';
import type {Player} from '../../../domain/roster/models';
import {useEventAvailability} from './useEventAvailability';
import {useOwnAnswers} from './useOwnAnswers';
import {useUpcomingEvents} from './useUpcomingEvents';

/**
 * The answers of `players` to one event. The schedule's stored answers are merged in, so that a family
 * sees its own while offline in an event that it has never opened.
 */
export function usePlayerAnswers(
  eventId: string,
  players: readonly Player[],
): PlayerAnswer[] {
  const {availabilityByPlayerId} = useEventAvailability(eventId);
  const {answerById} = useOwnAnswers(useUpcomingEvents().events, 'upcoming');
  return listPlayerAnswers(
    eventId,
    players,
    selectLatestAnswers([
      ...answerById.values(),
      ...availabilityByPlayerId.values(),
    ]),
  );
}
