import {hasErrorCode} from '../../../domain/common/errors';
import {sendMail, type Mail} from '../common/mail';

const MAX_CONCURRENT_SENDS = 10;

export interface PendingMail {
  mail: Mail;
  /** Records that a later run must skip this mail. */
  markHandled(): Promise<unknown>;
}

/** Sending comes first, so that a crash between the two steps duplicates the mail and never loses it. */
async function sendAtLeastOnce({mail, markHandled}: PendingMail) {
  try {
    await sendMail(mail);
  } catch (error) {
    // A retry cannot reach a rejected address.
    if (!hasErrorCode(error, 'mailAddressRejected')) {
      throw error;
    }
  }
  await markHandled();
}

/** Tries every mail, and then throws if any of them needs a retry. */
export async function sendPendingMail(
  pendingMail: readonly PendingMail[],
): Promise<void> {
  const errors: unknown[] = [];
  for (
    let index = 0;
    index < pendingMail.length;
    index += MAX_CONCURRENT_SENDS
  ) {
    await Promise.all(
      pendingMail
        .slice(index, index + MAX_CONCURRENT_SENDS)
        .map(item => sendAtLeastOnce(item).catch(error => errors.push(error))),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${pendingMail.length} e-mails need a retry`,
    );
  }
}
