import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../domain/schedule/models';
import {
  countSetsWon,
  createInitialGameState,
  getSideScores,
} from '../../../domain/scoring/gameState';
import type {Matchup} from '../../../domain/scoring/matchup';
import type {Side, SideScores} from '../../../domain/scoring/models';
import {isScoredBySets} from '../../../domain/scoring/sports';
import {formatScoreName} from '../../i18n/scoringText';
import {joinDetails} from '../../i18n/textFormat';
import {useTeam} from '../contexts';
import {usePlayers} from '../roster/usePlayers';
import {useGameState} from '../scoring/useGameState';
import {useMatchup} from '../scoring/useMatchup';
import {useRecentScoringPlay} from './useRecentScoringPlay';

/** Everything that the overlay shows. People outside the team see it, so it holds no player's name. */
export interface OverlayContent {
  matchup: Matchup;
  scores: SideScores;
  statusText: string;
  banner: {side: Side; text: string} | null;
}

/** `null` until the game's state has loaded, so that a wrong 0–0 is never shown. */
export function useOverlayContent(event: TeamEvent): OverlayContent | null {
  const {t} = useTranslation();
  const {team} = useTeam();
  const matchup = useMatchup(event);
  const {playerById} = usePlayers();
  const {data, isLoading, isSynced, error} = useGameState(event.id);
  const gameState = data ?? createInitialGameState(event.id, team);
  const play = useRecentScoringPlay(isSynced ? gameState : null);
  if (isLoading || (error && !data)) {
    return null;
  }

  const scorer = play?.playerId ? playerById.get(play.playerId) : undefined;
  const jerseyNumber =
    scorer && !scorer.isFilmingDeclined ? scorer.number : null;
  const setsText =
    isScoredBySets(team.sport) &&
    t('broadcasts.overlay.sets', countSetsWon(gameState));
  return {
    matchup,
    scores: getSideScores(gameState),
    statusText: gameState.isFinal
      ? t('scoring.final')
      : joinDetails(gameState.periodLabel, setsText),
    banner: play && {
      side: play.side,
      text: joinDetails(
        formatScoreName(t, team.sport, play.points),
        jerseyNumber === null
          ? matchup[play.side].shortName
          : t('broadcasts.overlay.jerseyNumber', {number: jerseyNumber}),
      ),
    },
  };
}
