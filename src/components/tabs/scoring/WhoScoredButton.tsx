import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {Button, type ButtonProps} from '../../ui/Button';

interface WhoScoredButtonProps extends Pick<ButtonProps, 'style'> {
  scoreboard: ScoreboardModel;
}

/** Appears while this team's latest score has no player. */
export function WhoScoredButton({
  scoreboard: {plays, teamSide, scorerPrompt, isEditable},
  style,
}: WhoScoredButtonProps) {
  const {t} = useTranslation();
  const latestScore = plays.filter(({side}) => side === teamSide).pop();
  if (!latestScore || latestScore.playerId) {
    return null;
  }
  return (
    <Button
      label={t('scoring.plays.whoScored')}
      icon={UserRoundPlus}
      isDisabled={!isEditable}
      onPress={() => scorerPrompt.openPrompt(latestScore)}
      style={style}
    />
  );
}
