import {loadAdminAuth} from '../accounts/adminAuth';
import {database, readOptionalDocument} from '../common/database';
import {formatNotificationMail} from './formatNotificationMail';
import {getNotificationReference} from './notificationReference';
import type {PendingMail} from './sendPendingMail';

/** The limit of `Auth.getUsers`. */
const MAX_ACCOUNTS_PER_REQUEST = 100;

type NotificationReference = ReturnType<typeof getNotificationReference>;

async function readAccounts(userIds: string[]) {
  const auth = await loadAdminAuth();
  const accounts = [];
  for (
    let index = 0;
    index < userIds.length;
    index += MAX_ACCOUNTS_PER_REQUEST
  ) {
    const {users} = await auth.getUsers(
      userIds
        .slice(index, index + MAX_ACCOUNTS_PER_REQUEST)
        .map(uid => ({uid})),
    );
    accounts.push(...users);
  }
  return accounts;
}

/** The notification no longer exists if its member was removed during the send. */
function clearEmailPending(reference: NotificationReference) {
  return database.runTransaction(async transaction => {
    if (await readOptionalDocument(transaction, reference)) {
      transaction.update(reference, {isEmailPending: false});
    }
  });
}

async function readPendingMail(
  reference: NotificationReference,
  address: string,
): Promise<PendingMail | null> {
  const notification = (await reference.get()).data();
  if (
    !notification?.isEmailPending ||
    notification.expiresAt.toMillis() <= Date.now()
  ) {
    return null;
  }
  return {
    mail: {to: address, ...formatNotificationMail(notification)},
    markHandled: () => clearEmailPending(reference),
  };
}

/** The unsent e-mails of one notification, for those of `userIds` whose address is verified. */
export async function listPendingMail(
  notificationId: string,
  userIds: string[],
): Promise<PendingMail[]> {
  const accounts = await readAccounts(userIds);
  const pendingMail = await Promise.all(
    accounts.flatMap(({uid, email, emailVerified}) =>
      email && emailVerified
        ? readPendingMail(getNotificationReference(uid, notificationId), email)
        : [],
    ),
  );
  return pendingMail.filter(item => item !== null);
}
