import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import type {RecoveryState} from '../../../../domain/broadcasts/recoveryState';
import {SECOND_MS} from '../../../../domain/common/time';
import type {StreamPlatform} from '../../../../domain/destinations/models';
import {useServerTime} from '../../../hooks/streaming/useServerTime';
import {colors, spacing} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';

interface ConnectionNoticeProps {
  recovery: RecoveryState;
  platform: StreamPlatform;
}

/** Covers the camera preview while the broadcast connects or reconnects. */
export function ConnectionNotice({
  recovery: {phase, deadline, interruptions},
  platform,
}: ConnectionNoticeProps) {
  const {t} = useTranslation();
  const now = useServerTime();
  const [interruption] = interruptions;
  const isReconnecting = phase === 'reconnecting';
  const remainingSec = Math.max(
    0,
    Math.ceil(((deadline ?? now) - now) / SECOND_MS),
  );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        <ActivityIndicator
          color={isReconnecting ? colors.warning : colors.textPrimary}
        />
        <Typography
          role="alert"
          aria-live="polite"
          variant="title"
          style={styles.title}>
          {t(
            isReconnecting
              ? 'broadcasts.status.reconnecting'
              : 'broadcasts.status.connecting',
          )}
        </Typography>
      </View>
      {interruption && (
        <Typography color="warning" align="center">
          {t(`broadcasts.status.interruptions.${interruption}`)}
        </Typography>
      )}
      <Typography color="textOnGradient" align="center">
        {isReconnecting
          ? t('broadcasts.status.countdown', {count: remainingSec})
          : t('broadcasts.status.connectingMessage', {
              platform: t(`common.platforms.${platform}`),
            })}
      </Typography>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: colors.backdrop},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flexShrink: 1},
});
