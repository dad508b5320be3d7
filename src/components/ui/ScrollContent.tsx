import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/tokens';
import {KeyboardAwareScrollView} from './KeyboardAwareScrollView';

interface ScrollContentProps {
  /** Centres the content in a column of at most this width. */
  maxWidth?: number;
  /** False inside a SplitView pane, which has the gutter already. */
  hasGutter?: boolean;
  gap?: number;
  children: ReactNode;
}

export function ScrollContent({
  maxWidth,
  hasGutter = true,
  gap = spacing.md,
  children,
}: ScrollContentProps) {
  const {gutter} = useLayout();
  return (
    <KeyboardAwareScrollView
      contentContainerStyle={[
        styles.container,
        hasGutter && {paddingHorizontal: gutter},
      ]}>
      <View style={[styles.column, {maxWidth, gap}]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', paddingBottom: spacing.xxl},
  column: {flexGrow: 1, width: '100%'},
});
