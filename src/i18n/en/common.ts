import type {CommonErrorCode} from '../../../domain/common/errors';

export const common = {
  appName: 'Fieldlight',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  copy: 'Copy',
  copied: 'Copied',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  moreOptions: 'More options',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  share: 'Share',
  tryAgain: 'Try again',
  switchTeam: '{{teamName}}, switch team',
  offlineBanner: "You're offline. Showing what's saved on this device.",
  tabs: {
    Schedule: 'Schedule',
    Roster: 'Roster',
    Chat: 'Chat',
    Watch: 'Watch',
    TeamSettings: 'Team settings',
  },
  tabWithUnread: '{{label}}, {{count}} unread',
  sports: {
    basketball: 'Basketball',
    soccer: 'Soccer',
    hockey: 'Hockey',
    baseball: 'Baseball',
    volleyball: 'Volleyball',
    other: 'Other',
  },
  roles: {coach: 'Coach', manager: 'Manager', family: 'Family'},
  availabilityStatuses: {going: 'Going', maybe: 'Maybe', cant_go: "Can't go"},
  platforms: {youtube: 'YouTube', facebook_page: 'Facebook'},
  loadError: {title: "We couldn't load this."},
  offlineState: {
    title: "You're offline.",
    message:
      "This isn't saved on your device yet. It loads when you're back online.",
  },
  notPermitted: {
    title: "This isn't available to you.",
    message: 'A coach or manager decides who can use it, in Team settings.',
  },
  unsavedChanges: {
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    keepEditing: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong.',
    message: 'Your team and any unsent messages are safe.',
    restart: 'Reload Fieldlight',
  },
  rejectedWrites: {
    banner_one: "1 change couldn't be sent.",
    banner_other: "{{count}} changes couldn't be sent.",
    review: 'Review',
    title: 'Not sent',
    kinds: {
      availability: 'Availability',
      message: 'Message',
      photo: 'Player photo',
    },
  },
} as const;

export const validation = {
  required: 'Fill this in.',
  tooShort: 'Use at least {{minimum}} characters.',
  tooLong: 'Use {{maximum}} characters or fewer.',
  tooSmall: 'Enter {{minimum}} or more.',
  tooBig: 'Enter {{maximum}} or less.',
  tooFew: 'Choose at least {{minimum}}.',
  tooMany: 'The most you can have is {{maximum}}.',
  email: 'Enter an e-mail address like name@example.com.',
  wholeNumber: 'Enter a whole number.',
  invalid: "That doesn't look right. Check it and try again.",
} as const;

export const commonErrors: Record<CommonErrorCode, string> = {
  offline: 'Internet connection required.',
  unauthenticated: 'Your sign-in has expired. Sign in again to continue.',
  notMember: "You're no longer a member of this team.",
  notPermitted: "You don't have permission to do that. Ask a coach or manager.",
  featureDisabled: 'A coach or manager has turned this off for the team.',
  notFound: 'That has been deleted.',
  invalidRequest: "Something you entered isn't valid. Check it and try again.",
  rateLimited: 'Too many tries. Wait a little, then try again.',
  queueFull:
    '{{limit}} changes are already waiting to be sent. Get back online before adding more.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',
};
