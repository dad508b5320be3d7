import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {computeFinalScores} from '../../../../domain/scoring/gameState';
import {isScoredBySets} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {formatNamedScore} from '../../../i18n/scoringText';
import {Button} from '../../ui/Button';

export function FinalButton({scoreboard}: {scoreboard: ScoreboardModel}) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const requestConfirmation = useConfirmation();
  const {matchup, gameState, isEditable, submitChange} = scoreboard;

  async function confirmAndEndGame() {
    const isConfirmed = await requestConfirmation({
      title: t('scoring.finalDialog.title'),
      message: t(
        isScoredBySets(team.sport)
          ? 'scoring.finalDialog.messageForSets'
          : 'scoring.finalDialog.message',
        {
          score: formatNamedScore(
            t,
            matchup,
            computeFinalScores(gameState, team),
          ),
        },
      ),
      confirmLabel: t('scoring.finalDialog.confirm'),
    });
    if (isConfirmed) {
      // This sends the version that the dialog showed, so a score made meanwhile gives a conflict.
      submitChange({type: 'final'});
    }
  }

  return (
    <Button
      label={t('scoring.final')}
      icon={Flag}
      variant="secondary"
      isDisabled={!isEditable}
      onPress={confirmAndEndGame}
    />
  );
}
