import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSideScores} from '../../../../domain/scoring/gameState';
import {usePlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {formatNamedScore, formatPlayerLabel} from '../../../i18n/scoringText';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Sheet, type SheetProps} from '../../ui/Sheet';
import {Typography} from '../../ui/Typography';
import {FinalButton} from './FinalButton';
import {PeriodBar} from './PeriodBar';
import {PlayerActionButtons} from './PlayerActionButtons';
import {PlayerGrid} from './PlayerGrid';
import {ReopenButton} from './ReopenButton';
import {ScoreboardBanners} from './ScoreboardBanners';
import {ScorerSheet} from './ScorerSheet';
import {UndoButton} from './UndoButton';
import {WhoScoredButton} from './WhoScoredButton';

/** A selected player's actions replace the roster, so that they are in view on a short screen. */
function PlayControls({scoreboard}: {scoreboard: ScoreboardModel}) {
  const {t} = useTranslation();
  const selection = usePlayerSelection();
  if (selection.selectedPlayer) {
    return (
      <>
        <View style={styles.row}>
          <Typography variant="heading" numberOfLines={2} style={styles.fill}>
            {formatPlayerLabel(t, selection.selectedPlayer)}
          </Typography>
          <Button
            label={t('common.cancel')}
            variant="link"
            onPress={selection.clearSelection}
          />
        </View>
        <PlayerActionButtons scoreboard={scoreboard} selection={selection} />
      </>
    );
  }
  return (
    <>
      <PeriodBar scoreboard={scoreboard} />
      <View style={styles.row}>
        <UndoButton scoreboard={scoreboard} style={styles.fill} />
        <FinalButton scoreboard={scoreboard} />
      </View>
      <WhoScoredButton scoreboard={scoreboard} />
      <PlayerGrid
        eventId={scoreboard.event.id}
        selectedPlayerId={null}
        isDisabled={!scoreboard.isEditable}
        onSelect={selection.togglePlayer}
      />
    </>
  );
}

interface ScoringSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  scoreboard: ScoreboardModel;
}

/** The scoreboard's other controls, for a broadcaster who cannot leave the Go live screen. */
export function ScoringSheet({scoreboard, ...sheetProps}: ScoringSheetProps) {
  const {t} = useTranslation();
  const {event, gameState, matchup} = scoreboard;
  return (
    <>
      <Sheet
        {...sheetProps}
        title={t('scoring.scoreboard.title')}
        subtitle={formatNamedScore(t, matchup, getSideScores(gameState))}>
        <ScoreboardBanners scoreboard={scoreboard} />
        {event.status === 'final' && <ReopenButton eventId={event.id} />}
        {!gameState.isFinal && <PlayControls scoreboard={scoreboard} />}
      </Sheet>
      <ScorerSheet scoreboard={scoreboard} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
