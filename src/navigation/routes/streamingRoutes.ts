import type {ScreenDefinitions} from '../routeTypes';

export type StreamingRoutes = {
  GoLive: {eventId: string};
  Destinations: undefined;
};

export const streamingScreens: ScreenDefinitions<StreamingRoutes> = {};
