import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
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

const VARIANT_COLORS = {
  primary: {background: 'primaryButton', foreground: 'textInverse'},
  secondary: {background: 'secondaryButton', foreground: 'textPrimary'},
  translucent: {background: 'translucentButton', foreground: 'textPrimary'},
  destructive: {background: 'destructiveButton', foreground: 'textPrimary'},
  secondaryDestructive: {background: 'surface', foreground: 'error'},
  link: {background: 'transparent', foreground: 'textLink'},
  plain: {background: 'transparent', foreground: 'textSecondary'},
} as const satisfies Record<
  string,
  {background: ColorName; foreground: ColorName}
>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Shows only the icon. `label` remains the accessible name. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLabelHidden = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  trailing,
  style,
}: ButtonProps) {
  const {background, foreground} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: colors[background]},
        !isLabelHidden && background !== 'transparent' && styles.padded,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading && (
        <ActivityIndicator size="small" color={colors[foreground]} />
      )}
      {!isLoading && Icon && (
        <Icon size={isLabelHidden ? 20 : 18} color={colors[foreground]} />
      )}
      {!isLabelHidden && (
        <Typography
          variant="bodyStrong"
          color={foreground}
          align="center"
          style={styles.label}>
          {label}
        </Typography>
      )}
      {trailing}
    </Touchable>
  );
}

export function IconButton(
  props: Omit<ButtonProps, 'isLabelHidden'> & {icon: LucideIcon},
) {
  return <Button variant="secondary" {...props} isLabelHidden />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
  },
  padded: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  disabled: {opacity: opacities.disabled},
  label: {flexShrink: 1},
});
