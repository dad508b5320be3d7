import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../../styles/tokens';
import {FieldBackdrop} from './FieldBackdrop';

interface IllustrationPanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A picture of a feature in front of the field. Screen readers skip it. */
export function IllustrationPanel({style, children}: IllustrationPanelProps) {
  return (
    <View aria-hidden style={[styles.panel, style]}>
      <FieldBackdrop />
      <View style={styles.topSpacer} />
      <View style={styles.content}>{children}</View>
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  content: {width: '100%', maxWidth: 400, gap: spacing.md},
  // Unequal, so that the content stays below the floodlights where there is room.
  topSpacer: {flex: 5},
  bottomSpacer: {flex: 2},
});
