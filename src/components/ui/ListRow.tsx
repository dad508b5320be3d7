import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {colors, spacing} from '../../styles/tokens';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Shows a spinner at the end of the row, and disables it. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  /** A screen reader treats a pressable row as one control, so `trailing` must not hold another. */
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  hasChevron,
  isSelected,
  isDestructive,
  isLoading,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const {isTextLarge} = useLayout();
  const style = [styles.row, isSelected && styles.selected];
  const content = (
    <>
      {Icon && (
        <Icon
          size={20}
          color={isDestructive ? colors.error : colors.textSecondary}
        />
      )}
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, isTextLarge && styles.largeText]}>
          <Typography
            variant="bodyStrong"
            color={isDestructive ? 'error' : 'textPrimary'}
            numberOfLines={2}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="secondary" color="textSecondary">
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {trailing}
      </View>
      {isLoading && <ActivityIndicator color={colors.textSecondary} />}
      {hasChevron && !isLoading && (
        <ChevronRight size={18} color={colors.textSecondary} />
      )}
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: {backgroundColor: colors.surfaceSelected},
  // With enlarged text, `trailing` wraps below the text instead of taking its width.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: {flexGrow: 1, flexBasis: '45%', gap: 2},
  largeText: {flexBasis: '70%'},
});
