import type {ScreenDefinitions} from '../routeTypes';

export type RosterRoutes = {
  PlayerProfile: {playerId: string};
  PlayerForm: {playerId?: string} | undefined;
  Import: {importType: 'schedule' | 'roster'};
};

export const rosterScreens: ScreenDefinitions<RosterRoutes> = {};
