import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScoreChange} from '../../../../domain/scoring/contract';
import {SPORT_RULES} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import type {PlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {formatScoreName} from '../../../i18n/scoringText';
import {radii, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {ACTION_ICONS} from './actionIcons';

interface PlayerActionButtonsProps {
  scoreboard: ScoreboardModel;
  selection: PlayerSelection;
  hasIcons?: boolean;
}

/** Records one of the sport's actions for the selected player. */
export function PlayerActionButtons({
  scoreboard,
  selection,
  hasIcons = true,
}: PlayerActionButtonsProps) {
  const {t} = useTranslation();
  const {sport} = useTeam().team;
  const {pointValues, scoringAction, nonScoringActions} = SPORT_RULES[sport];
  const {selectedPlayer, clearSelection} = selection;
  const isDisabled = !scoreboard.isEditable || !selectedPlayer;

  function recordAction(createChange: (playerId: string) => ScoreChange) {
    if (selectedPlayer) {
      scoreboard.submitChange(createChange(selectedPlayer.id));
      clearSelection();
    }
  }

  return (
    <View style={styles.buttons}>
      {pointValues.map(points => (
        <Button
          key={points}
          label={formatScoreName(t, sport, points)}
          icon={hasIcons ? ACTION_ICONS[scoringAction] : undefined}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() =>
            recordAction(playerId => ({type: 'playerScore', playerId, points}))
          }
          style={styles.button}
        />
      ))}
      {nonScoringActions.map(actionType => (
        <Button
          key={actionType}
          label={t(`scoring.actions.${actionType}`)}
          icon={hasIcons ? ACTION_ICONS[actionType] : undefined}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() =>
            recordAction(playerId => ({
              type: 'playerAction',
              playerId,
              actionType,
            }))
          }
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
