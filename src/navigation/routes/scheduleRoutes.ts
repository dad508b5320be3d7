import {AvailabilityGridScreen} from '../../screens/tabs/schedule/AvailabilityGridScreen';
import {EventDetailScreen} from '../../screens/tabs/schedule/EventDetailScreen';
import {EventFormScreen} from '../../screens/tabs/schedule/EventFormScreen';
import type {ScreenDefinitions} from '../routeTypes';

export type ScheduleRoutes = {
  EventDetail: {eventId: string};
  /** With `isDuplicate`, the form creates a new event from the details of `eventId`. */
  EventForm: {eventId?: string; isDuplicate?: boolean} | undefined;
  AvailabilityGrid: undefined;
};

export const scheduleScreens: ScreenDefinitions<ScheduleRoutes> = {
  EventDetail: {component: EventDetailScreen},
  EventForm: {component: EventFormScreen, permission: 'manageTeam'},
  AvailabilityGrid: {
    component: AvailabilityGridScreen,
    permission: 'manageTeam',
  },
};
