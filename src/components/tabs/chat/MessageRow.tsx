import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ThreadMessage, ThreadRow} from '../../../../domain/chat/thread';
import type {Author} from '../../../hooks/chat/useAuthors';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {DaySeparator} from './DaySeparator';
import {DeliveryStatus} from './DeliveryStatus';
import {MessageBubble} from './MessageBubble';

const AVATAR_SIZE = 30;

interface MessageRowProps extends ThreadRow {
  author: Author;
  isOwn: boolean;
  onSelect(message: ThreadMessage): void;
}

function MessageRowContent({
  message,
  author,
  isOwn,
  isFirstOfDay,
  isFirstOfGroup,
  onSelect,
}: MessageRowProps) {
  const timeText = useDateFormatter().formatDate(message.sentAt, 'time');
  const bubble = (
    <MessageBubble
      message={message}
      author={author}
      timeText={timeText}
      isOwn={isOwn}
      hasAuthorLine={isFirstOfGroup && !isOwn}
      onPress={() => onSelect(message)}
    />
  );
  return (
    <View style={isFirstOfGroup ? styles.groupStart : styles.groupContinuation}>
      {isFirstOfDay && <DaySeparator instant={message.sentAt} />}
      {isOwn ? (
        <View style={styles.own}>
          {bubble}
          {!message.deleted && (
            <DeliveryStatus message={message} timeText={timeText} />
          )}
        </View>
      ) : (
        <View style={styles.received}>
          <View style={styles.avatar}>
            {isFirstOfGroup && (
              <Avatar name={author.displayName} size={AVATAR_SIZE} />
            )}
          </View>
          {bubble}
        </View>
      )}
    </View>
  );
}

/** `author` is rebuilt on each change of the member list, so the props are compared by value. */
export const MessageRow = memo(MessageRowContent, isEqual);

const styles = StyleSheet.create({
  groupStart: {paddingTop: spacing.md},
  groupContinuation: {paddingTop: spacing.xs},
  own: {alignItems: 'flex-end'},
  received: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  avatar: {width: AVATAR_SIZE},
});
