import {useMemo} from 'react';
import type {TeamEvent} from '../../../domain/schedule/models';
import type {PlayTextContext} from '../../i18n/scoringText';
import {useTeam} from '../contexts';
import {usePlayers} from '../roster/usePlayers';
import {useMatchup} from './useMatchup';

/** The names that a game's plays are described with. */
export function usePlayTextContext(
  event: Pick<TeamEvent, 'opponent' | 'isHome'>,
): PlayTextContext {
  const {sport} = useTeam().team;
  const matchup = useMatchup(event);
  const {playerById} = usePlayers();
  return useMemo(
    () => ({sport, matchup, playerById}),
    [sport, matchup, playerById],
  );
}
