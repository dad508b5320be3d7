import {createOwnMembershipsQuery} from '../../services/queries/teamQueries';
import {useSession} from '../contexts';
import {useQuery} from '../useQuery';

export function useOwnMemberships() {
  return useQuery(createOwnMembershipsQuery(useSession().userId));
}
