import {HOUR_MS} from '../../domain/common/time';
import type {ScoreChange} from '../../domain/scoring/contract';
import type {Side} from '../../domain/scoring/models';
import {SPORT_RULES} from '../../domain/scoring/sports';
import type {Sport, Team} from '../../domain/teams/models';
import {writeTeamDocuments} from '../../tests/support/adminDatabase';
import {
  AWAY_POINT,
  createLocalGame,
  NEXT_PERIOD,
} from '../../tests/support/localGame';
import {createScoringClient} from '../../tests/support/scoringClient';
import {createSeasonFixture} from '../../tests/support/seasonFixture';

type ListChanges = (
  getPlayerId: (jerseyNumber: number) => string,
) => ScoreChange[];

/** The changes that give each period its `[home, away]` score. */
function listPeriodChanges(...periodScores: [number, number][]): ScoreChange[] {
  const listPoints = (side: Side, count: number) =>
    Array<ScoreChange>(count).fill({type: 'score', side, points: 1});
  return periodScores
    .flatMap(([home, away]) => [
      NEXT_PERIOD,
      ...listPoints('away', away),
      ...listPoints('home', home),
    ])
    .slice(1);
}

const SAMPLE_GAMES = {
  soccer: getPlayerId => [
    {type: 'playerScore', playerId: getPlayerId(7), points: 1},
    {type: 'playerAction', playerId: getPlayerId(9), actionType: 'assist'},
    {type: 'playerAction', playerId: getPlayerId(4), actionType: 'foul'},
    AWAY_POINT,
    NEXT_PERIOD,
    {
      type: 'playerAction',
      playerId: getPlayerId(14),
      actionType: 'substitution',
    },
    {type: 'playerAction', playerId: getPlayerId(1), actionType: 'save'},
    {type: 'playerScore', playerId: getPlayerId(9), points: 1},
  ],
  basketball: getPlayerId => [
    ...listPeriodChanges([24, 20], [22, 27], [25, 21], [21, 24], [7, 6]),
    {type: 'playerScore', playerId: getPlayerId(9), points: 3},
    {type: 'score', side: 'away', points: 2},
    {type: 'score', side: 'home', points: 2},
  ],
  baseball: () => [
    ...listPeriodChanges(
      [0, 1],
      [2, 0],
      [0, 0],
      [0, 0],
      [0, 3],
      [1, 0],
      [0, 0],
      [0, 0],
      [0, 0],
      [1, 0],
      [0, 0],
      [1, 0],
    ),
  ],
  volleyball: () => listPeriodChanges([25, 19], [22, 25], [11, 8]),
} satisfies Partial<Record<Sport, ListChanges>>;

/** The sample season, with its next game in progress. */
export async function createLiveGameFixture(
  sport: keyof typeof SAMPLE_GAMES = 'soccer',
  teamOverrides: Partial<Team> = {},
) {
  const fixture = await createSeasonFixture({
    sport,
    periodsPerGame: SPORT_RULES[sport].defaultPeriodCount,
    ...teamOverrides,
  });
  const start = Math.floor(Date.now() / HOUR_MS - 1) * HOUR_MS;
  const game = {
    ...fixture.game,
    status: 'live' as const,
    start,
    end: start + 2 * HOUR_MS,
  };
  const localGame = createLocalGame(sport, game);
  localGame.applyChanges(
    ...SAMPLE_GAMES[sport](
      jerseyNumber =>
        fixture.players.find(({number}) => number === jerseyNumber)?.id ?? '',
    ),
  );
  await writeTeamDocuments(fixture.teamId, {
    events: [game],
    gameStates: [localGame.gameState],
    scoreEvents: localGame.scoreEvents,
  });
  return {...fixture, ...createScoringClient(fixture), game};
}
