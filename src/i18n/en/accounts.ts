import type {AccountErrorCode} from '../../../domain/accounts/contract';

export const accounts = {
  tagline: "Your team's season, on and off the field.",
  continue: 'Continue',
  notNow: 'Not now',
  fields: {
    email: 'E-mail address',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{minimum}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    displayName: 'Your name',
    displayNameHint: "Your own name, not your player's. Your teams see it.",
  },
  introduction: {
    skip: 'Skip',
    next: 'Next',
    finish: 'Get started',
    progress: 'Step {{stepNumber}} of {{stepCount}}',
    season: {
      title: "Know who's coming",
      message:
        'Every game and practice in one schedule. Families answer with one tap, even without a signal.',
    },
    chat: {
      title: 'Keep everyone in the loop',
      message:
        'One private chat for the team, and an alert when a game moves or is cancelled.',
    },
    gameDay: {
      title: 'Never miss a game',
      message:
        "Stream live with the score on screen, then relive every player's highlights.",
    },
  },
  illustrations: {
    teamName: 'Bay Comets',
    opponentName: 'Pine Valley',
    period: '2nd half',
    highlight: 'Goal · #9 Nia',
    highlightDetails: 'Highlight · 0:25',
    eventTitle: 'vs Pine Valley',
    eventDetails: 'Saturday · Harbor Park',
    playerNames: {
      going: 'Nia Walker',
      maybe: 'Theo Park',
      cant_go: 'Luca Romano',
    },
    coachName: 'Coach Kim',
    coachMessage: "We've moved to Field 2. Blue kit today!",
    parentName: 'Jo Walker',
    parentMessage: 'Can anyone give Nia a ride?',
    reply: 'We can. See you at nine!',
  },
  signIn: {
    modeLabel: 'Sign in or sign up',
    modes: {signIn: 'Sign in', signUp: 'Sign up'},
    submit: {signIn: 'Sign in', signUp: 'Create account'},
    useCode: 'E-mail me a code instead',
    forgotPassword: 'Forgot password?',
    invited: "You've been invited to a team. Sign in or sign up to join it.",
  },
  forgotPassword: {
    title: 'Reset your password',
    message: "We'll e-mail you a code. Enter it, then choose a new password.",
  },
  code: {
    send: 'E-mail me a code',
    title: 'Check your e-mail',
    message:
      'Enter the six-digit code we sent to {{email}}. It works for {{minutes}} minutes.',
    label: 'Six-digit code',
    spamHint: "Can't find it? Look in your spam folder.",
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{duration}}',
    resent: 'We sent a new code.',
  },
  name: {
    promptTitle: "What's your name?",
    promptMessage: 'Coaches and families will know you by it.',
    editTitle: 'Change your name',
    editMessage: 'It changes in all of your teams.',
    saved: 'Name saved',
  },
  password: {
    chooseTitle: 'Choose a new password',
    reasons: {
      forgotten: "You'll use it the next time you sign in.",
      removed:
        "This address hadn't been verified, so we removed its old password and signed out other devices. Set a new one, or keep signing in by code.",
    },
    changeTitle: 'Change your password',
    changeMessage:
      "Confirm it's you with your current password, or with a code if you don't have one.",
    save: 'Save password',
    saved: 'Password saved',
  },
  verification: {
    title: 'Verify your e-mail',
    reason: 'Get cancellations and changes even when the app is closed.',
    verify: 'Verify e-mail',
    dismiss: 'Verify later',
    verified: 'Verified',
    notVerified: 'Not verified',
    done: 'E-mail address verified',
  },
  account: {
    title: 'Account',
    profileLabel: 'Profile',
    helpLabel: 'Privacy and help',
    name: 'Name',
    passwordSubtitle: 'Set or change your password',
    privacySubtitle: 'What we keep and who sees it',
    support: 'Contact support',
  },
  signOut: {
    action: 'Sign out',
    subtitle: 'Remove your teams from this device',
    title: 'Sign out of Fieldlight?',
    message:
      'Your teams, photos and reminders are removed from this device. They come back when you sign in again.',
    unsent_one:
      "1 change hasn't been sent yet. If you sign out now, it will be lost.",
    unsent_other:
      "{{count}} changes haven't been sent yet. If you sign out now, they will be lost.",
    confirmUnsent: 'Sign out anyway',
  },
  deletion: {
    action: 'Delete account',
    subtitle: 'Erase your personal data for good',
    lastCoachSubtitle: 'First hand over or delete {{teamName}}',
    lastCoachMessage:
      'Every team needs a coach. In its Team settings, make someone else a coach or delete the team.',
    openTeam: 'Open team',
    title: 'Delete your account?',
    message:
      "You leave all of your teams, and your name, e-mail address and messages are erased. Players stay on their rosters. This can't be undone.",
    confirm: 'Delete my account',
    progress: 'Deleting your account…',
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your team is private.',
    summary:
      "Fieldlight holds children's names, photos and schedules. It shows no ads, and it never sells your data.",
    sections: {
      storage: {
        title: 'What we keep',
        body: 'Your name and e-mail address, and what your team adds: players, photos, events, availability, messages and scores. It is stored with Google Firebase.',
      },
      visibility: {
        title: 'Who can see it',
        body: 'Only members of your team. They see your name and role, and never your e-mail address. Anyone with the invite code can join, so share it with care.',
      },
      video: {
        title: 'Live video',
        body: 'Streams and replays are on YouTube or Facebook, where anyone with the link may be able to watch. Turn on "Don\'t film" in your player\'s profile to tell broadcasters and leave that player out of highlights.',
      },
      device: {
        title: 'On this device',
        body: 'A copy of your teams is kept so that the app works offline. Signing out removes it. Crash reports hold no names, addresses or messages.',
      },
      deletion: {
        title: 'Deleting your data',
        body: "Delete your account on the Account screen to erase your name, address and messages. A coach or manager can remove a player, and a coach can delete the whole team. Videos stay on YouTube or Facebook until the channel's owner deletes them.",
      },
    },
  },
} as const;

export const accountErrors: Record<AccountErrorCode, string> = {
  accountDisabled:
    'This account has been turned off. Contact support for help.',
  codeExpired: 'That code has expired. Ask for a new one.',
  codeIncorrect: "That code isn't right. Check your latest e-mail.",
  codesLocked:
    'Too many wrong codes. Use your password, or try again in 24 hours.',
  credentialsIncorrect: "That e-mail and password don't match.",
  displayNameRequired: 'Add your name on the Account screen first.',
  emailTaken:
    'This address already has an account. Sign in, or ask for a code by e-mail.',
  mailAddressRejected:
    "We can't send e-mail to this address. Check its spelling.",
  mailUnavailable: "We couldn't send the e-mail. Try again in a few minutes.",
  passwordWeak: 'Choose a password that is harder to guess.',
};
