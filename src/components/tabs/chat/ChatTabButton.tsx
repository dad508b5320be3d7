import {useLatestAuthorsPrefetch} from '../../../hooks/chat/useLatestAuthors';
import {useUnreadMessages} from '../../../hooks/chat/useUnreadMessages';
import {TabButton, type TabButtonProps} from '../TabButton';

/** It is mounted before Chat is first opened, so it also prepares the thread for offline reading. */
export function ChatTabButton(props: Omit<TabButtonProps, 'unreadCount'>) {
  const unreadMessages = useUnreadMessages();
  useLatestAuthorsPrefetch();
  return <TabButton {...props} unreadCount={unreadMessages.length} />;
}
