import type {TFunction} from 'i18next';
import type {Player} from '../../domain/roster/models';
import {getPlayerName} from '../../domain/roster/players';
import {getSideScores} from '../../domain/scoring/gameState';
import type {Matchup} from '../../domain/scoring/matchup';
import type {
  ActionType,
  GameState,
  ScoreEvent,
  SideScores,
} from '../../domain/scoring/models';
import {isScoringPlay, type Play} from '../../domain/scoring/plays';
import {SPORT_RULES} from '../../domain/scoring/sports';
import type {Sport} from '../../domain/teams/models';
import {joinDetails} from './textFormat';

/** "2–1". The home side comes first, as on the scoreboard. */
export function formatScore({
  homeScore,
  awayScore,
}: Pick<GameState, 'homeScore' | 'awayScore'>): string {
  return `${homeScore}–${awayScore}`;
}

/** "Riverside Hawks 2, Oak Park United 1". */
export function formatNamedScore(
  t: TFunction,
  {home, away}: Matchup,
  scores: SideScores,
): string {
  return t('scoring.score', {
    homeName: home.name,
    awayName: away.name,
    ...scores,
  });
}

/** "Riverside Hawks 2, Oak Park United 1, 2nd half", for a screen reader. */
export function formatGameState(
  t: TFunction,
  matchup: Matchup,
  gameState: GameState,
): string {
  const status = gameState.isFinal ? t('scoring.final') : gameState.periodLabel;
  return `${formatNamedScore(t, matchup, getSideScores(gameState))}, ${status}`;
}

/** "#9 Maya Chen". `player` is `undefined` after the player is removed from the roster. */
export function formatPlayerLabel(
  t: TFunction,
  player: Player | undefined,
): string {
  if (!player) {
    return t('scoring.formerPlayer');
  }
  const name = getPlayerName(player);
  return player.number === null
    ? name
    : t('scoring.numberedPlayer', {number: player.number, name});
}

/** "Goal", "Run" or "3 points". */
export function formatScoreName(
  t: TFunction,
  sport: Sport,
  points: number,
): string {
  const {pointValues, scoreUnit} = SPORT_RULES[sport];
  return pointValues.length > 1
    ? t('scoring.points', {count: points})
    : t(`scoring.actions.${scoreUnit}`);
}

/** "Goals", "Runs" or "Assists". */
export function formatTotalName(
  t: TFunction,
  sport: Sport,
  actionType: ActionType,
): string {
  const {scoringAction, scoreUnit} = SPORT_RULES[sport];
  return t(
    `scoring.totals.${actionType === scoringAction ? scoreUnit : actionType}`,
  );
}

function formatEventName(
  t: TFunction,
  sport: Sport,
  scoreEvent: ScoreEvent,
): string {
  const {kind, actionType, amendedScoreEventId} = scoreEvent;
  if (amendedScoreEventId) {
    return t(
      `scoring.scoreboard.changes.${kind === 'action' ? 'credit' : 'deduct'}`,
    );
  }
  if (isScoringPlay(scoreEvent)) {
    return formatScoreName(t, sport, scoreEvent.delta);
  }
  if (actionType) {
    return t(`scoring.actions.${actionType}`);
  }
  return kind === 'period'
    ? t('scoring.scoreboard.changes.period')
    : t('scoring.final');
}

/** "Undo goal", or "Undo" when there is nothing to undo. */
export function formatUndoLabel(
  t: TFunction,
  sport: Sport,
  lastEvent: ScoreEvent | undefined,
): string {
  return lastEvent
    ? t('scoring.scoreboard.undoChange', {
        change: formatEventName(t, sport, lastEvent).toLowerCase(),
      })
    : t('scoring.scoreboard.undo');
}

export interface PlayTextContext {
  sport: Sport;
  matchup: Matchup;
  playerById: ReadonlyMap<string, Player>;
}

/** "Goal · #9 Maya Chen", "Goal · Oak Park" or "2nd half started". */
export function formatPlayTitle(
  t: TFunction,
  play: Play,
  {sport, matchup, playerById}: PlayTextContext,
): string {
  const {kind, delta, periodLabel, playerId, side} = play;
  if (kind === 'period') {
    return t(
      delta === 1
        ? 'scoring.plays.periodStarted'
        : 'scoring.plays.periodResumed',
      {periodLabel},
    );
  }
  return joinDetails(
    formatEventName(t, sport, play),
    playerId
      ? formatPlayerLabel(t, playerById.get(playerId))
      : side && matchup[side].shortName,
  );
}
