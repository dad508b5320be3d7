import type {ChatErrorCode} from '../../../domain/chat/contract';

export const chat = {
  offlineBanner: "You're offline. Messages send when you're back.",
  empty: {
    title: 'No messages yet.',
    message:
      'Say hello, offer a ride or share an update. Everyone on the team sees it.',
  },
  composer: {
    label: 'Message',
    placeholder: 'Message the team',
    send: 'Send',
    characterCount: '{{length}} / {{maximum}}',
  },
  thread: {
    today: 'Today',
    yesterday: 'Yesterday',
    loadEarlier: 'Show earlier messages',
    earlierOffline: "Earlier messages load when you're back online.",
    scrollToLatest: 'Go to the latest message',
    deleted: 'Message deleted',
    formerMember: 'Former member',
    unknownMember: 'Team member',
    you: 'You',
    messageLabel: '{{author}}, {{time}}: {{body}}',
    optionsHint: 'Shows the options for this message',
  },
  status: {pending: 'Pending', sent: 'Sent', rejected: 'Not sent. {{reason}}'},
  actions: {
    ownTitle: 'Your message',
    copy: 'Copy text',
    openLink: 'Open {{link}}',
    pin: 'Pin as announcement',
    delete: 'Delete message',
    remove: 'Remove message',
    report: 'Report message',
    block: 'Block {{name}}',
  },
  menu: {
    title: 'Chat',
    mute: 'Mute chat',
    unmute: 'Unmute chat',
    muted: 'Chat is muted.',
    unmuted: "You'll be notified of new messages.",
  },
  deletion: {
    deleteTitle: 'Delete this message?',
    removeTitle: 'Remove this message?',
    message: "Its text is erased for everyone. This can't be undone.",
  },
  report: {
    title: "What's wrong with this message?",
    subtitle: 'Only coaches and managers see your report.',
    reasons: {
      inappropriate: 'Inappropriate or offensive',
      bullying: 'Bullying or harassment',
      spam: 'Spam or advertising',
      other: 'Something else',
    },
    sent: 'Reported. A coach or manager will review it.',
  },
  reports: {
    title: 'Reported messages',
    count_one: '1 reported message',
    count_other: '{{count}} reported messages',
    review: 'Review',
    reportedBy: 'Reported by {{name}}',
    alreadyDeleted: 'This message has already been deleted.',
    keep: 'Keep',
    dismiss: 'Dismiss',
    emptyTitle: 'Nothing to review.',
    emptyMessage:
      'When a member reports a message, it shows up here for coaches and managers.',
  },
  blocking: {
    title: 'Blocked members',
    confirmTitle: 'Block {{name}}?',
    confirmMessage:
      "You won't see their messages in this team, and they won't be told. You can unblock them from the chat's menu.",
    confirm: 'Block',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{name}}',
    empty:
      "You haven't blocked anyone. To block a member, tap one of their messages.",
  },
  announcement: {
    title: 'Announcement',
    pinnedBy: 'Pinned by {{name}}',
    create: 'Announce',
    unpin: 'Unpin',
    unpinTitle: 'Unpin this announcement?',
    unpinMessage: 'It disappears from the chat for everyone.',
    empty:
      'Nothing is pinned. News from a coach or manager stays here until it is replaced.',
    formTitle: 'New announcement',
    label: 'What should everyone know?',
    placeholder: 'Team photos are on Sunday. Wear the blue kit.',
    submit: 'Pin and notify the team',
    submitted: 'Announcement pinned.',
    pinnedTitle: 'Stays pinned in Chat',
    pinnedSubtitle: 'Until you unpin or replace it.',
    replacesSubtitle: 'It replaces the announcement that is pinned now.',
    deliveryTitle: 'Goes out by notification and e-mail',
    deliverySubtitle: 'It also reaches families whose app is closed.',
    unreachable_one:
      "1 member hasn't verified their address and won't get the e-mail.",
    unreachable_other:
      "{{count}} members haven't verified their address and won't get the e-mail.",
  },
  members: {
    title_one: '1 member',
    title_other: '{{count}} members',
    showAll: 'Show all members',
  },
} as const;

export const chatErrors: Record<ChatErrorCode, string> = {};
