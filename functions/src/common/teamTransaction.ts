import type {Transaction} from 'firebase-admin/firestore';
import type {CallableOptions} from 'firebase-functions/https';
import {DomainError} from '../../../domain/common/errors';
import type {EpochMs} from '../../../domain/common/time';
import type {CallableName, ParsedRequest} from '../../../domain/contract';
import type {Membership, Team} from '../../../domain/teams/models';
import {
  assertPermission,
  type Permission,
  type TeamAccess,
} from '../../../domain/teams/permissions';
import {createUserCallable, type CallableHandler} from './callable';
import {database, getTeamCollection, getTeamReference} from './database';

export interface TeamTransaction extends TeamAccess {
  transaction: Transaction;
  now: EpochMs;
}

interface AccessRequirement {
  teamId: string;
  userId: string;
  permission: Permission;
}

type TeamCallableName = {
  [Name in CallableName]: ParsedRequest<Name> extends {teamId: string}
    ? Name
    : never;
}[CallableName];

/**
 * Runs `applyChange` in the transaction that checked the user's membership, so that a concurrent removal
 * or role change cannot be overtaken. Firestore reruns `applyChange` on contention: it must have no side
 * effect outside the transaction.
 */
export function runTeamTransaction<Result>(
  {teamId, userId, permission}: AccessRequirement,
  applyChange: (context: TeamTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction => {
    const [teamSnapshot, membershipSnapshot] = await transaction.getAll<
      unknown,
      object
    >(
      getTeamReference(teamId),
      getTeamCollection(teamId, 'memberships').doc(userId),
    );
    const team = teamSnapshot?.data() as Team | undefined;
    const membership = membershipSnapshot?.data() as Membership | undefined;
    if (!team || !membership) {
      throw new DomainError(
        'notMember',
        `userId ${userId} is not a member of teamId ${teamId}`,
      );
    }
    assertPermission({team, membership}, permission);
    return applyChange({transaction, team, membership, now: Date.now()});
  });
}

/** A callable whose whole handler is one team transaction. */
export function createTeamCallable<Name extends TeamCallableName>(
  name: Name,
  permission: Permission,
  handleRequest: CallableHandler<Name, TeamTransaction>,
  options?: CallableOptions,
) {
  return createUserCallable(
    name,
    (request, {userId}) => {
      const {teamId} = request as {teamId: string};
      return runTeamTransaction({teamId, userId, permission}, context =>
        handleRequest(request, context),
      );
    },
    options,
  );
}
