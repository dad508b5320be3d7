import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/tokens';

interface ColumnPairProps {
  isStacked: boolean;
  first: ReactNode;
  second: ReactNode;
}

/** Two columns of equal width, or one above the other. */
export function ColumnPair({isStacked, first, second}: ColumnPairProps) {
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.column}>{first}</View>
      <View style={!isStacked && styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xl},
  column: {flex: 1},
});
