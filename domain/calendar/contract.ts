import {createTeamRequestSchema} from '../common/callable';

export const calendarRequestSchemas = {
  getCalendarLink: createTeamRequestSchema({}),
  resetCalendarLink: createTeamRequestSchema({}),
};

export interface CalendarResponses {
  getCalendarLink: {url: string};
  resetCalendarLink: {url: string};
}
