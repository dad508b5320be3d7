import {ForgotPasswordScreen} from '../../screens/auth/ForgotPasswordScreen';
import {IntroductionScreen} from '../../screens/auth/IntroductionScreen';
import {NamePromptScreen} from '../../screens/auth/NamePromptScreen';
import {PasswordPromptScreen} from '../../screens/auth/PasswordPromptScreen';
import {PrivacyScreen} from '../../screens/auth/PrivacyScreen';
import {SignInCodeScreen} from '../../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {AccountScreen} from '../../screens/setup/AccountScreen';
import {ChangeNameScreen} from '../../screens/setup/ChangeNameScreen';
import {ChangePasswordScreen} from '../../screens/setup/ChangePasswordScreen';
import {CreateTeamScreen} from '../../screens/setup/CreateTeamScreen';
import {JoinTeamScreen} from '../../screens/setup/JoinTeamScreen';
import {TeamPickerScreen} from '../../screens/setup/TeamPickerScreen';
import {VerifyEmailScreen} from '../../screens/setup/VerifyEmailScreen';
import type {ScreenDefinitions} from '../routeTypes';

/** The screens that come before the Team picker. */
export type AuthRoutes = {
  Introduction: undefined;
  SignIn: undefined;
  SignInCode: {email: string; isPasswordForgotten: boolean};
  ForgotPassword: {email: string};
  Privacy: undefined;
  NamePrompt: undefined;
  PasswordPrompt: undefined;
};

/** The screens of a signed-in user that need no open team. */
export type SetupRoutes = {
  TeamPicker: undefined;
  CreateTeam: undefined;
  JoinTeam: undefined;
  Account: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  VerifyEmail: undefined;
  Privacy: undefined;
};

export const introductionScreens: ScreenDefinitions<AuthRoutes> = {
  Introduction: {component: IntroductionScreen},
};

export const signInScreens: ScreenDefinitions<AuthRoutes> = {
  SignIn: {component: SignInScreen},
  SignInCode: {component: SignInCodeScreen},
  ForgotPassword: {component: ForgotPasswordScreen},
  Privacy: {component: PrivacyScreen},
};

export const namePromptScreens: ScreenDefinitions<AuthRoutes> = {
  NamePrompt: {component: NamePromptScreen},
};

export const passwordPromptScreens: ScreenDefinitions<AuthRoutes> = {
  PasswordPrompt: {component: PasswordPromptScreen},
};

export const setupScreens: ScreenDefinitions<SetupRoutes> = {
  TeamPicker: {component: TeamPickerScreen},
  CreateTeam: {component: CreateTeamScreen},
  JoinTeam: {component: JoinTeamScreen},
  Account: {component: AccountScreen},
  ChangeName: {component: ChangeNameScreen},
  ChangePassword: {component: ChangePasswordScreen},
  VerifyEmail: {component: VerifyEmailScreen},
  Privacy: {component: PrivacyScreen},
};
