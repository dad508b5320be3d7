import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countSetsWon} from '../../../../domain/scoring/gameState';
import {SIDES, type Side} from '../../../../domain/scoring/models';
import {isScoredBySets} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useLayout} from '../../../hooks/useLayout';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, spacing, teamColors} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Crest} from '../../ui/Crest';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';
import {ScoreButtons} from './ScoreButtons';
import {SideScore} from './SideScore';

const MIN_SCORE_SIZE = 40;
const MAX_SCORE_SIZE = 176;

interface SideProps {
  scoreboard: ScoreboardModel;
  side: Side;
}

function PanelHeader({scoreboard: {matchup, gameState}, side}: SideProps) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {isCompact, isShort} = useLayout();
  const isPhone = isCompact || isShort;
  const {name, shortName, color} = matchup[side];
  const align = isShort ? 'center' : undefined;
  return (
    <View
      style={
        isShort
          ? styles.shortHeader
          : [styles.header, isCompact && styles.compactHeader]
      }>
      <Crest name={name} color={color} size={isPhone ? 32 : 40} />
      <View style={isShort ? styles.stretched : styles.fill}>
        <Typography
          variant={isShort ? 'secondaryStrong' : 'heading'}
          align={align}
          numberOfLines={1}>
          {isPhone ? shortName : name}
        </Typography>
        <Typography
          variant={isShort ? 'caption' : 'secondary'}
          color="textOnGradient"
          align={align}>
          {joinDetails(
            t(`scoring.sides.${side}`),
            isScoredBySets(team.sport) &&
              t('scoring.setsWon', {count: countSetsWon(gameState)[side]}),
          )}
        </Typography>
      </View>
    </View>
  );
}

/** The score at the largest size at which three digits fit the panel's free space. */
function FittedScore({scoreboard: {gameState}, side}: SideProps) {
  const {isShort} = useLayout();
  const [size, setSize] = useState(MIN_SCORE_SIZE);
  return (
    <View
      style={isShort ? styles.fill : styles.scoreArea}
      onLayout={({nativeEvent: {layout}}) =>
        setSize(
          Math.max(
            MIN_SCORE_SIZE,
            Math.min(layout.height * 0.8, layout.width * 0.6, MAX_SCORE_SIZE),
          ),
        )
      }>
      <SideScore
        gameState={gameState}
        side={side}
        size={size}
        style={[StyleSheet.absoluteFill, styles.centered]}
      />
    </View>
  );
}

/** The home and away panels: side by side, or as two rows on a phone in landscape. */
export function ScorePanels({scoreboard}: {scoreboard: ScoreboardModel}) {
  const {isCompact, isShort} = useLayout();
  return (
    <View style={[styles.panels, !isShort && styles.row]}>
      {SIDES.map(side => {
        const {color} = scoreboard.matchup[side];
        return (
          <Card
            key={side}
            style={[
              styles.panel,
              (isCompact || isShort) && styles.phonePanel,
              isShort && styles.shortPanel,
            ]}>
            <Gradient
              color={color ? teamColors[color] : colors.opponent}
              startOpacity={color ? 0.45 : 0.3}
            />

            <FontScaleLimit>
              <PanelHeader scoreboard={scoreboard} side={side} />
            </FontScaleLimit>
            <FittedScore scoreboard={scoreboard} side={side} />

            {!scoreboard.gameState.isFinal && (
              <ScoreButtons
                scoreboard={scoreboard}
                side={side}
                style={isShort && styles.shortButtons}
              />
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  stretched: {alignSelf: 'stretch'},
  row: {flexDirection: 'row'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  panels: {flexGrow: 1, gap: spacing.md},
  panel: {flex: 1, padding: spacing.xl},
  phonePanel: {padding: spacing.md},
  shortPanel: {
    minHeight: 88,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  compactHeader: {gap: spacing.sm},
  shortHeader: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  scoreArea: {flexGrow: 1, minHeight: 112},
  shortButtons: {alignSelf: 'center', minWidth: '50%'},
});
