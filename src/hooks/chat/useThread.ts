import {useMemo} from 'react';
import {
  buildThreadRows,
  mergeThread,
  type ThreadMessage,
} from '../../../domain/chat/thread';
import type {QueueItem} from '../../stores/writeQueue';
import {useSession} from '../contexts';
import {useDateFormatter} from '../useDateFormatter';
import {useQueueItems} from '../useQueueItems';
import {useTeamPreferences} from '../useTeamPreferences';
import {useMessageHistory} from './useMessageHistory';

function convertQueueItem(
  item: QueueItem<'message'>,
  authorId: string,
): ThreadMessage {
  return {
    ...item.payload,
    id: item.payload.clientId,
    teamId: item.teamId,
    authorId,
    sentAt: item.enqueuedAt,
    deleted: false,
    status: item.status === 'delivered' ? 'sent' : item.status,
    rejection: item.rejection,
  };
}

/** The loaded messages and the queued ones, oldest first, without those of blocked members. */
export function useThread() {
  const {userId} = useSession();
  const {formatDate} = useDateFormatter();
  const {documents, ...query} = useMessageHistory();
  const queueItems = useQueueItems('message');
  const {blockedUserIds} = useTeamPreferences().preferences;

  const rows = useMemo(() => {
    const messages = mergeThread(
      documents.filter(({authorId}) => !blockedUserIds.includes(authorId)),
      queueItems.map(item => convertQueueItem(item, userId)),
    );
    return buildThreadRows(messages, instant =>
      formatDate(instant, 'dateWithYear'),
    );
  }, [documents, blockedUserIds, queueItems, userId, formatDate]);

  // A queued message is shown even on a device that has never loaded the thread.
  return {...query, isLoading: query.isLoading && rows.length === 0, rows};
}
