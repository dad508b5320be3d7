import type {ScheduleErrorCode} from '../../../domain/schedule/contract';

export const schedule = {} as const;

export const scheduleErrors: Record<ScheduleErrorCode, string> = {
  endNotAfterStart: 'The end must be after the start.',
  eventLimitReached:
    'A team can have up to {{limit}} events. Delete some old ones first.',
};
