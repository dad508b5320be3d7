import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/tokens';

interface SplitViewProps {
  list: ReactNode;
  /** Mounted only in a window that is wide enough for both panes. */
  detail: ReactNode;
}

export function SplitView({list, detail}: SplitViewProps) {
  const {isSplit, gutter} = useLayout();
  return (
    <View style={[styles.container, {paddingHorizontal: gutter}]}>
      <View style={isSplit ? styles.listPane : styles.fullPane}>{list}</View>
      {isSplit && <View style={styles.fullPane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row', gap: spacing.xl},
  listPane: {width: '37%', minWidth: 330, maxWidth: 440},
  fullPane: {flex: 1},
});
