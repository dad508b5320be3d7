import {useMemo} from 'react';
import {appendHistory} from '../../../domain/chat/thread';
import {createMessageHistoryQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';
import {useLatestMessages} from './useLatestMessages';

/** The loaded pages of messages, newest first. Until they sync, the device's copies supply them. */
export function useMessageHistory() {
  const latest = useLatestMessages();
  const history = useQuery(createMessageHistoryQuery(useTeam().team.id));
  const messages = useMemo(
    () =>
      history.isSynced
        ? history.documents
        : appendHistory(latest.documents, history.documents),
    [history.isSynced, history.documents, latest.documents],
  );
  return {
    ...history,
    documents: messages,
    hasMore: messages === latest.documents ? latest.hasMore : history.hasMore,
    isLoading: latest.isLoading && !history.isSynced,
    retryQuery() {
      latest.retryQuery();
      history.retryQuery();
    },
  };
}
