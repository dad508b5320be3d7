import {useTeam} from '../../../hooks/contexts';
import {usePermission} from '../../../hooks/usePermission';
import {useQuery} from '../../../hooks/useQuery';
import {createLinkRequestsQuery} from '../../../services/queries/rosterQueries';
import {LinkRequestsCard} from './LinkRequestsCard';
import {PickPlayerCard} from './PickPlayerCard';

/** The card mounts only when there is a request, because it subscribes to the member list. */
function StaffLinkCard() {
  const {team, membership} = useTeam();
  const {documents} = useQuery(createLinkRequestsQuery(team.id));
  const requests = documents.filter(
    ({submittedBy}) => submittedBy !== membership.userId,
  );
  return requests.length > 0 ? <LinkRequestsCard requests={requests} /> : null;
}

/** Asks an unlinked family to pick their player, and staff to confirm the requests. */
export function PlayerLinkCards() {
  return usePermission('manageTeam') ? <StaffLinkCard /> : <PickPlayerCard />;
}
