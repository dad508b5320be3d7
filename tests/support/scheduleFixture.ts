import {randomUUID} from 'node:crypto';
import {DAY_MS} from '../../domain/common/time';
import type {UserNotification} from '../../domain/notifications/models';
import {getNotificationsPath} from '../../domain/paths';
import {readCollection, writeTeamDocuments} from './adminDatabase';
import {buildEvent} from './factories';
import {waitForNotificationDelivery} from './waitForNotificationDelivery';

/** Adds a series of three weekly practices, "Week 1" to "Week 3", from about eight days on. */
export async function writePracticeSeries(teamId: string) {
  const seriesId = randomUUID();
  const buildPractice = (weekNumber: number) =>
    buildEvent({
      teamId,
      seriesId,
      type: 'practice',
      title: `Week ${weekNumber}`,
      opponent: null,
      isHome: null,
      start: buildEvent().start + weekNumber * 7 * DAY_MS,
    });
  const practices = [
    buildPractice(1),
    buildPractice(2),
    buildPractice(3),
  ] as const;
  await writeTeamDocuments(teamId, {events: [...practices]});
  return practices;
}

/** The content of each notification that the team has sent to the user. */
export async function readNotificationContents(teamId: string, userId: string) {
  await waitForNotificationDelivery(teamId);
  const notifications = await readCollection<UserNotification>(
    getNotificationsPath(userId),
  );
  return notifications
    .filter(notification => notification.teamId === teamId)
    .map(({content}) => content);
}
