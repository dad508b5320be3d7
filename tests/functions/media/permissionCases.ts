import {randomUUID} from 'node:crypto';
import type {mediaRequestSchemas} from '../../../domain/media/contract';
import {STAFF, type PermissionCases} from '../../support/callablePermissions';
import {FACEBOOK_VIDEO_URL} from '../../support/mediaFactories';
import {
  addReplay,
  addUnlinkedFacebookReplay,
} from '../../support/replayFixture';
import type {TeamFixture} from '../../support/teamFixture';

async function createMediaItemRequest(fixture: TeamFixture) {
  const {teamId, replay} = await addReplay(fixture);
  return {teamId, mediaItemId: replay.id};
}

export const mediaPermissionCases: PermissionCases<typeof mediaRequestSchemas> =
  {
    publishMediaItems: {
      allowedActors: STAFF,
      async createRequest(fixture) {
        const {teamId, replay} = await addReplay(fixture, {isAnnounced: true});
        return {teamId, mediaItemIds: [replay.id]};
      },
    },
    unpublishMediaItem: {
      allowedActors: STAFF,
      createRequest: createMediaItemRequest,
    },
    deleteMediaItem: {
      allowedActors: STAFF,
      createRequest: createMediaItemRequest,
    },
    updateReplay: {
      allowedActors: STAFF,
      async createRequest(fixture) {
        const {teamId, replay} = await addReplay(fixture);
        return {
          teamId,
          replayId: replay.id,
          title: 'Cup final',
          syncOffsetSec: 3,
        };
      },
    },
    saveHighlight: {
      allowedActors: STAFF,
      async createRequest(fixture) {
        const {teamId, replay} = await addReplay(fixture);
        return {
          teamId,
          replayId: replay.id,
          highlightId: randomUUID(),
          title: 'Header',
          range: {startSec: 5, durationSec: 10},
          playerIds: [],
        };
      },
    },
    addLinkedReplay: {
      allowedActors: STAFF,
      createRequest: ({teamId, game}) => ({
        teamId,
        replayId: randomUUID(),
        eventId: game.id,
        title: 'Cup final',
        videoLink: FACEBOOK_VIDEO_URL,
      }),
    },
    setReplayVideoLink: {
      allowedActors: [...STAFF, 'broadcaster'],
      async createRequest(fixture) {
        const {teamId, replay} = await addUnlinkedFacebookReplay(fixture);
        return {teamId, replayId: replay.id, videoLink: FACEBOOK_VIDEO_URL};
      },
    },
  };
