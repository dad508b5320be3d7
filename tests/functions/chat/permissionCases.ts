import {randomUUID} from 'node:crypto';
import type {chatRequestSchemas} from '../../../domain/chat/contract';
import {
  MEMBERS,
  STAFF,
  type PermissionCases,
} from '../../support/callablePermissions';
import type {TeamFixture} from '../../support/teamFixture';
import {createMessage} from '../../support/writeMessages';

async function createMessageRequest({teamId, unlinkedFamily}: TeamFixture) {
  const message = await createMessage({teamId, authorId: unlinkedFamily.id});
  return {teamId, messageId: message.id};
}

export const chatPermissionCases: PermissionCases<typeof chatRequestSchemas> = {
  pinAnnouncement: {
    allowedActors: STAFF,
    foreignIdErrorCode: null,
    createRequest: ({teamId}) => ({
      teamId,
      announcementId: randomUUID(),
      body: 'Bring water.',
    }),
  },
  unpinAnnouncement: {
    allowedActors: STAFF,
    foreignIdErrorCode: null,
    createRequest: ({teamId}) => ({teamId, announcementId: randomUUID()}),
  },
  reportMessage: {
    allowedActors: MEMBERS,
    createRequest: async fixture => ({
      ...(await createMessageRequest(fixture)),
      reason: 'spam',
    }),
  },
  removeMessage: {allowedActors: STAFF, createRequest: createMessageRequest},
  dismissMessageReports: {
    allowedActors: STAFF,
    foreignIdErrorCode: null,
    createRequest: createMessageRequest,
  },
};
