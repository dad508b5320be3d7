import type {BroadcastErrorCode} from '../../../domain/broadcasts/contract';

export const broadcasts = {
  title: 'Go live',
  cameraPreview: 'Camera preview',
  streamingTo: 'Streaming to {{label}}',
  backToSchedule: 'Back to Schedule',
  unavailable: {
    deletedTitle: 'This game has been deleted.',
    cancelledTitle: 'This game is cancelled.',
    message: "It can't be streamed. Choose another game in the schedule.",
    noPublisherTitle: "This version of the app can't stream.",
    noPublisherMessage: 'Update Fieldlight, or go live from another device.',
  },
  alreadyLive: {
    message:
      'This game is being streamed from another device. A game has one stream at a time.',
    watch: 'Watch the stream',
    takeOver: 'That stream stopped? Take over',
  },
  permissions: {
    camera: 'Allow camera access to go live.',
    microphone: 'Allow microphone access to go live.',
    both: 'Allow camera and microphone access to go live.',
    message:
      'Fieldlight films the game with your camera and records its sound with your microphone, and only on this screen.',
    openSettings: 'Open settings',
  },
  setup: {
    destination: 'Destination',
    manageDestinations: 'Manage destinations',
    manage: 'Manage',
    ownDestination: 'Yours',
    teamDestination: 'Team',
    noDestinationTitle: 'Connect a destination to go live.',
    noDestinationMessage:
      'Use your own YouTube channel or Facebook Page, or one that is approved for the team.',
    connectDestination: 'Connect a destination',
    title: 'Title',
    facebookInstruction:
      'Set up and publish this broadcast in Facebook Live Producer on another device, then paste the stream key here.',
    streamKey: 'Stream key',
    streamKeyRequired: 'Paste the stream key to start.',
    useSavedKey: 'Use saved key',
    useSavedKeyHint: 'The key that was saved on this device.',
    privacy: 'Who can watch',
    privacyStatuses: {
      unlisted: 'Unlisted',
      public: 'Public',
      private: 'Private',
    },
    privacyHints: {
      unlisted: 'The team, and anyone who is sent the link.',
      public: 'Anyone can find this stream on YouTube.',
      private: "Only the channel's owner. Families can't watch in Fieldlight.",
    },
    madeForKids: 'Made for kids',
    madeForKidsHint: 'Turn on if children are its main audience.',
    quality: 'Quality',
    dataUse: 'Uses up to {{gigabytes}} GB of data an hour.',
    showScore: 'Score in the video',
    showScoreHint: 'Viewers see it on YouTube and Facebook too.',
    scoreOffForTeam: 'Turned off in Team settings.',
    scoreUnsupported: "This version of the app can't draw it.",
    doNotFilm_one:
      "Don't film {{players}}. Their family asked to keep them off camera.",
    doNotFilm_other:
      "Don't film {{players}}. Their families asked to keep them off camera.",
    start: 'Start',
    nextSteps: {
      alreadyLive:
        'If the other device has stopped, try again in a minute, or ask a coach or manager to end its stream.',
      liveStreamingNotEnabled:
        'Turn it on at youtube.com/features. That can take 24 hours, so choose another destination for now.',
    },
  },
  status: {
    onAir: 'ON AIR · {{elapsed}}',
    offAir: 'OFF AIR',
    connecting: 'Connecting…',
    connectingMessage: 'Setting up your stream on {{platform}}.',
    reconnecting: 'Reconnecting…',
    countdown_one: 'Viewers keep the same link. Trying for 1 more second.',
    countdown_other:
      'Viewers keep the same link. Trying for {{count}} more seconds.',
    interruptions: {
      network: "You're offline.",
      capture: 'A call or another app is using the camera or microphone.',
      background: 'Fieldlight has to stay open.',
    },
    qualities: {
      good: 'Good connection',
      fair: 'Fair connection',
      poor: 'Weak connection',
    },
  },
  controls: {
    highlight: 'Highlight',
    highlightMarked: 'Highlight marked',
    highlightLimit: 'A stream can have up to {{limit}} marked highlights.',
    mute: 'Mute',
    unmute: 'Unmute',
    muted: 'Muted',
    rotateDevice: 'Turn sideways',
    switchCamera: 'Switch camera',
    zoom: 'Zoom',
    zoomFactor: '{{factor}}×',
    shareLink: 'Share watch link',
    shareText: 'Watch {{title}} live: {{url}}',
    stop: 'Stop',
  },
  stop: {
    title: 'Stop the stream?',
    leaveTitle: 'Stop the stream and leave?',
    message:
      'It ends for everyone who is watching. Starting again makes a new link.',
    confirm: 'Stop stream',
    cancel: 'Keep streaming',
  },
  end: {
    button: 'End stream',
    title: 'End this stream?',
    message:
      "It stops on the broadcaster's device and for everyone who is watching. The replay is kept.",
    confirm: 'End for everyone',
    done: 'Stream ended',
  },
  outcomes: {
    stopped: {title: 'Stream ended.', message: 'Thanks for filming.'},
    endedRemotely: {
      title: 'Your stream was ended.',
      message:
        'A coach or manager ended it, or its destination is no longer available to you.',
    },
    connectionLost: {
      title: 'The stream failed.',
      message:
        'It was interrupted for more than 30 seconds. Restart to carry on with a new link.',
    },
    connectionFailed: {
      title: "Couldn't connect to {{platform}}.",
      message:
        'Check your signal, or switch between Wi-Fi and mobile data, then restart.',
    },
    keyRejected: {
      title: '{{platform}} refused the stream key.',
      message: 'The key is wrong or has expired. Start again with a new one.',
    },
    encoderFailed: {
      title: "The camera couldn't start.",
      message:
        'Close other apps that use the camera or microphone, then try again.',
    },
  },
  outcome: {
    replayKept:
      "The replay ({{duration}}) is saved. Families see it once it's published.",
    notFinal: "The game isn't final yet.",
    endInLiveProducer: 'Remember to end the live video in Live Producer.',
    restart: 'Restart',
    changeSettings: 'Change settings',
    streamAgain: 'Stream again',
    review: 'Review and publish',
    withoutScore: 'Stream without the score',
  },
  videoLink: {
    add: 'Add video link',
    change: 'Change video link',
    title: 'Facebook video link',
    message:
      'Paste the link of the live video, so families can watch it in Fieldlight. Until then they open the Page.',
    label: 'Video link',
    placeholder: 'facebook.com/yourteam/videos/…',
    saved: 'Video link saved',
  },
  overlay: {
    sets: 'Sets {{home}}–{{away}}',
    jerseyNumber: '#{{number}}',
  },
} as const;

export const broadcastErrors: Record<BroadcastErrorCode, string> = {
  alreadyLive: 'Already live.',
  broadcastEnded: 'This stream has already ended.',
  broadcastLimitReached: 'A game can have up to {{limit}} streams.',
  destinationNeedsReconnect:
    'This destination needs reconnecting. Its owner can do that in Destinations.',
  destinationNotApproved:
    "This destination isn't approved for the team. Ask a coach or manager, or choose another.",
  eventNotStreamable: "Only a game that isn't cancelled can be streamed.",
  invalidBroadcastTitle: "A title can't contain < or >.",
  liveStreamingNotEnabled: "This channel isn't enabled for live streaming.",
  youtubeBroadcastLimitReached:
    'This channel has too many live or scheduled streams. Remove some in YouTube Studio, then try again.',
  youtubeQuotaExceeded:
    "Fieldlight has reached YouTube's limit for today. Stream to a Facebook Page, or try again tomorrow.",
  youtubeRateLimited:
    'YouTube is getting too many requests from this channel. Wait a minute, then try again.',
  youtubeUnavailable:
    "YouTube couldn't set up the stream. Try again in a moment.",
};
