import {
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type {TeamPreferences} from '../../../domain/accounts/models';
import {
  getTimeToLiveMs,
  isAddressedTo,
  isSentByEmail,
} from '../../../domain/notifications/delivery';
import type {NotificationJob} from '../../../domain/notifications/models';
import {getTeamPreferencesPath} from '../../../domain/paths';
import type {Team} from '../../../domain/teams/models';
import {
  database,
  getTeamCollection,
  getTeamReference,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {
  getNotificationReference,
  type StoredNotification,
} from './notificationReference';

/** `Transaction.getAll` throws for an empty list of references. */
async function readSnapshots(
  transaction: Transaction,
  references: DocumentReference[],
) {
  return references.length > 0 ? transaction.getAll(...references) : [];
}

/** The current members whom `job` addresses and who have not muted its kind. */
async function readRecipientIds(
  transaction: Transaction,
  job: NotificationJob,
) {
  const members = await readDocuments(
    transaction,
    getTeamCollection(job.teamId, 'memberships'),
  );
  const userIds = members
    .filter(member => isAddressedTo(job, member))
    .map(({userId}) => userId);
  const snapshots = await readSnapshots(
    transaction,
    userIds.map(userId =>
      database.doc(getTeamPreferencesPath(userId, job.teamId)),
    ),
  );
  return userIds.filter((_, index) => {
    const preferences: Partial<TeamPreferences> =
      snapshots[index]?.data() ?? {};
    return !preferences.mutedKinds?.includes(job.content.kind);
  });
}

function buildNotification(
  {id, content, actorUserId}: NotificationJob,
  team: Team,
): StoredNotification {
  // Devices keep a cursor on `createdAt`, so it is the time of delivery and not the time of the job.
  const createdAt = Date.now();
  return {
    id,
    teamId: team.id,
    teamName: team.name,
    teamTimeZone: team.timeZone,
    content,
    actorUserId,
    isEmailPending: isSentByEmail(content.kind),
    createdAt,
    expiresAt: Timestamp.fromMillis(createdAt + getTimeToLiveMs(content.kind)),
  };
}

/**
 * Gives each recipient a copy of the job, and resolves with the IDs of those who are due an e-mail. The
 * team and its members are read in the same transaction, so nothing is written after their removal.
 */
export function createUserNotifications(
  jobReference: DocumentReference<NotificationJob>,
): Promise<string[]> {
  return database.runTransaction(async transaction => {
    const job = await readOptionalDocument(transaction, jobReference);
    const team =
      job &&
      (await readOptionalDocument(transaction, getTeamReference(job.teamId)));
    if (!job || !team) {
      return [];
    }
    const recipientIds = await readRecipientIds(transaction, job);
    const snapshots = await readSnapshots(
      transaction,
      recipientIds.map(userId => getNotificationReference(userId, job.id)),
    );
    const notification = buildNotification(job, team);
    snapshots
      .filter(snapshot => !snapshot.exists)
      .forEach(snapshot => transaction.create(snapshot.ref, notification));
    return notification.isEmailPending ? recipientIds : [];
  });
}
