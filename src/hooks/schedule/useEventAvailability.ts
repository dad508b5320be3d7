import {useMemo} from 'react';
import {createEventAvailabilityQuery} from '../../services/queries/scheduleQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

export function useEventAvailability(eventId: string) {
  const {documents, ...queryStatus} = useQuery(
    createEventAvailabilityQuery(useTeam().team.id, eventId),
  );
  const availabilityByPlayerId = useMemo(
    () =>
      new Map(
        documents.map(availability => [availability.playerId, availability]),
      ),
    [documents],
  );
  return {...queryStatus, availabilityByPlayerId};
}
