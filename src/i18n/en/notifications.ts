export const notifications = {
  alerts: {
    eventAdded_one: 'New: {{title}}, {{details}}',
    eventAdded_other:
      '{{count}} events added, starting with {{title}}, {{details}}',
    eventMoved_one: '{{title}} moved from {{previous}} to {{current}}',
    eventMoved_other:
      '{{count}} events moved, starting with {{title}}: from {{previous}} to {{current}}',
    eventCancelled_one: 'Cancelled: {{title}}, {{details}}',
    eventCancelled_other:
      '{{count}} events cancelled, starting with {{title}}, {{details}}',
    eventRestored_one: 'Back on: {{title}}, {{details}}',
    eventRestored_other:
      '{{count}} events are back on, starting with {{title}}, {{details}}',
    alsoMoved_one: '1 other event moved',
    alsoMoved_other: '{{count}} other events moved',
    alsoAdded_one: '1 event added',
    alsoAdded_other: '{{count}} events added',
    replyNeeded:
      "Reply needed: {{title}}, {{details}}. Going, Maybe or Can't go?",
    announcement: 'Announcement: {{body}}',
    chat: '{{author}}: {{body}}',
    memberJoined: '{{name}} joined the team.',
    liveNow: 'Live now: {{title}}. Tap to watch.',
    finalScore: 'Final: {{outcome}} {{teamScore}}–{{opponentScore}}, {{title}}',
    replayPublished: 'New replay: {{title}}',
    noLocation: 'no set location',
  },
  reminders: {
    eventReminder: "{{title}}: open Fieldlight for today's details.",
    replyNeeded: '{{title}}: have you replied? Open Fieldlight to answer.',
  },
  kinds: {
    eventAdded: 'New events',
    eventMoved: 'Moved events',
    eventCancelled: 'Cancellations',
    eventRestored: 'Back on',
    eventReminder: 'Event reminders',
    replyNeeded: 'Reply needed',
    chat: 'Chat messages',
    announcement: 'Announcements',
    memberJoined: 'New members',
    liveNow: 'Live now',
    finalScore: 'Final scores',
    replayPublished: 'New replays',
  },
  descriptions: {
    eventAdded: 'One for a whole series or import',
    eventMoved: 'A new time or location',
    eventCancelled: 'An event is called off',
    eventRestored: 'A cancellation is undone',
    eventReminder: 'Two hours before you need to be there',
    replyNeeded: "You haven't answered yet",
    chat: 'Someone writes to the team',
    announcement: 'Pinned in Chat',
    memberJoined: 'Someone joins the team',
    liveNow: 'A stream starts',
    finalScore: 'A game ends',
    replayPublished: 'A game is ready to watch again',
  },
  settings: {
    groups: {schedule: 'Schedule', team: 'Team', gameDay: 'Game day'},
    emailPolicies: {always: 'Always e-mailed', unlessMuted: 'Also by e-mail'},
    scope:
      'These choices are for {{teamName}}, on all your devices. Moves and cancellations are e-mailed even when their switch is off.',
    delivery:
      'Reminders and e-mails reach you while Fieldlight is closed. Other notifications arrive while it is running, or the next time you open it.',
    unverified:
      'Verify your e-mail address to hear of changes while Fieldlight is closed.',
    verify: 'Verify',
  },
  permission: {
    title: "Don't miss a change",
    message:
      'Get a reminder before each event, and hear when one moves or is cancelled.',
    chatOffer: 'Get notified of new messages.',
    turnOn: 'Turn on notifications',
    turnOnShort: 'Turn on',
    notNow: 'Not now',
    off: 'Notifications are off on this device.',
    openSettings: 'Open settings',
  },
} as const;
