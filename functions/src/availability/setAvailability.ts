import {
  assertAvailabilityOpen,
  getAvailabilityId,
} from '../../../domain/availability/availability';
import {assertCanActForPlayer} from '../../../domain/teams/permissions';
import {
  getTeamCollection,
  readDocument,
  readOptionalDocument,
} from '../common/database';
import {hotCallableMinInstances} from '../common/parameters';
import {createTeamCallable} from '../common/teamTransaction';

export const setAvailability = createTeamCallable(
  'setAvailability',
  'viewTeam',
  async ({teamId, ...change}, {transaction, membership, now}) => {
    const reference = getTeamCollection(teamId, 'availability').doc(
      getAvailabilityId(change.eventId, change.playerId),
    );
    const [event, player, storedAvailability] = await Promise.all([
      readDocument(
        transaction,
        getTeamCollection(teamId, 'events').doc(change.eventId),
      ),
      readDocument(
        transaction,
        getTeamCollection(teamId, 'players').doc(change.playerId),
      ),
      readOptionalDocument(transaction, reference),
    ]);
    assertCanActForPlayer(membership, player);

    // A device clock that runs ahead must not block later changes.
    const changedAt = Math.min(change.changedAt, now);
    if (storedAvailability && storedAvailability.changedAt > changedAt) {
      return;
    }
    assertAvailabilityOpen(event);
    const {note = storedAvailability?.note ?? null} = change;
    transaction.set(reference, {
      ...change,
      note,
      id: reference.id,
      changedAt,
      updatedBy: membership.userId,
      updatedAt: now,
    });
  },
  {minInstances: hotCallableMinInstances},
);
