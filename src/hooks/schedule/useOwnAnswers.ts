import {useMemo} from 'react';
import type {TeamEvent} from '../../../domain/schedule/models';
import {
  createPlayerAvailabilityQueries,
  type EventListName,
} from '../../services/queries/scheduleQueries';
import {useTeam} from '../contexts';
import {usePlayers} from '../roster/usePlayers';
import {useQueries} from '../useQuery';
import {useLatestAnswers} from './useLatestAnswers';

/** The answers of the user's own players to all loaded events of a list, by availability ID. */
export function useOwnAnswers(
  events: readonly TeamEvent[],
  listName: EventListName,
) {
  const teamId = useTeam().team.id;
  const {ownPlayers} = usePlayers();
  const descriptors = useMemo(
    () =>
      createPlayerAvailabilityQueries(
        teamId,
        ownPlayers.map(({id}) => id),
        events,
        listName,
      ),
    [teamId, ownPlayers, events, listName],
  );
  const answerById = useLatestAnswers(useQueries(descriptors).documents);
  return {ownPlayers, answerById};
}
