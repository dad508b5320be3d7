import type {ScreenDefinitions} from '../routeTypes';

export type SettingsRoutes = {
  SettingsSection: {
    section:
      'invite' | 'members' | 'destinations' | 'notifications' | 'calendar';
  };
};

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {};
