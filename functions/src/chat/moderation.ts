import type {Transaction} from 'firebase-admin/firestore';
import {ERASED_MESSAGE_FIELDS} from '../../../domain/chat/models';
import {DomainError} from '../../../domain/common/errors';
import {getTeamCollection, readDocument} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';

async function deleteReports(
  transaction: Transaction,
  teamId: string,
  messageId: string,
) {
  const reports = await transaction.get(
    getTeamCollection(teamId, 'messageReports').where(
      'messageId',
      '==',
      messageId,
    ),
  );
  reports.forEach(report => transaction.delete(report.ref));
}

export const reportMessage = createTeamCallable(
  'reportMessage',
  'useChat',
  async ({teamId, messageId, reason}, {transaction, membership, now}) => {
    const message = await readDocument(
      transaction,
      getTeamCollection(teamId, 'messages').doc(messageId),
    );
    if (message.deleted) {
      throw new DomainError('notFound', `messageId ${messageId} is deleted`);
    }
    // A member has one report per message.
    const id = `${messageId}_${membership.userId}`;
    transaction.set(getTeamCollection(teamId, 'messageReports').doc(id), {
      id,
      teamId,
      messageId,
      reason,
      submittedBy: membership.userId,
      createdAt: now,
    });
  },
);

export const removeMessage = createTeamCallable(
  'removeMessage',
  'moderateChat',
  async ({teamId, messageId}, {transaction}) => {
    const reference = getTeamCollection(teamId, 'messages').doc(messageId);
    await readDocument(transaction, reference);
    await deleteReports(transaction, teamId, messageId);
    transaction.update(reference, ERASED_MESSAGE_FIELDS);
  },
);

export const dismissMessageReports = createTeamCallable(
  'dismissMessageReports',
  'moderateChat',
  ({teamId, messageId}, {transaction}) =>
    deleteReports(transaction, teamId, messageId),
);
