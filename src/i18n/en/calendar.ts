import type {CalendarErrorCode} from '../../../domain/calendar/contract';

export const calendar = {} as const;

export const calendarErrors: Record<CalendarErrorCode, string> = {};
