import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/tokens';

interface ColumnPairProps {
  isStacked: boolean;
  /** The space in dp between the columns while they are stacked. */
  rowGap?: number;
  first: ReactNode;
  second: ReactNode;
}

/** Two columns of equal width, or one above the other. */
export function ColumnPair({
  isStacked,
  rowGap,
  first,
  second,
}: ColumnPairProps) {
  return (
    <View style={isStacked ? {rowGap} : styles.row}>
      <View style={!isStacked && styles.column}>{first}</View>
      <View style={!isStacked && styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xl},
  column: {flex: 1},
});
