import {useStore} from 'zustand';
import type {TeamEvent} from '../../../domain/schedule/models';
import {isScorableGame} from '../../../domain/scoring/results';
import {useSession, useTeam} from '../contexts';

/** False while scorekeeping is turned off, and while the game's delayed live video plays. */
export function useIsScoreVisible(event: TeamEvent): boolean {
  const {team} = useTeam();
  const isHidden = useStore(
    useSession().scoreVisibilityStore,
    ({hiddenEventId}) => hiddenEventId === event.id,
  );
  return team.features.scorekeeping && isScorableGame(event) && !isHidden;
}
