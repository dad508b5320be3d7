import {
  createTeamDocumentQuery,
  createTeamQuery,
} from '../firebase/queryDescriptor';

/** It stays below 30, the size limit of the `in` filter that reads these messages' authors. */
const LATEST_MESSAGE_COUNT = 15;
const HISTORY_PAGE_SIZE = 50;
const REPORT_PAGE_SIZE = 50;

/** Newest first. It runs from app start, for the unread badge and the chat alerts. */
export function createLatestMessagesQuery(teamId: string) {
  return createTeamQuery(teamId, 'messages', 'latest', {
    order: ['sentAt', 'desc'],
    limit: LATEST_MESSAGE_COUNT,
  });
}

/** Newest first. It runs once Chat is opened, so an app start leaves its stored result unchanged. */
export function createMessageHistoryQuery(teamId: string) {
  return createTeamQuery(teamId, 'messages', 'history', {
    order: ['sentAt', 'desc'],
    limit: HISTORY_PAGE_SIZE,
  });
}

export function createLatestAuthorsQuery(teamId: string, authorIds: string[]) {
  return createTeamQuery(teamId, 'memberships', 'latestAuthors', {
    filters: [['userId', 'in', authorIds]],
    limit: authorIds.length,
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
