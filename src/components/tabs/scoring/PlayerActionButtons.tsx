import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import type {ScoreChange} from '../../../../domain/scoring/contract';
import {SPORT_RULES} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import type {PlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {formatScoreName} from '../../../i18n/scoringText';
import {radii, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {ACTION_ICONS} from './actionIcons';

/** The buttons of a row share this width equally. The rest is for the gaps and for a long label. */
const SHARED_WIDTH_PERCENT = 84;

interface PlayerActionButtonsProps {
  scoreboard: ScoreboardModel;
  selection: PlayerSelection;
  hasIcons?: boolean;
  /** One row, however many buttons the sport has. */
  isWide?: boolean;
}

/** Records one of the sport's actions for the selected player. */
export function PlayerActionButtons({
  scoreboard,
  selection,
  hasIcons = true,
  isWide,
}: PlayerActionButtonsProps) {
  const {t} = useTranslation();
  const {sport} = useTeam().team;
  const {pointValues, scoringAction, nonScoringActions} = SPORT_RULES[sport];
  const {selectedPlayer, clearSelection} = selection;
  const isDisabled = !scoreboard.isEditable || !selectedPlayer;
  const buttonCount = pointValues.length + nonScoringActions.length;
  const rowCount = isWide ? 1 : Math.ceil(buttonCount / 3);
  const buttonStyle: ViewStyle[] = [
    styles.button,
    {minWidth: `${SHARED_WIDTH_PERCENT / Math.ceil(buttonCount / rowCount)}%`},
  ];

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
          style={buttonStyle}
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
          style={buttonStyle}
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
