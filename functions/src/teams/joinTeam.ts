import type {Transaction} from 'firebase-admin/firestore';
import {DomainError} from '../../../domain/common/errors';
import {LIMITS} from '../../../domain/common/limits';
import {MINUTE_MS} from '../../../domain/common/time';
import type {Membership, Team} from '../../../domain/teams/models';
import {readMemberIdentity} from '../accounts/memberIdentity';
import {createUserCallable} from '../common/callable';
import {
  countDocuments,
  database,
  getTeamCollection,
  getTeamReference,
  readDocument,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {getInviteCodeReference} from './inviteCodes';

const JOIN_RATE_LIMIT: RateLimit = {
  name: 'joinAttemptsPerUser',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

async function readInvitingTeam(
  transaction: Transaction,
  inviteCode: string,
): Promise<Team> {
  const invitation = await readOptionalDocument(
    transaction,
    getInviteCodeReference(inviteCode),
  );
  if (!invitation) {
    throw new DomainError(
      'inviteCodeUnknown',
      'inviteCode belongs to no team',
      {field: 'inviteCode'},
    );
  }
  return readDocument(transaction, getTeamReference(invitation.teamId));
}

async function assertBelowMemberLimit(
  transaction: Transaction,
  teamId: string,
): Promise<void> {
  const limit = LIMITS.membersPerTeam;
  const memberCount = await countDocuments(
    transaction,
    getTeamCollection(teamId, 'memberships'),
  );
  if (memberCount >= limit) {
    throw new DomainError(
      'memberLimitReached',
      `teamId ${teamId} has ${memberCount} members`,
      {values: {limit}},
    );
  }
}

export const joinTeam = createUserCallable(
  'joinTeam',
  async ({inviteCode}, {userId}) => {
    await consumeRateLimit(JOIN_RATE_LIMIT, {userId});
    const identity = await readMemberIdentity(userId);

    return database.runTransaction(async transaction => {
      const team = await readInvitingTeam(transaction, inviteCode);
      const memberships = getTeamCollection(team.id, 'memberships');
      if (await readOptionalDocument(transaction, memberships.doc(userId))) {
        return {teamId: team.id};
      }
      await assertBelowMemberLimit(transaction, team.id);
      const staff = await readDocuments(
        transaction,
        memberships.where('role', 'in', ['coach', 'manager']),
      );

      const now = Date.now();
      const membership: Membership = {
        id: userId,
        teamId: team.id,
        userId,
        ...identity,
        role: 'family',
        isScorekeeper: false,
        isBroadcaster: false,
        joinedAt: now,
      };
      transaction.create(memberships.doc(userId), membership);
      enqueueNotification(
        {transaction, team, membership, now},
        {kind: 'memberJoined', displayName: identity.displayName},
        staff.map(member => member.userId),
      );
      return {teamId: team.id};
    });
  },
);
