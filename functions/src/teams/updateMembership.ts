import {DomainError} from '../../../domain/common/errors';
import {
  applyMembershipChange,
  listAssignableRoles,
} from '../../../domain/teams/membershipRules';
import type {Membership, Role} from '../../../domain/teams/models';
import {
  reconcileStreaming,
  STREAMING_SECRETS,
} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {getTeamCollection, readDocument} from '../common/database';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {assertNotLastCoach} from './lastCoach';

async function assertRoleChangeAllowed(
  context: TeamTransaction,
  member: Membership,
  role: Role,
): Promise<void> {
  if (!listAssignableRoles(context.membership, member).includes(role)) {
    throw new DomainError(
      'notPermitted',
      `role ${context.membership.role} cannot change role ${member.role} to ${role}`,
    );
  }
  await assertNotLastCoach(context, member);
}

export const updateMembership = createUserCallable(
  'updateMembership',
  async ({teamId, userId, ...change}, caller) => {
    const reference = getTeamCollection(teamId, 'memberships').doc(userId);
    await runTeamTransaction(
      {teamId, userId: caller.userId, permission: 'manageTeam'},
      async context => {
        const member = await readDocument(context.transaction, reference);
        if (change.role && change.role !== member.role) {
          await assertRoleChangeAllowed(context, member, change.role);
        }
        context.transaction.set(
          reference,
          applyMembershipChange(member, change),
        );
      },
    );
    await reconcileStreaming(teamId);
  },
  {secrets: STREAMING_SECRETS},
);
