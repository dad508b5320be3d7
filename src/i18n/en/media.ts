import type {MediaErrorCode} from '../../../domain/media/contract';

export const media = {
  sections: {live: 'Live now', replay: 'Replays', highlight: 'Highlights'},
  seeAll: 'See all',
  seeAllOf: {replay: 'See all replays', highlight: 'See all highlights'},
  playAll: 'Play all',
  showMore: 'Show more highlights',
  kinds: {live: 'Live game', replay: 'Replay', highlight: 'Highlight'},
  part: 'Part {{partNumber}}',
  draft: 'Draft',
  published: 'Published',
  expiresOn: 'Expires {{date}}',
  expired: 'Expired',
  expiryNotice: 'Facebook deletes this video on {{date}}.',
  offlineBanner: "You're offline. Videos play when you're back.",
  titleField: 'Title',
  empty: {
    title: 'Nothing to watch yet.',
    message: 'Live games, replays and highlights appear here.',
    staffMessage:
      'Stream a game to get its replay and highlights, or add a video that is already online.',
    openDrafts_one: 'Review 1 draft',
    openDrafts_other: 'Review {{count}} drafts',
    draftsMessage: 'Your drafts appear here once you publish them.',
  },
  live: {
    badge: 'Live',
    watch: 'Watch',
    watchTitle: 'Watch {{title}}',
    watchOnPlatform: 'Watch on {{platform}}',
    justStarted: 'Just started',
    started_one: 'Started 1 minute ago',
    started_other: 'Started {{count}} minutes ago',
    scoreHiddenTitle: 'Score hidden',
    scoreHiddenMessage:
      'Live video runs a little behind the game, so the score, plays and score alerts are hidden while you watch.',
    showScore: 'Show score and plays',
    hideScore: 'Hide score',
    ending: 'Ending',
  },
  player: {
    video: 'Video',
    loading: 'Loading video',
    fullScreen: 'Full screen',
    exitFullScreen: 'Exit full screen',
    playAgain: 'Play again',
    fullReplay: 'Full replay',
    panel: 'Beside the video',
    plays: 'Plays',
    playlistPosition: 'Playing {{position}} of {{total}}',
    noPlays: 'No plays were recorded during this video.',
    noLivePlays: 'Plays appear here as the scorekeeper records them.',
    noHighlights: 'This game has no highlights yet.',
    noPlayers: 'The roster has no players yet.',
    moreReplays: 'More replays',
    gameHighlights: 'Highlights of this game',
    openOnPlatform: 'Open in {{platform}}',
  },
  unavailable: {
    streamEnded: {
      title: 'This stream has ended.',
      message:
        'The replay appears in Watch once a coach or manager publishes it.',
    },
    streamEndedMidGame: {
      title: 'This stream has ended.',
      message:
        'If it restarts, it plays here. The replay appears in Watch once a coach or manager publishes it.',
    },
    withdrawn: {
      title: "This video isn't available any more.",
      message: 'A coach or manager has unpublished or deleted it.',
    },
    deleted: {
      title: 'This video has been deleted.',
      message: 'Another coach or manager removed it from the team.',
    },
    goBack: 'Go back',
    playNext: 'Play the next video',
  },
  problems: {
    offline: {
      title: "You're offline.",
      message: "The video plays when you're back online.",
    },
    starting: {
      title: 'The stream is about to start.',
      message: 'It plays here as soon as it is live.',
    },
    processing: {
      title: 'This video is still processing.',
      message: '{{platform}} needs a little time after a game.',
    },
    removed: {
      title: 'This video has been removed.',
      message: 'It was deleted or made private on {{platform}}.',
    },
    expired: {
      title: 'This video has expired.',
      message: '{{platform}} deletes live videos after 30 days.',
    },
    notEmbeddable: {
      title: "This video can't play in Fieldlight.",
      message: 'Its owner allows it only on {{platform}}.',
    },
    linkMissing: {
      title: 'This video is on the Facebook Page.',
      message: 'It plays here once its link has been added.',
    },
    loadFailed: {
      title: "The video didn't load.",
      message: 'Try again, or watch it on {{platform}}.',
    },
  },
  review: {
    title: 'Review and publish',
    shortTitle: 'Review',
    offlineBanner: "You're offline. Publishing and editing need a connection.",
    titleWithDrafts_one: 'Review and publish, 1 draft',
    titleWithDrafts_other: 'Review and publish, {{count}} drafts',
    subtitle: 'Families see only what you publish',
    emptyTitle: 'Nothing to review yet.',
    emptyMessage:
      'When a stream ends, its replay and highlights wait here until you publish them.',
    gameEmptyTitle: 'This game has no videos.',
    gameEmptyMessage: 'Its replay and highlights have been deleted.',
    draftCount_one: '1 draft',
    draftCount_other: '{{count}} drafts',
    partCount: '{{count}} parts',
    draftsReady_one: '1 draft is ready',
    draftsReady_other: '{{count}} drafts are ready',
    noHighlights: 'No highlights yet. Cut one from the replay.',
    publishAll: 'Publish all',
    publishAllHint:
      "Publishing lets the whole team watch this game's highlights and its full replay.",
    unpublish: 'Unpublish',
    publishItem: {replay: 'Publish replay', highlight: 'Publish highlight'},
    unpublishItem: {
      replay: 'Unpublish replay',
      highlight: 'Unpublish highlight',
    },
    deleteItem: {replay: 'Delete replay', highlight: 'Delete highlight'},
    preview: 'Preview {{title}}',
    previewAll: 'Preview all',
    previewAndEdit: 'Preview and edit',
    options: 'Options for {{title}}',
    dontFilm: "Don't film",
    publishedToast: 'Published for the team',
    unpublishedToast: 'Unpublished',
    deletedToast: 'Deleted',
    publishHighlightDialog: {
      title: 'Publish the replay too?',
      message:
        'A highlight gives access to its whole replay, so publishing it publishes the replay as well.',
      confirm: 'Publish both',
    },
    unpublishDialog: {
      replay: {
        title: 'Unpublish this replay?',
        message:
          'Its highlights are unpublished too. The video stays on {{platform}}, where anyone with its link can still watch it.',
      },
      highlight: {
        title: 'Unpublish this highlight?',
        message:
          'Its replay stays published, and the video stays on {{platform}}.',
      },
    },
    deleteDialog: {
      replay: {
        title: 'Delete this replay?',
        message:
          "Its highlights are deleted too, and this can't be undone. The video stays on {{platform}} until you delete it there.",
      },
      highlight: {
        title: 'Delete this highlight?',
        message: 'Its replay is kept, and the video stays on {{platform}}.',
      },
    },
  },
  highlightEditor: {
    newTitle: 'Cut a highlight',
    editTitle: 'Edit highlight',
    start: 'Start',
    end: 'End',
    shift: 'Shift both',
    length: '{{duration}} long',
    startHere: 'Start here',
    endHere: 'End here',
    preview: 'Preview',
    players: 'Players in this highlight',
    playersHint: 'It appears on their profiles once it is published.',
    saved: 'Highlight saved',
    savedAsDraft: 'Highlight saved as a draft',
  },
  stepper: {
    earlier_one: '{{label}} 1 second earlier',
    earlier_other: '{{label}} {{count}} seconds earlier',
    later_one: '{{label}} 1 second later',
    later_other: '{{label}} {{count}} seconds later',
  },
  replayEditor: {
    title: 'Edit replay',
    timing: 'Timing of plays',
    timingHint:
      'If every highlight starts too early or too late, move them all at once. Highlights that you trimmed or cut yourself stay where they are.',
    offset: 'Move plays',
    align: 'The first score happens here',
    check: 'Check with the first score',
    addedByLink:
      'This video was added by link, so it has no plays. You can still cut highlights from it.',
    saved: 'Replay saved',
  },
  addVideo: {
    title: 'Add a video',
    link: 'YouTube or Facebook link',
    linkHint:
      'A YouTube video must be public or unlisted, and a Facebook video public.',
    game: 'Game',
    earlierGames: 'Show earlier games',
    submit: 'Add as a draft',
    added: 'Video added as a draft',
    addGame: 'Add a game',
    noGamesTitle: 'No games played yet.',
    noGamesMessage:
      'A video belongs to a game. Add the game to the schedule first.',
  },
  facebookLink: {
    title: 'Facebook video link',
    field: 'Video link',
    placeholder: 'facebook.com/yourpage/videos/123',
    hint: 'With it, the replay and its highlights play in the app.',
    needed: 'Link needed',
    linked: 'Linked',
    stepsLabel: 'Where to find the link',
    steps: {
      openPage: {
        title: 'Open your Page in a browser',
        subtitle: "The Facebook app shares short links, which don't work here.",
      },
      openVideo: {
        title: "Open this game's video",
        subtitle: 'It is under Live or Videos, and it must be public.',
      },
      copyAddress: {
        title: 'Copy the address',
        subtitle: 'Paste it above, then tap Save.',
      },
    },
    missing:
      'Add the Facebook link so that this replay and its highlights play in the app.',
    missingForBroadcast: 'The replay of {{title}} needs its Facebook link.',
    add: 'Add link',
    saved: 'Link saved',
  },
} as const;

export const mediaErrors: Record<MediaErrorCode, string> = {
  videoLinkUnrecognized:
    'Paste the full link to one video, like youtu.be/abc123 or facebook.com/yourpage/videos/123.',
  facebookLinkRequired:
    'Paste the full link to a Facebook video, like facebook.com/yourpage/videos/123.',
  filmingDeclined:
    '{{playerName}} is marked "Don\'t film", so they can\'t be in a highlight.',
  highlightOutOfRange: 'A highlight must end before its replay does.',
  highlightLimitReached: 'A replay can have up to {{limit}} highlights.',
  replayLimitReached: 'A game can have up to {{limit}} videos.',
};
