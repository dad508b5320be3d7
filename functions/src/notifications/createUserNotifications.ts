import {
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type {TeamPreferences} from '../../../domain/accounts/models';
import {
  getEmailPolicy,
  getTimeToLiveMs,
  isAddressedTo,
  isContentMuted,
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

/** The current members whom `job` addresses, and whether each has muted its kind. */
async function readAddressees(transaction: Transaction, job: NotificationJob) {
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
  return userIds.map((userId, index) => {
    const preferences: Partial<TeamPreferences> =
      snapshots[index]?.data() ?? {};
    return {
      userId,
      isMuted: isContentMuted(job.content, preferences.mutedKinds ?? []),
    };
  });
}

function buildNotification(
  job: NotificationJob,
  team: Team,
  isMuted: boolean,
): StoredNotification {
  const {id, content, actorUserId} = job;
  return {
    id,
    teamId: team.id,
    teamName: team.name,
    teamTimeZone: team.timeZone,
    content,
    actorUserId,
    isMuted,
    isEmailPending: getEmailPolicy(content.kind) !== 'never',
    // Devices keep a cursor on `createdAt`, so it is the time of delivery and not the time of the job.
    createdAt: Date.now(),
    expiresAt: Timestamp.fromMillis(
      job.createdAt + getTimeToLiveMs(content.kind),
    ),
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
    const emailPolicy = getEmailPolicy(job.content.kind);
    const recipients = (await readAddressees(transaction, job)).filter(
      ({isMuted}) => !isMuted || emailPolicy === 'always',
    );
    const snapshots = await readSnapshots(
      transaction,
      recipients.map(({userId}) => getNotificationReference(userId, job.id)),
    );
    recipients
      .filter((_, index) => !snapshots[index]?.exists)
      .forEach(({userId, isMuted}) =>
        transaction.create(
          getNotificationReference(userId, job.id),
          buildNotification(job, team, isMuted),
        ),
      );
    return emailPolicy === 'never' ? [] : recipients.map(({userId}) => userId);
  });
}
