import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../styles/tokens';
import {Typography} from '../ui/Typography';

/** Covers the screens, which lose their data one by one while the server deletes the account. */
export function AccountDeletionOverlay() {
  const {t} = useTranslation();
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ActivityIndicator size="large" color={colors.textPrimary} />
      <Typography
        role="alert"
        aria-live="polite"
        variant="heading"
        align="center">
        {t('accounts.deletion.progress')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
});
