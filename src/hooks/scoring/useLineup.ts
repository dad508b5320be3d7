import {useMemo} from 'react';
import {sortPlayersByAvailability} from '../../../domain/scoring/lineup';
import {usePlayers} from '../roster/usePlayers';
import {useEventAvailability} from '../schedule/useEventAvailability';

/** The roster for one game, with the players who are Going first. */
export function useLineup(eventId: string) {
  const {players, isLoading} = usePlayers();
  const {availabilityByPlayerId} = useEventAvailability(eventId);
  const lineup = useMemo(
    () => sortPlayersByAvailability(players, availabilityByPlayerId),
    [players, availabilityByPlayerId],
  );
  return {lineup, isLoading};
}
