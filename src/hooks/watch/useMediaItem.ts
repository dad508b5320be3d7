import {hasErrorCode} from '../../../domain/common/errors';
import {createMediaItemQuery} from '../../services/queries/mediaQueries';
import {useTeam} from '../contexts';
import {useDocument} from '../useQuery';

/** `data` is `null` for a deleted item. The rules deny a family's read of a deleted or unpublished one alike. */
export function useMediaItem(mediaItemId: string | undefined) {
  const {team} = useTeam();
  const result = useDocument(
    mediaItemId ? createMediaItemQuery(team.id, mediaItemId) : null,
  );
  return hasErrorCode(result.error, 'notPermitted')
    ? {...result, error: null}
    : result;
}
