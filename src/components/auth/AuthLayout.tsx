import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {applyOpacity, colors, radii, sizes, spacing} from '../../styles/tokens';
import {IconButton} from '../ui/Button';
import {Gradient} from '../ui/Gradient';
import {HeaderBar} from '../ui/HeaderBar';
import {Screen} from '../ui/Screen';
import {ScrollContent} from '../ui/ScrollContent';
import {Typography} from '../ui/Typography';
import {BrandMark} from './BrandMark';
import {IllustrationPanel} from './IllustrationPanel';

interface AuthLayoutProps {
  /** Replaces the app's icon above the title. */
  icon?: LucideIcon;
  title: string;
  message: string;
  /** Drawn over the field in a tablet's picture. */
  illustration?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a one-question screen. A tablet adds a picture, beside the form or above it. */
export function AuthLayout({
  icon: Icon,
  title,
  message,
  illustration,
  footer,
  children,
}: AuthLayoutProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCompact, isShort, isSplit} = useLayout();
  const [hasBackButton] = useState(navigation.canGoBack);
  const isPhone = isCompact || isShort;
  const panel = <IllustrationPanel>{illustration}</IllustrationPanel>;
  const background = (
    <View style={styles.gradient}>
      <Gradient color={colors.brand} direction="vertical" startOpacity={0.34} />
    </View>
  );

  return (
    <Screen background={isPhone && background}>
      <View style={styles.panes}>
        {!isPhone && isSplit && (
          <View style={styles.sideIllustration}>{panel}</View>
        )}
        <View style={styles.formPane}>
          <HeaderBar>
            {hasBackButton && (
              <IconButton
                label={t('common.back')}
                icon={ChevronLeft}
                variant="translucent"
                onPress={navigation.goBack}
              />
            )}
          </HeaderBar>
          <ScrollContent>
            {!isPhone && !isSplit && (
              <View style={styles.topIllustration}>{panel}</View>
            )}
            <View
              style={[styles.form, hasBackButton && styles.formUnderHeader]}>
              <View style={styles.heading}>
                {Icon ? (
                  <View style={styles.iconFrame}>
                    <Icon size={28} color={colors.textPrimary} />
                  </View>
                ) : (
                  <BrandMark />
                )}
                <Typography role="heading" variant="display" align="center">
                  {title}
                </Typography>
                <Typography
                  color="textOnGradient"
                  align="center"
                  style={styles.message}>
                  {message}
                </Typography>
              </View>
              {children}
            </View>
            {footer}
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: '42%'},
  panes: {flex: 1, flexDirection: 'row'},
  sideIllustration: {width: '52%', padding: spacing.xxl, paddingRight: 0},
  topIllustration: {height: 400, marginBottom: spacing.md},
  formPane: {flex: 1},
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  formUnderHeader: {paddingBottom: 2 * sizes.control},
  heading: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md},
  message: {alignSelf: 'stretch'},
  iconFrame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.brand, 0.35),
  },
});
