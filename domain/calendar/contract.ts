export const calendarRequestSchemas = {};

export interface CalendarResponses {}

export type CalendarErrorCode = never;
