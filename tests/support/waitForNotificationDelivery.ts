import {readTeamCollection} from './adminDatabase';
import {waitUntil} from './waitUntil';

/** Resolves when the team's outbox is empty, which is after its notifications and e-mails are sent. */
export async function waitForNotificationDelivery(
  teamId: string,
): Promise<void> {
  await waitUntil(
    async () =>
      (await readTeamCollection(teamId, 'notificationJobs')).length === 0,
  );
}
