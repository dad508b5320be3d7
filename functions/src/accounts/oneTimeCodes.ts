import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MINUTES,
} from '../../../domain/accounts/credentials';
import {DomainError} from '../../../domain/common/errors';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type EpochMs,
} from '../../../domain/common/time';
import {
  database,
  getPrivateCollection,
  readOptionalDocument,
} from '../common/database';
import {sendMail} from '../common/mail';
import {signInCodeKey} from '../common/parameters';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {createCodeMail, type CodePurpose} from './codeMail';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_ADDRESS = 15;
const FAILURE_WINDOW_MS = DAY_MS;

const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'codesPerAddress',
  maxCount: 5,
  windowMs: HOUR_MS,
};

/** The latest code of one address. A resend replaces the code and keeps `failureCount`. */
interface CodeRecord {
  codeHash: string;
  codeExpiresAt: EpochMs;
  /** Incorrect attempts at the latest code. */
  attemptCount: number;
  /** Incorrect attempts at all codes, counted until `expiresAt`. */
  failureCount: number;
  expiresAt: Timestamp;
}

function computeKeyedHash(...parts: string[]): string {
  return createHmac('sha256', signInCodeKey.value())
    .update(JSON.stringify(parts))
    .digest('hex');
}

export function getCodeReference(email: string) {
  return getPrivateCollection<CodeRecord>('signInCodes').doc(
    computeKeyedHash(email),
  );
}

function countRecentFailures(record: CodeRecord | undefined): number {
  return record && record.expiresAt.toMillis() > Date.now()
    ? record.failureCount
    : 0;
}

function assertAddressUnlocked(record: CodeRecord | undefined): void {
  if (countRecentFailures(record) >= MAX_FAILURES_PER_ADDRESS) {
    throw new DomainError(
      'codesLocked',
      `failureCount of the address reached ${MAX_FAILURES_PER_ADDRESS}`,
    );
  }
}

/** It never reads the account, so the outcome is the same for known and unknown addresses. */
export async function sendOneTimeCode(
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const reference = getCodeReference(email);
  await consumeRateLimit(ADDRESS_RATE_LIMIT, {key: reference.id});
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(
    ONE_TIME_CODE_LENGTH,
    '0',
  );
  await database.runTransaction(async transaction => {
    const previousRecord = await readOptionalDocument(transaction, reference);
    assertAddressUnlocked(previousRecord);
    transaction.set(reference, {
      codeHash: computeKeyedHash(email, purpose, code),
      codeExpiresAt: Date.now() + ONE_TIME_CODE_LIFETIME_MINUTES * MINUTE_MS,
      attemptCount: 0,
      failureCount: countRecentFailures(previousRecord),
      expiresAt: Timestamp.fromMillis(Date.now() + FAILURE_WINDOW_MS),
    });
  });
  await sendMail(createCodeMail(email, purpose, code));
}

/** Resolves at most once per code. */
export async function consumeOneTimeCode(
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const reference = getCodeReference(email);
  const isCorrect = await database.runTransaction(async transaction => {
    const record = await readOptionalDocument(transaction, reference);
    assertAddressUnlocked(record);
    if (
      !record ||
      record.codeExpiresAt <= Date.now() ||
      record.attemptCount >= MAX_ATTEMPTS_PER_CODE
    ) {
      throw new DomainError('codeExpired', 'the address has no usable code');
    }
    const isMatch = timingSafeEqual(
      Buffer.from(record.codeHash),
      Buffer.from(computeKeyedHash(email, purpose, code)),
    );
    if (isMatch) {
      transaction.delete(reference);
    } else {
      transaction.update(reference, {
        attemptCount: record.attemptCount + 1,
        failureCount: record.failureCount + 1,
      });
    }
    return isMatch;
  });
  // Thrown after the commit, because an error in the transaction would discard the counted attempt.
  if (!isCorrect) {
    throw new DomainError('codeIncorrect', 'code does not match codeHash');
  }
}
