import type {AvailabilityErrorCode} from '../../../domain/availability/contract';

export const availability = {
  title: 'Availability',
  noReply: 'No reply',
  forName: 'Availability for {{name}}',
  namedAnswer: '{{name}}: {{answer}}',
  total: '{{answer}}: {{total}}',
  chipLabel: '{{answers}}. Answer for {{start}}',
  groupByAnswer: 'Group by answer',
  sortByNumber: 'Sort by number',
  locked: 'Answers are closed.',
  missingOffline: "The team's answers load when you're back online.",
  noPlayers: 'Answers show here once the roster has players.',
  note: {
    label: 'Note',
    title: 'Note for {{name}}',
    placeholder: 'Running late, needs a ride…',
    hint: 'The whole team can see it.',
    save: 'Save note',
  },
  remind: {
    label: 'Remind',
    sent_one: 'Reminder sent to 1 family member.',
    sent_other: 'Reminder sent to {{count}} family members.',
    noRecipients:
      'Nobody to remind. The players without a reply have no family linked yet.',
  },
  grid: {
    title: 'Availability grid',
    earlier: 'Earlier events',
    later: 'Later events',
    player: 'Player',
    goingCount: '{{count}} going',
    emptyTitle: 'Nothing to show yet.',
    emptyMessage:
      'The grid fills in once the team has players and upcoming events.',
  },
} as const;

export const availabilityErrors: Record<AvailabilityErrorCode, string> = {
  availabilityLocked: 'This event is over or cancelled, so answers are closed.',
};
