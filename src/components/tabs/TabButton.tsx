import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {colors, sizes, spacing} from '../../styles/tokens';
import {CountBadge} from '../ui/CountBadge';
import {Touchable} from '../ui/Touchable';
import {Typography} from '../ui/Typography';

const MAX_BADGE_COUNT = 9;

export interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  unreadCount?: number;
  onPress(): void;
}

export function TabButton({
  label,
  icon: Icon,
  isSelected,
  unreadCount = 0,
  onPress,
}: TabButtonProps) {
  const {t} = useTranslation();
  const {isCompact, isShort} = useLayout();
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={
        unreadCount > 0
          ? t('common.tabWithUnread', {label, count: unreadCount})
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.stacked : styles.inline,
        isShort && styles.short,
      ]}>
      <View>
        <Icon size={22} color={colors[color]} />
        <CountBadge
          count={unreadCount}
          maxCount={MAX_BADGE_COUNT}
          color="alert"
          style={styles.badge}
        />
      </View>
      <Typography
        variant="caption"
        size={isCompact ? 11 : 14}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 56,
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stacked: {gap: spacing.xs},
  inline: {flexDirection: 'row', gap: 10},
  short: {minHeight: sizes.touchTarget},
  badge: {position: 'absolute', top: -7, right: -9},
});
