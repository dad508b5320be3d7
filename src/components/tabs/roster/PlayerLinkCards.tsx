import {useTeam} from '../../../hooks/contexts';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useDismissibleCard} from '../../../hooks/teams/useDismissibleCard';
import {usePermission} from '../../../hooks/usePermission';
import {useQuery} from '../../../hooks/useQuery';
import {createLinkRequestsQuery} from '../../../services/queries/rosterQueries';
import {LinkRequestsCard} from './LinkRequestsCard';
import {PickPlayerCard} from './PickPlayerCard';

// Each card mounts only when it has something to show, because mounting starts its listeners.

function StaffLinkCard() {
  const {team, membership} = useTeam();
  const {documents} = useQuery(createLinkRequestsQuery(team.id));
  const requests = documents.filter(
    ({submittedBy}) => submittedBy !== membership.userId,
  );
  return requests.length > 0 ? <LinkRequestsCard requests={requests} /> : null;
}

function FamilyLinkCard() {
  const {players, ownPlayers} = usePlayers();
  const {isVisible, dismissCard} = useDismissibleCard('pickPlayer');
  return isVisible && players.length > 0 && ownPlayers.length === 0 ? (
    <PickPlayerCard players={players} onDismiss={dismissCard} />
  ) : null;
}

/** Asks an unlinked family to pick their player, and staff to confirm the requests. */
export function PlayerLinkCards() {
  return usePermission('manageTeam') ? <StaffLinkCard /> : <FamilyLinkCard />;
}
