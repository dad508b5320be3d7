import {createDraftsQuery} from '../../services/queries/mediaQueries';
import {useTeam} from '../contexts';
import {usePermission} from '../usePermission';
import {useQuery} from '../useQuery';

/** The newest unpublished media items. There are none for a family member. */
export function useDrafts() {
  const {team} = useTeam();
  const canReview = usePermission('manageTeam');
  return useQuery(canReview ? createDraftsQuery(team.id) : null).documents;
}
