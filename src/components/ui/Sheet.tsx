import X from 'lucide-react-native/icons/x';
import {useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type Text,
} from 'react-native';
import Modal from 'react-native-modal';
import {Portal} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../hooks/contexts';
import {useLayout} from '../../hooks/useLayout';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import {IconButton} from './Button';
import {FontScaleLimit} from './FontScaleLimit';
import {KeyboardAwareScrollView} from './KeyboardAwareScrollView';
import {SheetStackLayer, useSheetStackEntry} from './SheetStack';
import {Typography} from './Typography';

const TRANSITION_MS = 180;

export interface SheetProps {
  title: string;
  subtitle?: string | null;
  isVisible: boolean;
  hasCloseButton?: boolean;
  /** False for rows that bring their own horizontal padding. */
  isPadded?: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a centred dialog on a tablet. It renders in a portal rather than in a
 * native modal, because iOS cannot present a picker, share sheet or second modal while one is closing.
 *
 * The portal renders `children` one commit late, which resets a controlled input's text and cursor at
 * each key press. Keep an input's state in a component inside the sheet, as FormTextField does.
 */
export function Sheet({
  title,
  subtitle,
  isVisible,
  hasCloseButton = true,
  isPadded = true,
  onClose,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const {display} = useServices();
  const {isCompact, isShort, width, height} = useLayout();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isPresented, setIsPresented] = useState(false);
  const titleRef = useRef<Text>(null);
  const sheetId = useSheetStackEntry(isVisible);

  // KeyboardAvoidingView misses a keyboard that is open when it mounts.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  function focusTitle() {
    if (titleRef.current) {
      display.focusScreenReader(titleRef.current);
    }
  }

  if (!isVisible && !isPresented) {
    return null;
  }

  const shouldSlide = isCompact && !isMotionReduced;
  return (
    <Portal>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        deviceWidth={width}
        deviceHeight={height + insets.top + insets.bottom}
        animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
        animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={TRANSITION_MS}
        animationOutTiming={TRANSITION_MS}
        backdropTransitionInTiming={TRANSITION_MS}
        backdropTransitionOutTiming={TRANSITION_MS}
        customBackdrop={
          <Pressable
            aria-hidden
            accessible={false}
            focusable={false}
            onPress={onClose}
            style={styles.backdrop}
          />
        }
        onBackButtonPress={onClose}
        onModalWillShow={() => setIsPresented(true)}
        onModalShow={focusTitle}
        onModalHide={() => setIsPresented(false)}
        style={styles.modal}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.frame,
            isCompact ? styles.bottomFrame : styles.centerFrame,
            {paddingTop: insets.top},
          ]}>
          <View
            role="dialog"
            aria-modal={isVisible}
            aria-hidden={!isVisible}
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isCompact
                ? [styles.bottomPanel, {paddingBottom: insets.bottom}]
                : styles.centerPanel,
              isShort && !isCompact && styles.shortPanel,
            ]}>
            <SheetStackLayer sheetId={sheetId} style={styles.body}>
              <View style={styles.header}>
                <FontScaleLimit>
                  <View style={styles.headerText}>
                    <Typography
                      ref={titleRef}
                      role="heading"
                      variant="title"
                      numberOfLines={3}>
                      {title}
                    </Typography>
                    {subtitle ? (
                      <Typography
                        variant="secondary"
                        color="textSecondary"
                        numberOfLines={3}>
                        {subtitle}
                      </Typography>
                    ) : null}
                  </View>
                </FontScaleLimit>
                {hasCloseButton && (
                  <IconButton
                    label={t('common.close')}
                    icon={X}
                    variant="plain"
                    onPress={onClose}
                  />
                )}
              </View>
              <KeyboardAwareScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={
                  isPadded ? styles.paddedContent : styles.rowContent
                }>
                {children}
              </KeyboardAwareScrollView>
            </SheetStackLayer>
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.background},
  frame: {flex: 1, pointerEvents: 'box-none'},
  bottomFrame: {justifyContent: 'flex-end'},
  centerFrame: {justifyContent: 'center', alignItems: 'center'},
  panel: {
    flexShrink: 1,
    marginTop: spacing.xxl,
    backgroundColor: colors.dialogBackground,
    overflow: 'hidden',
  },
  bottomPanel: {
    borderTopLeftRadius: radii.bubble,
    borderTopRightRadius: radii.bubble,
  },
  centerPanel: {
    width: sizes.dialogWidth,
    marginBottom: spacing.xxl,
    borderRadius: radii.bubble,
  },
  shortPanel: {marginTop: spacing.xs, marginBottom: spacing.xs},
  body: {flexShrink: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingBottom: 0,
  },
  headerText: {flex: 1, gap: 2, padding: spacing.md},
  paddedContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  rowContent: {paddingHorizontal: spacing.xs, paddingBottom: spacing.md},
});
