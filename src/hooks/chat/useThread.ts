import {useMemo} from 'react';
import {
  buildThreadRows,
  mergeThread,
  type ThreadMessage,
} from '../../../domain/chat/thread';
import type {EpochMs} from '../../../domain/common/time';
import {reuseUnchangedItems} from '../../stores/reuseUnchangedItems';
import type {QueueItem} from '../../stores/writeQueue';
import {useSession} from '../contexts';
import {useDateFormatter} from '../useDateFormatter';
import {useQueueItems} from '../useQueueItems';
import {useTeamPreferences} from '../useTeamPreferences';
import {useMergedValue} from './useMergedValue';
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

/** Formats each instant once, because every change of the thread needs the day of every message. */
function useDayKeys() {
  const {formatDate} = useDateFormatter();
  return useMemo(() => {
    const dayKeyByInstant = new Map<EpochMs, string>();
    return (instant: EpochMs) => {
      const dayKey =
        dayKeyByInstant.get(instant) ?? formatDate(instant, 'dateWithYear');
      dayKeyByInstant.set(instant, dayKey);
      return dayKey;
    };
  }, [formatDate]);
}

/** The loaded messages and the queued ones, oldest first, without those of blocked members. */
export function useThread() {
  const {userId} = useSession();
  const getDayKey = useDayKeys();
  const {documents, ...query} = useMessageHistory();
  const queueItems = useQueueItems('message');
  const {blockedUserIds} = useTeamPreferences().preferences;

  const builtRows = useMemo(() => {
    const messages = mergeThread(
      documents.filter(({authorId}) => !blockedUserIds.includes(authorId)),
      queueItems.map(item => convertQueueItem(item, userId)),
    );
    return buildThreadRows(messages, getDayKey);
  }, [documents, blockedUserIds, queueItems, userId, getDayKey]);
  const rows = useMergedValue(builtRows, reuseUnchangedItems);

  // A queued message is shown even on a device that has never loaded the thread.
  return {...query, isLoading: query.isLoading && rows.length === 0, rows};
}
