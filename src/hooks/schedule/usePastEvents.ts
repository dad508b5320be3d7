import {useMemo} from 'react';
import {createPastEventsQuery} from '../../services/queries/scheduleQueries';
import {useTeam} from '../contexts';
import {useStartOfToday} from '../useCurrentTime';
import {useQuery} from '../useQuery';
import {useUpcomingEvents} from './useUpcomingEvents';

/** The loaded pages of events that ended before today, and today's final games, latest first. */
export function usePastEvents(isEnabled = true) {
  const {team} = useTeam();
  const startOfToday = useStartOfToday();
  const query = useQuery(
    isEnabled ? createPastEventsQuery(team.id, startOfToday) : null,
  );
  const upcomingDocuments = useUpcomingEvents().documents;
  const events = useMemo(() => {
    const finishedEvents = upcomingDocuments.filter(
      ({status, end}) => status === 'final' || end <= startOfToday,
    );
    const eventById = new Map(
      [...finishedEvents, ...query.documents].map(event => [event.id, event]),
    );
    return [...eventById.values()].sort(
      (first, second) => second.start - first.start,
    );
  }, [query.documents, upcomingDocuments, startOfToday]);
  return {...query, events};
}
