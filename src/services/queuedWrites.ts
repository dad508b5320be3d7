import type {Auth} from 'firebase/auth';
import {serverTimestamp} from 'firebase/firestore';
import type {TeamPreferences} from '../../domain/accounts/models';
import type {Message} from '../../domain/chat/models';
import {DomainError, hasErrorCode} from '../../domain/common/errors';
import type {CallableRequest} from '../../domain/contract';
import {
  getTeamDocumentPath,
  getTeamPreferencesPath,
  getUserPath,
} from '../../domain/paths';
import type {Database} from './firebase/database';
import type {MediaStore, PhotoReference} from './media/MediaStore';
import type {UserContext} from './UserContext';

interface WritePayloads {
  availability: Omit<CallableRequest<'setAvailability'>, 'teamId'>;
  message: {clientId: string; body: string};
  photo: {playerId: string; photoKey: string; imageBase64: string};
  preferences: Partial<TeamPreferences>;
}

export type WriteKind = keyof WritePayloads;

/** A change that can wait for a connection. Sending one twice has the effect of sending it once. */
export type Write<Kind extends WriteKind = WriteKind> = {
  [EachKind in Kind]: {
    kind: EachKind;
    teamId: string;
    /** What the write changes. A later write with the same kind, team and target replaces a queued one. */
    targetId: string;
    payload: WritePayloads[EachKind];
  };
}[Kind];

interface SignInState extends Pick<Auth, 'authStateReady'> {
  currentUser: {uid: string} | null;
}

export function writeMessage(
  database: Database,
  fields: Pick<Message, 'teamId' | 'authorId' | 'clientId' | 'body'>,
): Promise<void> {
  const path = getTeamDocumentPath(fields.teamId, 'messages', fields.clientId);
  return database.mergeDocument(path, {
    ...fields,
    id: fields.clientId,
    sentAt: serverTimestamp(),
    deleted: false,
  });
}

export function createWriteSender(
  {
    userId,
    database,
    callFunction,
  }: Pick<UserContext, 'userId' | 'database' | 'callFunction'>,
  auth: SignInState,
  mediaStore: Pick<MediaStore, 'put'>,
) {
  async function canRead(path: string) {
    try {
      await database.fetchDocument(path);
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'notPermitted')) {
        return false;
      }
      throw error;
    }
  }

  /** Rules give no reason for a denial, so the reason is derived from what the user can still read. */
  async function assertMembership(teamId: string) {
    if (await canRead(getTeamDocumentPath(teamId, 'memberships', userId))) {
      return;
    }
    if (await canRead(getUserPath(userId))) {
      throw new DomainError(
        'notMember',
        `user is not a member of teamId ${teamId}`,
      );
    }
    throw new DomainError(
      'unauthenticated',
      'Firestore rules refuse the ID token',
    );
  }

  async function sendMessage({
    teamId,
    payload: {clientId, body},
  }: Write<'message'>) {
    try {
      await writeMessage(database, {teamId, authorId: userId, clientId, body});
    } catch (error) {
      if (hasErrorCode(error, 'offline')) {
        // A change of network can leave the SDK's stream dead while new connections, and so the probes, succeed.
        await database.resetConnection();
      }
      if (!hasErrorCode(error, 'notPermitted')) {
        throw error;
      }
      await assertMembership(teamId);
      // Rules also deny a resend of a message whose first response was lost. That message is delivered.
      const path = getTeamDocumentPath(teamId, 'messages', clientId);
      if (!(await database.fetchDocument(path))) {
        throw new DomainError(
          'featureDisabled',
          `chat is disabled in teamId ${teamId}`,
        );
      }
    }
  }

  async function sendPreferences({teamId, payload}: Write<'preferences'>) {
    try {
      await database.mergeDocument(
        getTeamPreferencesPath(userId, teamId),
        payload,
      );
    } catch (error) {
      if (hasErrorCode(error, 'notPermitted')) {
        await assertMembership(teamId);
      }
      throw error;
    }
  }

  function sendPhoto({
    teamId,
    payload: {imageBase64, ...photoIds},
  }: Write<'photo'>) {
    const photo: PhotoReference = {kind: 'photo', teamId, ...photoIds};
    return mediaStore.put(photo, imageBase64);
  }

  return async function sendWrite(write: Write): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) {
      throw new DomainError(
        'unauthenticated',
        'the owner of the write queue is not signed in',
      );
    }
    switch (write.kind) {
      case 'availability':
        return callFunction('setAvailability', {
          teamId: write.teamId,
          ...write.payload,
        });
      case 'message':
        return sendMessage(write);
      case 'photo':
        return sendPhoto(write);
      case 'preferences':
        return sendPreferences(write);
    }
  };
}
