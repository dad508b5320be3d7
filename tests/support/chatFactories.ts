import {randomUUID} from 'node:crypto';
import type {
  Announcement,
  Message,
  MessageReport,
} from '../../domain/chat/models';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    clientId: id,
    teamId: 'team',
    authorId: 'author',
    body: 'See you at the field.',
    sentAt: Date.now(),
    deleted: false,
    ...overrides,
  };
}

export function buildAnnouncement(
  overrides: Partial<Announcement> = {},
): Announcement {
  return {
    id: randomUUID(),
    teamId: 'team',
    authorId: 'author',
    body: 'Team photos are on Sunday. Wear the blue kit.',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildMessageReport(
  {id: messageId, teamId}: Message,
  overrides: Partial<MessageReport> = {},
): MessageReport {
  return {
    id: randomUUID(),
    teamId,
    messageId,
    reason: 'spam',
    submittedBy: 'reporter',
    createdAt: Date.now(),
    ...overrides,
  };
}
