import {createLatestMessagesQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

/** The loaded pages of messages, newest first. There are none while chat is turned off. */
export function useLatestMessages() {
  const {team} = useTeam();
  return useQuery(
    team.features.chat ? createLatestMessagesQuery(team.id) : null,
  );
}
