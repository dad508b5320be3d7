import {useMemo} from 'react';
import {createUpcomingEventsQuery} from '../../services/queries/scheduleQueries';
import {useTeam} from '../contexts';
import {useStartOfToday} from '../useCurrentTime';
import {useQuery} from '../useQuery';

/** The loaded pages of today's and later events, by start. */
export function useUpcomingEvents() {
  const startOfToday = useStartOfToday();
  const query = useQuery(
    createUpcomingEventsQuery(useTeam().team.id, startOfToday),
  );
  // A result that was stored on an earlier day holds events that have ended since.
  const events = useMemo(
    () =>
      query.documents
        .filter(({end}) => end > startOfToday)
        .sort((first, second) => first.start - second.start),
    [query.documents, startOfToday],
  );
  return {...query, events};
}
