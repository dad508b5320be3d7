import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import type {Play} from '../../../../domain/scoring/plays';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {Button, type ButtonProps} from '../../ui/Button';

interface WhoScoredButtonProps extends Pick<ButtonProps, 'style'> {
  scoreboard: ScoreboardModel;
  onPress(play: Play): void;
}

/** Appears while this team's latest score has no player. */
export function WhoScoredButton({
  scoreboard: {plays, teamSide, isEditable},
  style,
  onPress,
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
      onPress={() => onPress(latestScore)}
      style={style}
    />
  );
}
