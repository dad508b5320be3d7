import type {ScheduleErrorCode} from '../../../domain/schedule/contract';

export const schedule = {
  lists: {label: 'Events', upcoming: 'Upcoming', past: 'Past'},
  event: 'Event',
  newEvent: 'New event',
  addEvent: 'Add an event',
  importSchedule: 'Import a schedule',
  offline: "You're offline. Answers send when you're back.",
  nextUp: 'Next up',
  statuses: {live: 'Live', final: 'Final', cancelled: 'Cancelled'},
  result: '{{teamScore}} to {{opponentScore}}',
  types: {game: 'Game', practice: 'Practice', other: 'Other'},
  venues: {home: 'Home', away: 'Away', neutral: 'Neutral'},
  sections: {
    thisWeek: 'This week',
    nextWeek: 'Next week',
    laterThisMonth: 'Later this month',
    month: '{{month}}',
  },
  empty: {
    title: 'No events yet.',
    noUpcomingTitle: 'Nothing coming up.',
    noUpcomingMessage: 'Every result and earlier event is still here.',
    showPast: 'See past events',
    staffMessage:
      'Add a game or practice, or bring in the whole season from your league.',
    familyMessage:
      'Games and practices show up here as soon as a coach adds them.',
    listHints: {
      upcoming: 'Events are listed here by date.',
      past: 'The latest event comes first.',
    },
    pastTitle: 'No past events.',
    pastMessage:
      'Results and earlier practices collect here as the season goes on.',
  },
  menu: {
    importHint: "From a spreadsheet or your league's calendar",
    gridHint: 'Every player and event at a glance',
    calendarHint: 'See the season in your own calendar app',
  },
  detail: {
    teamEvent: 'Team event',
    directions: 'Directions',
    directionsTo: 'Directions to {{location}}',
    weeklySeries: 'Repeats weekly',
    cancelledBanner: 'This event is cancelled.',
    deletedTitle: 'This event was deleted.',
    deletedMessage: 'A coach or manager took it off the schedule.',
    backToSchedule: 'Back to Schedule',
  },
  actions: {
    menu: 'Event options',
    edit: 'Edit event',
    duplicate: 'Duplicate',
    cancelEvent: {
      label: 'Cancel event',
      question: 'Cancel this event?',
      scopes: {
        single: 'Cancel this event',
        following: 'Cancel this and following',
      },
      message:
        'Cancelled events stay on the schedule, struck through, and the team is told. You can restore them later.',
      confirm: 'Cancel event',
      dismiss: 'Keep it',
      done: {single: 'Event cancelled', following: 'Events cancelled'},
    },
    restoreEvent: {
      label: 'Restore event',
      question: 'Restore this event?',
      scopes: {
        single: 'Restore this event',
        following: 'Restore this and following',
      },
      message:
        "The team is told that it's back on, and earlier answers count again.",
      confirm: 'Restore',
      dismiss: 'Not now',
      done: {single: 'Event restored', following: 'Events restored'},
    },
    deleteEvent: {
      label: 'Delete event',
      question: 'Delete this event?',
      scopes: {
        single: 'Delete this event',
        following: 'Delete this and following',
      },
      message:
        "Answers, scores, replays and highlights are deleted too. This can't be undone.",
      confirm: 'Delete',
      dismiss: 'Keep it',
      done: {single: 'Event deleted', following: 'Events deleted'},
    },
  },
  scope: {
    explanation: 'This event is part of a weekly series.',
    single: 'This event',
    following: 'This and following',
  },
  form: {
    scope: 'Apply changes to',
    type: 'Type',
    title: 'Title',
    titlePlaceholders: {
      game: 'Filled in from the opponent',
      practice: 'Practice',
      other: 'Team photos, picnic…',
    },
    opponent: 'Opponent',
    opponentPlaceholder: 'Who are you playing?',
    venue: 'Home or away',
    timing: 'When',
    timed: 'Set time',
    start: {label: 'Start', date: 'Start date', time: 'Start time'},
    end: {label: 'End', date: 'End date', time: 'End time'},
    timeZoneHint: "Enter times in the team's time zone, {{timeZone}}.",
    repeat: 'Repeat weekly',
    weekdays: 'Repeat on',
    untilDate: 'Until',
    occurrenceCount_one: 'Adds 1 event, on {{firstDay}}.',
    occurrenceCount_other: 'Adds {{count}} events, starting {{firstDay}}.',
    location: 'Location',
    locationPlaceholder: 'Field name or address',
    arrival: 'Arrive early',
    noArrival: 'No',
    arrivalMinutes: '{{minutes}} min',
    uniform: 'Uniform',
    uniformPlaceholder: 'Which kit to wear',
    notes: 'Notes',
    notesPlaceholder: 'What to bring, where to park…',
    useSuggestion: 'Use {{suggestion}}',
    hasErrors: 'Not saved. Check the marked field.',
    saved: 'Event saved',
    seriesSaved: 'Events saved',
  },
  time: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    arriveBy: 'Arrive by {{time}}',
    untilDay: 'Until {{day}}',
    allDay: 'All day',
    timeToBeDecided: 'Time TBD',
    dayAndTime: '{{day}}, {{time}}',
    weekdayAndTime: '{{weekday}} {{time}}',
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
