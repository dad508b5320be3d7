import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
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
  accessibilityLabel,
  onPress,
}: ListRowProps) {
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
      <View style={styles.text}>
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
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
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
  text: {flex: 1, gap: 2},
});
