export const scheduleRequestSchemas = {};

export interface ScheduleResponses {}

export type ScheduleErrorCode = 'endNotAfterStart' | 'eventLimitReached';
