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
import {authenticateCaller, requireAuth} from './authentication';
import {createPublicCallable, type CallableHandler} from './callable';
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

async function readAccessDocuments(
  transaction: Transaction,
  {teamId, userId}: AccessRequirement,
): Promise<Partial<TeamAccess>> {
  const [teamSnapshot, membershipSnapshot] = await transaction.getAll<
    unknown,
    object
  >(
    getTeamReference(teamId),
    getTeamCollection(teamId, 'memberships').doc(userId),
  );
  return {
    team: teamSnapshot?.data() as Team | undefined,
    membership: membershipSnapshot?.data() as Membership | undefined,
  };
}

function requireAccess(
  {team, membership}: Partial<TeamAccess>,
  {teamId, userId, permission}: AccessRequirement,
): TeamAccess {
  if (!team || !membership) {
    throw new DomainError(
      'notMember',
      `userId ${userId} is not a member of teamId ${teamId}`,
    );
  }
  assertPermission({team, membership}, permission);
  return {team, membership};
}

/**
 * Runs `applyChange` in the transaction that checked the user's membership, so that a concurrent removal
 * or role change cannot be overtaken. Firestore reruns `applyChange` on contention: it must have no side
 * effect outside the transaction.
 */
export function runTeamTransaction<Result>(
  requirement: AccessRequirement,
  applyChange: (context: TeamTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction => {
    const access = requireAccess(
      await readAccessDocuments(transaction, requirement),
      requirement,
    );
    return applyChange({...access, transaction, now: Date.now()});
  });
}

/** A callable whose whole handler is one team transaction. */
export function createTeamCallable<Name extends TeamCallableName>(
  name: Name,
  permission: Permission,
  handleRequest: CallableHandler<Name, TeamTransaction>,
  options?: CallableOptions,
) {
  return createPublicCallable(
    name,
    (request, {auth}) => {
      const {teamId} = request as {teamId: string};
      const requirement = {teamId, userId: requireAuth(auth).uid, permission};
      return database.runTransaction(async transaction => {
        // The token's revocation is read at the same time, which saves a round trip on every tap.
        const [documents] = await Promise.all([
          readAccessDocuments(transaction, requirement),
          authenticateCaller(auth),
        ]);
        const access = requireAccess(documents, requirement);
        return handleRequest(request, {
          ...access,
          transaction,
          now: Date.now(),
        });
      });
    },
    options,
  );
}
