import {createHash} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {DomainError} from '../../../domain/common/errors';
import {database, getPrivateCollection, readOptionalDocument} from './database';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** What a counter is kept for. `key` can be personal data, so only its hash is stored. */
interface RateLimitSubject {
  key?: string;
  userId?: string;
  teamId?: string;
}

interface RateLimitCounter {
  count: number;
  expiresAt: Timestamp;
  userId: string | null;
  teamId: string | null;
}

/** Counts one use in a fixed window, and throws `rateLimited` after `maxCount` uses. */
export async function consumeRateLimit(
  {name, maxCount, windowMs}: RateLimit,
  {key, userId, teamId}: RateLimitSubject,
): Promise<void> {
  const counterId = createHash('sha256')
    .update(JSON.stringify([name, key, userId, teamId]))
    .digest('hex');
  const reference =
    getPrivateCollection<RateLimitCounter>('rateLimits').doc(counterId);
  await database.runTransaction(async transaction => {
    const now = Date.now();
    const storedCounter = await readOptionalDocument(transaction, reference);
    const {count, expiresAt} =
      storedCounter && storedCounter.expiresAt.toMillis() > now
        ? storedCounter
        : {count: 0, expiresAt: Timestamp.fromMillis(now + windowMs)};
    if (count >= maxCount) {
      throw new DomainError(
        'rateLimited',
        `rate limit ${name} allows ${maxCount} uses in ${windowMs} ms`,
      );
    }
    transaction.set(reference, {
      count: count + 1,
      expiresAt,
      userId: userId ?? null,
      teamId: teamId ?? null,
    });
  });
}
