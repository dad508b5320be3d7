import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ThreadMessage} from '../../../../domain/chat/thread';
import {useReadTracking} from '../../../hooks/chat/useReadTracking';
import {useThread} from '../../../hooks/chat/useThread';
import {EmptyState} from '../../ui/EmptyState';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {ScrollContent} from '../../ui/ScrollContent';
import {MessageActionSheet} from './MessageActionSheet';
import {MessageList} from './MessageList';
import {ThreadSkeleton} from './ThreadSkeleton';

export function MessageThread() {
  const {t} = useTranslation();
  const thread = useThread();
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(
    null,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedMessage = thread.rows.find(
    ({message}) => message.id === selectedMessageId,
  )?.message;
  useReadTracking();

  const selectMessage = useCallback(({id}: ThreadMessage) => {
    setSelectedMessageId(id);
    setIsSheetVisible(true);
  }, []);

  return (
    <QueryBoundary query={thread} skeleton={<ThreadSkeleton />}>
      {thread.rows.length > 0 || thread.hasMore ? (
        <MessageList
          rows={thread.rows}
          hasMore={thread.hasMore}
          oldestQueriedAt={thread.oldestQueriedAt}
          onLoadMore={thread.loadMore}
          onSelectMessage={selectMessage}
        />
      ) : (
        <ScrollContent hasGutter={false}>
          <EmptyState
            icon={MessagesSquare}
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
          />
        </ScrollContent>
      )}
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          isVisible={isSheetVisible && !selectedMessage.deleted}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </QueryBoundary>
  );
}
