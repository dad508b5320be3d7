import {createPlayersQuery} from '../../services/queries/rosterQueries';
import {
  createFirstEventQuery,
  createFirstMembersQuery,
} from '../../services/queries/teamQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

export const SETUP_STEPS = ['players', 'schedule', 'families'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Whether each step is done. It is `null` while unknown, and without `isEnabled` nothing is read. */
export function useTeamSetupProgress(
  isEnabled: boolean,
): Record<SetupStep, boolean> | null {
  const teamId = useTeam().team.id;
  const players = useQuery(isEnabled ? createPlayersQuery(teamId) : null);
  const events = useQuery(isEnabled ? createFirstEventQuery(teamId) : null);
  const members = useQuery(isEnabled ? createFirstMembersQuery(teamId) : null);
  if (
    !isEnabled ||
    [players, events, members].some(query => query.isLoading || query.error)
  ) {
    return null;
  }
  return {
    players: players.documents.length > 0,
    schedule: events.documents.length > 0,
    families: members.documents.length > 1,
  };
}
