import {useCallback, useState} from 'react';
import {useServices} from '../contexts';
import {usePlayers} from '../roster/usePlayers';

export type PlayerSelection = ReturnType<typeof usePlayerSelection>;

/** The player whom the next action is recorded for. */
export function usePlayerSelection() {
  const {haptics} = useServices();
  const {playerById} = usePlayers();
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);

  const togglePlayer = useCallback(
    (playerId: string) => {
      haptics.playEffect('selection');
      setSelectedPlayerId(previousId =>
        previousId === playerId ? null : playerId,
      );
    },
    [haptics],
  );

  return {
    selectedPlayer: selectedPlayerId
      ? playerById.get(selectedPlayerId)
      : undefined,
    togglePlayer,
    clearSelection: () => setSelectedPlayerId(null),
  };
}
