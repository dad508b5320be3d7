import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {Portal} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks/useLayout';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import {IconButton} from './Button';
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
  const {isCompact, width, height} = useLayout();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isPresented, setIsPresented] = useState(false);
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
        onBackdropPress={onClose}
        onBackButtonPress={onClose}
        onModalWillShow={() => setIsPresented(true)}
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
            ]}>
            <View style={styles.header}>
              <View style={styles.headerText}>
                <Typography role="heading" variant="title" numberOfLines={3}>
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
              {hasCloseButton && (
                <IconButton
                  label={t('common.close')}
                  icon={X}
                  variant="plain"
                  onPress={onClose}
                />
              )}
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={
                isPadded ? styles.paddedContent : styles.rowContent
              }>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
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
