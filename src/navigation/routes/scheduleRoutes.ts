import type {ScreenDefinitions} from '../routeTypes';

export type ScheduleRoutes = {
  EventDetail: {eventId: string};
  EventForm: {eventId?: string} | undefined;
};

export const scheduleScreens: ScreenDefinitions<ScheduleRoutes> = {};
