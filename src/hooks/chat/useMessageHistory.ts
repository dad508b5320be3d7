import {useMemo} from 'react';
import type {Message} from '../../../domain/chat/models';
import {appendHistory} from '../../../domain/chat/thread';
import {createMessageHistoryQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';
import {useLatestMessages} from './useLatestMessages';
import {useMergedValue} from './useMergedValue';

/** Each new message moves the oldest one beyond the query's limit. Keeping that one keeps every row's index. */
function keepEarlierMessages(
  previousMessages: readonly Message[],
  messages: readonly Message[],
) {
  return appendHistory(messages, previousMessages);
}

/** The loaded pages of messages, newest first. Until they sync, the device's copies supply them. */
export function useMessageHistory() {
  const latest = useLatestMessages();
  const history = useQuery(createMessageHistoryQuery(useTeam().team.id));
  const queriedMessages = useMemo(
    () =>
      history.isSynced
        ? history.documents
        : appendHistory(latest.documents, history.documents),
    [history.isSynced, history.documents, latest.documents],
  );
  const keptMessages = useMergedValue(queriedMessages, keepEarlierMessages);
  const {hasMore} = queriedMessages === latest.documents ? latest : history;
  return {
    ...history,
    documents: hasMore ? keptMessages : queriedMessages,
    hasMore,
    /** An earlier message than this is not updated until `loadMore` has reached it. */
    oldestQueriedAt: queriedMessages.at(-1)?.sentAt ?? 0,
    isLoading: latest.isLoading && !history.isSynced,
    retryQuery() {
      latest.retryQuery();
      history.retryQuery();
    },
  };
}
