import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../styles/tokens';

interface GoLiveLayoutProps {
  /** The camera preview and what stands under it. It keeps its position in the tree in every layout. */
  children: ReactNode;
  /** A form or a message: beside the preview in landscape, and under it in portrait. */
  panel: ReactNode;
  /** A column of buttons beside the preview. */
  sideControls?: ReactNode;
  /** Spans the width under the rest. It also keeps its position in the tree. */
  footer?: ReactNode;
}

export function GoLiveLayout({
  children,
  panel,
  sideControls,
  footer,
}: GoLiveLayoutProps) {
  const {width, height, gutter, isCompact, isShort} = useLayout();
  const isLandscape = width > height;
  const gap = isCompact || isShort ? spacing.sm : spacing.lg;
  const {left, right} = useSafeAreaInsets();
  // Safe-area insets replace the footer's gutter, so that the score buttons keep their width.
  const bodyMargin = Math.min(left, right, gutter);
  return (
    <View
      style={[
        styles.growing,
        {
          gap,
          paddingHorizontal: gutter - bodyMargin,
          paddingBottom: isShort ? spacing.sm : gutter,
        },
      ]}>
      <View
        style={[
          styles.body,
          isLandscape && styles.row,
          {marginHorizontal: bodyMargin},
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
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: {flex: 1},
  body: {flex: 1, gap: spacing.lg},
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
