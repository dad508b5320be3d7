import {StyleSheet, View} from 'react-native';
import type {PlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../styles/tokens';
import {PlayerActionButtons} from './PlayerActionButtons';
import {UndoButton} from './UndoButton';
import {WhoScoredButton} from './WhoScoredButton';

interface FooterButtonsProps {
  scoreboard: ScoreboardModel;
  selection: PlayerSelection;
}

/** A phone's bottom controls: the selected player's actions, or else Undo and "Who scored?". */
export function FooterButtons({scoreboard, selection}: FooterButtonsProps) {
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

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1},
});
