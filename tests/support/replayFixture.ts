import type {Replay} from '../../domain/media/models';
import {readTeamDocument, writeTeamDocuments} from './adminDatabase';
import {
  buildHighlight,
  buildReplay,
  UNLINKED_FACEBOOK_FIELDS,
} from './mediaFactories';
import {buildBroadcast} from './streamingFactories';
import {
  createTeamFixture,
  type TeamFixture,
  type TeamUsers,
} from './teamFixture';

/** Gives the fixture's game a replay with one highlight of `linkedPlayer`. */
export async function addReplay(
  fixture: TeamFixture,
  replayOverrides: Partial<Replay> = {},
) {
  const {teamId, game, linkedPlayer} = fixture;
  const replay = buildReplay({teamId, eventId: game.id, ...replayOverrides});
  const highlight = buildHighlight(replay, {playerIds: [linkedPlayer.id]});
  await writeTeamDocuments(teamId, {mediaItems: [replay, highlight]});
  return {
    ...fixture,
    replay,
    highlight,
    readMediaItem: (mediaItemId: string) =>
      readTeamDocument(teamId, 'mediaItems', mediaItemId),
  };
}

/** Adds the replay of a Facebook stream by `broadcaster`, whose link has not been pasted. */
export async function addUnlinkedFacebookReplay(fixture: TeamFixture) {
  const replayFixture = await addReplay(fixture, UNLINKED_FACEBOOK_FIELDS);
  const {id, teamId, eventId} = replayFixture.replay;
  await writeTeamDocuments(teamId, {
    broadcasts: [
      buildBroadcast({
        ...UNLINKED_FACEBOOK_FIELDS,
        id,
        teamId,
        eventId,
        broadcasterId: fixture.broadcaster.id,
        state: 'ended',
        isReplayLinkMissing: true,
      }),
    ],
  });
  return replayFixture;
}

export async function createReplayFixture(
  replayOverrides?: Partial<Replay>,
  sharedUsers?: TeamUsers,
) {
  return addReplay(await createTeamFixture({}, sharedUsers), replayOverrides);
}
