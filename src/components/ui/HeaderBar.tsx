import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/tokens';
import {FontScaleLimit} from './FontScaleLimit';

interface HeaderBarProps {
  actions?: ReactNode;
  children: ReactNode;
}

/** The row at the top of a screen: `children` at the start and `actions` at the end. */
export function HeaderBar({actions, children}: HeaderBarProps) {
  const {gutter, isCompact, isShort} = useLayout();
  return (
    <View
      style={[
        styles.bar,
        isCompact || isShort ? styles.phoneBar : styles.tabletBar,
        {paddingHorizontal: gutter},
      ]}>
      <FontScaleLimit>
        <View style={styles.content}>{children}</View>
        {actions}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  phoneBar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tabletBar: {gap: spacing.md, paddingVertical: spacing.lg},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
