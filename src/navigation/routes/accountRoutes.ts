import {SignInScreen} from '../../screens/auth/SignInScreen';
import {TeamPickerScreen} from '../../screens/setup/TeamPickerScreen';
import type {ScreenDefinitions} from '../routeTypes';

/** The screens of a signed-out user. */
export type AuthRoutes = {SignIn: undefined};

/** The screens of a signed-in user that need no open team. */
export type SetupRoutes = {
  TeamPicker: undefined;
  Account: undefined;
  VerifyEmail: undefined;
};

export const authScreens: ScreenDefinitions<AuthRoutes> = {
  SignIn: {component: SignInScreen},
};

export const setupScreens: ScreenDefinitions<SetupRoutes> = {
  TeamPicker: {component: TeamPickerScreen},
};
