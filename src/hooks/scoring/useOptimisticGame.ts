import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {createInitialGameState} from '../../../domain/scoring/gameState';
import type {GameSnapshot} from '../../../domain/scoring/models';
import {mergeGameSnapshots} from '../../../domain/scoring/scoreChanges';
import {listLocalUpdates} from '../../stores/scoring/scoreChangeQueue';
import {useSession, useTeam} from '../contexts';
import {useGameState} from './useGameState';
import {useScoreEvents} from './useScoreEvents';

/** A game as the server last delivered it, with this device's newer changes applied. */
export function useOptimisticGame(eventId: string) {
  const {team} = useTeam();
  const {scoreChangeQueue} = useSession();
  const {data: storedGameState, ...gameStateQuery} = useGameState(eventId);
  const {documents: scoreEvents, ...playsQuery} = useScoreEvents(eventId);
  const localUpdates = useStore(
    scoreChangeQueue,
    useShallow(state => listLocalUpdates(state, eventId)),
  );

  const serverGame: GameSnapshot = useMemo(
    () => ({
      gameState: storedGameState ?? createInitialGameState(eventId, team),
      scoreEvents,
    }),
    [storedGameState, scoreEvents, eventId, team],
  );
  const game = useMemo(
    () => localUpdates.reduce(mergeGameSnapshots, serverGame),
    [localUpdates, serverGame],
  );

  /** Includes the taps made since the last render. */
  function getLatestGame() {
    return listLocalUpdates(scoreChangeQueue.getState(), eventId).reduce(
      mergeGameSnapshots,
      serverGame,
    );
  }

  const isLoaded =
    storedGameState !== null ||
    !(gameStateQuery.isLoading || gameStateQuery.error);
  return {game, isLoaded, getLatestGame, gameStateQuery, playsQuery};
}
