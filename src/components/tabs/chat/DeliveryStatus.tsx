import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ThreadMessage} from '../../../../domain/chat/thread';
import {useSession} from '../../../hooks/contexts';
import {formatErrorDetails} from '../../../i18n/errorText';
import {getQueueItemId} from '../../../stores/writeQueue';
import {colors, sizes, spacing} from '../../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

interface DeliveryStatusProps {
  message: ThreadMessage;
  timeText: string;
}

function InlineAction({label, onPress}: {label: string; onPress(): void}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Typography variant="secondaryStrong" size={12} color="textLink">
        {label}
      </Typography>
    </Touchable>
  );
}

/** The line under the user's own message. */
export function DeliveryStatus({message, timeText}: DeliveryStatusProps) {
  const {t} = useTranslation();
  const {writeQueue} = useSession();

  if (message.status === 'sent') {
    return (
      <View style={styles.line}>
        <Typography variant="secondary" size={12} color="textSecondary">
          {timeText}
        </Typography>
        <View accessible role="img" aria-label={t('chat.status.sent')}>
          <Check size={14} color={colors.textSecondary} />
        </View>
      </View>
    );
  }

  const itemId = getQueueItemId({
    kind: 'message',
    teamId: message.teamId,
    targetId: message.clientId,
  });
  const retryAction = (
    <InlineAction
      label={t('common.retry')}
      onPress={() => writeQueue.retryItem(itemId)}
    />
  );
  if (!message.rejection) {
    return (
      <View style={styles.line}>
        <Clock size={13} color={colors.textSecondary} />
        <Typography variant="secondary" size={12} color="textSecondary">
          {t('chat.status.pending')}
        </Typography>
        <View style={styles.pendingAction}>{retryAction}</View>
      </View>
    );
  }

  return (
    <>
      <View style={styles.line}>
        <View>
          <CircleAlert size={14} color={colors.error} />
        </View>
        <Typography
          role="alert"
          variant="secondary"
          size={12}
          color="error"
          style={styles.reason}>
          {t('chat.status.rejected', {
            reason: formatErrorDetails(t, message.rejection),
          })}
        </Typography>
      </View>
      <View style={styles.rejectedActions}>
        <InlineAction
          label={t('common.discard')}
          onPress={() => writeQueue.discardItem(itemId)}
        />
        {retryAction}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  reason: {flexShrink: 1},
  // The negative margin keeps the line's height the same when the message changes from pending to sent.
  pendingAction: {marginVertical: -14},
  rejectedActions: {flexDirection: 'row', gap: spacing.xl},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
