import {ImportScreen} from '../../screens/tabs/import/ImportScreen';
import {PlayerFormScreen} from '../../screens/tabs/roster/PlayerFormScreen';
import {PlayerProfileScreen} from '../../screens/tabs/roster/PlayerProfileScreen';
import type {ScreenDefinitions} from '../routeTypes';

export type RosterRoutes = {
  PlayerProfile: {playerId: string};
  PlayerForm: {playerId?: string} | undefined;
  Import: {importType: 'schedule' | 'roster'};
};

export const rosterScreens: ScreenDefinitions<RosterRoutes> = {
  PlayerProfile: {component: PlayerProfileScreen},
  PlayerForm: {component: PlayerFormScreen},
  Import: {component: ImportScreen, permission: 'manageTeam'},
};
