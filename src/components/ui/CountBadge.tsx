import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii} from '../../styles/tokens';
import {Typography} from './Typography';

interface CountBadgeProps {
  count: number;
  /** A higher count is shown as this value with a plus sign. */
  maxCount?: number;
  color?: 'alert' | 'warning';
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  maxCount = 99,
  color = 'warning',
  style,
}: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: colors[color]}, style]}>
      <Typography
        variant="secondaryStrong"
        size={11}
        color={color === 'alert' ? 'textPrimary' : 'textInverse'}
        maxFontSizeMultiplier={1.3}>
        {count > maxCount ? `${maxCount}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
