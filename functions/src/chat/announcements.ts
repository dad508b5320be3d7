import {HOUR_MS} from '../../../domain/common/time';
import {createUserCallable} from '../common/callable';
import {getTeamCollection, readDocuments} from '../common/database';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {
  createTeamCallable,
  runTeamTransaction,
} from '../common/teamTransaction';
import {enqueueNotification} from '../notifications/enqueueNotification';

/** Each announcement sends an e-mail to every member. */
const ANNOUNCEMENT_RATE_LIMIT: RateLimit = {
  name: 'pinAnnouncement',
  maxCount: 10,
  windowMs: HOUR_MS,
};

export const pinAnnouncement = createUserCallable(
  'pinAnnouncement',
  async ({teamId, announcementId, body}, {userId}) => {
    await consumeRateLimit(ANNOUNCEMENT_RATE_LIMIT, {userId, teamId});
    await runTeamTransaction(
      {teamId, userId, permission: 'moderateChat'},
      async context => {
        const {transaction, now} = context;
        const collection = getTeamCollection(teamId, 'announcements');
        const pinnedAnnouncements = await readDocuments(
          transaction,
          collection,
        );
        const isRetry = pinnedAnnouncements.some(
          pinned => pinned.id === announcementId && pinned.body === body,
        );
        if (isRetry) {
          return;
        }
        pinnedAnnouncements.forEach(({id}) =>
          transaction.delete(collection.doc(id)),
        );
        transaction.set(collection.doc(announcementId), {
          id: announcementId,
          teamId,
          authorId: userId,
          body,
          createdAt: now,
        });
        enqueueNotification(context, {kind: 'announcement', body});
      },
    );
  },
);

export const unpinAnnouncement = createTeamCallable(
  'unpinAnnouncement',
  'moderateChat',
  async ({teamId, announcementId}, {transaction}) => {
    transaction.delete(
      getTeamCollection(teamId, 'announcements').doc(announcementId),
    );
  },
);
