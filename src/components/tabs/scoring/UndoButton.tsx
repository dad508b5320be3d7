import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {useTeam} from '../../../hooks/contexts';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {formatUndoLabel} from '../../../i18n/scoringText';
import {Button, type ButtonProps} from '../../ui/Button';

export function UndoButton({
  scoreboard,
  style,
}: {scoreboard: ScoreboardModel} & Pick<ButtonProps, 'style'>) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {lastScoreEvent, isEditable, undoLastChange} = scoreboard;
  return (
    <Button
      label={formatUndoLabel(t, team.sport, lastScoreEvent)}
      icon={Undo2}
      variant="secondary"
      isDisabled={!isEditable || !lastScoreEvent}
      onPress={undoLastChange}
      style={style}
    />
  );
}
