import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../styles/tokens';

interface ScreenProps {
  /** Drawn behind the content, including the unsafe areas. */
  background?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** The black canvas. It keeps its content inside the safe area and above the keyboard. */
export function Screen({background, isAboveTabBar, children}: ScreenProps) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const paddingBottom = isAboveTabBar ? 0 : bottom;
  return (
    <View style={styles.canvas}>
      {background}
      {/* The open keyboard covers the bottom inset, so the offset takes that padding back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-paddingBottom}
        style={styles.content}>
        <View
          style={[
            styles.content,
            {
              paddingTop: top,
              paddingLeft: left,
              paddingRight: right,
              paddingBottom,
            },
          ]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
});
