import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {getGameOutcome} from '../../../../domain/scoring/results';
import {useVisibleScore} from '../../../hooks/scoring/useVisibleScore';
import {formatScore} from '../../../i18n/scoringText';
import {OUTCOME_TONES} from '../../../styles/scoringColors';
import {Chip} from '../../ui/Chip';
import {LiveBadge} from '../../ui/LiveBadge';

/** The live score or the result of a game, for a list row. A result names its outcome, so it has this team first. */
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
    return <LiveBadge label={formatScore(liveGameState)} />;
  }
  return event.status === 'live' ? (
    <LiveBadge label={t('scoring.live')} />
  ) : null;
}
