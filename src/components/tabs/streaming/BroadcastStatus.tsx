import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {SECOND_MS} from '../../../../domain/common/time';
import {useServerTime} from '../../../hooks/streaming/useServerTime';
import {useLayout} from '../../../hooks/useLayout';
import {formatDuration, joinDetails} from '../../../i18n/textFormat';
import {
  getConnectionQuality,
  VIDEO_SETTINGS,
  type Resolution,
} from '../../../services/streaming/videoSettings';
import type {BroadcastStore} from '../../../stores/streaming/broadcastStore';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';

const QUALITY_INDICATORS = {
  good: {Icon: Signal, color: colors.success},
  fair: {Icon: SignalMedium, color: colors.warning},
  poor: {Icon: SignalLow, color: colors.error},
};

const MAX_PILL_FONT_SCALE = 1.3;

/** The connection quality and the on-air clock. A publisher that measures no bitrate shows no quality. */
export function BroadcastStatus({
  store,
  resolution,
}: {
  store: BroadcastStore;
  resolution: Resolution;
}) {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const now = useServerTime();
  const {recovery, bitrateKbps} = useStore(store);
  const isLive = recovery.phase === 'live';
  const quality =
    isLive && bitrateKbps !== null
      ? getConnectionQuality(bitrateKbps, VIDEO_SETTINGS[resolution])
      : null;
  const indicator = quality && QUALITY_INDICATORS[quality];
  const hasSpaceForResolution = !isCompact || !quality;
  const elapsed = formatDuration(
    (now - (recovery.timeline.startedAt ?? now)) / SECOND_MS,
  );
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        {indicator && <indicator.Icon size={16} color={indicator.color} />}
        <Typography
          variant="secondaryStrong"
          size={14}
          maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}>
          {joinDetails(
            quality && t(`broadcasts.status.qualities.${quality}`),
            hasSpaceForResolution && resolution,
          )}
        </Typography>
      </View>
      <View style={[styles.pill, isLive ? styles.onAir : styles.offAir]}>
        <Typography
          role="timer"
          variant="secondaryStrong"
          size={14}
          color={isLive ? 'textPrimary' : 'warning'}
          maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
          style={styles.clock}>
          {isLive
            ? t('broadcasts.status.onAir', {elapsed})
            : t('broadcasts.status.offAir')}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  onAir: {backgroundColor: colors.alert},
  offAir: {backgroundColor: colors.warningBackground},
  clock: {fontVariant: ['tabular-nums']},
});
