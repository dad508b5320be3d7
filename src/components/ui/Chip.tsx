import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../styles/tokens';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
  isUppercase?: boolean;
}

/** A status label. It is not a control by itself. */
export function Chip({
  label,
  tone = 'neutral',
  icon: Icon,
  leading,
  isUppercase,
}: ChipProps) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      {leading}
      {Icon && <Icon size={14} color={colors[foreground]} />}
      <Typography
        variant={isUppercase ? 'overline' : 'secondaryStrong'}
        size={12}
        color={foreground}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

/** A pill for one option or suggestion. */
export function ChoiceChip({
  label,
  role = 'radio',
  icon: Icon,
  isSelected,
  isDisabled,
  accessibilityLabel = label,
  onPress,
}: ChoiceChipProps) {
  const foreground = isSelected ? 'textInverse' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.choice,
        isSelected && styles.selectedChoice,
        isDisabled && styles.disabled,
      ]}>
      {Icon && <Icon size={16} color={colors[foreground]} />}
      <Typography
        variant="bodyStrong"
        size={14}
        color={foreground}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

/** Lays out chips in rows that wrap. */
export function ChipGroup({children}: {children: ReactNode}) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  choice: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryButton,
  },
  selectedChoice: {backgroundColor: colors.primaryButton},
  disabled: {opacity: opacities.disabled},
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
