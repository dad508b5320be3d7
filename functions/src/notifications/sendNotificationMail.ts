import {warn} from 'firebase-functions/logger';
import {adminApp} from '../common/adminApp';
import {database, readOptionalDocument} from '../common/database';
import {sendMail} from '../common/mail';
import {formatNotificationMail} from './formatNotificationMail';
import {getNotificationReference} from './notificationReference';

const MAX_CONCURRENT_SENDS = 10;

/** An SMTP reply code from this value up is a permanent refusal. */
const MIN_PERMANENT_REPLY_CODE = 500;

type NotificationReference = ReturnType<typeof getNotificationReference>;

/** Clears `isEmailPending`, and resolves with the notification only for the one run that cleared it. */
function claimMail(reference: NotificationReference) {
  return database.runTransaction(async transaction => {
    const notification = await readOptionalDocument(transaction, reference);
    if (
      !notification?.isEmailPending ||
      notification.expiresAt.toMillis() <= Date.now()
    ) {
      return null;
    }
    transaction.update(reference, {isEmailPending: false});
    return notification;
  });
}

async function sendMailOnce(reference: NotificationReference, address: string) {
  const notification = await claimMail(reference);
  if (!notification) {
    return;
  }
  const mail = {to: address, ...formatNotificationMail(notification)};
  try {
    await sendMail(mail);
  } catch (error) {
    // The error's message can quote the address, so only its codes are logged.
    const {code, responseCode = 0} = error as {
      code?: string;
      responseCode?: number;
    };
    warn(
      `mail for ${reference.path} failed with code ${code} and responseCode ${responseCode}`,
    );
    if (code === 'EENVELOPE' && responseCode >= MIN_PERMANENT_REPLY_CODE) {
      return;
    }
    await reference.update({isEmailPending: true});
    throw error;
  }
}

/** Sends to each verified address. After trying them all, it throws if any send needs a retry. */
export async function sendNotificationMail(
  notificationId: string,
  userIds: string[],
): Promise<void> {
  const {getAuth} = await import('firebase-admin/auth');
  let failureCount = 0;
  for (let index = 0; index < userIds.length; index += MAX_CONCURRENT_SENDS) {
    const {users} = await getAuth(adminApp).getUsers(
      userIds.slice(index, index + MAX_CONCURRENT_SENDS).map(uid => ({uid})),
    );
    const results = await Promise.allSettled(
      users.flatMap(({uid, email, emailVerified}) =>
        email && emailVerified
          ? sendMailOnce(getNotificationReference(uid, notificationId), email)
          : [],
      ),
    );
    failureCount += results.filter(
      result => result.status === 'rejected',
    ).length;
  }
  if (failureCount > 0) {
    throw new Error(
      `${failureCount} e-mails for notificationId ${notificationId} were not sent`,
    );
  }
}
