import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ThreadMessage} from '../../../../domain/chat/thread';
import type {Author} from '../../../hooks/chat/useAuthors';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {LinkedText} from './LinkedText';

const UNSENT_OPACITY = 0.45;

interface MessageBubbleProps {
  message: ThreadMessage;
  author: Author;
  timeText: string;
  isOwn: boolean;
  hasAuthorLine: boolean;
  onPress(): void;
}

export function MessageBubble({
  message,
  author,
  timeText,
  isOwn,
  hasAuthorLine,
  onPress,
}: MessageBubbleProps) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const shapeStyle = [styles.bubble, isOwn ? styles.own : styles.received];

  if (message.deleted) {
    return (
      <View style={[shapeStyle, styles.deleted]}>
        <Typography variant="secondary" color="textSecondary">
          {t('chat.thread.deleted')}
        </Typography>
      </View>
    );
  }

  const ownColor =
    message.status === 'sent'
      ? teamColor
      : applyOpacity(teamColor, UNSENT_OPACITY);
  return (
    <Touchable
      aria-label={t('chat.thread.messageLabel', {
        author: isOwn ? t('chat.thread.you') : author.displayName,
        time: timeText,
        body: message.body,
      })}
      accessibilityHint={t('chat.thread.optionsHint')}
      onPress={onPress}
      onLongPress={onPress}
      style={[
        shapeStyle,
        {backgroundColor: isOwn ? ownColor : colors.dialogBackground},
      ]}>
      {hasAuthorLine && (
        <View style={styles.authorLine}>
          <Typography
            variant="secondaryStrong"
            color="textLink"
            numberOfLines={1}
            style={styles.authorName}>
            {author.displayName}
          </Typography>
          {author.roleLabel && (
            <Typography variant="caption" color="textSecondary">
              {author.roleLabel}
            </Typography>
          )}
        </View>
      )}
      <LinkedText
        text={message.body}
        linkColor={isOwn ? 'textPrimary' : 'textLink'}
        onLinkLongPress={onPress}
      />
      {!isOwn && (
        <Typography variant="caption" color="textSecondary" align="right">
          {timeText}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
  },
  own: {borderBottomRightRadius: spacing.xs},
  received: {borderBottomLeftRadius: spacing.xs},
  authorLine: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  authorName: {flexShrink: 1},
  deleted: {borderWidth: 1, borderColor: colors.outline},
});
