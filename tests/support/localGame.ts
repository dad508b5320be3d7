import {MINUTE_MS} from '../../domain/common/time';
import type {TeamEvent} from '../../domain/schedule/models';
import type {ScoreChange} from '../../domain/scoring/contract';
import {createInitialGameState} from '../../domain/scoring/gameState';
import type {GameSnapshot} from '../../domain/scoring/models';
import {
  mergeGameSnapshots,
  reduceScoreChange,
} from '../../domain/scoring/scoreChanges';
import {getTeamSide} from '../../domain/scoring/sides';
import {SPORT_RULES, type GameFormat} from '../../domain/scoring/sports';
import type {Sport} from '../../domain/teams/models';
import {buildEvent} from './factories';

export const HOME_POINT: ScoreChange = {type: 'score', side: 'home', points: 1};
export const AWAY_POINT: ScoreChange = {type: 'score', side: 'away', points: 1};
export const NEXT_PERIOD: ScoreChange = {type: 'period', step: 1};
export const FINAL: ScoreChange = {type: 'final'};

export interface LocalGame extends GameSnapshot {
  format: GameFormat;
  /** Returns the `changeId` of the last change. */
  applyChanges(...changes: ScoreChange[]): string;
}

/** A game in memory that is scored through the reducer, at one change a minute from the event's start. */
export function createLocalGame(
  sport: Sport = 'soccer',
  event: TeamEvent = buildEvent(),
): LocalGame {
  const format = {sport, periodsPerGame: SPORT_RULES[sport].defaultPeriodCount};
  const game: LocalGame = {
    format,
    gameState: createInitialGameState(event.id, format),
    scoreEvents: [],
    applyChanges(...changes) {
      for (const change of changes) {
        const nextVersion = game.gameState.version + 1;
        const update = reduceScoreChange(game, change, {
          format,
          teamSide: getTeamSide(event),
          changeId: `${event.id}-${nextVersion}`,
          userId: 'scorekeeper',
          changedAt: event.start + nextVersion * MINUTE_MS,
        });
        Object.assign(game, mergeGameSnapshots(game, update));
      }
      return `${event.id}-${game.gameState.version}`;
    },
  };
  return game;
}
