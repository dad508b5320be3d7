import {DestinationsScreen} from '../../screens/tabs/streaming/DestinationsScreen';
import {FacebookPageFormScreen} from '../../screens/tabs/streaming/FacebookPageFormScreen';
import {GoLiveScreen} from '../../screens/tabs/streaming/GoLiveScreen';
import type {ScreenDefinitions} from '../routeTypes';

export type StreamingRoutes = {
  GoLive: {eventId: string};
  Destinations: undefined;
  FacebookPageForm: {destinationId: string} | undefined;
};

export const streamingScreens: ScreenDefinitions<StreamingRoutes> = {
  GoLive: {
    component: GoLiveScreen,
    permission: 'broadcast',
    // One landscape direction, because the camera-only publisher cannot follow a rotation.
    options: {orientation: 'landscape_right'},
  },
  Destinations: {
    component: DestinationsScreen,
    permission: 'connectDestination',
  },
  FacebookPageForm: {
    component: FacebookPageFormScreen,
    permission: 'connectDestination',
  },
};
