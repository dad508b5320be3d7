import {useTranslation} from 'react-i18next';
import {useTeam} from '../../../hooks/contexts';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {formatScoreName} from '../../../i18n/scoringText';
import {joinDetails} from '../../../i18n/textFormat';
import {Sheet} from '../../ui/Sheet';
import {PlayerGrid} from './PlayerGrid';

/** "Who scored?": credits an earlier score to a player, or to a different one. */
export function ScorerSheet({scoreboard}: {scoreboard: ScoreboardModel}) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {formatDate} = useDateFormatter();
  const {play, closePrompt} = scoreboard.scorerPrompt;

  function creditPlayer(playerId: string) {
    if (play && play.playerId !== playerId) {
      scoreboard.submitChange({
        type: 'credit',
        scoreEventId: play.id,
        playerId,
      });
    }
    closePrompt();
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
      onClose={closePrompt}>
      <PlayerGrid
        eventId={scoreboard.event.id}
        selectedPlayerId={play?.playerId ?? null}
        isDisabled={!scoreboard.isEditable}
        onSelect={creditPlayer}
      />
    </Sheet>
  );
}
