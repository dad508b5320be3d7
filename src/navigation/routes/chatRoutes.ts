import type {ScreenDefinitions} from '../routeTypes';

export type ChatRoutes = {MessageReports: undefined};

export const chatScreens: ScreenDefinitions<ChatRoutes> = {};
