import {randomUUID} from 'node:crypto';
import type {NotificationJob} from '../../domain/notifications/models';
import {writeTeamDocuments} from './adminDatabase';
import {waitForNotificationDelivery} from './waitForNotificationDelivery';

/** Adds a job to the team's outbox, and resolves when the trigger has delivered it. */
export async function deliverNotificationJob(
  fields: Pick<NotificationJob, 'teamId' | 'content'> &
    Partial<NotificationJob>,
): Promise<void> {
  const job: NotificationJob = {
    id: randomUUID(),
    actorUserId: null,
    recipientUserIds: null,
    createdAt: Date.now(),
    ...fields,
  };
  await writeTeamDocuments(job.teamId, {notificationJobs: [job]});
  await waitForNotificationDelivery(job.teamId);
}
