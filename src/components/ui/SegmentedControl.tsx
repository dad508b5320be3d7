import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useServices} from '../../hooks/contexts';
import {
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../styles/tokens';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

const SLIDE_TRANSITION = {
  transitionProperty: 'left',
  transitionDuration: 160,
} as const;

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Shown while the segment is selected, so that a status is not colour alone. */
  selectedIcon?: LucideIcon;
  selectedColor?: ColorName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  isDisabled,
  style,
  onChange,
}: SegmentedControlProps<Value>) {
  const {haptics} = useServices();
  const isMotionReduced = useReducedMotion();
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const selectedSegment = segments[selectedIndex];
  const segmentPercent = 100 / segments.length;

  function selectSegment(segment: Segment<Value>) {
    haptics.playEffect('selection');
    onChange(segment.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled, style]}>
      {selectedSegment && (
        <Animated.View
          style={[
            styles.indicatorFrame,
            {
              left: `${selectedIndex * segmentPercent}%`,
              width: `${segmentPercent}%`,
            },
            !isMotionReduced && SLIDE_TRANSITION,
          ]}>
          <View
            style={[
              styles.indicator,
              {
                backgroundColor:
                  colors[selectedSegment.selectedColor ?? 'primaryButton'],
              },
            ]}
          />
        </Animated.View>
      )}
      {segments.map(segment => {
        const isSelected = segment === selectedSegment;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectSegment(segment)}
            style={styles.segment}>
            {isSelected && segment.selectedIcon && (
              <segment.selectedIcon size={15} color={colors.textInverse} />
            )}
            <Typography
              variant="bodyStrong"
              size={14}
              color={isSelected ? 'textInverse' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}>
              {segment.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.segmentTrackBackground,
  },
  disabled: {opacity: opacities.disabled},
  indicatorFrame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    padding: spacing.xs,
  },
  indicator: {flex: 1, borderRadius: radii.full},
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  label: {flexShrink: 1},
});
