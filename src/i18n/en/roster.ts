import type {RosterErrorCode} from '../../../domain/roster/contract';

export const roster = {
  player: 'Player',
  addPlayer: 'Add a player',
  importRoster: 'Import a roster',
  numberLabel: 'Number {{number}}',
  yourPlayer: 'Your player',
  noFamily: 'No family linked',
  playerCount_one: '1 player',
  playerCount_other: '{{count}} players',
  search: {
    label: 'Search players',
    placeholder: 'Name, number or position',
    clear: 'Clear search',
    noMatchTitle: 'No players found.',
    noMatchMessage: 'Check the spelling, or try a jersey number.',
  },
  empty: {
    title: 'No players yet.',
    staffMessage:
      'Add them one by one, or bring in the whole list from a spreadsheet.',
    familyMessage: 'They appear here as soon as a coach or manager adds them.',
  },
  removed: {
    title: 'This player has been removed.',
    message: 'A coach or manager took them off the roster.',
  },
  fields: {
    firstName: 'First name',
    lastName: 'Last name',
    number: 'Jersey number',
    position: 'Position',
    notSet: 'Not set',
    optional: 'Optional',
  },
  profile: {title: 'Player profile', edit: 'Edit player'},
  form: {
    newTitle: 'New player',
    numberHint: 'From 0 to 99, once in the team.',
    saveAndAddAnother: 'Save and add another',
    added: '{{name}} is on the roster.',
  },
  remove: {
    action: 'Remove player',
    title: 'Remove {{name}}?',
    message:
      "Their photo, availability, season totals and highlights are deleted too. This can't be undone.",
    done: '{{name}} has been removed.',
  },
  photo: {
    title: 'Player photo',
    description: 'Photo of {{name}}',
    privacy: 'Only your team can see it.',
    add: 'Add photo',
    change: 'Change photo',
    take: 'Take a photo',
    choose: 'Choose from library',
    remove: 'Remove photo',
    uploading: 'Uploading photo',
    waiting: "Uploads when you're online",
  },
  filming: {
    section: 'Privacy',
    title: "Don't film",
    description:
      'Broadcasters are told before they go live, and no highlights are made of {{name}}.',
    confirmTitle: "Don't film {{name}}?",
    confirmMessage:
      'Highlights of {{name}} are taken off Watch. Whole-game replays stay until a coach or manager unpublishes them.',
  },
  family: {
    section: 'Family',
    you: '{{name}} (you)',
    emptyMessage:
      'Linked family members answer for {{name}} and keep this profile up to date.',
    link: 'Link a family member',
    linkSubtitle: 'They can answer for {{name}} and edit this profile.',
    linked: '{{memberName}} is linked to {{playerName}}.',
    searchMembers: 'Search members',
    noMembers:
      'Nobody to link. Families appear here once they join with the invite code.',
    unlink: 'Unlink',
    unlinkMember: 'Unlink {{name}}',
    unlinkTitle: 'Unlink {{memberName}} from {{playerName}}?',
    unlinkMessage: 'Only a coach or manager can link them again.',
    request: 'This is my player',
    requestHint: 'A coach or manager confirms it.',
  },
  linkRequests: {
    promptTitle: 'Which player is yours?',
    promptMessage:
      "Pick your player to say whether they're coming. A coach or manager confirms it.",
    pick: 'Pick your player',
    pickAnother: 'Pick another player',
    sent: 'Request sent to your coaches.',
    waiting: 'Waiting for a coach or manager to confirm',
    dismiss: 'Not now',
    withdrawLabel: 'Withdraw the request for {{name}}',
    reviewTitle_one: '1 request to confirm',
    reviewTitle_other: '{{count}} requests to confirm',
    claim: 'Family of {{name}}?',
    confirmLabel: 'Confirm {{memberName}} as family of {{playerName}}',
    declineLabel: 'Decline {{memberName}} as family of {{playerName}}',
    showAll: 'Show all',
  },
  choosePerson: 'Choose {{name}}',
  noPersonMatch: 'No one by that name.',
  moreResults: '{{count}} more. Search to narrow the list.',
} as const;

export const rosterErrors: Record<RosterErrorCode, string> = {
  jerseyNumberTaken: 'Another player already has this number.',
  playerLimitReached: 'A team can have up to {{limit}} players.',
  linkRequestLimitReached:
    'You can have up to {{limit}} requests waiting. Withdraw one first.',
  selfLinkRefused:
    'Another coach or manager has to confirm your own player. Tap “This is my player” to ask.',
  photoUnsupported: "That picture can't be used. Choose another photo.",
  photoCameraDenied:
    "Fieldlight can't use the camera. Allow it in your device's settings, or choose a photo from your library.",
  photoCameraUnavailable:
    'This device has no camera. Choose a photo from your library.',
};
