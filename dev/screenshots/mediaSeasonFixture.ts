import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../domain/common/time';
import {generateHighlights} from '../../domain/media/highlights';
import type {TeamEvent} from '../../domain/schedule/models';
import type {ScoreEvent} from '../../domain/scoring/models';
import {getOppositeSide, getTeamSide} from '../../domain/scoring/sides';
import {writeTeamDocuments} from '../../tests/support/adminDatabase';
import {
  buildReplay,
  UNLINKED_FACEBOOK_FIELDS,
} from '../../tests/support/mediaFactories';
import {
  buildGameState,
  buildScoreEvent,
} from '../../tests/support/scoringFactories';
import {
  createSeasonFixture,
  type SeasonFixture,
} from '../../tests/support/seasonFixture';
import {buildBroadcast} from '../../tests/support/streamingFactories';

export const SAMPLE_VIDEO_ID = 'sample00001';
export const SAMPLE_DURATION_SEC = 4092;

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

/** The sample season with a live game, and a replay of each past game. The latest game's two parts are drafts. */
export async function createMediaSeasonFixture() {
  const fixture = await createSeasonFixture();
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
      mediaItems: [
        replay,
        ...(index < 2 ? [secondPart] : []),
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
  await writeTeamDocuments(teamId, {
    broadcasts: [broadcast],
    events: [{id: liveGame.id, status: 'live'}],
    scoreEvents: buildPlays(fixture, liveGame, startedAt),
    gameStates: [
      buildGameState({
        eventId: liveGame.id,
        homeScore: 2,
        awayScore: 1,
        period: 2,
        periodLabel: '2nd half',
        periodScores: [
          {home: 1, away: 1},
          {home: 1, away: 0},
        ],
        lastScoreEventId: 'last',
      }),
    ],
  });
  return {...fixture, broadcast};
}
