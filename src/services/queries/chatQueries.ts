import {
  createTeamDocumentQuery,
  createTeamQuery,
} from '../firebase/queryDescriptor';

const MESSAGE_PAGE_SIZE = 20;
const REPORT_PAGE_SIZE = 50;

/** Newest first. The thread, the unread badge and the chat alerts share its listener. */
export function createLatestMessagesQuery(teamId: string) {
  return createTeamQuery(teamId, 'messages', 'latest', {
    order: ['sentAt', 'desc'],
    limit: MESSAGE_PAGE_SIZE,
  });
}

export function createAnnouncementQuery(teamId: string) {
  return createTeamQuery(teamId, 'announcements', 'pinned', {limit: 1});
}

export function createMessageReportsQuery(teamId: string) {
  return createTeamQuery(teamId, 'messageReports', 'all', {
    order: ['createdAt', 'asc'],
    limit: REPORT_PAGE_SIZE,
    isTransient: true,
  });
}

/** It is transient, because a stored copy would keep the text after the message is removed. */
export function createReportedMessageQuery(teamId: string, messageId: string) {
  return {
    ...createTeamDocumentQuery(teamId, 'messages', messageId),
    isTransient: true,
  };
}

/** Gives a chat alert its author's name without loading the member list. */
export function createAuthorQuery(teamId: string, authorId: string) {
  return {
    ...createTeamDocumentQuery(teamId, 'memberships', authorId),
    isTransient: true,
  };
}
