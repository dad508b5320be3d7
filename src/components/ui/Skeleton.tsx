import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, radii, spacing} from '../../styles/tokens';
import {RowGroup} from './Card';
import {Pulse} from './Pulse';

/** The pulsing frame of a loading state. Screen readers announce it as one progress indicator. */
export function Skeleton({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style]}>
      {children}
    </Pulse>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.card,
}: SkeletonBlockProps) {
  return <View style={[styles.block, {width, height, borderRadius: radius}]} />;
}

export function ListSkeleton({rowCount = 6}: {rowCount?: number}) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? '45%' : '62%'} height={14} />
              <SkeletonBlock width={index % 2 ? '55%' : '34%'} height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
  block: {backgroundColor: colors.surfaceSelected},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  lines: {flex: 1, gap: spacing.sm},
});
