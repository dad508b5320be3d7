import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../domain/common/time';
import {generateHighlights} from '../../domain/media/highlights';
import type {TeamEvent} from '../../domain/schedule/models';
import {
  applyScoreEvent,
  createInitialGameState,
} from '../../domain/scoring/gameState';
import type {ScoreEvent} from '../../domain/scoring/models';
import {getOppositeSide, getTeamSide} from '../../domain/scoring/sides';
import type {Team} from '../../domain/teams/models';
import {writeTeamDocuments} from '../../tests/support/adminDatabase';
import {
  buildReplay,
  UNLINKED_FACEBOOK_FIELDS,
} from '../../tests/support/mediaFactories';
import {buildScoreEvent} from '../../tests/support/scoringFactories';
import {
  createSeasonFixture,
  type SeasonFixture,
} from '../../tests/support/seasonFixture';
import {buildBroadcast} from '../../tests/support/streamingFactories';

export const SAMPLE_VIDEO_ID = 'sample00001';
export const SAMPLE_DURATION_SEC = 4092;
export const LONGEST_TITLE =
  'Regional championship semi-final against the Northgate Rovers Academy, with extra time and penalties';

function buildPlays(
  {players}: SeasonFixture,
  game: TeamEvent,
  startedAt: number,
): ScoreEvent[] {
  const {teamScore, opponentScore} = game.result ?? {
    teamScore: 2,
    opponentScore: 1,
  };
  const side = getTeamSide(game);
  const goals = Array.from(
    {length: teamScore},
    (_, index): Partial<ScoreEvent> => ({
      kind: 'action',
      actionType: 'goal',
      side,
      playerId: players[6 - (index % 2) * 2]?.id,
    }),
  );
  const plays: Partial<ScoreEvent>[] = [
    ...goals.slice(0, 1),
    {
      kind: 'action',
      actionType: 'save',
      side: null,
      delta: null,
      playerId: players[0]?.id,
    },
    ...Array.from({length: opponentScore}, () => ({
      side: getOppositeSide(side),
    })),
    {kind: 'period', side: null, delta: 1, period: 2},
    ...goals.slice(1).map(goal => ({...goal, period: 2})),
  ];
  return plays.map((play, index) =>
    buildScoreEvent({
      ...play,
      eventId: game.id,
      version: index + 1,
      createdAt: startedAt + (index + 1) * 437 * SECOND_MS,
    }),
  );
}

function reduceGameState(
  {team}: SeasonFixture,
  game: TeamEvent,
  scoreEvents: ScoreEvent[],
) {
  const gameState = scoreEvents.reduce(
    (state, scoreEvent) => applyScoreEvent(state, scoreEvent, team),
    createInitialGameState(game.id, team),
  );
  return {...gameState, isFinal: game.status === 'final'};
}

/** The sample season with a live game, and a replay of each past game. The latest game's two parts are drafts. */
export async function createMediaSeasonFixture(teamOverrides?: Partial<Team>) {
  const fixture = await createSeasonFixture(teamOverrides);
  const {team, teamId, players, game: liveGame, broadcaster} = fixture;
  const pastGames = fixture.events.filter(({result}) => result).reverse();
  for (const [index, game] of pastGames.entries()) {
    const scoreEvents = buildPlays(fixture, game, game.start);
    const fields = {
      teamId,
      eventId: game.id,
      title: `Hawks ${game.title}`,
      createdAt: game.end,
    };
    const replay = buildReplay({
      ...fields,
      playbackId: SAMPLE_VIDEO_ID,
      recordingStartedAt: game.start,
      durationSec: SAMPLE_DURATION_SEC - index * 47,
      published: index > 0,
    });
    const secondPart = buildReplay({
      ...fields,
      ...UNLINKED_FACEBOOK_FIELDS,
      partNumber: 2,
      durationSec: 734,
      availableUntil: game.start + 30 * DAY_MS,
      published: replay.published,
      createdAt: game.end + MINUTE_MS,
    });
    const highlights = generateHighlights(
      replay,
      [game.start + 3 * MINUTE_MS],
      {
        sport: team.sport,
        teamSide: getTeamSide(game),
        scoreEvents,
        players,
      },
    );
    await writeTeamDocuments(teamId, {
      scoreEvents,
      gameStates: [reduceGameState(fixture, game, scoreEvents)],
      mediaItems: [
        replay,
        ...(index !== 2 ? [secondPart] : []),
        ...highlights.map(highlight => ({
          ...highlight,
          published: replay.published,
        })),
      ],
    });
  }
  const startedAt = Date.now() - 52 * MINUTE_MS;
  const broadcast = buildBroadcast({
    teamId,
    eventId: liveGame.id,
    broadcasterId: broadcaster.id,
    playbackId: SAMPLE_VIDEO_ID,
    startedAt,
  });
  const livePlays = buildPlays(fixture, liveGame, startedAt);
  await writeTeamDocuments(teamId, {
    broadcasts: [broadcast],
    events: [{id: liveGame.id, status: 'live'}],
    scoreEvents: livePlays,
    gameStates: [reduceGameState(fixture, liveGame, livePlays)],
  });
  return {...fixture, broadcast};
}
