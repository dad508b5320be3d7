import {DarkTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, type MD3Theme} from 'react-native-paper';
import {colors, fonts} from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({config: {fontFamily: fonts.regular}}),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primaryButton,
    onPrimary: colors.textInverse,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.inactive,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    error: colors.error,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.textPrimary,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.alert,
  },
};
