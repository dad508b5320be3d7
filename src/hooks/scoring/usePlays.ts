import {useMemo} from 'react';
import {listPlays} from '../../../domain/scoring/plays';
import {useTeam} from '../contexts';
import {useScoreEvents} from './useScoreEvents';

/** A game's plays, oldest first. */
export function usePlays(eventId: string | null) {
  const {team} = useTeam();
  const {documents, ...queryStatus} = useScoreEvents(eventId);
  const plays = useMemo(() => listPlays(documents, team), [documents, team]);
  return {...queryStatus, plays};
}
