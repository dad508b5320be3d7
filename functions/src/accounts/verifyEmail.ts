import {DomainError} from '../../../domain/common/errors';
import {HOUR_MS} from '../../../domain/common/time';
import type {Caller} from '../common/authentication';
import {createUserCallable} from '../common/callable';
import {signInCodeKey, smtpUrl} from '../common/parameters';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {loadAdminAuth} from './adminAuth';
import {markEmailVerified} from './memberIdentity';
import {consumeOneTimeCode, sendOneTimeCode} from './oneTimeCodes';

const CALLER_RATE_LIMIT: RateLimit = {
  name: 'verificationCodesPerUser',
  maxCount: 5,
  windowMs: HOUR_MS,
};

function getCallerEmail({userId, email}: Caller): string {
  if (!email) {
    throw new DomainError(
      'unauthenticated',
      `the ID token of userId ${userId} has no email claim`,
    );
  }
  return email;
}

export const sendVerificationCode = createUserCallable(
  'sendVerificationCode',
  async (_request, caller) => {
    await consumeRateLimit(CALLER_RATE_LIMIT, {userId: caller.userId});
    await sendOneTimeCode(getCallerEmail(caller), 'verification');
  },
  {secrets: [signInCodeKey, smtpUrl]},
);

/** The caller holds both the session and the mailbox, so the password and the tokens stay valid. */
export const redeemVerificationCode = createUserCallable(
  'redeemVerificationCode',
  async ({code}, caller) => {
    const email = getCallerEmail(caller);
    await consumeOneTimeCode(email, 'verification', code);
    await markEmailVerified(caller.userId, email);
    const auth = await loadAdminAuth();
    return {customToken: await auth.createCustomToken(caller.userId)};
  },
  {secrets: [signInCodeKey]},
);
