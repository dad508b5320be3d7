import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {getSideScores} from '../../../../domain/scoring/gameState';
import {SIDES, type Side} from '../../../../domain/scoring/models';
import {isScorableGame} from '../../../../domain/scoring/results';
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
import {ScoreNumber} from './ScoreNumber';
import {ScoringSheet} from './ScoringSheet';

const TABLET_BUTTON_SIZE = 60;

function SideControls({
  scoreboard,
  side,
}: {
  scoreboard: ScoreboardModel;
  side: Side;
}) {
  const {t} = useTranslation();
  const {isCompact, isShort} = useLayout();
  const {name, color} = scoreboard.matchup[side];
  const score = getSideScores(scoreboard.gameState)[side];
  return (
    <Card style={styles.side}>
      <Crest name={name} color={color} size={36} />
      <View style={styles.score}>
        <ScoreNumber
          score={score}
          size={36}
          accessibilityLabel={t('scoring.scoreboard.sideScore', {
            side: t(`scoring.sides.${side}`),
            score,
          })}
        />
      </View>
      <ScoreButtons
        scoreboard={scoreboard}
        side={side}
        buttonSize={isCompact || isShort ? sizes.control : TABLET_BUTTON_SIZE}
        style={styles.buttons}
      />
    </Card>
  );
}

function ScoreControls({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const scoreboard = useScoreboard(event);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {isFinal, periodLabel} = scoreboard.gameState;
  const status = isFinal ? t('scoring.final') : periodLabel;
  return (
    <View style={styles.container}>
      {!isSheetVisible && <ScoreboardBanners scoreboard={scoreboard} />}
      <View style={styles.row}>
        {SIDES.map(side => (
          <SideControls key={side} scoreboard={scoreboard} side={side} />
        ))}
        <Touchable
          aria-label={t('scoring.scoreboard.moreControls', {status})}
          onPress={() => setIsSheetVisible(true)}
          style={styles.periodButton}>
          <ChevronUp size={18} color={colors.textSecondary} />
          <Typography variant="secondaryStrong" maxFontSizeMultiplier={1.3}>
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
  container: {flexShrink: 1, gap: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  side: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
  },
  score: {minWidth: 52, alignItems: 'center', paddingHorizontal: spacing.sm},
  buttons: {flexGrow: 1, flexWrap: 'nowrap'},
  periodButton: {
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
