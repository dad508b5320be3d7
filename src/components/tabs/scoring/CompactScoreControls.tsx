import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {getSideScores} from '../../../../domain/scoring/gameState';
import {SIDES, type Side} from '../../../../domain/scoring/models';
import {isScorableGame} from '../../../../domain/scoring/results';
import {SPORT_RULES} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import {
  useScoreboard,
  type ScoreboardModel,
} from '../../../hooks/scoring/useScoreboard';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Crest} from '../../ui/Crest';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {ScoreboardBanners} from './ScoreboardBanners';
import {ScoreButtons} from './ScoreButtons';
import {ScoringSheet} from './ScoringSheet';
import {SideScore} from './SideScore';

function SideControls({
  scoreboard,
  side,
}: {
  scoreboard: ScoreboardModel;
  side: Side;
}) {
  const {team} = useTeam();
  const {isCompact} = useLayout();
  const {name, color} = scoreboard.matchup[side];
  const score = getSideScores(scoreboard.gameState)[side];
  // Several "+" buttons leave no room for the crest beside the score.
  const isStacked = SPORT_RULES[team.sport].pointValues.length > 1;
  return (
    <Card style={[styles.side, !isCompact && styles.fill]}>
      <View style={[styles.competitor, !isStacked && styles.wideCompetitor]}>
        <Crest name={name} color={color} size={isStacked ? 28 : 36} />
        <SideScore
          gameState={scoreboard.gameState}
          side={side}
          size={isStacked || score > 99 ? 24 : 36}
          style={styles.score}
        />
      </View>
      <ScoreButtons
        scoreboard={scoreboard}
        side={side}
        style={styles.buttons}
      />
    </Card>
  );
}

function ScoreControls({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const scoreboard = useScoreboard(event);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {isFinal, periodLabel} = scoreboard.gameState;
  const status = isFinal ? t('scoring.final') : periodLabel;
  return (
    <View>
      {/* Side by side, because a phone in landscape has the height for only one banner. */}
      {!isSheetVisible && (
        <View style={[styles.container, styles.horizontal]}>
          <ScoreboardBanners scoreboard={scoreboard} style={styles.banner} />
        </View>
      )}
      <View style={[styles.container, !isCompact && styles.horizontal]}>
        <View style={[styles.sides, !isCompact && styles.horizontal]}>
          {SIDES.map(side => (
            <SideControls key={side} scoreboard={scoreboard} side={side} />
          ))}
        </View>
        <Touchable
          aria-label={t('scoring.scoreboard.moreControls', {status})}
          onPress={() => setIsSheetVisible(true)}
          style={[
            styles.periodButton,
            !isCompact && styles.narrowPeriodButton,
          ]}>
          <ChevronUp size={18} color={colors.textSecondary} />
          <Typography
            variant="secondaryStrong"
            align="center"
            maxFontSizeMultiplier={1.3}>
            {status}
          </Typography>
        </Touchable>
      </View>
      <ScoringSheet
        scoreboard={scoreboard}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

/** Scorekeeping in one row, for the Go live screen. The period opens the remaining controls. */
export function CompactScoreControls({event}: {event: TeamEvent}) {
  const canKeepScore = usePermission('keepScore');
  return canKeepScore && isScorableGame(event) ? (
    <ScoreControls event={event} />
  ) : null;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  horizontal: {flexDirection: 'row'},
  container: {gap: spacing.sm},
  banner: {flex: 1, marginBottom: spacing.sm},
  sides: {flexGrow: 1, flexShrink: 1, gap: spacing.sm},
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  competitor: {alignItems: 'center'},
  wideCompetitor: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  score: {minWidth: 36, alignItems: 'center'},
  buttons: {flex: 1, flexWrap: 'nowrap', gap: spacing.xs},
  periodButton: {
    minWidth: sizes.scoringTouchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  narrowPeriodButton: {width: sizes.scoringTouchTarget},
});
