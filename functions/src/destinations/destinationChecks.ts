import {DomainError} from '../../../domain/common/errors';
import {
  MAX_DESTINATIONS_PER_TEAM,
  type Destination,
} from '../../../domain/destinations/models';
import {countDocuments, getTeamCollection} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

export function assertDestinationOwner(
  destination: Destination,
  userId: string,
): void {
  if (destination.ownerUserId !== userId) {
    throw new DomainError(
      'notPermitted',
      `userId ${userId} does not own destinationId ${destination.id}`,
    );
  }
}

export async function assertBelowDestinationLimit({
  transaction,
  team,
}: TeamTransaction): Promise<void> {
  const destinationCount = await countDocuments(
    transaction,
    getTeamCollection(team.id, 'destinations'),
  );
  if (destinationCount >= MAX_DESTINATIONS_PER_TEAM) {
    throw new DomainError(
      'destinationLimitReached',
      `teamId ${team.id} has ${destinationCount} destinations`,
      {
        values: {limit: MAX_DESTINATIONS_PER_TEAM},
      },
    );
  }
}
