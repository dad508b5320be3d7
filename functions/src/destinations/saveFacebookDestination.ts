import {DomainError} from '../../../domain/common/errors';
import type {Destination} from '../../../domain/destinations/models';
import {reconcileStreaming} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {getTeamCollection, readOptionalDocument} from '../common/database';
import {runTeamTransaction} from '../common/teamTransaction';
import {
  assertBelowDestinationLimit,
  assertDestinationOwner,
} from './destinationChecks';
import {writeDestinationSecret} from './destinationSecrets';
import {STREAMING_SECRETS} from './youtubeClient';

function assertEditable(destination: Destination, userId: string) {
  assertDestinationOwner(destination, userId);
  if (destination.platform !== 'facebook_page') {
    throw new DomainError(
      'invalidRequest',
      `destinationId ${destination.id} has platform ${destination.platform}`,
    );
  }
}

export const saveFacebookDestination = createUserCallable(
  'saveFacebookDestination',
  async (
    {teamId, destinationId, label, pageUrl, ingestUrl, streamKey},
    {userId},
  ) => {
    await runTeamTransaction(
      {teamId, userId, permission: 'connectDestination'},
      async context => {
        const {transaction} = context;
        const reference = getTeamCollection(teamId, 'destinations').doc(
          destinationId,
        );
        const storedDestination = await readOptionalDocument(
          transaction,
          reference,
        );
        if (storedDestination) {
          assertEditable(storedDestination, userId);
        } else {
          await assertBelowDestinationLimit(context);
        }
        const destination: Destination = {
          id: destinationId,
          teamId,
          ownerUserId: userId,
          platform: 'facebook_page',
          label,
          externalId: pageUrl,
          ingestUrl,
          teamShared: storedDestination?.teamShared ?? false,
          // An approval holds only for the Page that was approved.
          approvedBy:
            storedDestination?.externalId === pageUrl
              ? storedDestination.approvedBy
              : null,
          status: 'connected',
        };
        transaction.set(reference, destination);
        if (streamKey) {
          writeDestinationSecret(transaction, destination, streamKey);
        }
      },
    );
    await reconcileStreaming(teamId);
  },
  {secrets: STREAMING_SECRETS},
);
