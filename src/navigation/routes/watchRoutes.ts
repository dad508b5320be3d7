import type {ScreenDefinitions} from '../routeTypes';

export type WatchRoutes = {
  VideoPlayer: {broadcastId: string} | {mediaItemIds: string[]};
  ReviewAndPublish: undefined;
};

export const watchScreens: ScreenDefinitions<WatchRoutes> = {};
