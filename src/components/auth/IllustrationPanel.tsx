import type {ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, radii, spacing} from '../../styles/tokens';
import {FieldBackdrop} from './FieldBackdrop';

/** At a larger font scale the picture's text would overflow the panel, so only the field is drawn. */
const MAX_PICTURE_FONT_SCALE = 1.2;

interface IllustrationPanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A picture of a feature in front of the field. Screen readers skip it. */
export function IllustrationPanel({style, children}: IllustrationPanelProps) {
  const {fontScale} = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.panel, style]}>
      <FieldBackdrop />
      <View style={styles.topSpacer} />
      {fontScale <= MAX_PICTURE_FONT_SCALE && (
        <View style={styles.content}>{children}</View>
      )}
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
