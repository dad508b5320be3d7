import {StyleSheet, View} from 'react-native';
import type {PlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../styles/tokens';
import {PlayerActionButtons} from './PlayerActionButtons';
import {ScoreboardBanners} from './ScoreboardBanners';
import {UndoButton} from './UndoButton';
import {WhoScoredButton} from './WhoScoredButton';

interface ScoreboardFooterProps {
  scoreboard: ScoreboardModel;
  selection: PlayerSelection;
}

/** The selected player's actions, or else Undo and "Who scored?". */
function FooterButtons({scoreboard, selection}: ScoreboardFooterProps) {
  const {isCompact} = useLayout();
  if (selection.selectedPlayer) {
    return (
      <PlayerActionButtons
        scoreboard={scoreboard}
        selection={selection}
        hasIcons={isCompact}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      {isCompact && (
        <UndoButton scoreboard={scoreboard} style={styles.button} />
      )}
      <WhoScoredButton scoreboard={scoreboard} style={styles.button} />
    </View>
  );
}

/** On a phone the banners are here, so that one that appears does not move the score buttons. */
export function ScoreboardFooter(props: ScoreboardFooterProps) {
  const {scoreboard} = props;
  return (
    <>
      <ScoreboardBanners scoreboard={scoreboard} />
      {!scoreboard.gameState.isFinal && <FooterButtons {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1},
});
