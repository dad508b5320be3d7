import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {getSideScores} from '../../../../domain/scoring/gameState';
import {
  convertToResult,
  getGameOutcome,
} from '../../../../domain/scoring/results';
import {getTeamSide} from '../../../../domain/scoring/sides';
import {useVisibleScore} from '../../../hooks/scoring/useVisibleScore';
import {OUTCOME_TONES} from '../../../styles/scoringColors';
import {Chip} from '../../ui/Chip';
import {LiveBadge} from '../../ui/LiveBadge';

/** The live score or the result of a game, for a list row. This team's score comes first. */
export function GameScoreChip({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const {liveGameState, result} = useVisibleScore(event);
  if (result) {
    const outcome = getGameOutcome(result);
    return (
      <Chip
        label={t('scoring.resultChip', {
          outcome: t(`scoring.shortOutcomes.${outcome}`),
          ...result,
        })}
        tone={OUTCOME_TONES[outcome]}
      />
    );
  }
  if (liveGameState) {
    const {teamScore, opponentScore} = convertToResult(
      getSideScores(liveGameState),
      getTeamSide(event),
    );
    return <LiveBadge label={`${teamScore}–${opponentScore}`} />;
  }
  return event.status === 'live' ? (
    <LiveBadge label={t('scoring.live')} />
  ) : null;
}
