import {onDocumentCreated} from 'firebase-functions/firestore';
import {getTeamCollection} from '../common/database';
import {smtpUrl} from '../common/parameters';
import {createUserNotifications} from './createUserNotifications';
import {listPendingMail} from './listPendingMail';
import {sendPendingMail} from './sendPendingMail';

/** Each step skips the work of an earlier run, because a trigger is retried and can also run twice. */
export const deliverNotificationJob = onDocumentCreated(
  {
    document: 'teams/{teamId}/notificationJobs/{jobId}',
    secrets: [smtpUrl],
    retry: true,
    timeoutSeconds: 300,
  },
  async ({params: {teamId, jobId}}) => {
    const jobReference = getTeamCollection(teamId, 'notificationJobs').doc(
      jobId,
    );
    const mailRecipientIds = await createUserNotifications(jobReference);
    await sendPendingMail(await listPendingMail(jobId, mailRecipientIds));
    await jobReference.delete();
  },
);
