import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, type ColorName} from '../../styles/tokens';

interface ProgressSegmentsProps {
  label: string;
  filledCount: number;
  segmentCount: number;
  color?: ColorName;
}

export function ProgressSegments({
  label,
  filledCount,
  segmentCount,
  color = 'textPrimary',
}: ProgressSegmentsProps) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.bar}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: colors[index < filledCount ? color : 'outline']},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 1, flexDirection: 'row', gap: spacing.xs},
  segment: {flex: 1, height: 4, borderRadius: radii.full},
});
