import {useMemo} from 'react';
import {createEventAvailabilityQuery} from '../../services/queries/scheduleQueries';
import {useTeam} from '../contexts';
import {useQuery, type QueryStatus} from '../useQuery';
import {useCachedAnswers} from './useCachedAnswers';
import {useLatestAnswers} from './useLatestAnswers';

/** Every player's answer to one event, including the user's queued answers. */
export function useEventAvailability(eventId: string) {
  const queryStatus: QueryStatus = useQuery(
    createEventAvailabilityQuery(useTeam().team.id, eventId),
  );
  const answerById = useLatestAnswers(useCachedAnswers([eventId]));
  const availabilityByPlayerId = useMemo(
    () =>
      new Map(
        [...answerById.values()]
          .filter(answer => answer.eventId === eventId)
          .map(answer => [answer.playerId, answer]),
      ),
    [answerById, eventId],
  );
  return {...queryStatus, availabilityByPlayerId};
}
