import type {TeamErrorCode} from '../../../domain/teams/contract';

export const teams = {
  membershipEnded: "You're no longer in {{teamName}}.",
  picker: {
    title: 'Your teams',
    emptyTitle: 'Create or join a team.',
    emptyMessage:
      'Coaches start a team here. Families join with the invite code from their coach.',
    create: 'Create a team',
    createHint: "You'll be its coach.",
    join: 'Join a team',
    joinHint: 'Use an invite code.',
    cardLabel: '{{teamName}}, {{details}}, {{role}}',
  },
  form: {
    editTitle: 'Edit team',
    create: 'Create',
    createLabel: 'Create team',
    name: 'Team name',
    namePreview: 'Your team',
    sport: 'Sport',
    season: 'Season',
    seasonPlaceholder: 'For example, Spring {{year}}',
    seasonEditHint:
      'The record and player totals carry on. To start from zero, create a new team.',
    color: 'Team colour',
    colorHint: 'On the crest, the scoreboard and the stream.',
    timeZone: 'Time zone',
    timeZoneHint: 'Event times are entered in this zone.',
    periods: 'Periods per game',
    periodsHint: 'Halves, quarters, innings or sets, before overtime.',
    decreasePeriods: 'Fewer periods',
    increasePeriods: 'More periods',
    saved: 'Team saved',
  },
  colors: {
    blue: 'Blue',
    navy: 'Navy',
    teal: 'Teal',
    green: 'Green',
    gold: 'Gold',
    orange: 'Orange',
    red: 'Red',
    maroon: 'Maroon',
    pink: 'Pink',
    purple: 'Purple',
  },
  timeZones: {
    search: 'Search for a city',
    deviceZone: 'This device',
    noMatch: 'No match. Try a large city that shares your time.',
  },
  join: {
    message:
      'Enter the 8-character invite code from your coach or another family.',
    code: 'Invite code',
    codePlaceholder: 'XXXX-XXXX',
    submit: 'Join team',
  },
  settings: {
    teamLabel: 'Team',
    personalLabel: 'Just for you',
    sections: {
      details: {
        title: 'Team details',
        subtitle: 'Name, colour, time zone and periods',
      },
      invite: {title: 'Invite families', subtitle: 'Share the invite code'},
      members: {
        title: 'Members and roles',
        subtitle: 'Coaches, managers and families',
      },
      features: {
        title: 'Features',
        subtitle: 'Chat, streaming and scorekeeping',
      },
      destinations: {
        title: 'Destinations',
        subtitle: 'YouTube channels and Facebook Pages',
      },
      notifications: {
        title: 'Notifications',
        subtitle: 'Choose what alerts you',
      },
      calendar: {
        title: 'Calendar',
        subtitle: 'See events in your calendar app',
      },
    },
    reports: {
      title: 'Reported messages',
      subtitle: 'Review what members flagged',
    },
    yourRole: 'Your role',
  },
  invite: {
    codeLabel: 'Invite code {{characters}}',
    share: 'Share invite',
    copy: 'Copy code',
    shareText:
      'Join {{teamName}} on Fieldlight with the invite code {{inviteCode}}.\n\nAlready have the app? Open {{inviteLink}}',
    stepsLabel: 'How families join',
    steps: {
      signUp: {
        title: 'They sign up',
        subtitle: 'Each parent or relative uses their own account.',
      },
      enterCode: {
        title: 'They enter this code',
        subtitle: 'Anyone who has it can join, so share it privately.',
      },
      pickPlayer: {
        title: 'They pick their player',
        subtitle: 'A coach or manager confirms with one tap.',
      },
    },
    regenerate: 'Get a new code',
    regenerateHint: 'If the code has reached the wrong people',
    regenerateTitle: 'Replace the invite code?',
    regenerateMessage:
      'The current code and its links stop working. Everyone who has already joined stays in the team.',
    regenerateConfirm: 'Replace code',
  },
  members: {
    search: 'Search members',
    noMatchTitle: 'No one by that name.',
    noMatchMessage: 'Check the spelling, or invite them to the team.',
    groups: {
      coach: 'Coaches · {{count}}',
      manager: 'Managers · {{count}}',
      family: 'Families · {{count}}',
    },
    ownName: '{{displayName}} (you)',
    familyOf: 'Family of {{playerNames}}',
    joined: 'Joined {{date}}',
    unreachable: 'No e-mail',
    unreachableSummary_one:
      "1 member can't be reached by e-mail until they verify their address.",
    unreachableSummary_other:
      "{{count}} members can't be reached by e-mail until they verify their address.",
    unreachableDetails:
      "Cancellations and changes won't reach this member by e-mail until they verify their address on their Account screen.",
    role: 'Role',
    roleDescriptions: {
      coach: 'Runs the team: events, roster, roles and settings.',
      manager:
        "Does all that a coach does, but can't delete the team or remove coaches.",
      family: 'Answers for their own players, chats and watches.',
    },
    coachRoleLocked: "Only a coach can change a coach's role.",
    flags: {
      isScorekeeper: {
        title: 'Scorekeeper',
        subtitle: 'Runs the live scoreboard',
      },
      isBroadcaster: {title: 'Broadcaster', subtitle: 'Streams games'},
    },
    ownRoleTitle: 'Change your own role?',
    ownRoleMessage: "You won't be able to change it back yourself.",
    ownRoleConfirm: 'Change role',
    remove: 'Remove from team',
    removeTitle: 'Remove {{displayName}}?',
    removeMessage:
      "They lose access at once and are unlinked from their players. The invite code changes, so they can't rejoin with it.",
    removed: '{{displayName}} was removed. The invite code has changed.',
  },
  features: {
    summary:
      'Turning a feature off hides it for everyone in the team. Messages, scores and replays are kept.',
    chat: {title: 'Team chat', subtitle: 'One thread for coaches and families'},
    scorekeeping: {
      title: 'Scorekeeping',
      subtitle: 'The live scoreboard and player actions',
    },
    streaming: {
      title: 'Streaming',
      subtitle: 'Live games on YouTube or Facebook',
    },
    overlay: {
      title: 'Score on the stream',
      subtitle: 'Draws the score and period into the video',
    },
    endStreamTitle: 'Turn streaming off?',
    endStreamMessage:
      'Nobody will be able to go live, and any stream in progress ends now.',
    endStreamConfirm: 'Turn off',
  },
  leave: {
    action: 'Leave team',
    title: 'Leave {{teamName}}?',
    message:
      "You'll be unlinked from your players, and your calendar link and any stream destinations of yours stop working. You'll need an invite code to come back.",
    confirm: 'Leave',
  },
  lastCoach: {
    subtitle: 'First make someone else a coach',
    title: "You're the only coach of {{teamName}}",
    message:
      'Every team needs a coach. Make someone else a coach in Members and roles, or delete the team.',
    chooseCoach: 'Choose a coach',
  },
  deletion: {
    action: 'Delete team',
    title: 'Delete {{teamName}}?',
    message:
      "Its schedule, roster, photos, chat and scores are erased for every member. Videos stay on YouTube or Facebook. This can't be undone.",
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    confirm: 'Delete for everyone',
  },
  checklist: {
    title: 'Get your team ready',
    progress: '{{doneCount}} of {{stepCount}} done',
    dismiss: 'Hide the checklist',
    addEvent: 'Add a game or practice',
    importSchedule: 'Import a schedule',
    doneLabel: '{{title}}, done',
    steps: {
      players: {
        title: 'Add your players',
        subtitle: 'Type them in or paste a list',
      },
      schedule: {
        title: 'Add the schedule',
        subtitle: 'Games and weekly practices',
      },
      families: {
        title: 'Invite the families',
        subtitle: 'Send them the invite code',
      },
    },
  },
} as const;

export const teamErrors: Record<TeamErrorCode, string> = {
  inviteCodeMalformed: 'An invite code has 8 letters and numbers.',
  inviteCodeUnknown:
    'No team has this code. Check it, or ask your coach for the latest one.',
  lastCoach:
    "You're the only coach of {{teamName}}. In Team settings, make someone else a coach or delete the team first.",
  memberLimitReached:
    'This team is full. A team can have up to {{limit}} members.',
  sportLocked: "The sport can't change once a game has been scored.",
};
