import {DomainError} from '../../../domain/common/errors';
import {canLinkOwnAccount} from '../../../domain/roster/familyLinks';
import {MAX_LINK_REQUESTS_PER_MEMBER} from '../../../domain/roster/models';
import {
  assertPermission,
  type TeamAccess,
} from '../../../domain/teams/permissions';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
} from '../common/database';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {readPlayer, updatePlayer} from './playerRecords';

interface FamilyLink {
  teamId: string;
  playerId: string;
  userId: string;
}

function getLinkRequestReference({teamId, playerId, userId}: FamilyLink) {
  return getTeamCollection(teamId, 'playerLinkRequests').doc(
    `${playerId}_${userId}`,
  );
}

function assertSelfOrStaff(access: TeamAccess, userId: string) {
  if (userId !== access.membership.userId) {
    assertPermission(access, 'manageTeam');
  }
}

async function assertCanLinkOwnAccount({
  transaction,
  team,
  membership: {userId},
}: TeamTransaction) {
  const staff = await readDocuments(
    transaction,
    getTeamCollection(team.id, 'memberships').where('role', 'in', [
      'coach',
      'manager',
    ]),
  );
  if (!canLinkOwnAccount(userId, staff)) {
    throw new DomainError(
      'selfLinkRefused',
      `userId ${userId} is not the only coach or manager of teamId ${team.id}`,
    );
  }
}

/** Links a member to a player, and resolves that member's request if there is one. */
export const linkFamily = createTeamCallable(
  'linkFamily',
  'manageTeam',
  async (link, context) => {
    if (link.userId === context.membership.userId) {
      await assertCanLinkOwnAccount(context);
    }
    const [player, member] = await Promise.all([
      readPlayer(context, link.playerId),
      readDocument(
        context.transaction,
        getTeamCollection(link.teamId, 'memberships').doc(link.userId),
      ),
    ]);
    updatePlayer(context, player.id, {
      familyUserIds: [...new Set([...player.familyUserIds, member.userId])],
    });
    context.transaction.delete(getLinkRequestReference(link));
  },
);

export const unlinkFamily = createTeamCallable(
  'unlinkFamily',
  'viewTeam',
  async ({playerId, userId}, context) => {
    assertSelfOrStaff(context, userId);
    const {familyUserIds} = await readPlayer(context, playerId);
    updatePlayer(context, playerId, {
      familyUserIds: familyUserIds.filter(id => id !== userId),
    });
  },
);

export const requestPlayerLink = createTeamCallable(
  'requestPlayerLink',
  'viewTeam',
  async ({teamId, playerId}, context) => {
    const {
      transaction,
      membership: {userId},
      now,
    } = context;
    const [player, ownRequests] = await Promise.all([
      readPlayer(context, playerId),
      readDocuments(
        transaction,
        getTeamCollection(teamId, 'playerLinkRequests').where(
          'submittedBy',
          '==',
          userId,
        ),
      ),
    ]);
    const isRequested = ownRequests.some(
      request => request.playerId === playerId,
    );
    if (isRequested || player.familyUserIds.includes(userId)) {
      return;
    }
    if (ownRequests.length >= MAX_LINK_REQUESTS_PER_MEMBER) {
      throw new DomainError(
        'linkRequestLimitReached',
        `userId ${userId} has ${ownRequests.length} pending link requests`,
        {values: {limit: MAX_LINK_REQUESTS_PER_MEMBER}},
      );
    }
    const reference = getLinkRequestReference({teamId, playerId, userId});
    transaction.create(reference, {
      id: reference.id,
      teamId,
      playerId,
      submittedBy: userId,
      createdAt: now,
    });
  },
);

/** The submitter withdraws a request, or a coach or manager declines it. */
export const deletePlayerLinkRequest = createTeamCallable(
  'deletePlayerLinkRequest',
  'viewTeam',
  async (link, context) => {
    assertSelfOrStaff(context, link.userId);
    context.transaction.delete(getLinkRequestReference(link));
  },
);
