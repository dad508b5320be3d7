import {Timestamp} from 'firebase/firestore';
import type {Message} from '../../domain/chat/models';
import {getTeamDocumentPath} from '../../domain/paths';
import {writeDocuments} from './adminDatabase';
import {buildMessage} from './chatFactories';

/** Stores messages as the app does, with `sentAt` as a Timestamp. */
export function writeMessages(messages: Message[]): Promise<void> {
  return writeDocuments(
    Object.fromEntries(
      messages.map(message => [
        getTeamDocumentPath(message.teamId, 'messages', message.id),
        {...message, sentAt: Timestamp.fromMillis(message.sentAt)},
      ]),
    ),
  );
}

export async function createMessage(
  fields: Pick<Message, 'teamId' | 'authorId'> & Partial<Message>,
): Promise<Message> {
  const message = buildMessage(fields);
  await writeMessages([message]);
  return message;
}
