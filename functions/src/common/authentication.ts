import type {Timestamp} from 'firebase-admin/firestore';
import type {CallableRequest} from 'firebase-functions/https';
import {DomainError} from '../../../domain/common/errors';
import {getPrivateCollection} from './database';

export interface Caller {
  userId: string;
  email: string | null;
  isEmailVerified: boolean;
}

/** ID tokens outlive their revocation by up to an hour, so callables and rules check this record. */
interface TokenRevocation {
  /** A token whose `auth_time` is earlier than this is refused. In seconds since the Unix epoch. */
  validAfterSec: number;
  expiresAt: Timestamp;
}

export function getTokenRevocationReference(userId: string) {
  return getPrivateCollection<TokenRevocation>('tokenRevocations').doc(userId);
}

export function requireAuth(auth: CallableRequest['auth']) {
  if (!auth) {
    throw new DomainError('unauthenticated', 'request has no ID token');
  }
  return auth;
}

export async function authenticateCaller(
  auth: CallableRequest['auth'],
): Promise<Caller> {
  const {uid: userId, token} = requireAuth(auth);
  const revocation = (await getTokenRevocationReference(userId).get()).data();
  if (revocation && token.auth_time < revocation.validAfterSec) {
    throw new DomainError(
      'unauthenticated',
      `auth_time ${token.auth_time} is before validAfterSec ${revocation.validAfterSec}`,
    );
  }
  return {
    userId,
    email: token.email ?? null,
    isEmailVerified: token.email_verified === true,
  };
}
