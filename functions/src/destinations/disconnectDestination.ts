import {isStaff} from '../../../domain/teams/permissions';
import {endBroadcasts} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {getTeamCollection, readDocument} from '../common/database';
import {runTeamTransaction} from '../common/teamTransaction';
import {assertDestinationOwner} from './destinationChecks';
import {removeDestination} from './removeDestination';
import {STREAMING_SECRETS} from './youtubeClient';

export const disconnectDestination = createUserCallable(
  'disconnectDestination',
  async ({teamId, destinationId}, {userId}) => {
    const destination = await runTeamTransaction(
      {teamId, userId, permission: 'viewTeam'},
      async ({transaction, membership}) => {
        const reference = getTeamCollection(teamId, 'destinations').doc(
          destinationId,
        );
        const storedDestination = await readDocument(transaction, reference);
        if (!isStaff(membership)) {
          assertDestinationOwner(storedDestination, userId);
        }
        // This status keeps a new broadcast from starting during the steps below.
        transaction.update(reference, {status: 'needs_reconnect'});
        return storedDestination;
      },
    );
    await endBroadcasts(
      teamId,
      async broadcast => broadcast.destinationId === destinationId,
    );
    await removeDestination(destination);
  },
  {secrets: STREAMING_SECRETS},
);
