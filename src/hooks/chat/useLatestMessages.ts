import {createLatestMessagesQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

/** The latest few messages, newest first. There are none while chat is turned off. */
export function useLatestMessages() {
  const {team} = useTeam();
  return useQuery(
    team.features.chat ? createLatestMessagesQuery(team.id) : null,
  );
}
