import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSideScores} from '../../../../domain/scoring/gameState';
import type {Play} from '../../../../domain/scoring/plays';
import {usePlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {formatNamedScore} from '../../../i18n/scoringText';
import {spacing} from '../../../styles/tokens';
import {Sheet, type SheetProps} from '../../ui/Sheet';
import {FinalButton} from './FinalButton';
import {PeriodBar} from './PeriodBar';
import {PlayerActionButtons} from './PlayerActionButtons';
import {PlayerGrid} from './PlayerGrid';
import {ReopenButton} from './ReopenButton';
import {ScoreboardBanners} from './ScoreboardBanners';
import {ScorerSheet} from './ScorerSheet';
import {UndoButton} from './UndoButton';
import {WhoScoredButton} from './WhoScoredButton';

interface ScoringSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  scoreboard: ScoreboardModel;
}

/** The scoreboard's other controls, for a broadcaster who cannot leave the Go live screen. */
export function ScoringSheet({scoreboard, ...sheetProps}: ScoringSheetProps) {
  const {t} = useTranslation();
  const selection = usePlayerSelection();
  const [playToCredit, setPlayToCredit] = useState<Play | null>(null);
  const {event, gameState, matchup, isEditable} = scoreboard;
  return (
    <>
      <Sheet
        {...sheetProps}
        title={t('scoring.scoreboard.title')}
        subtitle={formatNamedScore(t, matchup, getSideScores(gameState))}>
        <ScoreboardBanners scoreboard={scoreboard} />
        <PeriodBar scoreboard={scoreboard} />
        {event.status === 'final' && <ReopenButton eventId={event.id} />}
        {!gameState.isFinal && (
          <>
            <View style={styles.buttons}>
              <UndoButton scoreboard={scoreboard} style={styles.undoButton} />
              <FinalButton scoreboard={scoreboard} />
            </View>
            <WhoScoredButton
              scoreboard={scoreboard}
              onPress={setPlayToCredit}
            />
            <PlayerGrid
              eventId={event.id}
              selectedPlayerId={selection.selectedPlayer?.id ?? null}
              isDisabled={!isEditable}
              onSelect={selection.togglePlayer}
            />
            <PlayerActionButtons
              scoreboard={scoreboard}
              selection={selection}
            />
          </>
        )}
      </Sheet>
      <ScorerSheet
        scoreboard={scoreboard}
        playId={playToCredit?.id ?? null}
        onClose={() => setPlayToCredit(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  undoButton: {flex: 1},
});
