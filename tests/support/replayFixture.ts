import type {Replay} from '../../domain/media/models';
import {readTeamDocument, writeTeamDocuments} from './adminDatabase';
import {buildHighlight, buildReplay} from './mediaFactories';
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

export async function createReplayFixture(
  replayOverrides?: Partial<Replay>,
  sharedUsers?: TeamUsers,
) {
  return addReplay(await createTeamFixture({}, sharedUsers), replayOverrides);
}
