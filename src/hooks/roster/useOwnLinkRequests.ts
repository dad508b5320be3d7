import {useTranslation} from 'react-i18next';
import {createOwnLinkRequestsQuery} from '../../services/queries/rosterQueries';
import {useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useQuery} from '../useQuery';

/** The players that the user has asked to be linked to, and the action that asks. */
export function useOwnLinkRequests() {
  const {t} = useTranslation();
  const {userId, callFunction} = useSession();
  const teamId = useTeam().team.id;
  const {documents, isLoading} = useQuery(
    createOwnLinkRequestsQuery(teamId, userId),
  );
  const [requestLink, isRequesting] = useAction(async (playerId: string) => {
    await callFunction('requestPlayerLink', {teamId, playerId});
    showToast(t('roster.linkRequests.sent'));
  });
  return {
    requestedPlayerIds: documents.map(({playerId}) => playerId),
    isLoading,
    requestLink,
    isRequesting,
  };
}
