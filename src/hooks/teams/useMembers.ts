import {useMemo} from 'react';
import {createMembersQuery} from '../../services/queries/teamQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

export function useMembers() {
  const {documents: members, ...queryStatus} = useQuery(
    createMembersQuery(useTeam().team.id),
  );
  const memberByUserId = useMemo(
    () => new Map(members.map(member => [member.userId, member])),
    [members],
  );
  return {...queryStatus, members, memberByUserId};
}
