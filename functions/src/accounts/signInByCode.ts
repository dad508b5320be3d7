import {randomBytes} from 'node:crypto';
import {setTimeout as waitMs} from 'node:timers/promises';
import type {Request} from 'firebase-functions/https';
import {HOUR_MS} from '../../../domain/common/time';
import {createPublicCallable} from '../common/callable';
import {getPrivateCollection} from '../common/database';
import {signInCodeKey, smtpUrl} from '../common/parameters';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {deleteQueryResults} from '../teams/bulkWrites';
import {loadAdminAuth} from './adminAuth';
import {markEmailVerified} from './memberIdentity';
import {consumeOneTimeCode, sendOneTimeCode} from './oneTimeCodes';
import {revokeTokens} from './revokeTokens';

/** Allows for a whole team that signs up on one Wi-Fi network. */
const SEND_RATE_LIMIT: RateLimit = {
  name: 'signInCodesPerCaller',
  maxCount: 60,
  windowMs: HOUR_MS,
};

/** Bounds the attempts that one caller spreads over many addresses. */
const REDEEM_RATE_LIMIT: RateLimit = {
  name: 'signInAttemptsPerCaller',
  maxCount: 2 * SEND_RATE_LIMIT.maxCount,
  windowMs: HOUR_MS,
};

/** The allowed difference between this server's clock and that of Firebase Auth. */
const CLOCK_TOLERANCE_MS = 50;

/** Google's front end appends the caller's address. Earlier entries are supplied by the caller. */
function getCallerIpAddress(request: Request): string | undefined {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim();
}

/** Anyone can register an unverified address, so nothing that gave access before may keep working. */
async function revokeEarlierAccess(userId: string): Promise<void> {
  const auth = await loadAdminAuth();
  // The Admin SDK cannot unset a password, so it is replaced with a random one that is never stored.
  await auth.updateUser(userId, {password: randomBytes(48).toString('base64')});
  const signInAllowedAt = await revokeTokens(userId);
  await deleteQueryResults(
    getPrivateCollection('calendarTokens').where('userId', '==', userId),
  );
  await waitMs(Math.max(0, signInAllowedAt + CLOCK_TOLERANCE_MS - Date.now()));
}

export const sendSignInCode = createPublicCallable(
  'sendSignInCode',
  async ({email}, {rawRequest}) => {
    await consumeRateLimit(SEND_RATE_LIMIT, {
      key: getCallerIpAddress(rawRequest),
    });
    await sendOneTimeCode(email, 'signIn');
  },
  {secrets: [signInCodeKey, smtpUrl]},
);

export const redeemSignInCode = createPublicCallable(
  'redeemSignInCode',
  async ({email, code}, {rawRequest}) => {
    await consumeRateLimit(REDEEM_RATE_LIMIT, {
      key: getCallerIpAddress(rawRequest),
    });
    await consumeOneTimeCode(email, 'signIn', code);
    const auth = await loadAdminAuth();
    const {users} = await auth.getUsers([{email}]);
    const {uid: userId, emailVerified} =
      users[0] ?? (await auth.createUser({email, emailVerified: true}));
    if (!emailVerified) {
      await revokeEarlierAccess(userId);
      await markEmailVerified(userId, email);
    }
    return {
      customToken: await auth.createCustomToken(userId),
      isPasswordRemoved: !emailVerified,
    };
  },
  {secrets: [signInCodeKey]},
);
