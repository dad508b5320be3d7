import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import type {GameState} from '../../../../domain/scoring/models';
import {hasRecordedPlays} from '../../../../domain/scoring/results';
import {useGameState} from '../../../hooks/scoring/useGameState';
import {useIsScoreVisible} from '../../../hooks/scoring/useIsScoreVisible';
import {useMatchup} from '../../../hooks/scoring/useMatchup';
import {usePlays} from '../../../hooks/scoring/usePlays';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {PeriodScoreTable} from './PeriodScoreTable';
import {PlayByPlay} from './PlayByPlay';
import {PlayerTotalsTable} from './PlayerTotalsTable';
import {ReopenButton} from './ReopenButton';
import {ResultEntry} from './ResultEntry';

function ScoredGameDetails({
  event,
  gameState,
}: {
  event: TeamEvent;
  gameState: GameState;
}) {
  const matchup = useMatchup(event);
  const {plays, ...playsQuery} = usePlays(event.id);
  return (
    <>
      <PeriodScoreTable gameState={gameState} matchup={matchup} />
      {gameState.isFinal && <PlayerTotalsTable gameState={gameState} />}
      <PlayByPlay event={event} plays={plays} query={playsQuery} />
    </>
  );
}

/** A game's score by period, player totals and play-by-play, and the staff's controls for its result. */
export function GameReport({event}: {event: TeamEvent}) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isVisible = useIsScoreVisible(event);
  const canManageResults = usePermission('manageResults');
  const canKeepScore = usePermission('keepScore');
  const hasStarted = event.status !== 'scheduled';
  const canEnterResult = canManageResults && (hasStarted || event.start <= now);
  // It loads before a result is entered, because loading afterwards would unmount the open form.
  const {data: gameState, isLoading} = useGameState(
    isVisible && (hasStarted || canEnterResult) ? event.id : null,
  );
  const isScored = gameState !== null && hasRecordedPlays(gameState);

  function openScoreboard() {
    if (isScored && canKeepScore && navigation.isFocused()) {
      navigation.navigate('Scoreboard', {eventId: event.id});
    }
  }

  if (!isVisible || isLoading || !(isScored || canEnterResult)) {
    return null;
  }
  return (
    <View style={styles.report}>
      {isScored ? (
        <ScoredGameDetails event={event} gameState={gameState} />
      ) : (
        <ResultEntry event={event} />
      )}
      {event.status === 'final' && (
        <ReopenButton eventId={event.id} onReopened={openScoreboard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  report: {gap: spacing.md},
});
