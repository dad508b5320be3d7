import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type {ThreadMessage, ThreadRow} from '../../../../domain/chat/thread';
import type {EpochMs} from '../../../../domain/common/time';
import {useAuthors} from '../../../hooks/chat/useAuthors';
import {useSession} from '../../../hooks/contexts';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Button, IconButton} from '../../ui/Button';
import {Typography} from '../../ui/Typography';
import {MessageRow} from './MessageRow';

/** Within this share of the list's height from the end, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 0.3;

const SCROLL_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  rows: ThreadRow[];
  hasMore: boolean;
  /** Scrolling back to a message of this time calls `onLoadMore`. */
  oldestQueriedAt: EpochMs;
  onLoadMore(): void;
  onSelectMessage(message: ThreadMessage): void;
}

function getRowKey({id}: ThreadRow) {
  return id;
}

function EarlierMessagesControl({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? (
    <Button
      label={t('chat.thread.loadEarlier')}
      variant="link"
      onPress={onPress}
    />
  ) : (
    <Typography
      variant="secondary"
      color="textSecondary"
      align="center"
      style={styles.offlineNote}>
      {t('chat.thread.earlierOffline')}
    </Typography>
  );
}

function MessageListContent({
  rows,
  hasMore,
  oldestQueriedAt,
  onLoadMore,
  onSelectMessage,
}: MessageListProps) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const getAuthor = useAuthors();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastMessage = rows.at(-1)?.message;
  const lastPendingId =
    lastMessage?.status === 'pending' ? lastMessage.clientId : null;

  const scrollToEnd = useCallback(() => {
    listRef.current?.scrollToEnd({animated: false});
  }, []);

  useEffect(() => {
    if (lastPendingId) {
      scrollToEnd();
    }
  }, [lastPendingId, scrollToEnd]);

  const renderRow: ListRenderItem<ThreadRow> = useCallback(
    ({item: row}) => (
      <MessageRow
        {...row}
        author={getAuthor(row.message.authorId)}
        isOwn={row.message.authorId === userId}
        onSelect={onSelectMessage}
      />
    ),
    [getAuthor, userId, onSelectMessage],
  );

  /** The list cannot follow a message that arrives while another screen covers it. */
  function restoreEndPosition() {
    if (isAtEnd) {
      scrollToEnd();
    }
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const {contentSize, contentOffset, layoutMeasurement} = nativeEvent;
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(
      distanceToEnd <= layoutMeasurement.height * AUTOSCROLL_THRESHOLD,
    );
    const topRow = rows[listRef.current?.getFirstVisibleIndex() ?? -1];
    if (topRow && topRow.message.sentAt <= oldestQueriedAt) {
      onLoadMore();
    }
  }

  return (
    <View onLayout={restoreEndPosition} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={
          hasMore ? <EarlierMessagesControl onPress={onLoadMore} /> : null
        }
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={onLoadMore}
        onScroll={handleScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <IconButton
          label={t('chat.thread.scrollToLatest')}
          icon={ChevronDown}
          onPress={scrollToEnd}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

/** FlashList measures every mounted row on each of its renders. */
export const MessageList = memo(MessageListContent);

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {paddingBottom: spacing.sm},
  offlineNote: {padding: spacing.lg},
  scrollButton: {
    position: 'absolute',
    right: 0,
    bottom: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
