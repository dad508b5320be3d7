import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {Permission} from '../../domain/teams/permissions';
import type {AuthRoutes, SetupRoutes} from './routes/accountRoutes';
import type {ChatRoutes} from './routes/chatRoutes';
import type {RosterRoutes} from './routes/rosterRoutes';
import type {ScheduleRoutes} from './routes/scheduleRoutes';
import type {ScoringRoutes} from './routes/scoringRoutes';
import type {SettingsRoutes} from './routes/settingsRoutes';
import type {StreamingRoutes} from './routes/streamingRoutes';
import type {WatchRoutes} from './routes/watchRoutes';

export type TabRoutes = {
  Schedule: {savedEventId?: string} | undefined;
  Roster: undefined;
  Chat: undefined;
  Watch: undefined;
  TeamSettings: undefined;
};

export type TabsRoute = {
  TeamTabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type StackRoutes = TabsRoute &
  AuthRoutes &
  SetupRoutes &
  ChatRoutes &
  RosterRoutes &
  ScheduleRoutes &
  ScoringRoutes &
  SettingsRoutes &
  StreamingRoutes &
  WatchRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export interface ScreenDefinition<Props> {
  component: ComponentType<Props>;
  /** Without this permission the user sees the "not permitted" state instead of the screen. */
  permission?: Permission;
  options?: NativeStackNavigationOptions;
}

export type ScreenDefinitions<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]?: ScreenDefinition<
    ScreenProps<Name>
  >;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
