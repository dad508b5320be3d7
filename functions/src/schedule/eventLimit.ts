import {DomainError} from '../../../domain/common/errors';
import {LIMITS} from '../../../domain/common/limits';
import {countDocuments, getTeamCollection} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

/** Throws `eventLimitReached` unless `addedCount` more events fit. It reads, so call it before any write. */
export async function assertEventCapacity(
  {transaction, team}: TeamTransaction,
  addedCount: number,
): Promise<void> {
  const limit = LIMITS.eventsPerTeam;
  const eventCount = await countDocuments(
    transaction,
    getTeamCollection(team.id, 'events'),
  );
  if (eventCount + addedCount > limit) {
    throw new DomainError(
      'eventLimitReached',
      `eventCount ${eventCount} plus addedCount ${addedCount} exceeds the limit of ${limit}`,
      {values: {limit}},
    );
  }
}
