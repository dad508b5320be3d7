import {useMemo} from 'react';
import {compareText} from '../../../domain/common/compareText';
import {isStaff} from '../../../domain/teams/permissions';
import type {Destination} from '../../../domain/destinations/models';
import type {Membership} from '../../../domain/teams/models';
import {
  createAllDestinationsQuery,
  createApprovedDestinationsQuery,
  createOwnDestinationsQuery,
} from '../../services/queries/destinationQueries';
import {useTeam} from '../contexts';
import {useQuery, type QueryStatus} from '../useQuery';

function createTeamDestinationsQuery(membership: Membership) {
  if (isStaff(membership)) {
    return createAllDestinationsQuery(membership.teamId);
  }
  return membership.isBroadcaster
    ? createApprovedDestinationsQuery(membership.teamId)
    : null;
}

function sortByLabel(destinations: Destination[]) {
  return [...destinations].sort((first, second) =>
    compareText(first.label, second.label),
  );
}

/** The destinations that the member can see. A coach or manager also sees those that are not approved. */
export function useDestinations() {
  const {membership} = useTeam();
  const {teamId, userId} = membership;
  const ownQuery = useQuery(createOwnDestinationsQuery(teamId, userId));
  const teamQuery = useQuery(createTeamDestinationsQuery(membership));
  const destinationLists = useMemo(
    () => ({
      ownDestinations: sortByLabel(ownQuery.documents),
      otherDestinations: sortByLabel(
        teamQuery.documents.filter(({ownerUserId}) => ownerUserId !== userId),
      ),
    }),
    [ownQuery.documents, teamQuery.documents, userId],
  );
  const query: QueryStatus =
    teamQuery.error || teamQuery.isLoading ? teamQuery : ownQuery;
  return {...destinationLists, query};
}
