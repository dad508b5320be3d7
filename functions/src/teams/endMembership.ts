import {FieldValue} from 'firebase-admin/firestore';
import {DomainError} from '../../../domain/common/errors';
import {
  getNotificationsPath,
  getTeamPreferencesPath,
} from '../../../domain/paths';
import {canRemoveMember} from '../../../domain/teams/membershipRules';
import type {Membership} from '../../../domain/teams/models';
import {
  reconcileStreaming,
  STREAMING_SECRETS,
} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {
  database,
  getPrivateCollection,
  getTeamCollection,
  readDocument,
} from '../common/database';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {rotateInviteCode} from './inviteCodes';
import {assertNotLastCoach} from './lastCoach';

/** The documents that exist only because of the membership. */
function listDependentQueries({teamId, userId}: Membership) {
  return [
    getTeamCollection(teamId, 'playerLinkRequests').where(
      'submittedBy',
      '==',
      userId,
    ),
    database
      .collection(getNotificationsPath(userId))
      .where('teamId', '==', teamId),
    ...(['calendarTokens', 'oauthStates'] as const).map(collectionName =>
      getPrivateCollection(collectionName)
        .where('teamId', '==', teamId)
        .where('userId', '==', userId),
    ),
  ];
}

/** It reads and then writes, so the caller makes its own writes after this call. */
async function deleteMembership(
  context: TeamTransaction,
  member: Membership,
): Promise<void> {
  const {transaction} = context;
  const {teamId, userId} = member;
  await assertNotLastCoach(context, member);
  const linkedPlayers = await transaction.get(
    getTeamCollection(teamId, 'players').where(
      'familyUserIds',
      'array-contains',
      userId,
    ),
  );
  const dependentResults = await Promise.all(
    listDependentQueries(member).map(query => transaction.get(query.select())),
  );

  linkedPlayers.forEach(({ref}) =>
    transaction.update(ref, {familyUserIds: FieldValue.arrayRemove(userId)}),
  );
  dependentResults
    .flatMap(({docs}) => docs)
    .forEach(({ref}) => transaction.delete(ref));
  transaction.delete(database.doc(getTeamPreferencesPath(userId, teamId)));
  transaction.delete(getTeamCollection(teamId, 'memberships').doc(userId));
}

export async function endOwnMembership(
  teamId: string,
  userId: string,
): Promise<void> {
  await runTeamTransaction({teamId, userId, permission: 'viewTeam'}, context =>
    deleteMembership(context, context.membership),
  );
  await reconcileStreaming(teamId);
}

export const leaveTeam = createUserCallable(
  'leaveTeam',
  ({teamId}, {userId}) => endOwnMembership(teamId, userId),
  {secrets: STREAMING_SECRETS},
);

export const removeMember = createUserCallable(
  'removeMember',
  async ({teamId, userId}, caller) => {
    await runTeamTransaction(
      {teamId, userId: caller.userId, permission: 'manageTeam'},
      async context => {
        const member = await readDocument(
          context.transaction,
          getTeamCollection(teamId, 'memberships').doc(userId),
        );
        if (!canRemoveMember(context.membership, member)) {
          throw new DomainError(
            'notPermitted',
            `userId ${caller.userId} cannot remove userId ${userId} with role ${member.role}`,
          );
        }
        await deleteMembership(context, member);
        // The removed member knows the current code.
        rotateInviteCode(context);
      },
    );
    await reconcileStreaming(teamId);
  },
  {secrets: STREAMING_SECRETS},
);
