import {useCallback, useState} from 'react';
import {isScoringPlay, type Play} from '../../../domain/scoring/plays';

/** The state of "Who scored?". `play` is `undefined` while it is closed, and once its score is undone. */
export function useScorerPrompt(plays: Play[]) {
  const [playId, setPlayId] = useState<string | null>(null);
  return {
    play: plays.filter(isScoringPlay).find(({id}) => id === playId),
    openPrompt: useCallback(({id}: Play) => setPlayId(id), []),
    closePrompt: () => setPlayId(null),
  };
}
