import {useTranslation} from 'react-i18next';
import {isScoringPlay} from '../../../../domain/scoring/plays';
import {useTeam} from '../../../hooks/contexts';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {formatScoreName} from '../../../i18n/scoringText';
import {joinDetails} from '../../../i18n/textFormat';
import {Sheet} from '../../ui/Sheet';
import {PlayerGrid} from './PlayerGrid';

interface ScorerSheetProps {
  scoreboard: ScoreboardModel;
  /** The sheet is closed while this is `null`. */
  playId: string | null;
  onClose(): void;
}

/** "Who scored?": credits an earlier score to a player, or to a different one. */
export function ScorerSheet({scoreboard, playId, onClose}: ScorerSheetProps) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {formatDate} = useDateFormatter();
  const play = scoreboard.plays
    .filter(isScoringPlay)
    .find(({id}) => id === playId);

  function creditPlayer(playerId: string) {
    if (play && play.playerId !== playerId) {
      scoreboard.submitChange({
        type: 'credit',
        scoreEventId: play.id,
        playerId,
      });
    }
    onClose();
  }

  return (
    <Sheet
      title={t('scoring.plays.whoScored')}
      subtitle={
        play &&
        joinDetails(
          formatScoreName(t, team.sport, play.delta),
          play.periodLabel,
          formatDate(play.createdAt, 'time'),
        )
      }
      isVisible={play !== undefined}
      onClose={onClose}>
      <PlayerGrid
        eventId={scoreboard.event.id}
        selectedPlayerId={play?.playerId ?? null}
        isDisabled={!scoreboard.isEditable}
        onSelect={creditPlayer}
      />
    </Sheet>
  );
}
