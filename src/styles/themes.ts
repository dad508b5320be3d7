import {DarkTheme, type Theme} from '@react-navigation/native';
import {colors} from './tokens';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle all of Paper.
export const paperTheme = {dark: true};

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
