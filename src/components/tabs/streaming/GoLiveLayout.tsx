import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../styles/tokens';

interface GoLiveLayoutProps {
  /** The camera preview and what stands under it. It keeps its position in the tree in every layout. */
  children: ReactNode;
  /** A form or a message: beside the preview in landscape, and under it in portrait. */
  panel: ReactNode;
  /** A column of buttons beside the preview. */
  sideControls: ReactNode;
}

export function GoLiveLayout({
  children,
  panel,
  sideControls,
}: GoLiveLayoutProps) {
  const {width, height, gutter, isShort} = useLayout();
  const isLandscape = width > height;
  const gap = isShort ? spacing.sm : spacing.lg;
  return (
    <View
      style={[
        styles.growing,
        isLandscape && styles.row,
        {
          gap: spacing.lg,
          paddingHorizontal: gutter,
          paddingBottom: isShort ? spacing.md : gutter,
        },
      ]}>
      <View style={[(isLandscape || !panel) && styles.growing, {gap}]}>
        {children}
      </View>
      {panel ? (
        <View
          style={[
            styles.panel,
            isLandscape ? styles.sidePanel : styles.bottomPanel,
          ]}>
          {panel}
        </View>
      ) : null}
      {sideControls}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: {flex: 1},
  row: {flexDirection: 'row'},
  panel: {gap: spacing.sm},
  sidePanel: {width: '46%', maxWidth: 380},
  bottomPanel: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
  },
});
