import type {MediaItem} from '../../../domain/media/models';
import {AddVideoScreen} from '../../screens/tabs/watch/AddVideoScreen';
import {FacebookLinkScreen} from '../../screens/tabs/watch/FacebookLinkScreen';
import {GameReviewScreen} from '../../screens/tabs/watch/GameReviewScreen';
import {HighlightEditorScreen} from '../../screens/tabs/watch/HighlightEditorScreen';
import {MediaListScreen} from '../../screens/tabs/watch/MediaListScreen';
import {ReplayEditorScreen} from '../../screens/tabs/watch/ReplayEditorScreen';
import {ReviewAndPublishScreen} from '../../screens/tabs/watch/ReviewAndPublishScreen';
import {VideoPlayerScreen} from '../../screens/tabs/watch/VideoPlayerScreen';
import type {ScreenDefinitions} from '../routeTypes';

/** Media items that play one after another, from `index`. */
export type Playlist = {mediaItemIds: string[]; index?: number};

export type WatchRoutes = {
  VideoPlayer: {broadcastId: string} | Playlist;
  MediaList: {kind: MediaItem['kind']};
  ReviewAndPublish: undefined;
  GameReview: {eventId: string};
  ReplayEditor: {replayId: string};
  /** Without `highlightId` it cuts a new highlight that leads up to `positionSec`. */
  HighlightEditor: {
    replayId: string;
    highlightId?: string;
    positionSec?: number;
  };
  AddVideo: undefined;
  /** A broadcaster cannot read a draft, so the parameters describe the replay. */
  FacebookLink: {replayId: string; eventId: string; currentLink: string | null};
};

export const watchScreens: ScreenDefinitions<WatchRoutes> = {
  VideoPlayer: {component: VideoPlayerScreen},
  MediaList: {component: MediaListScreen},
  ReviewAndPublish: {
    component: ReviewAndPublishScreen,
    permission: 'manageTeam',
  },
  GameReview: {component: GameReviewScreen, permission: 'manageTeam'},
  ReplayEditor: {component: ReplayEditorScreen, permission: 'manageTeam'},
  HighlightEditor: {component: HighlightEditorScreen, permission: 'manageTeam'},
  AddVideo: {component: AddVideoScreen, permission: 'manageTeam'},
  FacebookLink: {component: FacebookLinkScreen},
};
