import type {NotificationContent} from '../../../domain/notifications/models';
import {getTeamCollection} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

/**
 * Adds a job to the team's outbox, so that members are notified only if the transaction commits.
 * A `recipientUserIds` of `null` addresses every member.
 */
export function enqueueNotification(
  {transaction, team, membership, now}: TeamTransaction,
  content: NotificationContent,
  recipientUserIds: string[] | null = null,
): void {
  const reference = getTeamCollection(team.id, 'notificationJobs').doc();
  transaction.create(reference, {
    id: reference.id,
    teamId: team.id,
    content,
    actorUserId: membership.userId,
    recipientUserIds,
    createdAt: now,
  });
}
