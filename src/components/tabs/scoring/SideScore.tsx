import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {getSideScores} from '../../../../domain/scoring/gameState';
import type {GameState, Side} from '../../../../domain/scoring/models';
import {ScoreNumber} from './ScoreNumber';

interface SideScoreProps {
  gameState: GameState;
  side: Side;
  size: number;
  style: StyleProp<ViewStyle>;
}

/** The label is outside ScoreNumber, which remounts at each change and would lose a screen reader's focus. */
export function SideScore({gameState, side, size, style}: SideScoreProps) {
  const {t} = useTranslation();
  const score = getSideScores(gameState)[side];
  return (
    <View
      accessible
      aria-label={t('scoring.scoreboard.sideScore', {
        side: t(`scoring.sides.${side}`),
        score,
      })}
      style={style}>
      <ScoreNumber score={score} size={size} />
    </View>
  );
}
