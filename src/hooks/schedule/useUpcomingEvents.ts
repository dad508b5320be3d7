import {useMemo} from 'react';
import {createUpcomingEventsQuery} from '../../services/queries/scheduleQueries';
import {useTeam} from '../contexts';
import {useStartOfToday} from '../useCurrentTime';
import {useQuery} from '../useQuery';

/** The loaded pages of today's and later events, by start. */
export function useUpcomingEvents() {
  const {documents, ...queryStatus} = useQuery(
    createUpcomingEventsQuery(useTeam().team.id, useStartOfToday()),
  );
  const events = useMemo(
    () => [...documents].sort((first, second) => first.start - second.start),
    [documents],
  );
  return {...queryStatus, events};
}
