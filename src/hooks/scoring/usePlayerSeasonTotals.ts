import type {ActionTotals} from '../../../domain/scoring/models';
import {sumActionTotals} from '../../../domain/scoring/playerTotals';
import {createTeamDocumentQuery} from '../../services/firebase/queryDescriptor';
import {useTeam} from '../contexts';
import {useDocument} from '../useQuery';

/** A player's totals in final games. There are none while scorekeeping is turned off. */
export function usePlayerSeasonTotals(playerId: string): ActionTotals {
  const {team} = useTeam();
  const {data: statistics} = useDocument(
    team.features.scorekeeping
      ? createTeamDocumentQuery(team.id, 'playerStatistics', playerId)
      : null,
  );
  return sumActionTotals(Object.values(statistics?.totalsByEventId ?? {}));
}
