import type {SettingsSectionName} from '../../components/tabs/settings/settingsSections';
import {EditTeamScreen} from '../../screens/tabs/settings/EditTeamScreen';
import {SettingsSectionScreen} from '../../screens/tabs/settings/SettingsSectionScreen';
import type {ScreenDefinitions} from '../routeTypes';

export type SettingsRoutes = {
  SettingsSection: {section: SettingsSectionName};
  EditTeam: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {
  SettingsSection: {component: SettingsSectionScreen},
  EditTeam: {component: EditTeamScreen, permission: 'manageTeam'},
};
