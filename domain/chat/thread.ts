import type {TeamPreferences} from '../accounts/models';
import type {ErrorDetails} from '../common/errors';
import {MINUTE_MS, type EpochMs} from '../common/time';
import type {Membership} from '../teams/models';
import type {Message} from './models';

/** A longer pause between two messages of one author repeats the author's name. */
const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** A message as the thread shows it, from the server or from this device's write queue. */
export interface ThreadMessage extends Message {
  status: 'pending' | 'sent' | 'rejected';
  /** Why the server refused the message. It is set for status `rejected`. */
  rejection: ErrorDetails | null;
}

export interface ThreadRow {
  id: Message['id'];
  message: ThreadMessage;
  isFirstOfDay: boolean;
  /** A group is a run of messages from one author. */
  isFirstOfGroup: boolean;
}

/**
 * Continues `latestMessages` with the earlier part of `history`, which can be out of date. Both are newest
 * first. A history that does not overlap is left out, because the thread would have an invisible gap.
 */
export function appendHistory(
  latestMessages: readonly Message[],
  history: readonly Message[],
): readonly Message[] {
  const overlapIndex = history.findIndex(
    ({id}) => id === latestMessages.at(-1)?.id,
  );
  return overlapIndex === -1
    ? latestMessages
    : [...latestMessages, ...history.slice(overlapIndex + 1)];
}

/**
 * Returns the thread oldest first, with unsent messages last. `storedMessages` are newest first. The queue
 * decides whether a message is sent, because Firestore lists a local write before the server accepts it.
 */
export function mergeThread(
  storedMessages: readonly Message[],
  queuedMessages: readonly ThreadMessage[],
): ThreadMessage[] {
  const unsentIds = new Set(
    queuedMessages
      .filter(message => message.status !== 'sent')
      .map(message => message.clientId),
  );
  const sentMessages = storedMessages
    .filter(message => !unsentIds.has(message.clientId))
    .map((message): ThreadMessage => ({
      ...message,
      status: 'sent',
      rejection: null,
    }))
    .reverse();
  const sentIds = new Set(sentMessages.map(message => message.clientId));
  return [
    ...sentMessages,
    ...queuedMessages.filter(message => !sentIds.has(message.clientId)),
  ];
}

/** A row depends only on the message before it, so a new message changes no other row. */
export function buildThreadRows(
  messages: readonly ThreadMessage[],
  getDayKey: (instant: EpochMs) => string,
): ThreadRow[] {
  const dayKeys = messages.map(message => getDayKey(message.sentAt));
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    if (!previousMessage) {
      return {
        id: message.id,
        message,
        isFirstOfDay: true,
        isFirstOfGroup: true,
      };
    }
    // The gap is negative for an unsent message that was written before the last sent one.
    const gapMs = message.sentAt - previousMessage.sentAt;
    const isFirstOfDay = gapMs > 0 && dayKeys[index] !== dayKeys[index - 1];
    return {
      id: message.id,
      message,
      isFirstOfDay,
      isFirstOfGroup:
        isFirstOfDay ||
        message.authorId !== previousMessage.authorId ||
        gapMs > MAX_GROUP_GAP_MS,
    };
  });
}

/** Messages from before the member joined do not count as unread. */
export function listUnreadMessages(
  messages: readonly Message[],
  {userId, joinedAt}: Membership,
  {lastReadAt, blockedUserIds}: TeamPreferences,
): Message[] {
  return messages.filter(
    ({sentAt, authorId, deleted}) =>
      sentAt > Math.max(lastReadAt, joinedAt) &&
      authorId !== userId &&
      !deleted &&
      !blockedUserIds.includes(authorId),
  );
}
