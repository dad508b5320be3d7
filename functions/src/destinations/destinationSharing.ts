import {DomainError} from '../../../domain/common/errors';
import {reconcileStreaming} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {getTeamCollection, readDocument} from '../common/database';
import {runTeamTransaction} from '../common/teamTransaction';
import {assertDestinationOwner} from './destinationChecks';
import {STREAMING_SECRETS} from './youtubeClient';

/** Only the owner can offer a channel or Page to the team. Withdrawing it also clears its approval. */
export const setDestinationSharing = createUserCallable(
  'setDestinationSharing',
  async ({teamId, destinationId, teamShared}, {userId}) => {
    const reference = getTeamCollection(teamId, 'destinations').doc(
      destinationId,
    );
    await runTeamTransaction(
      {teamId, userId, permission: 'viewTeam'},
      async ({transaction}) => {
        const destination = await readDocument(transaction, reference);
        assertDestinationOwner(destination, userId);
        transaction.update(reference, {
          teamShared,
          approvedBy: teamShared ? destination.approvedBy : null,
        });
      },
    );
    await reconcileStreaming(teamId);
  },
  {secrets: STREAMING_SECRETS},
);

export const setDestinationApproval = createUserCallable(
  'setDestinationApproval',
  async ({teamId, destinationId, isApproved}, {userId}) => {
    const reference = getTeamCollection(teamId, 'destinations').doc(
      destinationId,
    );
    await runTeamTransaction(
      {teamId, userId, permission: 'manageTeam'},
      async ({transaction}) => {
        const {teamShared} = await readDocument(transaction, reference);
        if (isApproved && !teamShared) {
          throw new DomainError(
            'destinationNotShared',
            `destinationId ${destinationId} has teamShared false`,
          );
        }
        transaction.update(reference, {approvedBy: isApproved ? userId : null});
      },
    );
    await reconcileStreaming(teamId);
  },
  {secrets: STREAMING_SECRETS},
);
