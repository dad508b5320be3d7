import Minus from 'lucide-react-native/icons/minus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Side} from '../../../../domain/scoring/models';
import {SPORT_RULES} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {colors, opacities, radii, sizes, spacing} from '../../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

interface ScoreButtonsProps {
  scoreboard: ScoreboardModel;
  side: Side;
  style?: StyleProp<ViewStyle>;
}

/** One side's "−" and the "+" buttons of the sport. */
export function ScoreButtons({scoreboard, side, style}: ScoreButtonsProps) {
  const {t} = useTranslation();
  const {pointValues} = SPORT_RULES[useTeam().team.sport];
  const {isEditable, playsQuery, submitChange, deductPoint} = scoreboard;
  const arePlaysLoaded = !playsQuery.isLoading && !playsQuery.error;
  const sideName = t(`scoring.sides.${side}`);
  return (
    <View style={[styles.buttons, !isEditable && styles.disabled, style]}>
      <Touchable
        aria-label={t('scoring.scoreboard.deductPoint', {side: sideName})}
        disabled={!isEditable || !arePlaysLoaded}
        onPress={() => deductPoint(side)}
        style={[
          styles.button,
          styles.deductButton,
          pointValues.length > 1 && styles.stretched,
        ]}>
        <Minus size={26} color={colors.textPrimary} />
      </Touchable>
      {pointValues.map(points => (
        <Touchable
          key={points}
          aria-label={t('scoring.scoreboard.addPoints', {
            side: sideName,
            points,
          })}
          disabled={!isEditable}
          onPress={() => submitChange({type: 'score', side, points})}
          style={[styles.button, styles.stretched, styles.addButton]}>
          <Typography
            variant="numeral"
            size={34}
            color="textInverse"
            allowFontScaling={false}>
            {`+${points}`}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  disabled: {opacity: opacities.disabled},
  button: {
    width: sizes.scoringTouchTarget,
    height: sizes.scoringTouchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.secondaryButton,
  },
  stretched: {flexGrow: 1},
  // In a narrow row, "−" shrinks to its minimum before any "+" button does.
  deductButton: {minWidth: sizes.touchTarget, flexShrink: 1000},
  addButton: {backgroundColor: colors.primaryButton},
});
