import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useErrorAnnouncement} from '../../hooks/useErrorAnnouncement';
import {useLayout} from '../../hooks/useLayout';
import {
  colors,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../styles/tokens';
import {FontScaleLimit} from './FontScaleLimit';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress(): void};
  /** Spans the screen under a header, without rounded corners. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon: Icon = CircleAlert,
  action,
  isFullWidth,
  style,
}: BannerProps) {
  const {foreground, background} = tones[tone];
  const {gutter} = useLayout();
  const isError = tone === 'error';
  useErrorAnnouncement(isError ? message : undefined);
  return (
    <View
      style={[
        styles.banner,
        isFullWidth
          ? [styles.fullWidth, {paddingHorizontal: gutter}]
          : styles.rounded,
        {backgroundColor: colors[background]},
        style,
      ]}>
      <Icon size={16} color={colors[foreground]} />
      <Typography
        role="alert"
        aria-live={isError ? undefined : 'polite'}
        variant="secondary"
        color={foreground}
        style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <FontScaleLimit>
            <Typography variant="secondaryStrong">{action.label}</Typography>
          </FontScaleLimit>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fullWidth: {marginBottom: spacing.sm},
  rounded: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
