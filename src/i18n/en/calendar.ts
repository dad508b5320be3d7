export const calendar = {
  subscribe: 'Add to my calendar',
  title: 'The season in your calendar',
  message:
    'Subscribe once. New, moved and cancelled events follow whenever your calendar app refreshes, which can take a few hours.',
  appleCalendar: 'Apple Calendar',
  googleCalendar: 'Google Calendar',
  copyLink: 'Copy link',
  copyLinkHint: 'For Outlook and other calendar apps',
  privacy:
    'The link is yours alone, so keep it private. It shows titles, times and places, but no player names, answers or notes, and it stops working if you leave the team.',
  reset: {
    label: 'Reset my link',
    hint: 'If it reached someone outside your family',
    title: 'Reset your calendar link?',
    message:
      "Calendars that use the old link stop updating. You'll need to subscribe again.",
    confirm: 'Reset link',
    done: 'Your old link no longer works.',
  },
} as const;
