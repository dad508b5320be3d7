import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';

interface Statistic {
  label: string;
  value: number;
}

/** A row of large numbers, each above its label. */
export function StatisticList({statistics}: {statistics: Statistic[]}) {
  return (
    <View style={styles.list}>
      {statistics.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.statistic}>
          <Typography variant="numeral" size={32} maxFontSizeMultiplier={1.4}>
            {value}
          </Typography>
          <Typography variant="secondary" color="textOnGradient">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  statistic: {flexGrow: 1, minWidth: 48, alignItems: 'center'},
});
