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
  return (
    <View style={styles.line}>
      {message.rejection ? (
        <>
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
          <InlineAction
            label={t('common.discard')}
            onPress={() => writeQueue.discardItem(itemId)}
          />
        </>
      ) : (
        <>
          <Clock size={13} color={colors.textSecondary} />
          <Typography variant="secondary" size={12} color="textSecondary">
            {t('chat.status.pending')}
          </Typography>
        </>
      )}
      <InlineAction
        label={t('common.retry')}
        onPress={() => writeQueue.retryItem(itemId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  reason: {flexShrink: 1},
  // The negative margin keeps the line's height the same when the message changes from pending to sent.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
