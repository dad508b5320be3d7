import {Timestamp} from 'firebase-admin/firestore';
import {DAY_MS, SECOND_MS, type EpochMs} from '../../../domain/common/time';
import {getTokenRevocationReference} from '../common/authentication';
import {loadAdminAuth} from './adminAuth';

/** Longer than the one-hour lifetime of an ID token. */
const REVOCATION_RETENTION_MS = DAY_MS;

/** Ends all of the user's sessions. Resolves with the instant from which a new sign-in is accepted. */
export async function revokeTokens(userId: string): Promise<EpochMs> {
  const auth = await loadAdminAuth();
  await auth.revokeRefreshTokens(userId);
  // `auth_time` has whole seconds, so a token from earlier in this second must be refused too.
  const validAfterSec = Math.floor(Date.now() / SECOND_MS) + 1;
  await getTokenRevocationReference(userId).set({
    validAfterSec,
    expiresAt: Timestamp.fromMillis(Date.now() + REVOCATION_RETENTION_MS),
  });
  return validAfterSec * SECOND_MS;
}
