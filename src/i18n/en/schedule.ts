import type {ScheduleErrorCode} from '../../../domain/schedule/contract';

export const schedule = {
  time: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    allDay: 'All day',
    timeToBeDecided: 'Time TBD',
    dayAndTime: '{{day}}, {{time}}',
    range: '{{start}} – {{end}}',
    withTeamTime: '{{localTime}} ({{teamTime}} team time)',
    teamPeriod: 'Team time: {{period}}',
  },
} as const;

export const scheduleErrors: Record<ScheduleErrorCode, string> = {
  endNotAfterStart: 'The end must be after the start.',
  eventLimitReached:
    'A team can have up to {{limit}} events. Delete some old ones first.',
  seriesEmpty:
    'No event falls on these days. Choose another day or a later date.',
  seriesTooLong:
    'A series can have up to {{limit}} events. Choose an earlier date.',
  scoredGameFieldLocked: "This can't change once the game has been scored.",
};
