import type {DestinationErrorCode} from '../../../domain/destinations/contract';

export const destinations = {
  title: 'Destinations',
  kinds: {youtube: 'YouTube channel', facebook_page: 'Facebook Page'},
  empty: {
    title: 'No destinations yet.',
    message:
      'Games stream to a YouTube channel or a Facebook Page. Connect one, and share it if other broadcasters should use it too.',
    withoutPermission:
      'Broadcasters can connect a YouTube channel or a Facebook Page while streaming is turned on.',
  },
  sections: {
    own: 'Your destinations',
    others: 'From other members',
    add: 'Add a destination',
  },
  connectYouTube: 'Connect YouTube',
  connectYouTubeHint:
    'Sign in with Google. Fieldlight creates each stream for you.',
  finishInBrowser: 'Finish connecting in your browser, then come back.',
  addFacebookPage: 'Add Facebook Page',
  addFacebookPageHint: 'Uses Facebook Live Producer on another device.',
  connectedBy: 'Connected by {{name}}',
  statuses: {
    needsReconnect: 'Needs reconnecting',
    approved: 'Team approved',
    pending: 'Awaiting approval',
    personal: 'Not shared',
  },
  share: 'Share with the team',
  shareHint:
    'Other broadcasters can stream here once a coach or manager approves it.',
  shareHintForStaff: 'Other broadcasters can stream here too.',
  approve: 'Approved for the team',
  approveHint: 'Lets every broadcaster stream here.',
  reconnect: 'Reconnect',
  reconnectTitle: 'Sign in to Google again',
  reconnectHint: 'YouTube no longer accepts this connection.',
  withdrawal: {
    title: 'Stop team use of {{label}}?',
    message:
      "Other broadcasters won't be able to use it, and any stream they're sending to it ends now.",
    confirm: 'Stop team use',
  },
  disconnect: 'Disconnect',
  disconnectLabel: 'Disconnect {{label}}',
  editLabel: 'Edit {{label}}',
  disconnection: {
    title: 'Disconnect {{label}}?',
    message:
      'Fieldlight loses its access, and any stream to it ends now. Videos that are already there stay.',
    confirm: 'Disconnect',
    done: 'Disconnected',
  },
  facebookForm: {
    editTitle: 'Edit Facebook Page',
    introduction:
      'Open facebook.com/live/producer on a computer, choose your Page, then Streaming software. It shows the stream URL and key.',
    label: 'Page name',
    pageUrl: 'Page link',
    pageUrlPlaceholder: 'facebook.com/yourteam',
    pageUrlHint:
      "Families open the Page until someone adds the live video's link.",
    ingestUrl: 'Stream URL',
    streamKey: 'Stream key',
    streamKeyHint:
      'Save a persistent key, or leave this empty and paste a key before each game. A saved key is never shown again.',
    replaceKeyHint:
      'A saved key is never shown. Leave this empty to keep it, or paste a new one.',
    saved: 'Facebook Page saved',
    deletedTitle: 'This Page has been disconnected.',
    deletedMessage: 'You can add it again in Destinations.',
    backToDestinations: 'Back to Destinations',
  },
} as const;

export const destinationErrors: Record<DestinationErrorCode, string> = {
  destinationLimitReached:
    'A team can have up to {{limit}} destinations. Disconnect one first.',
  destinationNotShared:
    "Its owner isn't sharing this destination. Ask them to share it first.",
  invalidFacebookIngestUrl:
    'Use the server URL from Live Producer, like rtmps://live-api-s.facebook.com:443/rtmp/.',
  invalidFacebookPageUrl: "Enter your Page's link, like facebook.com/yourteam.",
  invalidStreamKey:
    'Paste only the stream key, without spaces or the server URL.',
};
