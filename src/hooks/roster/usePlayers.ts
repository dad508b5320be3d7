import {useMemo} from 'react';
import {sortPlayers} from '../../../domain/roster/players';
import {createPlayersQuery} from '../../services/queries/rosterQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

/** The roster in jersey order. `ownPlayers` are the players who are linked to the user. */
export function usePlayers() {
  const {
    team,
    membership: {userId},
  } = useTeam();
  const {documents, ...queryStatus} = useQuery(createPlayersQuery(team.id));
  const roster = useMemo(() => {
    const players = sortPlayers(documents);
    return {
      players,
      playerById: new Map(players.map(player => [player.id, player])),
      ownPlayers: players.filter(({familyUserIds}) =>
        familyUserIds.includes(userId),
      ),
    };
  }, [documents, userId]);
  return {...queryStatus, ...roster};
}
