import {createHash, randomBytes} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {MINUTE_MS} from '../../../domain/common/time';
import {
  database,
  getPrivateCollection,
  readOptionalDocument,
} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

const STATE_LIFETIME_MS = 15 * MINUTE_MS;

export interface OAuthState {
  teamId: string;
  userId: string;
  expiresAt: Timestamp;
}

function getStateReference(state: string) {
  return getPrivateCollection<OAuthState>('oauthStates').doc(
    createHash('sha256').update(state).digest('hex'),
  );
}

/** Returns the `state` parameter that ties a consent to this member. Only its hash is stored. */
export function createOAuthState({
  transaction,
  membership: {teamId, userId},
  now,
}: TeamTransaction): string {
  const state = randomBytes(32).toString('base64url');
  transaction.create(getStateReference(state), {
    teamId,
    userId,
    expiresAt: Timestamp.fromMillis(now + STATE_LIFETIME_MS),
  });
  return state;
}

/** Resolves with `null` if `state` is unknown, expired or already used. */
export function consumeOAuthState(state: string): Promise<OAuthState | null> {
  const reference = getStateReference(state);
  return database.runTransaction(async transaction => {
    const storedState = await readOptionalDocument(transaction, reference);
    if (!storedState) {
      return null;
    }
    transaction.delete(reference);
    return storedState.expiresAt.toMillis() > Date.now() ? storedState : null;
  });
}
