import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import type {ToastTone} from '../../hooks/showToast';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {colors, radii, sizes, spacing, tones} from '../../styles/tokens';
import {Typography} from '../ui/Typography';

const ICON_BY_TONE = {success: CircleCheck, error: CircleAlert, info: Info};

/** The distance from the bottom inset that clears the tab bar. */
const TAB_BAR_OFFSET = 76;

function renderToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  const tone = type as ToastTone;
  const Icon = ICON_BY_TONE[tone];
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon size={18} color={colors[tones[tone].foreground]} />
      <Typography style={styles.text}>{text1}</Typography>
    </View>
  );
}

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const keyboardOffset = useKeyboardHeight() + spacing.sm;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + Math.max(TAB_BAR_OFFSET, keyboardOffset)}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.secondaryButton,
  },
  text: {flex: 1},
});
