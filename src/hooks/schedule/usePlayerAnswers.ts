import type {PlayerAnswer} from '../../../domain/availability/models';
import type {Player} from '../../../domain/roster/models';
import {useEventAvailability} from './useEventAvailability';

/** The answers of `players` to one event. */
export function usePlayerAnswers(
  eventId: string,
  players: readonly Player[],
): PlayerAnswer[] {
  const {availabilityByPlayerId} = useEventAvailability(eventId);
  return players.map(player => ({
    player,
    answer: availabilityByPlayerId.get(player.id),
  }));
}
