import {useTranslation} from 'react-i18next';
import type {GameResult, TeamEvent} from '../../../../domain/schedule/models';
import {countSetsWon} from '../../../../domain/scoring/gameState';
import type {GameState} from '../../../../domain/scoring/models';
import {getGameOutcome} from '../../../../domain/scoring/results';
import {isScoredBySets} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {joinDetails} from '../../../i18n/textFormat';
import {OUTCOME_TONES} from '../../../styles/scoringColors';
import {Chip} from '../../ui/Chip';
import {LiveBadge} from '../../ui/LiveBadge';
import {Typography} from '../../ui/Typography';

interface GameSummaryStatusProps {
  event: TeamEvent;
  liveGameState: GameState | null;
  result: GameResult | null;
}

/** The line under a game's score: its date, its period or its outcome. */
export function GameSummaryStatus({
  event,
  liveGameState,
  result,
}: GameSummaryStatusProps) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {formatDay} = useEventTimeFormatter();
  switch (event.status) {
    case 'scheduled':
      return (
        <Typography
          variant="secondaryStrong"
          color="textOnGradient"
          align="center">
          {formatDay(event)}
        </Typography>
      );
    case 'live':
      return (
        <>
          <LiveBadge label={liveGameState?.periodLabel ?? t('scoring.live')} />
          {liveGameState && isScoredBySets(team.sport) && (
            <Typography variant="secondaryStrong" color="textOnGradient">
              {t('scoring.sets', countSetsWon(liveGameState))}
            </Typography>
          )}
        </>
      );
    case 'final': {
      const outcome = result && getGameOutcome(result);
      return (
        <Chip
          label={joinDetails(
            t('scoring.final'),
            outcome && t(`scoring.outcomes.${outcome}`),
          )}
          tone={outcome ? OUTCOME_TONES[outcome] : 'neutral'}
          isUppercase
        />
      );
    }
    case 'cancelled':
      return <Chip label={t('scoring.cancelled')} tone="error" isUppercase />;
  }
}
