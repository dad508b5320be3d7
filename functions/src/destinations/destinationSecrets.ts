import type {Transaction} from 'firebase-admin/firestore';
import {DomainError} from '../../../domain/common/errors';
import type {Destination} from '../../../domain/destinations/models';
import {getPrivateCollection} from '../common/database';
import {secretEncryptionKey} from '../common/parameters';
import {decryptSecret, encryptSecret} from './encryption';

interface DestinationSecret {
  teamId: string;
  userId: string;
  externalId: string;
  streamKeyEncrypted: string | null;
  oauthRefreshEncrypted: string | null;
}

function getEncryptionKey() {
  return Buffer.from(secretEncryptionKey.value(), 'base64');
}

function getSecretCollection() {
  return getPrivateCollection<DestinationSecret>('destinationSecrets');
}

/** A client chooses `destinationId`, so it is unique only within its team. */
export function getSecretReference(teamId: string, destinationId: string) {
  return getSecretCollection().doc(`${teamId}:${destinationId}`);
}

/** Whether a destination of any team holds a token of the channel. */
export async function isChannelConnected(channelId: string): Promise<boolean> {
  const {empty} = await getSecretCollection()
    .where('externalId', '==', channelId)
    .limit(1)
    .get();
  return !empty;
}

/** `secret` is the refresh token of a YouTube channel or the stream key of a Facebook Page. */
export function writeDestinationSecret(
  transaction: Transaction,
  {id, teamId, ownerUserId, platform, externalId}: Destination,
  secret: string,
): void {
  const reference = getSecretReference(teamId, id);
  const encryptedSecret = encryptSecret(
    secret,
    getEncryptionKey(),
    reference.id,
  );
  transaction.set(reference, {
    teamId,
    userId: ownerUserId,
    externalId,
    streamKeyEncrypted: platform === 'facebook_page' ? encryptedSecret : null,
    oauthRefreshEncrypted: platform === 'youtube' ? encryptedSecret : null,
  });
}

/** Throws `destinationNeedsReconnect` if the token is missing or was encrypted with an earlier key. */
export async function readRefreshToken(
  teamId: string,
  destinationId: string,
): Promise<string> {
  const reference = getSecretReference(teamId, destinationId);
  const encryptedToken = (await reference.get()).data()?.oauthRefreshEncrypted;
  if (!encryptedToken) {
    throw new DomainError(
      'destinationNeedsReconnect',
      `destinationId ${destinationId} has no refresh token`,
    );
  }
  try {
    return decryptSecret(encryptedToken, getEncryptionKey(), reference.id);
  } catch {
    throw new DomainError(
      'destinationNeedsReconnect',
      `SECRET_ENCRYPTION_KEY does not decrypt the refresh token of destinationId ${destinationId}`,
    );
  }
}
