import {StyleSheet, View} from 'react-native';
import {applyOpacity, colors, radii} from '../../styles/tokens';
import {Chip} from './Chip';
import {Pulse} from './Pulse';

export function LiveBadge({label}: {label: string}) {
  return (
    <Chip
      label={label}
      tone="success"
      isUppercase
      leading={
        <View style={styles.indicator}>
          <Pulse style={[StyleSheet.absoluteFill, styles.outerDot]} />
          <View style={styles.innerDot} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 14,
    height: 14,
    marginLeft: -3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerDot: {
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.success, 0.3),
  },
  innerDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
});
